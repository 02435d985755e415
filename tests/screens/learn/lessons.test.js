import { screen } from '@testing-library/react-native';
import { saveManifest } from '../../../database/manifestRepository.js';
import {
  advanceClock,
  advanceTimers,
  enterText,
  pressButton,
  pressRadio,
  readTable,
  runAction,
} from '../../support/app.js';
import { createLesson, createManifest } from '../../support/content.js';
import { createTestServices } from '../../support/createTestServices.js';
import { setReadOnly } from '../../support/database.js';
import { pressHardwareBack } from '../../support/device.js';
import { queryButton, queryHeading } from '../../support/queries.js';
import { renderRoute } from '../../support/renderRoute.js';
import { pressGuardedButton } from '../../support/tapGuard.js';
import { pressStoreButton } from '../premium/paywallActions.js';
import { getLesson, renderLearnTab, renderLesson, renderTrack } from './learnActions.js';

const CRISIS_HEADING = 'You don’t have to get through this alone.';

async function renderSearch(searchText) {
  await renderRoute({ name: 'LessonSearch' });
  await enterText('Search all lessons', searchText);
}

async function renderAddedLesson(overrides) {
  const services = createTestServices();
  const lesson = createLesson(overrides);
  await saveManifest(await services.databaseConnection.getDatabase(), {
    etag: null,
    additions: createManifest({ lessons: [lesson] }),
  });
  return renderLesson(lesson.id, { services });
}

const renderExercise = (tool) => renderAddedLesson({ exercise: { text: 'An exercise.', tool } });

describe('reader', () => {
  test('a lesson opens offline', async () => {
    const services = createTestServices();
    services.network.setIsOnline(false);
    await renderLearnTab({ services });

    await pressButton(/^Start here/);

    expect(screen.getByText(getLesson('panic-01').keyIdea)).toBeOnTheScreen();
  });

  test('the track lists a completed lesson as done', async () => {
    await renderLearnTab();
    await pressButton(/^Sleep,/);
    await pressButton('Start lesson 1');

    await pressButton('Mark as done');
    await pressButton('Back');

    expect(queryButton(`${getLesson('sleep-01').title}, done`)).toBeOnTheScreen();
  });

  test('Next lesson opens the following lesson', async () => {
    await renderLesson('panic-01');
    await pressButton('Mark as done');
    await advanceTimers(1100);

    await pressButton('Next lesson');

    expect(queryHeading(getLesson('panic-02').title)).toBeOnTheScreen();
  });

  test('a failed save is shown', async () => {
    const services = await renderLesson('panic-01');
    await setReadOnly(await services.databaseConnection.getDatabase(), true);

    await pressButton('Mark as done');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Couldn’t save/);
  });

  test('a caution that mentions a crisis line links to the crisis screen', async () => {
    await renderAddedLesson({ body: [{ type: 'caution', text: 'Call a crisis line.' }] });

    await pressButton('Get help now');

    expect(queryHeading(CRISIS_HEADING)).toBeOnTheScreen();
  });
});

describe('exercise', () => {
  test('a journal exercise opens the editor', async () => {
    await renderLesson('panic-01');

    await pressButton('Open your journal');

    expect(screen.getByLabelText('Journal entry')).toBeOnTheScreen();
  });

  test('the journal editor shows the exercise that opened it', async () => {
    await renderExercise('journal');

    await pressButton('Open your journal');

    expect(screen.getByText('An exercise.')).toBeOnTheScreen();
  });

  test('closing a tool returns to the lesson', async () => {
    await renderExercise('pacedBreathing');
    await pressButton('Start slow breathing');

    await pressHardwareBack();

    expect(queryHeading('Panic on a ferry')).toBeOnTheScreen();
  });

  test('a sleep exercise opens the items of its sleepKind', async () => {
    await renderAddedLesson({
      exercise: { text: 'An exercise.', tool: 'sleepLibrary', sleepKind: 'bodyscan' },
    });

    await pressButton('Open the sleep library');

    expect(queryHeading('Body scans')).toBeOnTheScreen();
  });

  test('closing the sleep library returns to the lesson', async () => {
    await renderExercise('sleepLibrary');
    await pressButton('Open the sleep library');

    await pressHardwareBack();

    expect(queryButton('Mark as done')).toBeOnTheScreen();
  });

  test('a breathing exercise opens slow breathing', async () => {
    await renderExercise('pacedBreathing');

    await pressButton('Start slow breathing');

    expect(queryHeading('Slow breathing')).toBeOnTheScreen();
  });

  test('a practice records no SOS session, also after a change of skill', async () => {
    const services = await renderExercise('stop');
    await pressButton('Practice STOP');
    await pressRadio('Breathe');

    await pressGuardedButton('Finish practice');

    expect(await readTable(services, 'sosSessions')).toEqual([]);
  });

  test('an SOS shortcut replaces a practice with a session', async () => {
    const services = await renderExercise('grounding');
    await pressButton('Practice grounding');

    await runAction(() => services.links.receiveUrl('stillpaw://sos'));

    expect(await readTable(services, 'sosSessions')).toMatchObject([{ tool: 'breathe' }]);
  });
});

describe('search', () => {
  test('a result opens its lesson', async () => {
    const { title, keyIdea } = getLesson('sleep-01');
    await renderLearnTab();
    await pressButton('Search lessons');
    await enterText('Search all lessons', title);

    await pressButton(title);

    expect(screen.getByText(keyIdea)).toBeOnTheScreen();
  });

  test('a self-harm phrase links to the crisis screen', async () => {
    await renderSearch('I want to kill myself');

    await pressButton('Get help now');

    expect(queryHeading(CRISIS_HEADING)).toBeOnTheScreen();
  });

  test('a self-harm phrase links to the safety plan', async () => {
    await renderSearch('I want to kill myself');

    await pressButton('My safety plan');

    expect(queryHeading('My safety plan')).toBeOnTheScreen();
  });
});

describe('premium', () => {
  const PREMIUM_TITLE = getLesson('panic-03').title;

  const pressLockedLesson = () => pressButton(`${PREMIUM_TITLE}, locked`);

  async function completeCheckout(buttonName) {
    await pressStoreButton(buttonName);
    await pressButton('Continue');
  }

  async function purchaseYearlyTrial() {
    await pressLockedLesson();
    await completeCheckout('Start 7 days free');
  }

  test('a purchase of the yearly trial opens the locked lesson', async () => {
    await renderTrack('panic');

    await purchaseYearlyTrial();

    expect(queryHeading(PREMIUM_TITLE)).toBeOnTheScreen();
  });

  test('after a reinstall, a restore opens the locked lesson again', async () => {
    const { billing } = await renderTrack('panic');
    await purchaseYearlyTrial();
    screen.unmount();
    await billing.setResult('emptyCache');
    await renderTrack('panic', { services: createTestServices({ billing }) });
    await pressLockedLesson();

    await completeCheckout('Restore');

    expect(queryHeading(PREMIUM_TITLE)).toBeOnTheScreen();
  });

  test('a locked search result opens the paywall', async () => {
    await renderSearch(PREMIUM_TITLE);

    await pressLockedLesson();

    expect(queryButton('Restore')).toBeOnTheScreen();
  });

  test('a locked next lesson opens the paywall', async () => {
    await renderLesson('panic-02');

    await pressLockedLesson();

    expect(queryButton('Restore')).toBeOnTheScreen();
  });

  test('the paywall replaces an open premium lesson when premium ends', async () => {
    const services = await renderTrack('panic');
    await purchaseYearlyTrial();
    await services.billing.revokePurchase();

    await advanceClock(services, { days: 30 });

    expect(queryButton('Restore')).toBeOnTheScreen();
  });
});
