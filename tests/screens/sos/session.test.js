import { screen } from '@testing-library/react-native';
import {
  advanceClock,
  advanceTimers,
  pressButton,
  pressRadio,
  readTable,
  relaunchApp,
  renderApp,
  runAction,
} from '../../support/app.js';
import { createTestServices } from '../../support/createTestServices.js';
import { setReadOnly } from '../../support/database.js';
import { pressHardwareBack } from '../../support/device.js';
import { queryBreathingGuide } from '../../support/queries.js';
import { answerSosQuestion, launchSos } from '../../support/sos.js';
import { pressGuardedButton } from '../../support/tapGuard.js';

const QUESTION = 'Do you feel better than before?';

describe('the record', () => {
  test.each([
    ['Yes', 'yes'],
    ['A little', 'little'],
    ['No', 'no'],
    ['Skip', 'skipped'],
  ])('offline, "%s" is saved as %s', async (answer, outcome) => {
    const services = createTestServices();
    services.network.setIsOnline(false);
    await renderApp({ services });
    await pressButton('SOS');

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
    await pressGuardedButton('Try another skill');

    await answerSosQuestion('A little');

    expect(await readTable(services, 'sosSessions')).toMatchObject([
      { tool: 'grounding', outcome: 'little' },
    ]);
  });

  test('the closing screen shows the user’s record from the third session', async () => {
    await launchSos();
    for (const answer of ['No', 'Yes']) {
      await answerSosQuestion(answer);
      await pressGuardedButton('Close');
      await pressButton('SOS');
    }

    await answerSosQuestion('A little');

    expect(screen.getByText('You felt better after 2 of 3 sessions.')).toBeOnTheScreen();
  });

  test('the user can leave when saving the outcome fails', async () => {
    const services = await renderApp();
    await pressButton('SOS');
    await setReadOnly(await services.databaseConnection.getDatabase(), true);
    await answerSosQuestion('Yes');

    await pressGuardedButton('Done');

    expect(screen.getByRole('tab', { name: 'Home' })).toBeOnTheScreen();
  });

  test.each(['Try again', 'Done'])('"%s" retries a failed save', async (buttonName) => {
    const services = await launchSos();
    const database = await services.databaseConnection.getDatabase();
    await setReadOnly(database, true);
    await answerSosQuestion('Yes');
    await setReadOnly(database, false);

    await pressGuardedButton(buttonName);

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

    expect(queryBreathingGuide()).toBeOnTheScreen();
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

    expect(queryBreathingGuide()).toBeOnTheScreen();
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

  test('the closing screen releases the wake lock', async () => {
    const { keepAwake } = await launchSos();

    await answerSosQuestion('Yes');

    expect(keepAwake.getActiveTags()).toEqual([]);
  });

  test('closing releases the player', async () => {
    const { audioDriver } = await launchSos();

    await pressButton('Close');

    expect(audioDriver.getLatestPlayer().isReleased).toBe(true);
  });

  test('a shortcut starts a new session when the closing screen was left open', async () => {
    const { links } = await launchSos();
    await answerSosQuestion('Yes');

    await runAction(() => links.receiveUrl('stillpaw://sos'));

    expect(queryBreathingGuide()).toBeOnTheScreen();
  });
});

describe('a double tap', () => {
  async function launchCrisisView() {
    await launchSos();
    await pressButton('Get help now');
    await advanceTimers(5000);
  }

  test('on Close stays on the question', async () => {
    await launchSos();
    await advanceTimers(5000);
    await pressButton('Close');

    await pressButton('Close');

    expect(screen.getByText(QUESTION)).toBeOnTheScreen();
  });

  test('on No selects none of the following options', async () => {
    await launchSos();
    await answerSosQuestion('No');

    await pressButton('Talk to a person');

    expect(screen.getByRole('button', { name: 'Try another skill' })).toBeOnTheScreen();
  });

  test.each([
    ['Close', 'Close'],
    ['SOS', 'It passed'],
  ])('on %s in the crisis view keeps the session running', async (firstName, secondName) => {
    await launchCrisisView();
    await pressButton(firstName);

    await pressButton(secondName);

    expect(queryBreathingGuide()).toBeOnTheScreen();
  });
});
