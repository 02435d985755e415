import { screen } from '@testing-library/react-native';
import {
  advanceClock,
  advanceTimers,
  enterText,
  pressButton,
  pressControl,
  pressRadio,
  relaunchApp,
  renderApp,
} from '../../support/app.js';
import { setReadOnly } from '../../support/database.js';
import { renderHome } from './renderHome.js';

const getButtonNames = () =>
  screen.getAllByRole('button').map((button) => button.props.accessibilityLabel);

describe('goals', () => {
  test('saving the activity of a goal completes it, and the puppy celebrates', async () => {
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

  test('a blank reflection is rejected', async () => {
    await renderHome({ activityKinds: ['breathe'] });
    await pressButton('Add a reflection');

    await pressButton('Save reflection');

    expect(screen.getByRole('alert')).toHaveTextContent('Write a word or two first.');
  });

  test('the lesson task of the first-week plan opens the Learn tab', async () => {
    await renderHome();
    await pressButton('See all seven steps');

    await pressButton('Learn one new thing');

    expect(screen.getByRole('tab', { name: 'Learn' })).toBeSelected();
  });
});

describe('puppy', () => {
  test('a tap wakes her at night', async () => {
    await renderHome({ now: '2027-03-10T23:00:00-05:00' });

    await pressButton('Wake Maple');

    expect(screen.getByRole('heading', { name: 'Maple is glad you’re here' })).toBeOnTheScreen();
  });

  test('she stays close after an SOS session', async () => {
    await renderHome();
    await pressButton('SOS');
    await advanceTimers(2000);
    await pressButton('It passed');
    await advanceTimers(1000);

    await pressButton('Yes');
    await advanceTimers(1000);
    await pressButton('Done');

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

  test('the pause survives a relaunch', async () => {
    const services = await renderApp();
    await enablePauseMode();

    await relaunchApp(services);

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
