import assert from 'node:assert/strict';
import { test } from 'node:test';

import SLEEP_ITEMS from '../../content/sleepItems.json' with { type: 'json' };

const KIND_RULES = [
  { kind: 'story', expectedCount: 6, minimumSec: 480, maximumSec: 720 },
  { kind: 'bodyscan', expectedCount: 4, minimumSec: 300, maximumSec: 720 },
  { kind: 'soundscape', expectedCount: 8, minimumSec: 60, maximumSec: 120 },
];

for (const { kind, expectedCount, minimumSec, maximumSec } of KIND_RULES) {
  const items = SLEEP_ITEMS.filter((item) => item.kind === kind);

  test(`the sleep catalog has ${expectedCount} items of kind ${kind}`, () => {
    assert.equal(items.length, expectedCount);
  });

  test(`each ${kind} lasts ${minimumSec} to ${maximumSec} seconds`, () => {
    const invalidItems = items.filter(
      ({ durationSec }) => !(durationSec >= minimumSec && durationSec <= maximumSec),
    );

    assert.deepEqual(invalidItems, []);
  });
}

test('sleep item ids are unique', () => {
  const uniqueIds = new Set(SLEEP_ITEMS.map(({ id }) => id));

  assert.equal(uniqueIds.size, 18);
});

test('each sleep item has a title and a description', () => {
  const invalidItems = SLEEP_ITEMS.filter(({ title, description }) => !title || !description);

  assert.deepEqual(invalidItems, []);
});

test('one sleep item of each kind is free', () => {
  const freeItems = SLEEP_ITEMS.filter(({ free }) => free).map(({ kind, id }) => ({ kind, id }));

  assert.deepEqual(freeItems, [
    { kind: 'story', id: 'lighthouse-keeper' },
    { kind: 'soundscape', id: 'soft-rain' },
    { kind: 'bodyscan', id: 'settling-in' },
  ]);
});

test('the audioUrl of a free sleep item is null', () => {
  const audioUrls = SLEEP_ITEMS.filter(({ free }) => free).map(({ audioUrl }) => audioUrl);

  assert.deepEqual(audioUrls, [null, null, null]);
});

test('the audioUrl of a premium sleep item is its media route', () => {
  const invalidItems = SLEEP_ITEMS.filter(
    ({ id, free, audioUrl }) => !free && audioUrl !== `/media/${id}`,
  );

  assert.deepEqual(invalidItems, []);
});
