import { screen } from '@testing-library/react-native';
import { saveMoodCheckIn } from '../../../database/moodRepository.js';
import {
  advanceClock,
  advanceTimers,
  pressButton,
  pressRadio,
  readTable,
  runAction,
} from '../../support/app.js';
import { createTestServices } from '../../support/createTestServices.js';
import { setReadOnly } from '../../support/database.js';
import { queryHeading } from '../../support/queries.js';
import { renderRoute } from '../../support/renderRoute.js';
import { getLesson, renderTrack } from '../learn/learnActions.js';
import { pressStoreButton } from './paywallActions.js';

async function renderPaywall({ result = 'success', services = createTestServices() } = {}) {
  await services.billing.setResult(result);
  return renderRoute({ name: 'Paywall' }, { services });
}

async function createSubscriberServices() {
  const services = createTestServices();
  await services.billing.purchaseOutsideApp('premium_yearly');
  return services;
}

async function openPaywallFromSettings(services) {
  await renderRoute({ name: 'Settings' }, { services });
  await pressButton('Stillpaw Premium');
  return services;
}

test('each plan states its billed price before its offer', async () => {
  await renderPaywall();

  const names = screen.getAllByRole('radio').map((radio) => radio.props.accessibilityLabel);

  expect(names).toEqual([
    'Yearly, $49.99 a year. 7 days free, then billed yearly',
    'Monthly, $8.99 a month. $2.99 for the first month',
    'Lifetime, $119.99. Pay once',
  ]);
});

test.each(['Terms', 'Privacy'])('the %s link opens its page', async (name) => {
  await renderPaywall();

  await pressButton(name);

  expect(queryHeading(new RegExp(`^${name}`))).toBeOnTheScreen();
});

test('the selected plan is the one that is purchased', async () => {
  const services = await renderPaywall();
  await pressRadio(/^Lifetime/);

  await pressStoreButton('Buy for $119.99');

  expect(await readTable(services, 'entitlements')).toMatchObject([
    { source: 'store', productId: 'premium_lifetime' },
  ]);
});

test('a second purchase cannot start while the store is slow', async () => {
  const services = await renderPaywall();
  await services.billing.setResult('slow');

  await pressStoreButton('Start 7 days free');

  expect(screen.getByRole('button', { name: 'Waiting for the store' })).toBeDisabled();
});

test.each([
  ['cancel', /^No purchase was made/],
  ['fail', /^The store couldn’t complete the purchase/],
  ['pending', /^Your purchase is waiting for approval/],
])('billing result %s has its own message', async (result, expectedMessage) => {
  await renderPaywall({ result });

  await pressStoreButton('Start 7 days free');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('a pending purchase unlocks premium when it is approved', async () => {
  const services = await renderPaywall({ result: 'pending' });
  await pressStoreButton('Start 7 days free');

  await runAction(() => services.billing.setResult('success'));

  expect(queryHeading('Welcome to Premium')).toBeOnTheScreen();
});

test('the plans load on a retry after the store was unavailable', async () => {
  const services = await renderPaywall({ result: 'unavailable' });
  await services.billing.setResult('success');

  await pressButton('Try again');

  expect(screen.getAllByRole('radio')).toHaveLength(3);
});

test('a purchase that cannot be cached is not reported as refused', async () => {
  const services = await renderPaywall();
  await setReadOnly(await services.databaseConnection.getDatabase(), true);

  await pressStoreButton('Start 7 days free');

  expect(screen.getByRole('alert')).toHaveTextContent(/^Your purchase is safe/);
});

test('a purchase that completes after the paywall closes unlocks premium', async () => {
  await openPaywallFromSettings(createTestServices());
  await pressButton('Start 7 days free');

  await pressStoreButton('Close');

  expect(screen.getByText('Yearly plan · Manage or cancel')).toBeOnTheScreen();
});

test('Restore unlocks premium after a reinstall', async () => {
  const { billing } = await renderPaywall();
  await pressStoreButton('Start 7 days free');
  screen.unmount();
  await renderPaywall({ result: 'emptyCache', services: createTestServices({ billing }) });

  await pressStoreButton('Restore');

  expect(queryHeading('Premium is restored')).toBeOnTheScreen();
});

test('Restore does not wait for a server that never responds', async () => {
  const services = await createSubscriberServices();
  await renderPaywall({ result: 'emptyCache', services });
  services.apiClient.routeHandlers['POST /auth/guest'] = () => new Promise(() => {});

  await pressStoreButton('Restore');

  expect(screen.getByRole('button', { name: 'Continue' })).toBeEnabled();
});

test('Restore without a purchase offers to sign in', async () => {
  await renderPaywall();

  await pressStoreButton('Restore');

  expect(screen.getByRole('button', { name: 'Sign in to restore' })).toBeOnTheScreen();
});

test('a failed Restore keeps the cached entitlement', async () => {
  const services = await openPaywallFromSettings(await createSubscriberServices());
  await services.billing.setResult('unavailable');

  await pressStoreButton('Restore');

  expect(await readTable(services, 'entitlements')).toMatchObject([
    { productId: 'premium_yearly' },
  ]);
});

test('a plan that is confirmed after 7 days offline is reported as restored', async () => {
  const services = await createSubscriberServices();
  await renderRoute({ name: 'Settings' }, { services });
  await runAction(() => services.network.setIsOnline(false));
  await advanceClock(services, { days: 7 });
  await pressButton('Stillpaw Premium');

  await runAction(() => services.network.setIsOnline(true));

  expect(queryHeading('Premium is restored')).toBeOnTheScreen();
});

test('a plan in its trial states its renewal date', async () => {
  await openPaywallFromSettings(await createSubscriberServices());

  expect(screen.getByText('Renews Mar 17, 2027, unless canceled')).toBeOnTheScreen();
});

test('a subscriber can open the subscription page of the store', async () => {
  const services = await openPaywallFromSettings(await createSubscriberServices());

  await pressButton('Manage subscription');

  expect(services.links.openedUrls).toEqual(['https://apps.apple.com/account/subscriptions']);
});

test('the locked lesson opens 5 seconds after a purchase if the server never responds', async () => {
  const { title } = getLesson('panic-03');
  const { apiClient } = await renderTrack('panic');
  apiClient.routeHandlers['POST /entitlement'] = () => new Promise(() => {});
  await pressButton(`${title}, locked`);
  await pressStoreButton('Start 7 days free');

  await advanceTimers(5000);

  expect(queryHeading(title)).toBeOnTheScreen();
});

test('a purchase replaces the example insights with the user’s own', async () => {
  const services = await renderRoute({ name: 'Progress' });
  const database = await services.databaseConnection.getDatabase();
  const timestamp = services.clock.getTimestamp();
  for (const score of [3, 4, 5]) {
    await saveMoodCheckIn(database, {
      id: `mood-${score}`,
      score,
      tags: ['Piano'],
      note: '',
      timestamp,
    });
  }
  await pressButton('Unlock advanced insights');
  await pressStoreButton('Start 7 days free');

  await pressButton('Continue');

  expect(screen.getByRole('img', { name: 'Piano, 3 check-ins: 4.0 out of 5' })).toBeOnTheScreen();
});

test('the insights state how many entries they cover', async () => {
  await renderRoute({ name: 'Progress' }, { services: await createSubscriberServices() });

  expect(
    screen.getByText(/up to your latest 300 check-ins and 300 SOS sessions/),
  ).toBeOnTheScreen();
});

test('the end date of a period is not shown once it has passed', async () => {
  const services = await createSubscriberServices();
  const entitlement = await services.billing.getEntitlement();
  services.billing.getEntitlement = async () => ({
    ...entitlement,
    expiresAt: Date.parse('2027-03-09'),
  });

  await openPaywallFromSettings(services);

  expect(screen.getByText('Billed through the App Store')).toBeOnTheScreen();
});
