import { screen } from '@testing-library/react-native';
import {
  advanceClock,
  advanceTimers,
  pressButton,
  relaunchApp,
  renderApp,
  runAction,
} from '../../support/app.js';
import { createTestServices } from '../../support/createTestServices.js';
import { setAppState } from '../../support/device.js';

const FREE_PLAN = 'You’re on the free plan.';
const YEARLY_PLAN = 'Yearly plan · Manage or cancel';
const LIFETIME_PLAN = 'Lifetime plan';
const LIFETIME_RESPONSE = {
  data: { entitlement: { store: 'google', productId: 'premium_lifetime', expiresAt: null } },
};

/** The store's purchase is yearly, and the account's is lifetime. */
async function renderSettings({ hasStorePurchase }) {
  const services = createTestServices();
  services.apiClient.routeHandlers['POST /entitlement'] = () => LIFETIME_RESPONSE;
  services.apiClient.routeHandlers['GET /entitlement'] = () => LIFETIME_RESPONSE;
  if (hasStorePurchase) {
    await services.billing.purchaseOutsideApp('premium_yearly');
  }
  await renderApp({ services });
  await pressButton('Settings');
  return services;
}

const getPlanText = () =>
  screen.getByRole('button', { name: 'Stillpaw Premium' }).props.accessibilityHint;

const getRegistrationTokens = ({ apiClient }) =>
  apiClient.requests.filter(({ route }) => route === 'POST /entitlement').map(({ token }) => token);

const signInToAccount = ({ apiClient }) =>
  runAction(() => apiClient.verifySignInCode({ email: 'sam@example.com', code: '123456' }));

async function returnToForeground() {
  await setAppState('background');
  await setAppState('active');
}

test.each([
  [{ days: 6, hours: 23 }, YEARLY_PLAN],
  [{ days: 7 }, FREE_PLAN],
])('offline for %j, the plan reads "%s"', async (duration, expectedText) => {
  const services = await renderSettings({ hasStorePurchase: true });
  await runAction(() => services.network.setIsOnline(false));
  await advanceClock(services, duration);

  await relaunchApp(services);
  await pressButton('Settings');

  expect(getPlanText()).toBe(expectedText);
});

test('a refund removes premium at the next return to the foreground', async () => {
  const services = await renderSettings({ hasStorePurchase: true });
  await services.billing.revokePurchase();

  await returnToForeground();

  expect(getPlanText()).toBe(FREE_PLAN);
});

test('a failed store check changes nothing', async () => {
  const services = await renderSettings({ hasStorePurchase: true });
  await services.billing.setResult('unavailable');

  await returnToForeground();

  expect(getPlanText()).toBe(YEARLY_PLAN);
});

test('signing in on a second device restores the premium of the account', async () => {
  const services = await renderSettings({ hasStorePurchase: false });

  await signInToAccount(services);

  expect(getPlanText()).toBe(LIFETIME_PLAN);
});

test('a failed account check changes nothing', async () => {
  const services = await renderSettings({ hasStorePurchase: false });
  await signInToAccount(services);
  services.apiClient.routeHandlers['GET /entitlement'] = () => ({ status: 500 });

  await returnToForeground();

  expect(getPlanText()).toBe(LIFETIME_PLAN);
});

test('signing out offline removes the premium of the account', async () => {
  const services = await renderSettings({ hasStorePurchase: false });
  await signInToAccount(services);
  await runAction(() => services.network.setIsOnline(false));

  await runAction(() => services.apiClient.signOut());

  expect(getPlanText()).toBe(FREE_PLAN);
});

test('an account response that arrives after the sign-out is discarded', async () => {
  const services = await renderSettings({ hasStorePurchase: false });
  services.apiClient.routeHandlers['GET /entitlement'] = () =>
    new Promise((resolve) => setTimeout(resolve, 1000, LIFETIME_RESPONSE));
  await signInToAccount(services);
  await runAction(() => services.apiClient.signOut());

  await advanceTimers(1000);

  expect(getPlanText()).toBe(FREE_PLAN);
});

test('signing out keeps the premium of the store', async () => {
  const services = await renderSettings({ hasStorePurchase: true });
  await signInToAccount(services);

  await runAction(() => services.apiClient.signOut());

  expect(getPlanText()).toBe(YEARLY_PLAN);
});

test('a free user gets no identity on the server', async () => {
  const services = await renderSettings({ hasStorePurchase: false });

  await returnToForeground();

  expect(await services.apiClient.getAccount()).toMatchObject({ hasIdentity: false });
});

test('a new installation sends the purchase of the store to the server', async () => {
  const services = await renderSettings({ hasStorePurchase: true });

  expect(getRegistrationTokens(services)).toContain('guest-1');
});

test('signing in sends the purchase for the account', async () => {
  const services = await renderSettings({ hasStorePurchase: true });

  await signInToAccount(services);

  expect(getRegistrationTokens(services)).toContain('account-sam@example.com');
});

test('signing out sends the purchase for a new guest', async () => {
  const services = await renderSettings({ hasStorePurchase: true });
  await signInToAccount(services);

  await runAction(() => services.apiClient.signOut());

  expect(getRegistrationTokens(services)).toContain('guest-2');
});

test('the guest that replaces a rejected token receives the purchase', async () => {
  const services = await renderSettings({ hasStorePurchase: true });
  services.apiClient.routeHandlers['POST /companion/messages'] = ({ token }) => ({
    status: token === 'guest-1' ? 401 : 200,
  });

  await runAction(() => services.apiClient.requestCompanionReply([]));

  expect(getRegistrationTokens(services)).toContain('guest-2');
});

test('a purchase that the server failed to record is sent again after 15 seconds', async () => {
  const services = await renderSettings({ hasStorePurchase: true });
  services.apiClient.routeHandlers['POST /entitlement'] = () => ({ status: 502 });
  await returnToForeground();
  services.apiClient.requests.length = 0;

  await advanceTimers(15_000);

  expect(getRegistrationTokens(services)).toEqual(['guest-1']);
});
