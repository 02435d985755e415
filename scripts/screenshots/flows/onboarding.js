import { answerGad7 } from '../answerGad7.js';
import { failDatabase } from '../databaseStubs.js';

export async function captureOnboarding({ app, captureState }) {
  await app.launchApp({ scenario: 'freshInstall' });
  await app.waitForText('Private by design');
  await captureState('disclaimer');
  await app.pressButton('I understand');
  await answerGad7(app, [2]);
  await app.pressRadio('More than half the days');
  await captureState('item-answered');
  await answerGad7(app, [2, 2, 2, 2, 2]);
  await captureState('item-unanswered');
  await answerGad7(app, [2]);
  await captureState('score');
  await app.pressButton('Meet the litter');
  await captureState('litter');
  await app.pressRadio('Husky');
  await app.pressButton('Bring her home');
  await captureState('litter-name-missing');
  await app.enterText('Her name', 'Lady Marmalade the Third');
  await app.scrollToText('Her name can have');
  await captureState('litter-name-too-long');
  await app.enterText('Her name', 'Madame Marshmallow W');
  await captureState('litter-longest-name');
  await app.enterText('Her name', 'Maple');
  await app.pressButton('Bring Maple home');
  await captureState('notifications');
  await failDatabase(app);
  await app.pressButton('Not now');
  await app.waitForText('Couldn’t finish setting up');
  await captureState('save-failed');
}
