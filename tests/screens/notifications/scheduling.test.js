import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import {
  advanceClock,
  advanceTimers,
  pressButton,
  pressControl,
  renderApp,
  runAction,
} from '../../support/app.js';
import { createTestServices } from '../../support/createTestServices.js';
import { setAppState } from '../../support/device.js';

async function renderWithPermission(permissionStatus) {
  const services = createTestServices();
  await services.notifier.setPermissionStatus(permissionStatus);
  return renderApp({ services });
}

async function openNotificationSettings() {
  await pressButton('Settings');
  await pressButton('Notifications');
}

async function selectTime({ hour, minute }) {
  await pressButton(/^Time/);
  const { onValueChange } =
    Platform.OS === 'android'
      ? DateTimePickerAndroid.open.mock.lastCall[0]
      : screen.getByLabelText('Time').props;
  await runAction(() => onValueChange({}, new Date(2001, 0, 15, hour, minute)));
}

function getNotifications({ notifier }, idPrefix) {
  return notifier.getScheduledNotifications().filter(({ id }) => id.startsWith(idPrefix));
}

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

test('turning off "Morning insight" cancels the insights', async () => {
  const services = await renderWithPermission('granted');
  await openNotificationSettings();

  await pressControl('switch', 'Morning insight');

  expect(services.notifier.getScheduledNotifications()).toMatchObject([
    { id: 'gad7:day7' },
    { id: 'gad7:day30' },
  ]);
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
  await pressButton('Delete my data');
  await pressButton('Delete everything');
  await setAppState('background');

  await setAppState('active');

  expect(services.notifier.getScheduledNotifications()).toEqual([]);
});

test('the practice reminder follows the selected time', async () => {
  const services = await renderWithPermission('granted');
  await openNotificationSettings();
  await pressControl('switch', 'Daily SOS practice');

  await selectTime({ hour: 21, minute: 30 });

  expect(getNotifications(services, 'practice')[0].at).toBe(Date.parse('2027-03-10T21:30-05:00'));
});

test('"Allow notifications" schedules the insights', async () => {
  const services = await renderApp();
  await openNotificationSettings();

  await pressButton('Allow notifications');

  expect(getNotifications(services, 'insight')).toHaveLength(14);
});

test('with the permission denied, Settings says so', async () => {
  await renderWithPermission('denied');

  await pressButton('Settings');

  expect(screen.getByText('Off in your phone’s settings')).toBeOnTheScreen();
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
