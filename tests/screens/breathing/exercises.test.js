import { screen } from '@testing-library/react-native';
import {
  advanceTimers,
  pressButton,
  pressRadio,
  pressTab,
  readTable,
  renderApp,
  runAction,
} from '../../support/app.js';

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

test('one minute of box breathing is still running at 63 s', async () => {
  await startExercise('Box breathing');

  await advanceTimers(63_100);

  expect(screen.getByText('0:01 left')).toBeOnTheScreen();
});

test.each([
  ['Box breathing', 64],
  ['4-7-8', 76],
  ['Slow breathing', 60],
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

test('SOS pauses the exercise', async () => {
  await startExercise('Box breathing');

  await pressButton('SOS');
  await pressButton('Close');

  expect(screen.getByRole('heading', { name: 'Paused' })).toBeOnTheScreen();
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
