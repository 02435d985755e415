export async function captureMonth({ app, captureState }) {
  await app.launchApp({ scenario: 'day30' });
  await app.pressButton('Progress');
  await app.waitForText('8 points lower');
  await captureState('progress');
  await app.pressButton('See the details');
  await captureState('detail-chart');
  await app.scrollToText('Becoming easily annoyed');
  await captureState('detail-items');
  await app.scrollToText('Every check');
  await captureState('detail-results');
  await app.pressButton('Back');
  await app.pressButton('SOS history');
  await captureState('sos-history');
}

export async function captureFirstDay({ app, captureState }) {
  await app.launchApp({ scenario: 'onboarded' });
  await app.pressButton('Progress');
  await app.pressButton('See the details');
  await captureState('detail-first-day');
  await app.pressButton('Back');
  await app.scrollToText('How often you felt better');
  await captureState('sos-rate-pending');
  await app.pressButton('SOS history');
  await captureState('sos-history-empty');
}

export async function captureLoadFailure({ app, captureState }) {
  await app.launchApp({ scenario: 'onboarded' });
  await app.pressButton('Progress');
  await app.waitForText('See the details');
  await app.page.evaluate(() => {
    const { promise, reject } = Promise.withResolvers();
    globalThis.services.databaseConnection.getDatabase = () => promise;
    globalThis.rejectDatabase = reject;
  });
  await app.pressButton('See the details');
  await captureState('detail-loading');
  await app.page.evaluate(() => globalThis.rejectDatabase(new Error('database is unavailable')));
  await app.waitForText('This didn’t load');
  await captureState('detail-error');
}
