import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatStoryText, planAdventure } from '../../domain/adventures.js';

test('adventure coins range from 10 to 30', () => {
  const coinCounts = [0, 0.999].map(
    (fraction) =>
      planAdventure({
        timestamp: { epochMs: 0 },
        useCountsByStoryId: {},
        getRandomFraction: () => fraction,
      }).coins,
  );

  assert.deepEqual(coinCounts, [10, 30]);
});

test('formatStoryText inserts the name literally', () => {
  assert.equal(formatStoryText({ text: '{name} sat. {name} ran.' }, 'A$&'), 'A$& sat. A$& ran.');
});
