import { runWithBackend } from '../../scripts/preview/backend.js';
import { expect, test } from './fixtures.js';

const EMAIL = 'sam@example.com';

async function signInToAccount(app, mailer) {
  await app.pressButton('Account');
  await app.enterText('Email', EMAIL);
  await app.pressButton('Send code');
  await app.waitForText('Check your email');
  await app.enterText('6-digit code', mailer.getLatestCode(EMAIL));
  await app.pressButton('Done');
}

test('the purchase of the premium scenario reaches the server', ({ app }) =>
  runWithBackend(async ({ apiPort, database }) => {
    await app.launchApp({ scenario: 'premium', apiPort });

    await expect
      .poll(() => database.selectFrom('entitlements').select(['productId', 'isActive']).execute())
      .toEqual([{ productId: 'premium_yearly', isActive: true }]);
  }));

test('an account restores premium on a device that has no store purchase', ({ app }) =>
  runWithBackend(async ({ apiPort, mailer }) => {
    await app.launchApp({ scenario: 'onboarded', apiPort });
    await app.pressButton('Settings');
    await app.pressButton('Stillpaw Premium');
    await app.pressButton('Start 7 days free');
    await app.pressButton('Continue');
    await signInToAccount(app, mailer);
    // Loading a scenario also deletes the token and the purchases of the fake store.
    await app.launchApp({ scenario: 'onboarded', apiPort });
    await app.pressButton('Settings');
    await app.waitForText('You’re on the free plan.');

    await signInToAccount(app, mailer);

    await expect(app.getControl('button', 'Stillpaw Premium')).toContainText('Yearly plan');
  }));
