import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  calculateMeanMood,
  smoothDailyAverages,
  splitAtMissingDays,
} from '../../domain/moodTrend.js';

test('splitAtMissingDays starts a segment after a missing day', () => {
  const days = ['2027-02-28', '2027-03-01', '2027-03-03'].map((localDate) => ({ localDate }));

  const segments = splitAtMissingDays(days);

  assert.deepEqual(segments, [
    [{ localDate: '2027-02-28' }, { localDate: '2027-03-01' }],
    [{ localDate: '2027-03-03' }],
  ]);
});

test('calculateMeanMood averages the daily averages', () => {
  assert.equal(calculateMeanMood([{ averageScore: 1.5 }, { averageScore: 4 }]), 2.75);
});

test('smoothDailyAverages with radius 1 gives a day twice the weight of its neighbors', () => {
  const days = [1, 4, 1].map((averageScore) => ({ averageScore }));

  const scores = smoothDailyAverages(days, 1).map((day) => day.averageScore);

  assert.deepEqual(scores, [2, 2.5, 2]);
});
