import { runWithBackend } from '../../scripts/preview/backend.js';
import { expect, test } from './fixtures.js';

const EMAIL = 'sam@example.com';

test('a user signs in and chats as that account', ({ app, page }) =>
  runWithBackend(async ({ apiPort, database, mailer }) => {
    await app.launchApp({ scenario: 'onboarded', apiPort });
    await app.pressButton('Settings');
    await app.pressButton('Account');
    await app.enterText('Email', EMAIL);
    await app.pressButton('Send code');
    await app.waitForText('Check your email');
    await app.enterText('6-digit code', mailer.getLatestCode(EMAIL));
    await app.waitForText('You’re signed in');
    await page.reload();

    await app.pressTab('Companion chat');
    await app.pressButton('I’m 18 or older and I agree');
    await app.enterText('Message', 'I am still awake');
    await app.pressButton('Send');

    await expect(page.getByText('Nights can make everything feel louder')).toBeVisible();
    const counts = await database
      .selectFrom('messageCounts')
      .innerJoin('users', 'users.id', 'messageCounts.userId')
      .select(['email', 'messageCount'])
      .execute();
    expect(counts).toEqual([{ email: 'sam@example.com', messageCount: 1 }]);
  }));
