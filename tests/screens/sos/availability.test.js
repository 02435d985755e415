import { screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { createDatabaseConnection } from '../../../database/connection.js';
import { pressButton, readTable, relaunchApp, renderApp, runAction } from '../../support/app.js';
import { createTestServices } from '../../support/createTestServices.js';
import { showKeyboard } from '../../support/device.js';
import { FAILING_MIGRATIONS } from '../../support/failingMigration.js';
import { queryBreathingGuide } from '../../support/queries.js';
import { answerSosQuestion, launchSos } from '../../support/sos.js';
import { createMemorySqliteFile } from '../../support/sqliteFile.js';
import { pressGuardedButton } from '../../support/tapGuard.js';

function mockRenderFailure(service, methodName) {
  console.error.mockImplementation(() => {});
  jest.spyOn(service, methodName).mockImplementation(() => {
    throw new Error(`simulated failure of ${methodName}`);
  });
}

const renderWithConnection = (databaseConnection) =>
  renderApp({ scenario: null, services: createTestServices({ databaseConnection }) });

test('a screen reader cannot reach the screen underneath', async () => {
  await renderApp();

  await pressButton('SOS');

  expect(screen.queryByRole('tab', { name: 'Home' })).toBeNull();
});

test('the button rises above the keyboard', async () => {
  await renderApp();

  await showKeyboard(300);

  expect(screen.getByRole('button', { name: 'SOS' })).toHaveStyle({ bottom: 308 });
});

test('SOS opens while the database is opening', async () => {
  await renderWithConnection({ getDatabase: () => new Promise(() => {}) });

  await pressButton('SOS');

  expect(queryBreathingGuide()).toBeOnTheScreen();
});

test('SOS opens after a migration failed', async () => {
  await renderWithConnection(
    createDatabaseConnection(createMemorySqliteFile(), FAILING_MIGRATIONS),
  );

  await pressButton('SOS');

  expect(queryBreathingGuide()).toBeOnTheScreen();
});

test('"Try again" opens a database that failed once', async () => {
  const sqliteFile = createMemorySqliteFile();
  jest.spyOn(sqliteFile, 'openFile').mockRejectedValueOnce(new Error('simulated I/O error'));
  await renderWithConnection(createDatabaseConnection(sqliteFile));

  await pressButton('Try again');

  expect(screen.getByRole('button', { name: 'I understand' })).toBeOnTheScreen();
});

test('SOS opens after a screen crashed', async () => {
  const { locale } = await renderApp();
  mockRenderFailure(locale, 'getRegionCode');
  await pressButton('Settings');
  screen.getByText('That screen stopped working');

  await pressButton('SOS');

  expect(queryBreathingGuide()).toBeOnTheScreen();
});

test('a keyboard that a screen underneath raises is dismissed', async () => {
  await launchSos();
  const dismissSpy = jest.spyOn(Keyboard, 'dismiss');

  await showKeyboard(300);

  expect(dismissSpy).toHaveBeenCalledTimes(1);
});

describe('a database that opens during the session', () => {
  async function launchSosBeforeDatabase() {
    const sqliteFile = createMemorySqliteFile();
    let resolveOpening;
    const opening = new Promise((resolve) => {
      resolveOpening = resolve;
    });
    const openFile = () => opening.then(() => sqliteFile.openFile());
    const services = await renderWithConnection(createDatabaseConnection({ openFile }));
    await pressButton('SOS');
    return { services, openDatabase: () => runAction(resolveOpening) };
  }

  test('does not restart the voice', async () => {
    const { services, openDatabase } = await launchSosBeforeDatabase();

    await openDatabase();

    expect(services.audioDriver.players).toMatchObject([{ playing: true }]);
  });

  test('receives the answer that was given before', async () => {
    const { services, openDatabase } = await launchSosBeforeDatabase();
    await answerSosQuestion('Yes');

    await openDatabase();

    expect(await readTable(services, 'sosSessions')).toMatchObject([{ outcome: 'yes' }]);
  });
});

describe('a crash inside the overlay', () => {
  async function launchCrashingSos() {
    const services = await renderApp();
    mockRenderFailure(services.random, 'createId');
    await relaunchApp(services);
    await pressButton('SOS');
    return services;
  }

  test('shows the breathing pace as text', async () => {
    await launchCrashingSos();

    expect(screen.getByText('Out for')).toBeOnTheScreen();
  });

  test('leaves the voice playing', async () => {
    const { audioDriver } = await launchCrashingSos();

    expect(audioDriver.getLatestPlayer()).toMatchObject({
      uri: 'sos.m4a',
      playing: true,
      loop: true,
    });
  });

  test('leaves crisis help available', async () => {
    await launchCrashingSos();

    await pressButton('Get help now');

    expect(screen.getByRole('button', { name: 'Call 988' })).toBeOnTheScreen();
  });

  test('lets the user return to the app', async () => {
    await launchCrashingSos();

    await pressGuardedButton('It passed');

    expect(screen.getByRole('tab', { name: 'Home' })).toBeOnTheScreen();
  });

  test('leaves an emergency number when the crisis view is the cause', async () => {
    const { locale } = await launchSos();
    mockRenderFailure(locale, 'getRegionCode');

    await pressButton('Get help now');

    expect(screen.getByRole('button', { name: 'Call 112' })).toBeOnTheScreen();
  });
});
