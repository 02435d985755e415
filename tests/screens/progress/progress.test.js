import { screen } from '@testing-library/react-native';
import { saveGad7Result } from '../../../database/gad7Repository.js';
import { saveSosSession } from '../../../database/sosRepository.js';
import { getScenario } from '../../../dev/scenarios/index.js';
import { MINUTE_MS } from '../../../utils/dates.js';
import { pressButton, renderApp } from '../../support/app.js';
import { createTestServices } from '../../support/createTestServices.js';
import { renderRoute } from '../../support/renderRoute.js';
import { parseTimestamp } from '../../support/timestamps.js';

function createSubmission(checkpoint, localDate, answers) {
  return {
    id: localDate,
    checkpoint,
    answers,
    timestamp: parseTimestamp(`${localDate}T09:00-04:00`),
  };
}

function createSession(outcome, index = 0) {
  const startTimestamp = parseTimestamp('2027-03-10T23:30-08:00');
  const endedAt = startTimestamp.epochMs + 4 * MINUTE_MS;
  return { id: `session-${index}`, startTimestamp, endedAt, tool: 'grounding', outcome };
}

const DAY_7 = createSubmission('day7', '2027-03-17', [2, 2, 2, 1, 1, 1, 1]);
const DAY_30 = createSubmission('day30', '2027-04-09', [1, 1, 2, 1, 0, 1, 0]);
const EXTRA = createSubmission('extra', '2027-04-10', [3, 3, 3, 3, 3, 3, 3]);

// The onboarded scenario has a day-1 score of 14, taken on March 10.
async function renderProgress({ today = '2027-04-10', submissions = [], sessions = [] } = {}) {
  const services = createTestServices();
  await getScenario('onboarded')(services);
  const database = await services.databaseConnection.getDatabase();
  await Promise.all(submissions.map((submission) => saveGad7Result(database, submission)));
  await Promise.all(sessions.map((session) => saveSosSession(database, session)));
  services.clock.setTime(`${today}T12:00-04:00`);
  await renderRoute({ name: 'Progress' }, { scenario: null, services });
}

function getCheckpointNames() {
  return screen
    .getAllByRole('img', { name: /^Day \d+:/ })
    .map((element) => element.props['aria-label']);
}

test('scores of 14, 10 and 6 are three bars with their bands', async () => {
  await renderApp({ scenario: 'day30' });

  await pressButton('Progress');

  expect(getCheckpointNames()).toEqual([
    'Day 1: 14 out of 21, Moderate',
    'Day 7: 10 out of 21, Moderate',
    'Day 30: 6 out of 21, Mild',
  ]);
});

test.each([
  ['2027-03-12', ['Day 7: Opens Mar 17', 'Day 30: Opens Apr 9']],
  ['2027-04-09', ['Day 7: Still open', 'Day 30: Ready now']],
])('on %s the bars without a result read %j', async (today, expectedNames) => {
  await renderProgress({ today });

  expect(getCheckpointNames().slice(1)).toEqual(expectedNames);
});

test('a late bar has the date on which the check was taken', async () => {
  await renderProgress({
    submissions: [createSubmission('day7', '2027-03-25', [0, 0, 0, 0, 0, 0, 0])],
  });

  expect(getCheckpointNames()[1]).toBe('Day 7: 0 out of 21, Minimal, Taken Mar 25');
});

test('the headline compares day 30 with day 1 and ignores a later extra check', async () => {
  await renderProgress({ submissions: [DAY_7, DAY_30, EXTRA] });

  expect(screen.getByRole('heading', { name: '8 points lower than day 1' })).toBeOnTheScreen();
});

test('the latest extra check is named under the bars', async () => {
  await renderProgress({ submissions: [EXTRA] });

  expect(screen.getByText('Latest extra check: 21 on Apr 10')).toBeOnTheScreen();
});

test.each([
  ['due', '2027-03-17', 'Take the day-7 check'],
  ['missed', '2027-03-20', 'Take an extra check'],
])('while day 7 is %s, on %s, the primary action is "%s"', async (status, today, expectedName) => {
  await renderProgress({ today });

  expect(screen.getByRole('button', { name: expectedName })).toBeOnTheScreen();
});

test('a missed check stays available while day 30 is due', async () => {
  await renderProgress();

  expect(screen.getByRole('button', { name: 'Take the day-7 check' })).toBeOnTheScreen();
});

test('the details compare an item across the checkpoints', async () => {
  await renderProgress({ submissions: [DAY_7, DAY_30] });

  await pressButton('See the details');

  expect(screen.getByRole('img', { name: /^Feeling nervous/ })).toHaveAccessibleName(
    'Feeling nervous, anxious, or on edge. Day 1: Nearly every day. Day 7: More than half the days. Day 30: Several days',
  );
});

test('the details chart includes extra checks', async () => {
  await renderProgress({ submissions: [DAY_7, EXTRA] });

  await pressButton('See the details');

  expect(screen.getByText(/^From 14 to 21 across 3 checks/)).toBeOnTheScreen();
});

test('the day-30 result, opened from the details, compares all three checkpoints', async () => {
  await renderProgress({ submissions: [DAY_7, DAY_30] });
  await pressButton('See the details');

  await pressButton('Day 30, score 6');

  expect(getCheckpointNames()).toEqual([
    'Day 1: 14, Moderate',
    'Day 7: 10, Moderate',
    'Day 30: 6, Mild',
  ]);
});

test.each([
  [['yes', 'yes'], 'How often you felt better appears after 3 sessions.'],
  [['yes', 'little', 'no', 'skipped'], '67%'],
])('the SOS outcomes %j show %s', async (outcomes, expectedText) => {
  await renderProgress({ sessions: outcomes.map(createSession) });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('the SOS history describes a session at its own local time', async () => {
  await renderProgress({ sessions: [createSession('little')] });

  await pressButton('SOS history');

  expect(screen.getByText('Mar 10, 2027 · 11:30 PM')).toBeOnTheScreen();
  expect(screen.getByText('Felt a little better')).toBeOnTheScreen();
  expect(screen.getByText('Grounding · 4 min')).toBeOnTheScreen();
});

test('the empty SOS history leads to slow breathing', async () => {
  await renderRoute({ name: 'SosHistory' });

  await pressButton('Try slow breathing');

  expect(screen.getByRole('heading', { name: 'Slow breathing' })).toBeOnTheScreen();
});

describe('when only the SOS record fails to load', () => {
  async function renderWithoutSessionTable() {
    const services = createTestServices();
    await getScenario('onboarded')(services);
    const database = await services.databaseConnection.getDatabase();
    await database.schema.alterTable('sosSessions').renameTo('renamedSessions').execute();
    await renderRoute({ name: 'Progress' }, { scenario: null, services });
    return database;
  }

  test('the error names that section', async () => {
    await renderWithoutSessionTable();

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Your SOS history didn’t load. Nothing is lost.',
    );
  });

  test('a retry loads it', async () => {
    const database = await renderWithoutSessionTable();
    await database.schema.alterTable('renamedSessions').renameTo('sosSessions').execute();

    await pressButton('Try again');

    expect(screen.getByRole('button', { name: 'SOS history' })).toBeOnTheScreen();
  });
});
