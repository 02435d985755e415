import { screen } from '@testing-library/react-native';
import { BUNDLED_CONTENT } from '../../../domain/bundledContent.js';
import {
  advanceTimers,
  enterText,
  pressButton,
  pressRadio,
  pressTab,
  readTable,
  renderApp,
  runAction,
} from '../../support/app.js';
import { pressGuardedButton } from '../../support/tapGuard.js';

const CLOSING_TITLE = 'Nicely done.';

async function openExercise(title) {
  const services = await renderApp();
  await pressTab('Breathe & Sleep');
  await pressButton(title);
  return services;
}

async function startExercise(title) {
  const services = await openExercise(title);
  await pressButton('Start');
  return services;
}

async function openLessonWithTool(tool) {
  const { title } = BUNDLED_CONTENT.lessons.find(
    ({ exercise, free }) => free && exercise.tool === tool,
  );
  const services = await renderApp();
  await pressTab('Learn');
  await pressButton('Search lessons');
  await enterText('Search all lessons', title);
  await pressButton(title);
  return services;
}

test('one minute of box breathing is still running at 63 s', async () => {
  await startExercise('Box breathing');

  await advanceTimers(63_100);

  expect(screen.getByText('0:01 left')).toBeOnTheScreen();
});

test.each([
  ['Box breathing', 64],
  ['4-7-8', 76],
])('%s ends at %d s, after a whole cycle', async (title, secondCount) => {
  await startExercise(title);

  await advanceTimers(secondCount * 1000 + 100);

  expect(screen.getByText(CLOSING_TITLE)).toBeOnTheScreen();
});

test('the chosen length sets the number of breaths', async () => {
  await openExercise('Box breathing');
  await pressRadio('3 min');

  await pressButton('Start');

  expect(screen.getByText('Breath 1 of 12')).toBeOnTheScreen();
});

test('the caution leads to the pattern without holds', async () => {
  const { audioDriver } = await openExercise('4-7-8');
  await pressButton('Use 4 in, 6 out');

  await pressButton('Start');

  expect(audioDriver.getLatestPlayer().uri).toBe('paced.m4a');
});

test('the voice resumes at the position of the pause', async () => {
  const { audioDriver } = await startExercise('Box breathing');
  await advanceTimers(9000);
  await pressButton('Pause');
  await advanceTimers(20_000);

  await pressButton('Resume');

  expect(Math.round(audioDriver.getLatestPlayer().currentTime)).toBe(9);
});

test('a double tap on Start does not pause the exercise', async () => {
  await startExercise('Box breathing');

  await pressButton('Pause');

  expect(screen.getByRole('heading', { name: 'Breathe in' })).toBeOnTheScreen();
});

test('SOS pauses the exercise', async () => {
  await startExercise('Box breathing');

  await pressButton('SOS');
  await pressButton('Close');

  expect(screen.getByRole('heading', { name: 'Paused' })).toBeOnTheScreen();
});

test('a screen that opens over the exercise stops its voice', async () => {
  const { audioDriver, notifier } = await startExercise('Box breathing');

  await runAction(() => notifier.tapNotification('adventure:a1'));

  expect(audioDriver.getLatestPlayer().playing).toBe(false);
});

test('a pause from outside the app pauses the exercise', async () => {
  const { audioDriver } = await startExercise('Box breathing');

  await runAction(audioDriver.getLatestPlayer().pause);

  expect(screen.getByRole('heading', { name: 'Paused' })).toBeOnTheScreen();
});

test('slow breathing makes no SOS record', async () => {
  const services = await startExercise('Slow breathing');

  await advanceTimers(60_100);

  expect(await readTable(services, 'sosSessions')).toEqual([]);
});

describe('the breathing goal', () => {
  async function startGoalExercise() {
    await renderApp();
    await pressButton('Breathe for one minute');
    await pressButton('Start');
  }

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

describe('a lesson', () => {
  test('opens slow breathing', async () => {
    await openLessonWithTool('pacedBreathing');

    await pressButton('Start slow breathing');

    expect(screen.getByRole('heading', { name: 'Slow breathing' })).toBeOnTheScreen();
  });

  test('opens a practice that makes no SOS record, also after a change of skill', async () => {
    const services = await openLessonWithTool('grounding');
    await pressButton('Practice grounding');
    await pressRadio('Breathe');

    await pressGuardedButton('Finish practice');

    expect(await readTable(services, 'sosSessions')).toEqual([]);
  });

  test('opens a practice that an SOS shortcut replaces with a session', async () => {
    const services = await openLessonWithTool('grounding');
    await pressButton('Practice grounding');

    await runAction(() => services.links.receiveUrl('stillpaw://sos'));

    expect(await readTable(services, 'sosSessions')).toMatchObject([{ tool: 'breathe' }]);
  });
});
