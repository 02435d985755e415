import assert from 'node:assert/strict';
import { test } from 'node:test';

import DECOR_ITEMS from '../../content/decor.json' with { type: 'json' };

const SLOTS = ['wall', 'shelf', 'ceiling', 'floorLeft', 'floorRight', 'rug'];

test('the decor catalog has 30 items', () => {
  assert.equal(DECOR_ITEMS.length, 30);
});

test('decor ids are unique', () => {
  const uniqueIds = new Set(DECOR_ITEMS.map(({ id }) => id));

  assert.equal(uniqueIds.size, 30);
});

for (const slot of SLOTS) {
  test(`the ${slot} slot has 5 items`, () => {
    const slotItems = DECOR_ITEMS.filter((item) => item.slot === slot);

    assert.equal(slotItems.length, 5);
  });
}

test('the starter items are the rubber plant and the braided rug', () => {
  const starterIds = DECOR_ITEMS.filter(({ isStarter }) => isStarter).map(({ id }) => id);

  assert.deepEqual(starterIds, ['rubberPlant', 'braidedRug']);
});

test('starter items cost 0 coins', () => {
  const starterPrices = DECOR_ITEMS.filter(({ isStarter }) => isStarter).map(({ price }) => price);

  assert.deepEqual(starterPrices, [0, 0]);
});

test('non-starter items cost 15 to 250 coins', () => {
  const invalidItems = DECOR_ITEMS.filter(
    ({ isStarter, price }) => !isStarter && !(price >= 15 && price <= 250),
  );

  assert.deepEqual(invalidItems, []);
});
