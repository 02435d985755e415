import { renderHook } from '@testing-library/react-native';
import { EntitlementSync } from '../../../components/paywall/EntitlementSync.js';
import { QueryProvider } from '../../../contexts/QueryProvider.js';
import { ServicesContext } from '../../../contexts/ServicesContext.js';
import { getScenario } from '../../../dev/scenarios/index.js';
import { usePremium } from '../../../hooks/usePremium.js';
import { DAY_MS, HOUR_MS } from '../../../utils/dates.js';
import { advanceClock, advanceTimers, runAction } from '../../support/app.js';
import { createTestServices } from '../../support/createTestServices.js';
import { setAppState } from '../../support/device.js';

const LIFETIME_RESPONSE = {
  data: { entitlement: { store: 'google', productId: 'premium_lifetime', expiresAt: null } },
};

/** Renders usePremium beside EntitlementSync. getProductId returns null without premium. */
async function renderPremiumHook(services) {
  const Providers = ({ children }) => (
    <ServicesContext value={services}>
      <QueryProvider>
        <EntitlementSync />
        {children}
      </QueryProvider>
    </ServicesContext>
  );
  const { result, unmount } = renderHook(usePremium, { wrapper: Providers });
  await advanceTimers(0);
  return {
    ...services,
    unmount,
    isCacheExpired: () => result.current.isCacheExpired,
    getProductId: () => result.current.entitlement?.productId ?? null,
  };
}

/** The store's purchase is yearly, and the account's is lifetime. */
async function launchDevice({ hasStorePurchase }) {
  const services = createTestServices();
  services.apiClient.routeHandlers['POST /entitlement'] = () => LIFETIME_RESPONSE;
  services.apiClient.routeHandlers['GET /entitlement'] = () => LIFETIME_RESPONSE;
  if (hasStorePurchase) {
    await services.billing.purchaseOutsideApp('premium_yearly');
  }
  await getScenario('onboarded')(services);
  return renderPremiumHook(services);
}

const getRegistrationTokens = ({ apiClient }) =>
  apiClient.requests.filter(({ route }) => route === 'POST /entitlement').map(({ token }) => token);

const signInToAccount = ({ apiClient }) =>
  runAction(() => apiClient.verifySignInCode({ email: 'sam@example.com', code: '123456' }));

async function returnToForeground() {
  await setAppState('background');
  await setAppState('active');
}

test.each([
  [{ days: 6, hours: 23 }, 'premium_yearly'],
  [{ days: 7 }, null],
])('offline for %j, productId is %s after a relaunch', async (duration, expectedProductId) => {
  const device = await launchDevice({ hasStorePurchase: true });
  await runAction(() => device.network.setIsOnline(false));
  await advanceClock(device, duration);

  device.unmount();
  const relaunchedDevice = await renderPremiumHook(device);

  expect(relaunchedDevice.getProductId()).toBe(expectedProductId);
});

test('after 7 days offline, isCacheExpired is true', async () => {
  const device = await launchDevice({ hasStorePurchase: true });
  await runAction(() => device.network.setIsOnline(false));

  await advanceClock(device, { days: 7 });

  expect(device.isCacheExpired()).toBe(true);
});

test('online, a clock change beyond the cache lifetime keeps premium', async () => {
  const device = await launchDevice({ hasStorePurchase: true });

  await advanceClock(device, { days: 8 });

  expect(device.getProductId()).toBe('premium_yearly');
});

test('a refund removes premium at the next return to the foreground', async () => {
  const device = await launchDevice({ hasStorePurchase: true });
  await device.billing.revokePurchase();

  await returnToForeground();

  expect(device.getProductId()).toBeNull();
});

describe('a subscription that is canceled 3 days before its expiry', () => {
  // Both stores list a canceled subscription until it expires, and emit no event when it does.
  async function launchInLastHour() {
    const device = await launchDevice({ hasStorePurchase: true });
    const { billing, clock } = device;
    const expiresAt = clock.getTimestamp().epochMs + 3 * DAY_MS;
    const entitlement = { ...(await billing.getEntitlement()), expiresAt };
    billing.getEntitlement = async () =>
      clock.getTimestamp().epochMs < expiresAt ? entitlement : null;
    await advanceClock(device, { days: 2, hours: 23, minutes: 30 });
    return device;
  }

  test('keeps premium until the expiry', async () => {
    const device = await launchInLastHour();

    await returnToForeground();

    expect(device.getProductId()).toBe('premium_yearly');
  });

  test('loses premium at the hourly check after the expiry', async () => {
    const device = await launchInLastHour();

    await advanceTimers(HOUR_MS);

    expect(device.getProductId()).toBeNull();
  });
});

test('a failed store check changes nothing', async () => {
  const device = await launchDevice({ hasStorePurchase: true });
  await device.billing.setResult('unavailable');

  await returnToForeground();

  expect(device.getProductId()).toBe('premium_yearly');
});

test('signing in on a second device restores the premium of the account', async () => {
  const device = await launchDevice({ hasStorePurchase: false });

  await signInToAccount(device);

  expect(device.getProductId()).toBe('premium_lifetime');
});

test('a failed account check changes nothing', async () => {
  const device = await launchDevice({ hasStorePurchase: false });
  await signInToAccount(device);
  device.apiClient.routeHandlers['GET /entitlement'] = () => ({ status: 500 });

  await returnToForeground();

  expect(device.getProductId()).toBe('premium_lifetime');
});

test('signing out offline removes the premium of the account', async () => {
  const device = await launchDevice({ hasStorePurchase: false });
  await signInToAccount(device);
  await runAction(() => device.network.setIsOnline(false));

  await runAction(() => device.apiClient.signOut());

  expect(device.getProductId()).toBeNull();
});

test('an account response that arrives after the sign-out is discarded', async () => {
  const device = await launchDevice({ hasStorePurchase: false });
  device.apiClient.routeHandlers['GET /entitlement'] = () =>
    new Promise((resolve) => setTimeout(resolve, 1000, LIFETIME_RESPONSE));
  await signInToAccount(device);
  await runAction(() => device.apiClient.signOut());

  await advanceTimers(1000);

  expect(device.getProductId()).toBeNull();
});

test('signing out keeps the premium of the store', async () => {
  const device = await launchDevice({ hasStorePurchase: true });
  await signInToAccount(device);

  await runAction(() => device.apiClient.signOut());

  expect(device.getProductId()).toBe('premium_yearly');
});

test('a free user gets no identity on the server', async () => {
  const device = await launchDevice({ hasStorePurchase: false });

  await returnToForeground();

  expect(await device.apiClient.getAccount()).toMatchObject({ hasIdentity: false });
});

test('a new installation sends the purchase of the store to the server', async () => {
  const device = await launchDevice({ hasStorePurchase: true });

  expect(getRegistrationTokens(device)).toContain('guest-1');
});

test('signing in sends the purchase for the account', async () => {
  const device = await launchDevice({ hasStorePurchase: true });

  await signInToAccount(device);

  expect(getRegistrationTokens(device)).toContain('account-sam@example.com');
});

test('signing out sends the purchase for a new guest', async () => {
  const device = await launchDevice({ hasStorePurchase: true });
  await signInToAccount(device);

  await runAction(() => device.apiClient.signOut());

  expect(getRegistrationTokens(device)).toContain('guest-2');
});

test('the guest that replaces a rejected token receives the purchase', async () => {
  const device = await launchDevice({ hasStorePurchase: true });
  device.apiClient.routeHandlers['POST /companion/messages'] = ({ token }) => ({
    status: token === 'guest-1' ? 401 : 200,
  });

  await runAction(() => device.apiClient.requestCompanionReply([]));

  expect(getRegistrationTokens(device)).toContain('guest-2');
});

test('a purchase that the server failed to record is sent again after 15 seconds', async () => {
  const device = await launchDevice({ hasStorePurchase: true });
  device.apiClient.routeHandlers['POST /entitlement'] = () => ({ status: 502 });
  await returnToForeground();
  device.apiClient.requests.length = 0;

  await advanceTimers(15_000);

  expect(getRegistrationTokens(device)).toEqual(['guest-1']);
});
