import assert from 'node:assert/strict';
import { test } from 'node:test';
import { describeGad7Progress } from '../../components/gad7/gad7Labels.js';
import { buildGad7Schedule } from '../../domain/gad7Schedule.js';

function describeScores(scoresByCheckpoint, today = '2027-02-07') {
  const results = Object.entries(scoresByCheckpoint).map(([checkpoint, total]) => ({
    checkpoint,
    total,
    takenAt: 0,
    utcOffsetMinutes: 0,
  }));
  const schedule = buildGad7Schedule({ onboardingDate: '2027-01-08', results, today });
  return describeGad7Progress(schedule, today);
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
