import { failDatabase, restoreDatabase } from '../databaseStubs.js';

async function openExercise(app, title) {
  await app.launchApp({ scenario: 'onboarded' });
  await app.pressTab('Breathe & Sleep');
  await app.pressButton(title);
}

export async function captureBox({ app, captureState }) {
  await openExercise(app, 'Box breathing');
  await captureState('box-introduction');
  await app.pressButton('Start');
  await captureState('box-session');
  await app.pressButton('Pause');
  await captureState('box-paused');
  await app.pressButton('Close');
  await app.pressButton('Slow breathing');
  await captureState('paced-introduction');
  await app.pressButton('Start');
  await captureState('paced-session');
}

export async function captureFourSevenEight({ app, captureState }) {
  await openExercise(app, '4-7-8');
  await captureState('four-seven-eight-introduction');
  await app.recordAudioElements();
  await app.pressButton('Start');
  await captureState('four-seven-eight-session');
  await failDatabase(app);
  await app.page.evaluate(() => {
    globalThis.audioElements.at(-1).currentTime = 74;
  });
  await app.waitForText('Nicely done.');
  await captureState('closing-save-failed');
  await restoreDatabase(app);
  await app.pressButton('Try again');
  await captureState('closing');
}
