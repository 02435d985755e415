import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Dimensions } from 'react-native';
import {
  advanceClock,
  advanceTimers,
  pressButton,
  pressControl,
  pressRadio,
  pressTab,
  relaunchApp,
  runAction,
} from '../../support/app.js';
import { pressHardwareBack } from '../../support/device.js';
import { launchSos } from '../../support/sos.js';

async function launchSkill(skillName) {
  const services = await launchSos();
  await pressRadio(skillName);
  return services;
}

async function finishStopRound() {
  const services = await launchSkill('STOP');
  await pressTab('Proceed mindfully');
  await pressButton('Finish this round');
  return services;
}

describe('Grounding', () => {
  test.each([
    [800, 'things you can see'],
    [568, '5 things you can see'],
  ])('at a screen height of %i, the heading reads "%s"', async (height, expectedText) => {
    Dimensions.set({ window: { ...Dimensions.get('window'), height } });

    await launchSkill('Grounding');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('one control advances through every spoken step', async () => {
    const { audioDriver } = await launchSkill('Grounding');
    const nextButton = screen.getByRole('button', { name: 'Next sense' });

    for (let pressCount = 0; pressCount < 5; pressCount += 1) {
      await runAction(() => fireEvent.press(nextButton));
    }

    expect(audioDriver.players.map(({ uri }) => uri)).toEqual([
      'sos.m4a',
      'grounding-see.m4a',
      'grounding-feel.m4a',
      'grounding-hear.m4a',
      'grounding-smell.m4a',
      'grounding-taste.m4a',
      'round-end.m4a',
    ]);
  });

  test('a thing noticed can be checked', async () => {
    await launchSkill('Grounding');

    await pressControl('checkbox', 'Noticed 2 of 5');

    expect(screen.getByRole('checkbox', { checked: true })).toHaveAccessibleName('Noticed 2 of 5');
  });
});

describe('TIPP', () => {
  test('while muted, the caution is announced before the instruction', async () => {
    await launchSkill('TIPP');

    await pressButton('Mute voice');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      expect.stringMatching(/heart condition.*Splash cold water/),
    );
  });

  test('the timer counts down', async () => {
    await launchSkill('TIPP');
    await pressButton('Time 30 seconds with me');

    await advanceTimers(12_000);

    expect(screen.getByText('0:18')).toBeOnTheScreen();
  });

  test('the end of the timer is spoken', async () => {
    const { audioDriver } = await launchSkill('TIPP');
    await pressButton('Time 30 seconds with me');

    await advanceTimers(30_000);

    expect(audioDriver.getLatestPlayer().uri).toBe('timer-end.m4a');
  });

  test('the timer counts the time in which the phone was suspended', async () => {
    const services = await launchSkill('TIPP');
    await pressButton('Time 30 seconds with me');
    await advanceClock(services, { minutes: 1 });

    await advanceTimers(1000);

    expect(screen.getByRole('button', { name: 'Time 30 seconds with me' })).toBeOnTheScreen();
  });

  test('muscle relaxation moves to another muscle group with each breath', async () => {
    await launchSkill('TIPP');
    await pressTab('Paired muscle relaxation');

    await advanceTimers(10_100);

    expect(screen.getByText('Inhale, and tighten your arms.')).toBeOnTheScreen();
  });
});

describe('the end of a round', () => {
  test.each([
    ['Another round', 'stop-stop.m4a'],
    ['Back to breathing', 'sos.m4a'],
  ])('"%s" plays %s', async (buttonName, expectedUri) => {
    const { audioDriver } = await finishStopRound();

    await pressButton(buttonName);

    expect(audioDriver.getLatestPlayer().uri).toBe(expectedUri);
  });
});

describe('crisis help', () => {
  async function launchCrisisView() {
    const services = await launchSos();
    await pressButton('Get help now');
    return services;
  }

  test.each([
    ['Call 988', 'tel:988'],
    ['Text 988', 'sms:988'],
    ['Call 911', 'tel:911'],
  ])('"%s" opens %s', async (buttonName, expectedUrl) => {
    const { links } = await launchCrisisView();

    await pressButton(buttonName);

    expect(links.openedUrls).toEqual([expectedUrl]);
  });

  test('a number that cannot be dialed is shown as selectable text', async () => {
    const { links } = await launchCrisisView();
    links.openUrl = () => Promise.reject(new Error('no handler for tel:'));

    await pressButton('Call 988');

    expect(screen.getByText('988')).toHaveProp('selectable', true);
  });

  test('a number that cannot be dialed is announced', async () => {
    const { links } = await launchCrisisView();
    links.openUrl = () => Promise.reject(new Error('no handler for tel:'));

    await pressButton('Call 988');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'That didn’t open. From any phone, use: 988',
    );
  });

  test('the chosen country persists across a relaunch', async () => {
    const services = await launchCrisisView();
    await pressButton('Change country');
    await pressRadio('Australia');

    await relaunchApp(services);
    await pressButton('SOS');
    await pressButton('Get help now');

    expect(screen.getByRole('button', { name: 'Call 000' })).toBeOnTheScreen();
  });

  test('the back button returns to the session, which kept running', async () => {
    await launchCrisisView();
    await advanceTimers(6000);

    await pressHardwareBack();

    expect(screen.getByRole('heading', { name: 'Breathe out' })).toBeOnTheScreen();
  });
});
