import { BUNDLED_CONTENT } from '../../../domain/bundledContent.js';
import { runWithBackend } from '../../preview/backend.js';
import {
  expireManifest,
  resolveManifestRequest,
  stallApiRequests,
  stallDownloads,
} from '../contentStubs.js';
import { dropTable, failDatabase, stallDatabase } from '../databaseStubs.js';

export async function captureTracks({ app, captureState }) {
  await app.launchApp({ scenario: 'day30' });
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
}

export async function captureSearch({ app, captureState }) {
  await app.launchApp({ scenario: 'onboarded' });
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

    await app.pressButton('Open your journal');
    await app.getControl('textbox', 'Journal entry').waitFor();
    await captureState('journal-exercise');
    await app.pressButton('Done');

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

export async function captureLoading({ app, captureState }) {
  await app.launchApp({ scenario: 'onboarded' });
  await app.waitForText('Daily insight');
  await stallDatabase(app);
  await app.pressTab('Learn');
  await captureState('learn-loading');
  await app.pressButton('Search lessons');
  await app.pressButton('Worry');
  await captureState('search-loading');
  await failDatabase(app);
  await captureState('search-error');
  await app.pressButton('Back');
  await captureState('learn-error');
}

/** The library is normally cached. After a failed manifest read, each screen loads it again. */
export async function captureLessonLoading({ app, captureState }) {
  await app.launchApp({ scenario: 'onboarded' });
  await dropTable(app, 'contentManifest');
  await app.launchApp();
  await app.pressTab('Learn');
  await app.waitForText('Understand anxiety');
  await stallDatabase(app);
  await app.pressButton(/^Panic attacks/);
  await captureState('track-loading');
  await failDatabase(app);
  await app.waitForText('Start lesson 1');
  await stallDatabase(app);
  await app.pressButton('Start lesson 1');
  await captureState('lesson-loading');
  await failDatabase(app);
  await app.pressButton('Mark as done');
  await captureState('lesson-save-error');
}

export async function captureNarration({ app, captureState }) {
  await runWithBackend(async ({ apiPort }) => {
    await app.launchApp({ scenario: 'onboarded', apiPort });
    await app.pressTab('Learn');
    await app.pressButton(/^Start here/);
    await app.pressButton('Listen');
    await app.getControl('button', 'Pause').waitFor();
    await app.pressButton('Back');
    await captureState('narration-mini-player');
    await stallDownloads(app);
    await app.pressButton(/^Overthinking/);
    await app.pressButton('Start lesson 1');
    await app.pressButton('Listen');
    await captureState('narration-downloading');
  });
}

export async function captureRemovedLesson({ app, captureState }) {
  const lesson = { ...BUNDLED_CONTENT.lessons[1], id: 'panic-13', order: 13, title: 'On a ferry' };
  await app.launchApp({ scenario: 'onboarded' });
  await stallApiRequests(app);
  await app.pressTab('Learn');
  await resolveManifestRequest(app, { lessons: [lesson] });
  await app.pressButton('Panic attacks, 0 of 13 lessons');
  await app.scrollToText(lesson.title);
  await captureState('track-added-lesson');
  await expireManifest(app);
  await app.pressButton('Back');
  await app.pressButton(/^Panic attacks/);
  await app.pressButton(lesson.title);
  await resolveManifestRequest(app, { lessons: [] });
  await captureState('lesson-removed');
}
