import { screen } from '@testing-library/react-native';
import {
  advanceTimers,
  pressButton,
  pressRadio,
  readTable,
  renderApp,
  runAction,
} from '../../support/app.js';
import { renderRoute } from '../../support/renderRoute.js';
import { renderSleepTab } from '../sleep/sleepActions.js';

const CLOSING_TITLE = 'Nicely done.';

function renderExercise(exerciseId) {
  return renderRoute({ name: 'BreathingExercise', params: { exerciseId } });
}

async function startExercise(exerciseId) {
  const services = await renderExercise(exerciseId);
  await pressButton('Start');
  return services;
}

async function startGoalExercise() {
  const services = await renderApp();
  await pressButton('Breathe for one minute');
  await pressButton('Start');
  return services;
}

test.each(['Box breathing', '4-7-8', 'Slow breathing'])('the tab opens %s', async (title) => {
  await renderSleepTab();

  await pressButton(title);

  expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
});

test('one minute of box breathing is still running at 63 s', async () => {
  await startExercise('box');

  await advanceTimers(63_100);

  expect(screen.getByText('0:01 left')).toBeOnTheScreen();
});

test.each([
  ['box', 64],
  ['fourSevenEight', 76],
])('%s ends at %d s, after a whole cycle', async (exerciseId, secondCount) => {
  await startExercise(exerciseId);

  await advanceTimers(secondCount * 1000 + 100);

  expect(screen.getByText(CLOSING_TITLE)).toBeOnTheScreen();
});

test('the chosen length sets the number of breaths', async () => {
  await renderExercise('box');
  await pressRadio('3 min');

  await pressButton('Start');

  expect(screen.getByText('Breath 1 of 12')).toBeOnTheScreen();
});

test('the caution leads to the pattern without holds', async () => {
  const { audioDriver } = await renderExercise('fourSevenEight');
  await pressButton('Use 4 in, 6 out');

  await pressButton('Start');

  expect(audioDriver.getLatestPlayer().uri).toBe('paced.m4a');
});

test('the voice resumes at the position of the pause', async () => {
  const { audioDriver } = await startExercise('box');
  await advanceTimers(9000);
  await pressButton('Pause');
  await advanceTimers(20_000);

  await pressButton('Resume');

  expect(Math.round(audioDriver.getLatestPlayer().currentTime)).toBe(9);
});

test('a double tap on Start does not pause the exercise', async () => {
  await startExercise('box');

  await pressButton('Pause');

  expect(screen.getByRole('heading', { name: 'Breathe in' })).toBeOnTheScreen();
});

test('SOS pauses the exercise', async () => {
  await startExercise('box');

  await pressButton('SOS');
  await pressButton('Close');

  expect(screen.getByRole('heading', { name: 'Paused' })).toBeOnTheScreen();
});

test('a screen that opens over the exercise stops its voice', async () => {
  const { audioDriver, notifier } = await startGoalExercise();

  await runAction(() => notifier.tapNotification('adventure:a1'));

  expect(audioDriver.getLatestPlayer().playing).toBe(false);
});

test('a pause from outside the app pauses the exercise', async () => {
  const { audioDriver } = await startExercise('box');

  await runAction(audioDriver.getLatestPlayer().pause);

  expect(screen.getByRole('heading', { name: 'Paused' })).toBeOnTheScreen();
});

test('slow breathing makes no SOS record', async () => {
  const services = await startExercise('paced');

  await advanceTimers(60_100);

  expect(await readTable(services, 'sosSessions')).toEqual([]);
});

describe('the breathing goal', () => {
  test('opens slow breathing', async () => {
    await renderApp();

    await pressButton('Breathe for one minute');

    expect(screen.getByRole('heading', { name: 'Slow breathing' })).toBeOnTheScreen();
  });

  test('is completed by a whole exercise', async () => {
    await startGoalExercise();
    await advanceTimers(60_100);

    await pressButton('Done');

    expect(screen.getByText('Done · +20 energy')).toBeOnTheScreen();
  });

  test('is not completed by an exercise that was closed early', async () => {
    await startGoalExercise();
    await advanceTimers(10_000);

    await pressButton('Close');

    expect(screen.queryByText('Done · +20 energy')).toBeNull();
  });
});

test('the first-week plan opens slow breathing', async () => {
  await renderApp();
  await pressButton('See all seven steps');

  await pressButton('Try slow breathing');

  expect(screen.getByRole('heading', { name: 'Slow breathing' })).toBeOnTheScreen();
});
