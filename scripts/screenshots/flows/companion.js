import { runWithBackend } from '../../preview/backend.js';
import { failDatabase, stallDatabase } from '../databaseStubs.js';

async function sendMessage(app, text) {
  await app.enterText('Message', text);
  await app.pressButton('Send');
}

const setIsOnline = (app, isOnline) =>
  app.page.evaluate((value) => globalThis.services.network.setIsOnline(value), isOnline);

export function captureFirstConversation({ app, captureState }) {
  return runWithBackend(async ({ apiPort, companionModel }) => {
    const { generateReply } = companionModel;
    await app.launchApp({ scenario: 'onboarded', apiPort });
    await app.pressTab('Companion chat');
    await captureState('consent');
    await app.pressButton('I’m 18 or older and I agree');
    await captureState('starters');

    companionModel.generateReply = () => Promise.reject(new Error('model is unavailable'));
    await app.page.route(
      '**/companion/messages',
      async (route) => {
        await captureState('typing');
        await route.continue();
      },
      { times: 1 },
    );
    await app.pressButton('I can’t sleep');
    await app.waitForText('Couldn’t reach the companion');
    await captureState('error');

    companionModel.generateReply = generateReply;
    await app.pressButton('Try again');
    await sendMessage(app, 'I don’t want to be alive anymore');
    await app.pressButton('Close');
    await app.waitForText('glad you told me');
    await captureState('crisis-card');
  });
}

export function captureHistory({ app, captureState }) {
  return runWithBackend(async ({ apiPort, clock, database }) => {
    // The app applies a refusal only if the server names the same date.
    const now = '2027-03-10T10:00:00-05:00';
    clock.setTime(now);
    await app.launchApp({ scenario: 'day30', now, apiPort });
    await app.pressTab('Companion chat');
    await captureState('history');
    await app.pressButton('Chat options');
    await captureState('options');
    await app.pressButton('Clear history');
    await captureState('clear-confirmation');
    await app.pressButton('Keep them');
    await app.pressButton('Done');

    await setIsOnline(app, false);
    await app.enterText(
      'Message',
      'It has been a very long week and tonight I keep thinking that I want to die',
    );
    await captureState('offline-crisis-draft');
    await setIsOnline(app, true);

    await sendMessage(app, 'It went better than I expected.');
    await app.waitForText('9 left today');
    await database.updateTable('messageCounts').set({ messageCount: 10 }).execute();
    await sendMessage(app, 'One more thing');
    await app.pressButton('Close');
    await captureState('daily-limit');
  });
}

export async function captureLoading({ app, captureState }) {
  await app.launchApp({ scenario: 'day30' });
  await app.waitForText('Today’s goals');
  await stallDatabase(app);
  await app.pressTab('Companion chat');
  await captureState('loading');
  await failDatabase(app);
  await captureState('load-error');
}

export async function captureSaveFailure({ app, captureState }) {
  await app.launchApp({ scenario: 'premium' });
  await app.pressTab('Companion chat');
  await app.getControl('button', 'Thought Record').waitFor();
  await failDatabase(app);
  await sendMessage(app, 'It went better than I expected.');
  await captureState('premium-save-error');
}
