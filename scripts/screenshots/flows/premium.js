import { runWithBackend } from '../../preview/backend.js';

const setBillingResult = (app, name) =>
  app.page.evaluate((result) => globalThis.services.billing.setResult(result), name);

async function openPaywall(app, { apiPort, billingResult = 'success' }) {
  await app.launchApp({ scenario: 'onboarded', apiPort });
  await setBillingResult(app, billingResult);
  await app.pressButton('Settings');
  await app.pressButton('Stillpaw Premium');
}

export function capturePurchase({ app, captureState }) {
  return runWithBackend(async ({ apiPort }) => {
    await openPaywall(app, { apiPort });
    await captureState('paywall');
    await app.page.getByRole('radio', { name: /^Monthly/ }).click();
    await captureState('paywall-monthly');
    await setBillingResult(app, 'slow');
    await app.pressButton('Subscribe monthly');
    await captureState('purchasing');
    await app.waitForText('Welcome to Premium');
    await captureState('success');
    await app.pressButton('Continue');
    await captureState('settings-row');
    await app.pressButton('Stillpaw Premium');
    await captureState('current-plan');
  });
}

export function captureStoreResults({ app, captureState }) {
  return runWithBackend(async ({ apiPort }) => {
    await openPaywall(app, { apiPort, billingResult: 'unavailable' });
    await captureState('store-unavailable');
    await setBillingResult(app, 'slow');
    await app.pressButton('Try again');
    await captureState('loading');

    const messagesByResult = {
      cancel: 'No purchase was made',
      fail: 'couldn’t complete',
      pending: 'waiting for approval',
    };
    for (const [result, message] of Object.entries(messagesByResult)) {
      await setBillingResult(app, result);
      await app.pressButton('Start 7 days free');
      await app.waitForText(message);
      await captureState(`purchase-${result}`);
    }
    await app.pressButton('Restore');
    await app.waitForText('no purchase to restore');
    await captureState('nothing-to-restore');
  });
}

export function captureInsights({ app, captureState }) {
  return runWithBackend(async ({ apiPort }) => {
    await app.launchApp({ scenario: 'premium', apiPort });
    await app.pressButton('Progress');
    await app.scrollToText('Average mood out of 5');
    await captureState('insights-mood');
    await app.scrollToText('These patterns cover');
    await captureState('insights-sos');
  });
}

export function captureNewUserInsights({ app, captureState }) {
  return runWithBackend(async ({ apiPort }) => {
    await app.launchApp({ scenario: 'onboarded', apiPort });
    await app.pressButton('Progress');
    await app.scrollToText('Example, not your data');
    await captureState('insights-example');
    await app.pressButton('Unlock advanced insights');
    await app.pressButton('Start 7 days free');
    await app.pressButton('Continue');
    await app.scrollToText('No sessions so far');
    await captureState('insights-empty');
  });
}

export async function captureRestore({ app, captureState }) {
  await openPaywall(app, { apiPort: 'none' });
  await app.pressRadio(/^Lifetime/);
  await captureState('paywall-lifetime');
  await app.launchApp({ scenario: 'premium' });
  await app.page.evaluate(() => globalThis.services.network.setIsOnline(false));
  await app.pressButton('Settings');
  // The cached entitlement expires after a week offline.
  await app.advanceClock({ days: 8 });
  await app.pressButton('Stillpaw Premium');
  await captureState('plan-unconfirmed');
  await app.pressButton('Restore');
  await app.waitForText('Premium is restored');
  await captureState('restored');
}
