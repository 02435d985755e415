import { runWithBackend } from '../../preview/backend.js';

const EMAIL = 'sam.rivera@example.com';

export function captureAccount({ app, captureState }) {
  return runWithBackend(async ({ apiPort, database, mailer }) => {
    await app.launchApp({ scenario: 'onboarded', apiPort });
    await app.pressButton('Settings');
    await app.pressButton('Account');
    await captureState('email');
    await app.enterText('Email', 'sam.rivera');
    await app.pressButton('Send code');
    await captureState('invalid-email');

    await app.page.route('**/auth/request-code', (route) => route.abort(), { times: 1 });
    await app.enterText('Email', EMAIL);
    await app.pressButton('Send code');
    await app.waitForText('Couldn’t sign in');
    await captureState('unreachable');

    await app.pressButton('Send code');
    await app.waitForText('Check your email');
    await captureState('code');
    await app.enterText('6-digit code', '204816');
    await app.waitForText('doesn’t match');
    await captureState('incorrect-code');
    await database.updateTable('signInCodes').set({ attemptCount: 5 }).execute();
    await app.pressButton('Sign in');
    await app.waitForText('is locked');
    await captureState('locked-code');

    await app.pressButton('Send a new code');
    await app.waitForText('on its way');
    await captureState('new-code');
    await app.enterText('6-digit code', mailer.getLatestCode(EMAIL));
    await app.waitForText('You’re signed in');
    await captureState('signed-in');
    await app.pressButton('Delete account');
    await captureState('delete-confirmation');
    await app.pressButton('Delete my account');
    await app.waitForText('Your account is deleted');
    await captureState('deleted');
  });
}
