import { screen } from '@testing-library/react-native';
import {
  advanceClock,
  advanceTimers,
  pressButton,
  pressControl,
  pressTab,
  readTable,
  renderApp,
  runAction,
} from '../../support/app.js';
import { createTestServices } from '../../support/createTestServices.js';
import { confirmDeletion } from '../../support/dataDeletion.js';
import { pickDate } from '../../support/dateTimePicker.js';
import { setAppState } from '../../support/device.js';
import { renderPausedApp } from '../../support/pausedApp.js';

async function renderWithPermission(permissionStatus) {
  const services = createTestServices();
  await services.notifier.setPermissionStatus(permissionStatus);
  return renderApp({ services });
}

async function openNotificationSettings() {
  await pressButton('Settings');
  await pressButton('Notifications');
}

function getNotifications({ notifier }, idPrefix) {
  return notifier.getScheduledNotifications().filter(({ id }) => id.startsWith(idPrefix));
}

const tapNotification = (services, id) => runAction(() => services.notifier.tapNotification(id));

test('the morning notification has the insight that Home shows on that day', async () => {
  const services = await renderWithPermission('granted');
  const [{ text }] = getNotifications(services, 'insight:2027-03-11');

  await advanceClock(services, { days: 1 });

  expect(screen.getByText(text)).toBeOnTheScreen();
});

test('a time zone change reschedules the insight', async () => {
  const services = await renderWithPermission('granted');

  await runAction(() => services.clock.setTimeZone('Europe/London'));

  expect(getNotifications(services, 'insight')[0].at).toBe(Date.parse('2027-03-11T08:00Z'));
});

test('a permission granted in the system settings applies on the return to the app', async () => {
  const services = await renderWithPermission('denied');
  await setAppState('background');
  await services.notifier.setPermissionStatus('granted');

  await setAppState('active');

  expect(getNotifications(services, 'insight')).toHaveLength(14);
});

test('pause mode cancels every default notification', async () => {
  const services = await renderWithPermission('granted');
  await pressButton('Settings');

  await pressControl('switch', 'Pause mode');

  expect(services.notifier.getScheduledNotifications()).toEqual([]);
});

test('the pause switch mentions an enabled practice reminder', async () => {
  const services = createTestServices();
  await services.settingsStore.writeSettings({ isPracticeNotificationEnabled: true });
  await renderApp({ services });

  await pressButton('Settings');

  expect(screen.getByText(/^Only SOS and its practice reminder/)).toBeOnTheScreen();
});

test('turning a switch off and on during a slow reconciliation keeps the insights', async () => {
  const services = await renderWithPermission('granted');
  const { getScheduledNotifications } = services.notifier;
  jest
    .spyOn(services.notifier, 'getScheduledNotifications')
    .mockImplementationOnce(
      () => new Promise((resolve) => setTimeout(resolve, 1000, getScheduledNotifications())),
    );
  await openNotificationSettings();
  await pressControl('switch', 'Morning insight');
  await pressControl('switch', 'Morning insight');

  await advanceTimers(1000);

  expect(getNotifications(services, 'insight')).toHaveLength(14);
});

test('nothing is scheduled on a return to the app after data deletion', async () => {
  const services = await renderWithPermission('granted');
  await pressButton('Settings');
  await confirmDeletion();
  await setAppState('background');

  await setAppState('active');

  expect(services.notifier.getScheduledNotifications()).toEqual([]);
});

test('the practice reminder follows the selected time', async () => {
  const services = await renderWithPermission('granted');
  await openNotificationSettings();
  await pressControl('switch', 'Daily SOS practice');

  await pickDate('Time', new Date(2001, 0, 15, 21, 30));

  expect(getNotifications(services, 'practice')[0].at).toBe(Date.parse('2027-03-10T21:30-05:00'));
});

test('"Allow notifications" schedules the insights', async () => {
  const services = await renderApp();
  await openNotificationSettings();

  await pressButton('Allow notifications');

  expect(getNotifications(services, 'insight')).toHaveLength(14);
});

test('with the permission denied, Settings links to the system settings', async () => {
  const services = await renderWithPermission('denied');
  await pressButton('Settings');

  await pressButton('Open phone settings');

  expect(services.links.openedUrls).toEqual(['app-settings:']);
});

test('"Try again" schedules the notifications after a failure', async () => {
  const services = await renderWithPermission('granted');
  await openNotificationSettings();
  jest.spyOn(services.notifier, 'schedule').mockRejectedValueOnce(new Error('simulated failure'));
  await pressControl('switch', 'Daily SOS practice');

  await pressButton('Try again');

  expect(getNotifications(services, 'practice')).toHaveLength(14);
});

test.each([
  ['adventure:a1', 'Start adventure'],
  ['practice:2027-03-10', 'Slow breathing'],
])('a tap on %s opens the screen with "%s"', async (id, expectedText) => {
  const services = await renderApp();

  await tapNotification(services, id);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('a tap on an insight returns to Home', async () => {
  const services = await renderApp();
  await pressButton('Settings');

  await tapNotification(services, 'insight:2027-03-10');

  expect(screen.getByText('Daily insight')).toBeOnTheScreen();
});

test('a tap on a later insight also selects Home', async () => {
  const services = await renderApp();
  await tapNotification(services, 'insight:2027-03-10');
  await pressTab('Tools');

  await tapNotification(services, 'insight:2027-03-11');

  expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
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
  const services = createTestServices();
  services.notifier.tapNotification('worry:w1');

  await renderApp({ services });
  await advanceTimers(100);

  expect(screen.getByText('No open worries')).toBeOnTheScreen();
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

  test('a tap on the practice reminder opens the breathing guide', async () => {
    const services = await renderPausedApp();

    await tapNotification(services, 'practice:2027-03-10');

    expect(screen.getByLabelText(/^Breathing guide/)).toBeOnTheScreen();
  });

  test('a tap on the practice reminder makes no SOS record', async () => {
    const services = await renderPausedApp();

    await tapNotification(services, 'practice:2027-03-10');

    expect(await readTable(services, 'sosSessions')).toEqual([]);
  });
});
