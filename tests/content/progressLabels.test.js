import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  describeGad7Progress,
  describeItemChanges,
} from '../../components/progress/progressLabels.js';
import { buildGad7Schedule } from '../../domain/gad7Schedule.js';

const DUE_DATES = { day1: '2027-01-08', day7: '2027-01-15', day30: '2027-02-07' };

/** Each of `results` is taken on its due date unless it has a takenAt. */
function buildSchedule(results, today = DUE_DATES.day30) {
  return buildGad7Schedule({
    onboardedDay: DUE_DATES.day1,
    results: results.map((result) => ({
      takenAt: Date.parse(DUE_DATES[result.checkpoint]),
      utcOffsetMinutes: 0,
      ...result,
    })),
    today,
  });
}

function describeScores(scoresByCheckpoint, today = DUE_DATES.day30) {
  const results = Object.entries(scoresByCheckpoint).map(([checkpoint, total]) => ({
    checkpoint,
    total,
  }));
  return describeGad7Progress(buildSchedule(results, today), today);
}

for (const [scores, expectedHeadline] of [
  [{}, 'Find your starting point'],
  [{ day1: 0 }, 'Your starting point is 0'],
  [{ day1: 14, day7: 11 }, 'About the same as day 1'],
  [{ day1: 14, day30: 18 }, '4 points higher than day 1'],
  [{ day1: 14, day7: 10, day30: 6 }, '8 points lower than day 1'],
]) {
  test(`the headline for ${JSON.stringify(scores)} is "${expectedHeadline}"`, () => {
    assert.equal(describeScores(scores).headline, expectedHeadline);
  });
}

for (const [today, expectedCaption] of [
  ['2027-01-10', 'Your next check opens in 5 days.'],
  ['2027-01-14', 'Your next check opens tomorrow.'],
  ['2027-01-15', 'Your next check is ready when you are.'],
  ['2027-01-18', 'Your next check opens in 20 days.'],
]) {
  test(`with only a day-1 result, the caption on ${today} is "${expectedCaption}"`, () => {
    assert.equal(describeScores({ day1: 14 }, today).caption, expectedCaption);
  });
}

for (const [scores, expectedCaption] of [
  [{ day1: 14, day7: 10, day30: 6 }, 'A change of 4 or more usually matters.'],
  [{ day1: 14, day7: 9 }, 'An early look. A change of 4 or more usually matters.'],
  [{ day1: 2, day30: 1 }, 'Steady, and in the lowest range.'],
]) {
  test(`the caption for ${JSON.stringify(scores)} is "${expectedCaption}"`, () => {
    assert.equal(describeScores(scores).caption, expectedCaption);
  });
}

for (const scores of [
  { day1: 20, day30: 20 },
  { day1: 21, day30: 10 },
  { day1: 2, day30: 6 },
  { day1: 14, day7: 3, day30: 9 },
]) {
  test(`the caption for ${JSON.stringify(scores)} includes a referral`, () => {
    assert.match(describeScores(scores).caption, /A doctor or therapist can help/);
  });
}

test('the caption for a late day-7 result omits "An early look"', () => {
  const schedule = buildSchedule([
    { checkpoint: 'day1', total: 14 },
    { checkpoint: 'day7', total: 9, takenAt: Date.parse('2027-02-01') },
  ]);

  const { caption } = describeGad7Progress(schedule, DUE_DATES.day30);

  assert.equal(caption, 'A change of 4 or more usually matters.');
});

for (const [answers, expectedText] of [
  [[0, 0, 0, 0, 1, 1, 3], '4 less often, 1 more often, 2 unchanged from day 1 to day 30.'],
  [[1, 1, 1, 1, 1, 1, 1], 'All unchanged from day 1 to day 30.'],
]) {
  test(`describeItemChanges from answers of 1 to [${answers}] is "${expectedText}"`, () => {
    const schedule = buildSchedule([
      { checkpoint: 'day1', answers: [1, 1, 1, 1, 1, 1, 1] },
      { checkpoint: 'day30', answers },
    ]);

    assert.equal(describeItemChanges(schedule), expectedText);
  });
}
