import { screen } from '@testing-library/react-native';
import { saveDraft } from '../../../database/draftRepository.js';
import { getGad7DraftKey } from '../../../database/gad7Repository.js';
import { getScenario } from '../../../dev/scenarios/index.js';
import { DAY_MS } from '../../../utils/dates.js';
import {
  advanceClock,
  advanceTimers,
  pressButton,
  pressRadio,
  readTable,
  renderApp,
  runAction,
} from '../../support/app.js';
import { createTestServices } from '../../support/createTestServices.js';
import { setReadOnly } from '../../support/database.js';
import { renderRoute } from '../../support/renderRoute.js';
import { answerGad7 } from './answerGad7.js';

// The onboarded scenario has a day-1 score of 14, taken on March 10.
async function renderHome({ elapsedDayCount }) {
  const services = await renderApp();
  await advanceClock(services, { days: elapsedDayCount });
  return services;
}

/** The draft was edited on day 7 and is at the last item. */
function saveDay7Draft(database, answers) {
  return saveDraft(database, getGad7DraftKey('day7'), {
    editDate: '2027-03-17',
    itemIndex: 6,
    answers,
  });
}

async function renderDraft(answers, { elapsedDayCount = 7 } = {}) {
  const services = createTestServices();
  await getScenario('onboarded')(services);
  services.clock.advanceTime(elapsedDayCount * DAY_MS);
  await saveDay7Draft(await services.databaseConnection.getDatabase(), answers);
  const route = { name: 'Gad7Questionnaire', params: { checkpoint: 'day7' } };
  return renderRoute(route, { scenario: null, services });
}

function getOfferedCheckLabels() {
  return screen.queryAllByText(/^Take the day-/).map((element) => element.props.children);
}

test.each([
  [6, []],
  [30, ['Take the day-30 check']],
])('after %i days Home offers %j', async (elapsedDayCount, expectedLabels) => {
  await renderHome({ elapsedDayCount });

  expect(getOfferedCheckLabels()).toEqual(expectedLabels);
});

test('a row replaces the day-7 prompt after 3 days', async () => {
  await renderHome({ elapsedDayCount: 10 });

  expect(screen.queryByText('A week in. How are you?')).toBeNull();
  expect(screen.getByText('Still open, and there’s no rush.')).toBeOnTheScreen();
});

test('a missed check keeps its checkpoint', async () => {
  const services = await renderHome({ elapsedDayCount: 12 });
  await pressButton('Take the day-7 check');

  await answerGad7([1, 1, 1, 1, 1, 1, 1]);

  expect(await readTable(services, 'gad7Results')).toMatchObject([
    { checkpoint: 'day1', total: 14 },
    { checkpoint: 'day7', total: 7 },
  ]);
});

test('the result shows the change since day 1', async () => {
  await renderDraft([2, 2, 2, 1, 1, 1, 1]);

  await pressButton('Next');

  expect(screen.getByRole('heading', { name: '4 points lower than day 1' })).toBeOnTheScreen();
});

test.each([
  [[2, 2, 2, 2, 2, 2, 2], 0],
  [[3, 2, 2, 2, 2, 2, 2], 1],
])('the result of %j has %i links to the crisis screen', async (answers, expectedCount) => {
  await renderDraft(answers);

  await pressButton('Next');

  expect(screen.queryAllByRole('button', { name: 'Get help now' })).toHaveLength(expectedCount);
});

test('the result suggests a tool for the item with the highest answer', async () => {
  await renderDraft([1, 1, 1, 1, 1, 1, 3]);

  await pressButton('Next');

  expect(screen.getByRole('button', { name: 'Try a thought record' })).toBeOnTheScreen();
});

test('"See my progress" shows the new bar', async () => {
  await renderDraft([1, 1, 1, 1, 1, 1, 1]);
  await pressButton('Next');

  await pressButton('See my progress');
  await advanceTimers(1000);

  expect(screen.getByRole('img', { name: 'Day 7: 7 out of 21, Mild' })).toBeOnTheScreen();
});

test('a failed save keeps the answers for a retry', async () => {
  const services = await renderDraft([1, 1, 1, 1, 1, 1, 1]);
  const database = await services.databaseConnection.getDatabase();
  await setReadOnly(database, true);
  await pressButton('Next');
  await setReadOnly(database, false);

  await pressButton('Try again');

  expect(screen.getByRole('img', { name: 'Score: 7 out of 21' })).toBeOnTheScreen();
});

test('an answer that is pressed during the save does not restore the draft', async () => {
  const services = await renderDraft([1, 1, 1, 1, 1, 1, 1]);
  const database = await services.databaseConnection.getDatabase();
  const blockingTransaction = await database.startTransaction().execute();
  await pressButton('Next');

  await pressRadio('Not at all');
  await runAction(() => blockingTransaction.commit().execute());

  expect(await readTable(services, 'drafts')).toEqual([]);
});

test('a save that ends after the questionnaire was closed leaves Home open', async () => {
  const services = await renderHome({ elapsedDayCount: 7 });
  const database = await services.databaseConnection.getDatabase();
  await saveDay7Draft(database, [1, 1, 1, 1, 1, 1, 1]);
  await pressButton('Take the day-7 check');
  const blockingTransaction = await database.startTransaction().execute();
  await pressButton('Next');
  await pressButton('Finish later');

  await runAction(() => blockingTransaction.commit().execute());

  expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
});

test('an expired draft opens at the first item', async () => {
  await renderDraft([1, 1, 1, 1, 1, 1, null], { elapsedDayCount: 9 });

  expect(screen.getByRole('progressbar', { name: 'Step 1 of 7' })).toBeOnTheScreen();
});

test('a draft that is resumed on the next day does not expire at midnight', async () => {
  const services = await renderDraft([1, 1, 1, 1, 1, 1, null], { elapsedDayCount: 8 });
  await pressRadio('Several days');

  await advanceClock(services, { days: 1 });

  expect(screen.getByRole('progressbar', { name: 'Step 7 of 7' })).toBeOnTheScreen();
});
