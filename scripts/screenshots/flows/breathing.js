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
}

export async function captureFourSevenEight({ app, captureState }) {
  await openExercise(app, '4-7-8');
  await captureState('four-seven-eight-introduction');
  await app.recordAudioElements();
  await app.pressButton('Start');
  await captureState('four-seven-eight-session');
  await app.page.evaluate(() => {
    globalThis.audioElements.at(-1).currentTime = 74;
  });
  await app.waitForText('Nicely done.');
  await captureState('closing');
}
