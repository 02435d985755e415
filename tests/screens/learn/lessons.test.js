import { screen } from '@testing-library/react-native';
import { advanceClock, advanceTimers, pressButton, readTable } from '../../support/app.js';
import { createLesson, createManifest } from '../../support/content.js';
import { createTestServices } from '../../support/createTestServices.js';
import { setReadOnly } from '../../support/database.js';
import { pressHardwareBack } from '../../support/device.js';
import { queryButton, queryHeading } from '../../support/queries.js';
import { pressStoreButton } from '../premium/paywallActions.js';
import { enterSearch, getLesson, renderFirstLesson, renderLearnTab } from './learnActions.js';

const CRISIS_HEADING = 'You don’t have to get through this alone.';

async function renderAddedLesson(overrides) {
  const services = await renderLearnTab({
    manifest: createManifest({ lessons: [createLesson(overrides)] }),
  });
  await enterSearch('panic on a ferry');
  await pressButton('Panic on a ferry');
  return services;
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
    await renderFirstLesson();
    await pressButton('Mark as done');
    await advanceTimers(1100);

    await pressButton('Next lesson');

    expect(queryHeading(getLesson('panic-02').title)).toBeOnTheScreen();
  });

  test('a failed save is shown', async () => {
    const services = await renderFirstLesson();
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
    await renderFirstLesson();

    await pressButton('Open your journal');

    expect(screen.getByLabelText('Journal entry')).toBeOnTheScreen();
  });

  test('closing a tool returns to the lesson', async () => {
    await renderExercise('pacedBreathing');
    await pressButton('Start slow breathing');

    await pressHardwareBack();

    expect(queryHeading('Panic on a ferry')).toBeOnTheScreen();
  });

  test('a sleep exercise opens the sleep library', async () => {
    await renderExercise('sleepLibrary');

    await pressButton('Open the sleep library');

    expect(screen.getByRole('tab', { name: 'Breathe & Sleep' })).toBeSelected();
  });

  test('practicing a skill records no SOS session', async () => {
    const services = await renderExercise('stop');

    await pressButton('Practice STOP');
    await advanceTimers(1000);
    await pressButton('Finish practice');

    expect(await readTable(services, 'sosSessions')).toEqual([]);
  });
});

describe('search', () => {
  test('a self-harm phrase links to the crisis screen', async () => {
    await renderLearnTab();
    await enterSearch('I want to kill myself');

    await pressButton('Get help now');

    expect(queryHeading(CRISIS_HEADING)).toBeOnTheScreen();
  });
});

describe('premium', () => {
  const PREMIUM_TITLE = getLesson('panic-03').title;

  async function pressLockedLesson() {
    await pressButton(/^Panic attacks,/);
    await pressButton(`${PREMIUM_TITLE}, locked`);
  }

  async function completeCheckout(buttonName) {
    await pressStoreButton(buttonName);
    await pressButton('Continue');
  }

  async function purchaseYearlyTrial() {
    await pressLockedLesson();
    await completeCheckout('Start 7 days free');
  }

  test('a purchase of the yearly trial opens the locked lesson', async () => {
    await renderLearnTab();

    await purchaseYearlyTrial();

    expect(queryHeading(PREMIUM_TITLE)).toBeOnTheScreen();
  });

  test('after a reinstall, a restore opens the locked lesson again', async () => {
    const { billing } = await renderLearnTab();
    await purchaseYearlyTrial();
    screen.unmount();
    await billing.setResult('emptyCache');
    await renderLearnTab({ services: createTestServices({ billing }) });
    await pressLockedLesson();

    await completeCheckout('Restore');

    expect(queryHeading(PREMIUM_TITLE)).toBeOnTheScreen();
  });

  test('a locked search result opens the paywall', async () => {
    await renderLearnTab();
    await enterSearch(PREMIUM_TITLE);

    await pressButton(`${PREMIUM_TITLE}, locked`);

    expect(queryButton('Restore')).toBeOnTheScreen();
  });

  test('a locked next lesson opens the paywall', async () => {
    await renderFirstLesson();
    await pressButton(getLesson('panic-02').title);

    await pressButton(`${PREMIUM_TITLE}, locked`);

    expect(queryButton('Restore')).toBeOnTheScreen();
  });

  test('the paywall replaces an open premium lesson when premium ends', async () => {
    const services = await renderLearnTab();
    await purchaseYearlyTrial();
    await services.billing.revokePurchase();

    await advanceClock(services, { days: 30 });

    expect(queryButton('Restore')).toBeOnTheScreen();
  });
});
