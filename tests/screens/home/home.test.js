import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, NativeModules } from 'react-native';
import { saveManifest } from '../../../database/manifestRepository.js';
import {
  advanceClock,
  advanceTimers,
  enterText,
  pressButton,
  pressControl,
  pressRadio,
  pressTab,
  readTable,
  relaunchApp,
  renderApp,
  runAction,
} from '../../support/app.js';
import { createManifest } from '../../support/content.js';
import { setReadOnly } from '../../support/database.js';
import { setAppState } from '../../support/device.js';
import { renderPausedApp } from '../../support/pausedApp.js';
import { answerSosQuestion } from '../../support/sos.js';
import { pressGuardedButton } from '../../support/tapGuard.js';
import { renderHome } from './renderHome.js';

const getButtonNames = () =>
  screen.getAllByRole('button').map((button) => button.props.accessibilityLabel);

describe('goals', () => {
  test('saving the activity of a goal shows its completion on Home', async () => {
    await renderHome();
    await pressButton('Check in with your mood');
    await pressRadio(/Good/);

    await pressButton(/^Save/);

    expect(screen.getByText('Done · +20 energy')).toBeOnTheScreen();
    expect(screen.getByText('You did it!')).toBeOnTheScreen();
  });

  test('goals roll over at midnight while Home is open', async () => {
    await renderHome({ now: '2027-03-10T23:59:59-05:00' });

    await advanceTimers(1000);

    expect(screen.getByRole('button', { name: 'Read one short lesson' })).toBeOnTheScreen();
  });

  test('a saved reflection appears in the list', async () => {
    await renderHome({ activityKinds: ['breathe'] });
    await pressButton('Add a reflection');
    await enterText('Your reflection', 'My shoulders dropped.');

    await pressButton('Save reflection');
    await pressButton('Reflections');

    expect(screen.getByText('My shoulders dropped.')).toBeOnTheScreen();
  });

  test('a goal shows that its reflection was saved', async () => {
    await renderHome({ activityKinds: ['breathe'] });
    await pressButton('Add a reflection');
    await enterText('Your reflection', 'My shoulders dropped.');

    await pressButton('Save reflection');

    expect(screen.getByText('Done · reflection saved')).toBeOnTheScreen();
  });

  test('an empty reflection can be skipped', async () => {
    await renderHome({ activityKinds: ['breathe'] });
    await pressButton('Add a reflection');

    await pressButton('Not now');

    expect(screen.getByRole('button', { name: 'Add a reflection' })).toBeOnTheScreen();
  });

  test('a text change while the saved reflection closes stores no draft', async () => {
    const { services } = await renderHome({ activityKinds: ['breathe'] });
    await pressButton('Add a reflection');
    await enterText('Your reflection', 'Calmr');
    const input = screen.getByLabelText('Your reflection');
    await pressButton('Save reflection');

    await runAction(() => input.props.onChangeText('Calmer'));

    expect(await readTable(services, 'drafts')).toEqual([]);
  });

  test('the lesson task of the first-week plan opens the Learn tab', async () => {
    await renderHome();
    await pressButton('See all seven steps');

    await pressButton('Learn one new thing');

    expect(screen.getByRole('tab', { name: 'Learn' })).toBeSelected();
  });
});

describe('puppy', () => {
  test('a tap ends the sleeping status at night', async () => {
    await renderHome({ now: '2027-03-10T23:00:00-05:00' });

    await pressButton('Wake Maple');

    expect(screen.getByRole('heading', { name: 'Maple is glad you’re here' })).toBeOnTheScreen();
  });

  test('a tap before night does not prevent the sleeping status', async () => {
    const { services } = await renderHome({ now: '2027-03-10T20:00:00-05:00' });
    await pressButton('Pet Maple');

    await advanceClock(services, { hours: 2 });

    expect(screen.getByRole('heading', { name: 'Maple is fast asleep' })).toBeOnTheScreen();
  });

  test('the reaction to a tap is announced', async () => {
    await renderHome();

    await pressButton('Pet Maple');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'My tail does that by itself.',
    );
  });

  test('the greeting after a return to the foreground waits until Home is visible', async () => {
    await renderHome();
    await pressButton('Stories');
    await setAppState('background');
    await setAppState('active');
    await advanceTimers(5000);

    await pressButton('Back');

    expect(screen.getByText('There you are!')).toBeOnTheScreen();
  });

  test('a goal of the previous day causes no reaction when a notification opens Home', async () => {
    const { services } = await renderHome();
    await pressTab('Tools');
    await pressRadio('Good');
    await pressButton('Save');

    await runAction(() => {
      services.clock.setTime('2027-03-11T08:00:00-05:00');
      services.notifier.tapNotification('insight:2027-03-11');
    });

    expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalledWith('You did it!');
  });

  test('the status is gentle after an SOS session', async () => {
    await renderHome();
    await pressButton('SOS');
    await answerSosQuestion('Yes');

    await pressGuardedButton('Done');

    expect(screen.getByRole('heading', { name: 'Maple is staying close' })).toBeOnTheScreen();
  });

  test('a new name appears on Home', async () => {
    await renderHome();
    await pressButton('Settings');
    await pressButton('Her name');
    await enterText('Name', ' Juniper ');

    await pressButton('Save name');
    await pressButton('Back');

    expect(screen.getByRole('button', { name: 'Pet Juniper' })).toBeOnTheScreen();
  });

  test('closing the name sheet during its save leaves Settings open', async () => {
    await renderHome();
    await pressButton('Settings');
    await pressButton('Her name');
    await advanceTimers(1000);

    fireEvent.press(screen.getByRole('button', { name: 'Save name' }));
    await pressButton('Close');

    expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
  });
});

describe('rendering cost', () => {
  /** Counts the native animations that start within 5 s, after transitions have ended. */
  async function countAnimationStarts() {
    const { startAnimatingNode } = NativeModules.NativeAnimatedModule;
    await advanceTimers(1000);
    startAnimatingNode.mockClear();
    await advanceTimers(5000);
    return startAnimatingNode.mock.calls.length;
  }

  test.each([
    ['another screen covers Home', () => pressButton('Reflections')],
    ['another tab is selected', () => pressTab('Tools')],
    ['the app is in the background', () => setAppState('background')],
  ])('animation stops while %s', async (condition, hideHome) => {
    await renderHome();

    await hideHome();

    expect(await countAnimationStarts()).toBe(0);
  });

  test('animation resumes when Home is visible again', async () => {
    await renderHome();
    await pressButton('Stories');

    await pressButton('Back');

    expect(await countAnimationStarts()).toBeGreaterThan(0);
  });
});

test('a failed load can be retried', async () => {
  const { services, database } = await renderHome();
  await database.schema.alterTable('giftClaims').renameTo('unavailable').execute();
  await advanceClock(services, { days: 1 });
  await database.schema.alterTable('unavailable').renameTo('giftClaims').execute();

  await pressButton('Try again');

  expect(screen.getByRole('button', { name: 'Pet Maple' })).toBeOnTheScreen();
});

test('a published insight appears on its date', async () => {
  const { services, database } = await renderHome();
  const insights = [{ id: 'spring', text: 'The days are longer.', date: '2027-03-10' }];
  await saveManifest(database, { etag: null, additions: createManifest({ insights }) });

  await relaunchApp(services);

  expect(screen.getByText('The days are longer.')).toBeOnTheScreen();
});

test('the streak can be hidden', async () => {
  await renderHome({ activityKinds: ['checkin'] });
  await pressButton('Settings');

  await pressControl('switch', 'Show streak');
  await pressButton('Back');

  expect(screen.queryByRole('img', { name: /^Streak/ })).not.toBeOnTheScreen();
});

describe('pause mode', () => {
  async function enablePauseMode() {
    await pressButton('Settings');
    await pressControl('switch', 'Pause mode');
  }

  test('only SOS and End pause are shown', async () => {
    await renderApp();

    await enablePauseMode();

    expect(getButtonNames()).toEqual(['SOS', 'End pause']);
    expect(screen.queryAllByRole('tab')).toEqual([]);
  });

  test('a launch during a pause shows only SOS and End pause', async () => {
    await renderPausedApp();

    expect(getButtonNames()).toEqual(['SOS', 'End pause']);
  });

  test('two skipped days leave the streak unchanged', async () => {
    const { services } = await renderHome({ activityKinds: ['checkin'] });
    await enablePauseMode();
    await advanceClock(services, { days: 3 });

    await pressButton('End pause');

    expect(screen.getByRole('img', { name: 'Streak: 1 day' })).toBeOnTheScreen();
  });

  test('a failure to end the pause is reported beside SOS', async () => {
    const { database } = await renderHome();
    await enablePauseMode();
    await setReadOnly(database, true);

    await pressButton('End pause');

    expect(screen.getByRole('alert')).toHaveTextContent(/The pause didn’t end/);
    expect(screen.getByRole('button', { name: 'SOS' })).toBeEnabled();
  });
});
