import { failDatabase, stallDatabase } from '../databaseStubs.js';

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
  await app.waitForText('No moods here yet');
  await stallDatabase(app);
  await app.pressButton('SOS history');
  await captureState('sos-history-loading');
  await app.pressButton('Back');
  await app.pressButton('See the details');
  await captureState('detail-loading');
  await failDatabase(app);
  await app.waitForText('This didn’t load');
  await captureState('detail-error');
}

export async function captureSectionFailures({ app, captureState }) {
  await app.launchApp({ scenario: 'premium' });
  await app.waitForText('Today’s goals');
  await stallDatabase(app);
  await app.pressButton('Progress');
  await captureState('progress-loading');
  await failDatabase(app);
  await app.scrollToText('Your insights didn’t load');
  await captureState('progress-error');
}
