import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, Dimensions } from 'react-native';
import { WEEK_PLAN_KINDS } from '../../../domain/weekPlan.js';
import {
  advanceClock,
  advanceTimers,
  pressButton,
  pressRadio,
  renderApp,
} from '../../support/app.js';
import { setReadOnly } from '../../support/database.js';
import { renderHome } from './renderHome.js';

const getCoinBalance = () => screen.getByRole('img', { name: /coins?$/ });

describe('adventure', () => {
  test('at 40 energy the start is disabled with a reason', async () => {
    await renderHome({ energy: 40 });

    await pressButton('Adventure');

    expect(screen.getByRole('button', { name: 'Start adventure' })).toBeDisabled();
    expect(screen.getByText(/Maple needs 10 more energy/)).toBeOnTheScreen();
  });

  test('with every goal done, the reason refers to tomorrow', async () => {
    await renderHome({ activityKinds: ['checkin', 'breathe', 'journal'], energy: 10 });

    await pressButton('Adventure');

    expect(screen.getByText(/new ones arrive tomorrow/)).toBeOnTheScreen();
  });

  test('starting at 60 energy leaves 10', async () => {
    await renderHome({ energy: 60 });
    await pressButton('Adventure');

    await pressButton('Start adventure');
    await pressButton('See you soon');

    expect(screen.getByRole('progressbar', { name: 'Energy' })).toHaveAccessibilityValue({
      now: 10,
    });
  });

  async function renderReturnedAdventure() {
    const { services } = await renderHome({ energy: 60 });
    await pressButton('Adventure');
    await pressButton('Start adventure');
    await advanceClock(services, { hours: 2 });
  }

  test('after two hours a story with the pet name is shown', async () => {
    await renderReturnedAdventure();

    expect(screen.getByText(/^(?=.*Maple).{200,}$/)).toBeOnTheScreen();
  });

  test('collecting adds the coins to the balance', async () => {
    await renderReturnedAdventure();

    await pressButton('Collect 20 coins');
    await pressButton('Done');

    expect(getCoinBalance()).toHaveAccessibleName('20 coins');
  });
});

describe('gift', () => {
  test('the opening animation reveals the coins', async () => {
    await renderHome();

    await pressButton('Gift');
    await advanceTimers(1500);

    expect(screen.getByRole('heading', { name: '12 coins for you' })).toBeOnTheScreen();
  });

  test('with Reduce Motion, the reward appears without the opening animation', async () => {
    AccessibilityInfo.isReduceMotionEnabled.mockResolvedValueOnce(true);
    await renderHome();

    await pressButton('Gift');
    await advanceTimers(100);

    expect(screen.getByRole('heading', { name: '12 coins for you' })).toBeOnTheScreen();
  });

  test('a second tap says to come back tomorrow', async () => {
    await renderHome();
    await pressButton('Gift');
    await pressButton('Done');

    await pressButton('Gift');

    expect(screen.getByRole('heading', { name: 'Come back tomorrow' })).toBeOnTheScreen();
  });

  test('a second tap pays nothing', async () => {
    await renderHome();
    await pressButton('Gift');
    await pressButton('Done');
    await pressButton('Gift');

    await pressButton('Done');

    expect(getCoinBalance()).toHaveAccessibleName('12 coins');
  });

  test('after a clock correction, the date of the next gift is shown', async () => {
    const { services } = await renderHome();
    await advanceClock(services, { days: 10 });
    await pressButton('Gift');
    await pressButton('Done');
    await advanceClock(services, { days: -10 });

    await pressButton('Gift');

    expect(screen.getByText(/the next gift arrives on Mar 21, 2027/)).toBeOnTheScreen();
  });

  test('a failed claim can be retried', async () => {
    const { database } = await renderHome();
    await setReadOnly(database, true);
    await pressButton('Gift');
    await setReadOnly(database, false);

    await pressButton('Try again');
    await pressButton('Done');

    expect(getCoinBalance()).toHaveAccessibleName('12 coins');
  });
});

describe('shop', () => {
  async function buyHoneyLamp() {
    await pressButton('Shop');
    await pressRadio('Ceiling');
    await pressButton('Honey lamp, 50 coins');
    await pressButton('Buy for 50 coins');
  }

  test('a purchase above the balance states the missing coins', async () => {
    await renderHome({ coins: 30 });

    await buyHoneyLamp();

    expect(screen.getByText(/You need 20 more coins/)).toBeOnTheScreen();
  });

  test('a purchase above the balance spends nothing', async () => {
    await renderHome({ coins: 30 });
    await buyHoneyLamp();

    await pressButton('Close');

    expect(getCoinBalance()).toHaveAccessibleName('30 coins');
  });

  test('a purchase triggers the decor reaction on Home', async () => {
    await renderHome({ coins: 50 });

    await buyHoneyLamp();
    await pressButton('Done');
    await pressButton('Back');

    expect(screen.getByText('Ooh, is that new?')).toBeOnTheScreen();
  });

  test('large text gives each item the full width', async () => {
    Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 2 } });
    await renderHome();

    await pressButton('Shop');

    expect(screen.getByRole('button', { name: 'Paw pennant, 15 coins' })).toHaveStyle({
      width: 350,
    });
  });

  test('the room editor empties a slot', async () => {
    await renderHome();
    await pressButton('Shop');
    await pressButton('Arrange the room');
    await pressRadio('Rug');

    await pressRadio('Leave it empty');

    expect(screen.getByRole('radio', { name: 'Leave it empty' })).toBeChecked();
  });
});

test('an expired quest that was completed can be claimed', async () => {
  const { services } = await renderHome({ activityKinds: ['checkin', 'breathe'] });
  await advanceClock(services, { days: 1 });
  await pressButton('Quests');

  await pressButton('Collect 8 coins: Earlier quests');

  expect(getCoinBalance()).toHaveAccessibleName('8 coins');
});

test('a completed special quest shows when the next one starts', async () => {
  await renderApp({ scenario: 'day30' });

  expect(screen.getByText('New in 5 days')).toBeOnTheScreen();
});

test('the first-week celebration pays its reward', async () => {
  await renderHome({ activityKinds: WEEK_PLAN_KINDS });
  await pressButton('Celebrate');

  await pressButton('Collect 50 coins');

  expect(getCoinBalance()).toHaveAccessibleName('50 coins');
});
