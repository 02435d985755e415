import assert from 'node:assert/strict';
import { test } from 'node:test';
import { hasRecentCrisisCard } from '../../domain/companion.js';

for (const [laterMessageCount, expectedResult] of [
  [3, true],
  [4, false],
]) {
  test(`hasRecentCrisisCard is ${expectedResult} after ${laterMessageCount} later messages`, () => {
    const laterMessages = Array(laterMessageCount).fill({ hasCrisisCard: false });

    assert.equal(hasRecentCrisisCard([...laterMessages, { hasCrisisCard: true }]), expectedResult);
  });
}
