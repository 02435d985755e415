import { screen } from '@testing-library/react-native';
import { createDatabaseConnection } from '../../../database/connection.js';
import {
  advanceClock,
  advanceTimers,
  pressButton,
  pressRadio,
  readTable,
  relaunchApp,
  renderApp,
} from '../../support/app.js';
import { createTestServices } from '../../support/createTestServices.js';
import { setReadOnly } from '../../support/database.js';
import { pressHardwareBack, showKeyboard } from '../../support/device.js';
import { FAILING_MIGRATIONS } from '../../support/failingMigration.js';
import { answerSosQuestion, launchSos, pressGuardedButton } from '../../support/sos.js';
import { createMemorySqliteFile } from '../../support/sqliteFile.js';

const QUESTION = 'Do you feel better than before?';

const getGuide = () => screen.getByLabelText(/^Breathing guide/);

describe('the record', () => {
  test.each([
    ['Yes', 'yes'],
    ['A little', 'little'],
    ['No', 'no'],
    ['Skip', 'skipped'],
  ])('offline, "%s" is saved as %s', async (answer, outcome) => {
    const services = createTestServices();
    services.network.setIsOnline(false);
    await launchSos({ services });

    await answerSosQuestion(answer);

    expect(await readTable(services, 'sosSessions')).toMatchObject([
      { outcome, endedAt: expect.any(Number) },
    ]);
  });

  test('a session during which the app is killed is kept as skipped', async () => {
    const services = await launchSos();

    await relaunchApp(services);

    expect(await readTable(services, 'sosSessions')).toMatchObject([{ outcome: 'skipped' }]);
  });

  test('the last skill is kept', async () => {
    const services = await launchSos();
    await pressRadio('Grounding');
    await pressRadio('TIPP');

    await answerSosQuestion('Yes');

    expect(await readTable(services, 'sosSessions')).toMatchObject([{ tool: 'tipp' }]);
  });

  test('continuing after No updates the same session', async () => {
    const services = await launchSos();
    await answerSosQuestion('No');
    await pressButton('Try another skill');

    await answerSosQuestion('A little');

    expect(await readTable(services, 'sosSessions')).toMatchObject([
      { tool: 'grounding', outcome: 'little' },
    ]);
  });

  test('the closing screen shows the user’s record from the third session', async () => {
    await launchSos();
    for (const answer of ['No', 'Yes']) {
      await answerSosQuestion(answer);
      await pressButton('Close');
      await pressButton('SOS');
    }

    await answerSosQuestion('A little');

    expect(screen.getByText('You felt better after 2 of 3 sessions.')).toBeOnTheScreen();
  });

  test('the user can leave when saving the outcome fails', async () => {
    const services = await launchSos();
    await setReadOnly(await services.databaseConnection.getDatabase(), true);
    await answerSosQuestion('Yes');

    await pressGuardedButton('Done');

    expect(screen.getByRole('tab', { name: 'Home' })).toBeOnTheScreen();
  });

  test('a failed save can be retried', async () => {
    const services = await launchSos();
    const database = await services.databaseConnection.getDatabase();
    await setReadOnly(database, true);
    await answerSosQuestion('Yes');
    await setReadOnly(database, false);

    await pressButton('Try again');

    expect(await readTable(services, 'sosSessions')).toMatchObject([{ outcome: 'yes' }]);
  });
});

describe('ending', () => {
  test('taps on "It passed" within 600 ms of opening are ignored', async () => {
    await launchSos();

    for (const delayMs of [300, 300]) {
      await advanceTimers(delayMs);
      await pressButton('It passed');
    }

    expect(getGuide()).toBeOnTheScreen();
  });

  test('closing within 5 s discards the session', async () => {
    const services = await launchSos();
    await advanceTimers(4500);

    await pressButton('Close');

    expect(await readTable(services, 'sosSessions')).toEqual([]);
  });

  test.each([
    ['Close', () => pressButton('Close')],
    ['the back button', pressHardwareBack],
  ])('%s leads to the question after 5 s', async (controlName, pressCloseControl) => {
    await launchSos();
    await advanceTimers(5000);

    await pressCloseControl();

    expect(screen.getByText(QUESTION)).toBeOnTheScreen();
  });

  test('"Keep breathing" returns to the guide', async () => {
    await launchSos();

    await answerSosQuestion('Keep breathing');

    expect(getGuide()).toBeOnTheScreen();
  });

  test('human help is offered after 20 minutes', async () => {
    const services = await launchSos();

    await advanceClock(services, { minutes: 20 });

    expect(screen.getByRole('button', { name: 'Talk to a person' })).toBeOnTheScreen();
  });

  test('the screen stays awake during a session', async () => {
    const { keepAwake } = await launchSos();

    expect(keepAwake.getActiveTags()).toEqual(['sos']);
  });

  test('closing releases the wake lock and the player', async () => {
    const { audioDriver, keepAwake } = await launchSos();

    await pressButton('Close');

    expect([keepAwake.getActiveTags(), audioDriver.getLatestPlayer().isReleased]).toEqual([
      [],
      true,
    ]);
  });
});

describe('availability', () => {
  const renderWithConnection = (databaseConnection) =>
    renderApp({ scenario: null, services: createTestServices({ databaseConnection }) });

  test('a screen reader cannot reach the screen underneath', async () => {
    await launchSos();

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

    expect(getGuide()).toBeOnTheScreen();
  });

  test('SOS opens after a migration failed', async () => {
    await renderWithConnection(
      createDatabaseConnection(createMemorySqliteFile(), FAILING_MIGRATIONS),
    );

    await pressButton('SOS');

    expect(getGuide()).toBeOnTheScreen();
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
    console.error.mockImplementation(() => {});
    jest.spyOn(locale, 'getRegionCode').mockImplementation(() => {
      throw new Error('simulated render failure');
    });
    await pressButton('Settings');
    screen.getByText('That screen stopped working');

    await pressButton('SOS');

    expect(getGuide()).toBeOnTheScreen();
  });
});
