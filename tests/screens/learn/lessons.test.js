import { screen } from '@testing-library/react-native';
import { advanceTimers, pressButton, readTable } from '../../support/app.js';
import { createLesson, createManifest } from '../../support/content.js';
import { createTestServices } from '../../support/createTestServices.js';
import { setReadOnly } from '../../support/database.js';
import { pressHardwareBack } from '../../support/device.js';
import { enterSearch, getLesson, queryButton, queryHeading, renderLearnTab } from './support.js';

const CRISIS_HEADING = 'You don’t have to get through this alone.';

async function renderFirstLesson() {
  const services = await renderLearnTab();
  await pressButton(/^Start here/);
  return services;
}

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

  test('Mark as done advances the progress of the track', async () => {
    await renderFirstLesson();

    await pressButton('Mark as done');
    await pressButton('Back');

    expect(queryButton('Panic attacks, 1 of 12 lessons')).toBeOnTheScreen();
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

  test('a failed save is shown and can be retried', async () => {
    const services = await renderFirstLesson();
    const database = await services.databaseConnection.getDatabase();
    await setReadOnly(database, true);
    await pressButton('Mark as done');
    expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t save/);
    await setReadOnly(database, false);

    await pressButton('Mark as done');

    expect(await readTable(services, 'lessonProgress')).toMatchObject([{ lessonId: 'panic-01' }]);
  });

  test('a caution that mentions a crisis line links to the crisis screen', async () => {
    await renderAddedLesson({ body: [{ type: 'caution', text: 'Call a crisis line.' }] });

    await pressButton('Get help now');

    expect(queryHeading(CRISIS_HEADING)).toBeOnTheScreen();
  });
});

describe('exercise', () => {
  test('a journal exercise opens the editor', async () => {
    await renderExercise('journal');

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
  test('a suggested topic lists its lessons', async () => {
    await renderLearnTab();
    await pressButton('Search lessons');

    await pressButton('TIPP');

    expect(screen.getByText('Distress tolerance · lesson 3')).toBeOnTheScreen();
  });

  test('text without a match shows the empty state', async () => {
    await renderLearnTab();

    await enterSearch('zzz');

    expect(queryHeading('No lessons match')).toBeOnTheScreen();
  });

  test('a self-harm phrase links to the crisis screen', async () => {
    await renderLearnTab();
    await enterSearch('I want to kill myself');

    await pressButton('Get help now');

    expect(queryHeading(CRISIS_HEADING)).toBeOnTheScreen();
  });
});
