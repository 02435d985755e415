import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getGoalKinds } from '../../domain/goals.js';
import { listDates } from '../support/localDates.js';

test('every day has three different goal kinds', () => {
  const kindCounts = listDates('2027-03-10', 12).map(
    (localDate) => new Set(getGoalKinds(localDate)).size,
  );

  assert.deepEqual(new Set(kindCounts), new Set([3]));
});

test('three consecutive days cover all six goal kinds', () => {
  assert.equal(new Set(listDates('2027-03-10', 3).flatMap(getGoalKinds)).size, 6);
});
