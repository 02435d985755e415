import { answerGad7 } from '../answerGad7.js';
import { failDatabase, restoreDatabase, stallDatabase } from '../databaseStubs.js';

async function completeQuestionnaire(app, buttonName, answers) {
  await app.pressButton(buttonName);
  await answerGad7(app, answers);
  await app.waitForText('A snapshot, not a diagnosis');
}

export async function captureCheckpoints({ app, captureState }) {
  await app.launchApp({ scenario: 'onboarded' });
  await app.pressButton('Progress');
  await captureState('progress-pending');
  await app.pressButton('Back');
  await app.advanceClock({ days: 7 });
  await app.scrollToText('A week in');
  await captureState('home-due');
  await app.advanceClock({ days: 5 });
  await app.scrollToText('Still open');
  await captureState('home-missed');
  await app.pressButton('Progress');
  await completeQuestionnaire(app, 'Take an extra check', [2, 2, 2, 2, 2, 1, 2]);
  await captureState('result-same');
  await app.pressButton('See my progress');
  await app.advanceClock({ days: 18 });
  await captureState('progress-missed-and-due');
  await completeQuestionnaire(app, 'Take the day-30 check', [3, 3, 3, 3, 3, 3, 3]);
  await captureState('result-higher');
  await app.scrollToText('A next step');
  await captureState('result-next-step');
  await app.pressButton('See my progress');
  await app.advanceClock({ days: 9 });
  await completeQuestionnaire(app, 'Take the day-7 check', [0, 0, 0, 0, 0, 0, 0]);
  await captureState('result-lower-and-late');
  await app.pressButton('See my progress');
  await app.scrollToText('Anxiety · GAD-7');
  await captureState('progress-late-and-extremes');
  await app.pressButton('See the details');
  await captureState('detail-with-extra');
}

export async function captureFailedSave({ app, captureState }) {
  await app.launchApp({ scenario: 'onboarded' });
  await app.advanceClock({ days: 7 });
  await app.pressButton('Take the day-7 check');
  await answerGad7(app, [2, 2, 2, 1, 1, 1]);
  await app.pressRadio('Several days');
  await failDatabase(app);
  await app.pressButton('Next');
  await captureState('save-failed');
  await restoreDatabase(app);
  await app.pressButton('Try again');
  await app.scrollToText('A next step');
  await captureState('result-early-look');
}

export async function captureRecentIncrease({ app, captureState }) {
  await app.launchApp({ scenario: 'onboarded' });
  await app.pressButton('Progress');
  await app.advanceClock({ days: 7 });
  await completeQuestionnaire(app, 'Take the day-7 check', [2, 2, 2, 2, 2, 1, 2]);
  await app.pressButton('See my progress');
  await captureState('progress-early-look');
  await app.advanceClock({ days: 23 });
  await completeQuestionnaire(app, 'Take the day-30 check', [1, 0, 1, 0, 0, 1, 0]);
  await app.scrollToText('Notice what’s been helping');
  await captureState('result-three-checkpoints');
  await app.pressButton('See my progress');
  await app.advanceClock({ days: 200 });
  await completeQuestionnaire(app, 'Take an extra check', [1, 2, 2, 1, 1, 1, 1]);
  await captureState('result-recent-increase');
  await app.pressButton('See my progress');
  await app.pressButton('See the details');
  await app.waitForText('Lower is calmer');
  await captureState('detail-long-span');
}

export async function captureLoadFailure({ app, captureState }) {
  await app.launchApp({ scenario: 'onboarded' });
  await app.pressButton('Progress');
  await app.pressButton('See the details');
  await app.waitForText('Question by question');
  await stallDatabase(app);
  await app.pressButton('Day 1, score 14');
  await captureState('result-loading');
  await failDatabase(app);
  await app.waitForText('This didn’t load');
  await captureState('result-error');
}

export async function captureQuestionnaireLoading({ app, captureState }) {
  await app.launchApp({ scenario: 'onboarded' });
  await app.pressButton('Progress');
  await app.waitForText('No moods here yet');
  await stallDatabase(app);
  await app.pressButton('Take an extra check');
  await captureState('questionnaire-loading');
}
