import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  addMoodTag,
  calculateMeanMood,
  smoothDailyAverages,
  splitAtMissingDays,
} from '../../domain/mood.js';

test('addMoodTag appends trimmed text', () => {
  assert.deepEqual(addMoodTag(['Work'], ' choir ', []), ['Work', 'choir']);
});

test('addMoodTag ignores blank text', () => {
  assert.deepEqual(addMoodTag(['Work'], '  ', []), ['Work']);
});

test('addMoodTag ignores a duplicate in another case', () => {
  assert.deepEqual(addMoodTag(['Work'], 'WORK', []), ['Work']);
});

test('addMoodTag uses the casing of a known tag', () => {
  assert.deepEqual(addMoodTag([], 'sleep', ['Sleep']), ['Sleep']);
});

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
