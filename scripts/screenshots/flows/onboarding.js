import { answerGad7 } from '../answerGad7.js';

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
  await app.enterText('Her name', 'Lady Marmalade the Third');
  await app.scrollToText('Her name can have');
  await captureState('litter-name-too-long');
  await app.enterText('Her name', 'Madame Marshmallow W');
  await captureState('litter-longest-name');
  await app.enterText('Her name', 'Maple');
  await app.pressButton('Bring Maple home');
  await captureState('notifications');
}
