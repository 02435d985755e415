import { screen } from '@testing-library/react-native';
import { startPause } from '../../../database/profileRepository.js';
import { getScenario } from '../../../dev/scenarios/index.js';
import {
  advanceClock,
  advanceTimers,
  pressButton,
  readTable,
  relaunchApp,
  renderApp,
  runAction,
} from '../../support/app.js';
import { createTestServices } from '../../support/createTestServices.js';

const tapNotification = (services, id) => runAction(() => services.notifier.tapNotification(id));

async function launchWithTap(id) {
  const services = createTestServices();
  services.notifier.tapNotification(id);
  await renderApp({ services });
  await advanceTimers(100);
  return services;
}

async function renderPausedApp() {
  const services = createTestServices();
  await getScenario('onboarded')(services);
  await startPause(await services.databaseConnection.getDatabase(), {
    timestamp: services.clock.getTimestamp(),
  });
  return renderApp({ scenario: null, services });
}

test.each([
  ['insight:2027-03-10', 'Daily insight'],
  ['adventure:a1', 'Start adventure'],
  ['worry:w1', 'No open worries'],
  ['practice:2027-03-10', 'Slow breathing'],
])('a tap on %s opens the screen with "%s"', async (id, expectedText) => {
  const services = await renderApp();
  await pressButton('Settings');

  await tapNotification(services, id);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('a tap on a due check opens the questionnaire', async () => {
  const services = await renderApp();
  await advanceClock(services, { days: 7 });

  await tapNotification(services, 'gad7:day7');

  expect(screen.getByText('Feeling nervous, anxious, or on edge')).toBeOnTheScreen();
});

test('a tap on a completed check opens Progress', async () => {
  const services = await renderApp();

  await tapNotification(services, 'gad7:day1');

  expect(screen.getByRole('heading', { name: 'Progress' })).toBeOnTheScreen();
});

test('a tap that launches the app opens its screen', async () => {
  await launchWithTap('worry:w1');

  expect(screen.getByText('No open worries')).toBeOnTheScreen();
});

test('the launch after a tap opens Home', async () => {
  const services = await launchWithTap('worry:w1');

  await relaunchApp(services);

  expect(screen.getByText('Daily insight')).toBeOnTheScreen();
});

test('a tap during onboarding opens nothing', async () => {
  const services = await renderApp({ scenario: 'freshInstall' });

  await tapNotification(services, 'worry:w1');

  expect(screen.getByRole('button', { name: 'I understand' })).toBeOnTheScreen();
});

describe('in pause mode', () => {
  test('a tap on a worry reminder opens nothing', async () => {
    const services = await renderPausedApp();

    await tapNotification(services, 'worry:w1');

    expect(screen.getByRole('button', { name: 'End pause' })).toBeOnTheScreen();
  });

  test('a tap on the practice reminder opens the breathing guide with no SOS record', async () => {
    const services = await renderPausedApp();

    await tapNotification(services, 'practice:2027-03-10');

    expect(screen.getByLabelText(/^Breathing guide/)).toBeOnTheScreen();
    expect(await readTable(services, 'sosSessions')).toEqual([]);
  });
});
