import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getDraft, saveDraft } from '../../database/draftRepository.js';
import {
  getGad7Comparison,
  getGad7DraftKey,
  getGad7ResultPage,
  getGad7Schedule,
  getGad7ScoreHistory,
  saveGad7Result,
} from '../../database/gad7Repository.js';
import { completeOnboarding } from '../../database/onboardingRepository.js';
import { getProfile } from '../../database/profileRepository.js';
import { getLocalDate } from '../../utils/dates.js';
import { createTestDatabase, selectAllRows } from '../support/database.js';
import { parseTimestamp } from '../support/timestamps.js';

const ONBOARDING = {
  id: 'onboarding',
  breed: 'corgi',
  petName: 'Maple',
  answers: [2, 2, 2, 2, 2, 2, 2],
  answersTimestamp: parseTimestamp('2027-01-06T10:00+00:00'),
  timestamp: parseTimestamp('2027-01-08T10:00+00:00'),
};

const SUBMISSION = {
  id: 'first',
  checkpoint: 'day7',
  answers: [2, 2, 2, 1, 1, 1, 1],
  timestamp: parseTimestamp('2027-01-15T10:00+01:00'),
};

async function readResult(database, resultId) {
  return (await getGad7Comparison(database, resultId)).result;
}

async function readCheckpoints(database) {
  return (await getGad7ScoreHistory(database)).map((result) => result.checkpoint);
}

test('saveGad7Result stores the answers, their total and the UTC offset', async () => {
  const database = await createTestDatabase();

  await saveGad7Result(database, SUBMISSION);

  assert.deepEqual(await readResult(database, 'first'), {
    id: 'first',
    takenAt: Date.parse('2027-01-15T09:00Z'),
    utcOffsetMinutes: 60,
    checkpoint: 'day7',
    answers: [2, 2, 2, 1, 1, 1, 1],
    total: 10,
  });
});

test('saveGad7Result stores a repeated submission once', async () => {
  const database = await createTestDatabase();

  await Promise.all([saveGad7Result(database, SUBMISSION), saveGad7Result(database, SUBMISSION)]);

  assert.deepEqual(await readCheckpoints(database), ['day7']);
});

test('saveGad7Result stores a second result for a checkpoint as extra', async () => {
  const database = await createTestDatabase();
  await saveGad7Result(database, SUBMISSION);

  await saveGad7Result(database, { ...SUBMISSION, id: 'second' });

  assert.equal((await readResult(database, 'second')).checkpoint, 'extra');
});

test('saveGad7Result deletes the draft', async () => {
  const database = await createTestDatabase();
  await saveDraft(database, getGad7DraftKey('day7'), { itemIndex: 6 });

  await saveGad7Result(database, SUBMISSION);

  assert.equal(await getDraft(database, getGad7DraftKey('day7')), null);
});

for (const [description, changes, expectedError] of [
  ['a second row for a checkpoint', {}, /UNIQUE/],
  ['an unknown checkpoint', { checkpoint: 'day2' }, /checkpointEnum/],
  ['an answer of 4', { checkpoint: 'extra', answers: '[4,0,0,0,0,0,0]' }, /answersFormat/],
  ['a total of 22', { checkpoint: 'extra', total: 22 }, /totalRange/],
]) {
  test(`gad7Results rejects ${description}`, async () => {
    const database = await createTestDatabase();
    await saveGad7Result(database, SUBMISSION);
    const [row] = await selectAllRows(database, 'gad7Results');

    const query = database.insertInto('gad7Results').values({ ...row, id: 'second', ...changes });

    await assert.rejects(query.execute(), expectedError);
  });
}

test('getGad7ResultPage returns the oldest of 31 extra results on the second page', async () => {
  const database = await createTestDatabase();
  for (let index = 0; index < 31; index += 1) {
    const timestamp = { epochMs: index, utcOffsetMinutes: 0 };
    await saveGad7Result(database, {
      ...SUBMISSION,
      id: `extra-${index}`,
      checkpoint: 'extra',
      timestamp,
    });
  }
  const { nextCursor } = await getGad7ResultPage(database, null);

  const { rows } = await getGad7ResultPage(database, nextCursor);

  assert.deepEqual(
    rows.map((row) => row.id),
    ['extra-0'],
  );
});

for (const [resultId, expectedIds] of [
  ['onboarding', { baselineId: null, previousId: null }],
  ['day7', { baselineId: 'onboarding', previousId: null }],
  ['extra', { baselineId: 'onboarding', previousId: 'day7' }],
  ['day30', { baselineId: 'onboarding', previousId: 'extra' }],
]) {
  test(`getGad7Comparison for ${resultId} has ${JSON.stringify(expectedIds)}`, async () => {
    const database = await createTestDatabase();
    await completeOnboarding(database, ONBOARDING);
    for (const [checkpoint, localDate] of [
      ['day7', '2027-01-15'],
      ['extra', '2027-01-25'],
      ['day30', '2027-02-07'],
    ]) {
      const timestamp = parseTimestamp(`${localDate}T10:00+00:00`);
      await saveGad7Result(database, { ...SUBMISSION, id: checkpoint, checkpoint, timestamp });
    }

    const { baselineResult, previousResult } = await getGad7Comparison(database, resultId);

    assert.deepEqual(
      { baselineId: baselineResult?.id ?? null, previousId: previousResult?.id ?? null },
      expectedIds,
    );
  });
}

test('completeOnboarding stores one day-1 result when it is called twice', async () => {
  const database = await createTestDatabase();
  await completeOnboarding(database, ONBOARDING);

  await completeOnboarding(database, ONBOARDING);

  assert.deepEqual(await readCheckpoints(database), ['day1']);
});

test('completeOnboarding dates the day-1 result by answersTimestamp', async () => {
  const database = await createTestDatabase();

  await completeOnboarding(database, ONBOARDING);

  const { takenAt } = await readResult(database, 'onboarding');
  assert.equal(takenAt, Date.parse('2027-01-06T10:00Z'));
});

test('completeOnboarding stores no profile when the answers are invalid', async () => {
  const database = await createTestDatabase();

  await assert.rejects(completeOnboarding(database, { ...ONBOARDING, answers: [] }));

  assert.equal(await getProfile(database), null);
});

test('getGad7Schedule is empty before onboarding', async () => {
  assert.deepEqual(await getGad7Schedule(await createTestDatabase(), '2027-01-08'), []);
});

const BOUNDARY_CASES = [
  {
    description: 'across the start of daylight saving in New York',
    onboardingTime: '2027-03-10T23:30-05:00',
    expectations: [
      ['day7', '2027-03-16T23:59-04:00', 'pending'],
      ['day7', '2027-03-17T00:00-04:00', 'due'],
      ['day7', '2027-03-19T23:59-04:00', 'due'],
      ['day7', '2027-03-20T00:00-04:00', 'missed'],
      ['day30', '2027-04-08T23:59-04:00', 'pending'],
      ['day30', '2027-04-09T00:00-04:00', 'due'],
    ],
  },
  {
    description: 'across the end of daylight saving in New York',
    onboardingTime: '2027-11-01T00:10-04:00',
    expectations: [
      ['day7', '2027-11-07T23:59-05:00', 'pending'],
      ['day7', '2027-11-08T00:00-05:00', 'due'],
      ['day7', '2027-11-10T23:59-05:00', 'due'],
      ['day7', '2027-11-11T00:00-05:00', 'missed'],
      ['day30', '2027-11-30T23:59-05:00', 'pending'],
      ['day30', '2027-12-01T00:00-05:00', 'due'],
    ],
  },
  {
    description: 'after travel from Los Angeles to Tokyo',
    onboardingTime: '2027-05-10T23:30-07:00',
    expectations: [
      ['day7', '2027-05-16T23:59+09:00', 'pending'],
      ['day7', '2027-05-17T00:00+09:00', 'due'],
      ['day7', '2027-05-20T00:00+09:00', 'missed'],
      ['day30', '2027-06-09T00:00+09:00', 'due'],
    ],
  },
  {
    description: 'after travel from Tokyo to Los Angeles',
    onboardingTime: '2027-05-10T00:30+09:00',
    expectations: [
      ['day7', '2027-05-16T23:59-07:00', 'pending'],
      ['day7', '2027-05-17T00:00-07:00', 'due'],
      ['day7', '2027-05-19T23:59-07:00', 'due'],
      ['day30', '2027-06-08T23:59-07:00', 'pending'],
    ],
  },
];

for (const { description, onboardingTime, expectations } of BOUNDARY_CASES) {
  for (const [checkpoint, isoTime, expectedStatus] of expectations) {
    test(`${checkpoint} is ${expectedStatus} at ${isoTime} ${description}`, async () => {
      const database = await createTestDatabase();
      await completeOnboarding(database, {
        ...ONBOARDING,
        timestamp: parseTimestamp(onboardingTime),
      });

      const schedule = await getGad7Schedule(database, getLocalDate(parseTimestamp(isoTime)));

      const { status } = schedule.find((entry) => entry.checkpoint === checkpoint);
      assert.equal(status, expectedStatus);
    });
  }
}
