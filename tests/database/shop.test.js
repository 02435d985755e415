import assert from 'node:assert/strict';
import { test } from 'node:test';
import { claimGift } from '../../database/giftRepository.js';
import { getProfile } from '../../database/profileRepository.js';
import { getRoom, setRoomSlot } from '../../database/roomRepository.js';
import { purchaseDecor } from '../../database/shopRepository.js';
import { createOnboardedDatabase, getNoonTimestamp } from '../support/rewards.js';

const timestamp = getNoonTimestamp('2027-03-10');

test('a new room has a rug and a plant', async () => {
  const database = await createOnboardedDatabase();

  const { decorIdsBySlot } = await getRoom(database);

  assert.deepEqual(decorIdsBySlot, { floorLeft: 'rubberPlant', rug: 'braidedRug' });
});

test('of two concurrent purchases that exceed the balance, one succeeds', async () => {
  const database = await createOnboardedDatabase({ coins: 60 });

  const results = await Promise.all([
    purchaseDecor(database, { decorId: 'honeyLamp', timestamp }),
    purchaseDecor(database, { decorId: 'daisyRug', timestamp }),
  ]);

  assert.deepEqual(results, ['purchased', 'insufficientCoins']);
});

test('of two concurrent purchases that exceed the balance, one is charged', async () => {
  const database = await createOnboardedDatabase({ coins: 60 });

  await Promise.all([
    purchaseDecor(database, { decorId: 'honeyLamp', timestamp }),
    purchaseDecor(database, { decorId: 'daisyRug', timestamp }),
  ]);

  assert.equal((await getProfile(database)).coins, 10);
});

test('concurrent purchases of one item charge once', async () => {
  const database = await createOnboardedDatabase({ coins: 120 });
  const purchase = { decorId: 'honeyLamp', timestamp };

  await Promise.all([purchaseDecor(database, purchase), purchaseDecor(database, purchase)]);

  assert.equal((await getProfile(database)).coins, 70);
});

test('a purchase replaces the item in its slot', async () => {
  const database = await createOnboardedDatabase({ coins: 55 });
  await purchaseDecor(database, { decorId: 'daisyRug', timestamp });

  const room = await getRoom(database);

  assert.equal(room.decorIdsBySlot.rug, 'daisyRug');
});

test('an item that a purchase replaces stays owned', async () => {
  const database = await createOnboardedDatabase({ coins: 55 });
  await purchaseDecor(database, { decorId: 'daisyRug', timestamp });

  const room = await getRoom(database);

  assert.ok(room.ownedDecorIds.includes('braidedRug'));
});

test('setRoomSlot rejects an item that is not owned', async () => {
  const database = await createOnboardedDatabase();

  await assert.rejects(
    setRoomSlot(database, { slot: 'rug', decorId: 'daisyRug', timestamp }),
    /received daisyRug/,
  );
});

test('setRoomSlot rejects an item of another slot', async () => {
  const database = await createOnboardedDatabase();

  await assert.rejects(
    setRoomSlot(database, { slot: 'wall', decorId: 'braidedRug', timestamp }),
    /for slot wall/,
  );
});

test('the smallest gifts of days 1 and 2 pay for the cheapest item', async () => {
  const database = await createOnboardedDatabase();
  const getRandomFraction = () => 0.1;
  await claimGift(database, { timestamp, getRandomFraction });
  await claimGift(database, { timestamp: getNoonTimestamp('2027-03-11'), getRandomFraction });

  const result = await purchaseDecor(database, { decorId: 'pawPennant', timestamp });

  assert.equal(result, 'purchased');
});

test('moving the clock back gives no second gift', async () => {
  const database = await createOnboardedDatabase();
  await claimGift(database, { timestamp, getRandomFraction: () => 0.5 });

  const gift = await claimGift(database, {
    timestamp: getNoonTimestamp('2027-03-09'),
    getRandomFraction: () => 0.5,
  });

  assert.equal(gift, null);
});

test('a decor gift adds an item that was not owned', async () => {
  const database = await createOnboardedDatabase();

  await claimGift(database, { timestamp, getRandomFraction: () => 0 });

  assert.ok((await getRoom(database)).ownedDecorIds.includes('pawPennant'));
});
