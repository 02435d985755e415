import { runWithBackend } from '../../preview/backend.js';

export function captureTracks({ app, captureState }) {
  return runWithBackend(async ({ apiPort }) => {
    await app.launchApp({ scenario: 'day30', apiPort });
    await app.pressTab('Learn');
    await app.waitForText('Understand anxiety');
    await captureState('learn');
    await app.scrollToText('Distress tolerance');
    await captureState('learn-program');
    await app.scrollToText('Self-compassion');
    await captureState('learn-end');
    await app.pressButton(/^Distress tolerance/);
    await captureState('track-free-lessons-done');
    await app.scrollToText('Radical acceptance');
    await captureState('track-locked-lessons');
  });
}

export function captureSearch({ app, captureState }) {
  return runWithBackend(async ({ apiPort }) => {
    await app.launchApp({ scenario: 'onboarded', apiPort });
    await app.pressTab('Learn');
    await app.pressButton('Search lessons');
    await captureState('search-topics');
    await app.pressButton('Worry');
    await captureState('search-results');
    await app.enterText('Search all lessons', 'zebra');
    await captureState('search-empty');
    await app.enterText('Search all lessons', 'suicidal');
    await captureState('search-crisis');
    await app.enterText('Search all lessons', 'morning');
    await app.pressButton('Start with the morning');
    await captureState('lesson-dark-artwork');
  });
}

export function captureReader({ app, captureState }) {
  return runWithBackend(async ({ apiPort }) => {
    await app.launchApp({ scenario: 'onboarded', apiPort });
    await app.pressTab('Learn');
    await app.pressButton(/^Start here/);
    await captureState('lesson');

    await app.page.route('**/media/*', (route) => route.abort(), { times: 1 });
    await app.pressButton('Listen');
    await app.waitForText('Not available offline');
    await captureState('narration-offline');
    await app.pressButton('Listen');
    await app.getControl('button', 'Pause').waitFor();
    await app.scrollToText('For example');
    await captureState('narration-playing');
    await app.pressButton('Stop narration');

    await app.scrollToText('Up next');
    await app.pressButton('Mark as done');
    await app.getControl('button', 'Next lesson').waitFor();
    await captureState('lesson-done');
    await app.pressButton('Next lesson');
    await app.scrollToText('Take care');
    await captureState('lesson-steps-and-caution');

    await app.pressButton('Back');
    await app.pressButton(/^Panic attacks/);
    await captureState('track');
    await app.pressButton(/, done$/);
    await captureState('lesson-reread');
  });
}
