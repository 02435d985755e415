import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DECOR_ITEMS } from '../../domain/decor.js';
import { selectGift } from '../../domain/gifts.js';

test('the gift is coins once every item is owned', () => {
  const gift = selectGift({
    ownedDecorIds: DECOR_ITEMS.map(({ id }) => id),
    getRandomFraction: () => 0,
  });

  assert.deepEqual(gift, { coins: 8, decorId: null });
});
