import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  claimAdventure,
  getCollectedStories,
  getUnclaimedAdventure,
  startAdventure,
} from '../../database/adventureRepository.js';
import { claimGift } from '../../database/giftRepository.js';
import { getPet } from '../../database/petRepository.js';
import { endPause, getProfile, startPause } from '../../database/profileRepository.js';
import { getRemainingMinutes } from '../../domain/adventures.js';
import { createOnboardedDatabase, setBalances } from '../support/rewards.js';
import { parseTimestamp } from '../support/timestamps.js';

// New York's clocks go back one hour during this adventure.
const START = {
  id: 'first',
  timestamp: parseTimestamp('2027-11-07T01:30-04:00'),
  getRandomFraction: () => 0.5,
};
const EARLY_CLAIM = { id: 'first', timestamp: parseTimestamp('2027-11-07T01:10-05:00') };
const CLAIM = { id: 'first', timestamp: parseTimestamp('2027-11-07T02:30-05:00') };
const CORRECTED_TIMESTAMP = parseTimestamp('2027-03-10T12:00-05:00');

async function createDatabaseWithAdventure() {
  const database = await createOnboardedDatabase({ energy: 50 });
  await startAdventure(database, START);
  return database;
}

test('an adventure does not start below 50 energy', async () => {
  const database = await createOnboardedDatabase({ energy: 40 });

  await startAdventure(database, START);

  assert.equal(await getUnclaimedAdventure(database), null);
});

test('concurrent starts spend energy once', async () => {
  const database = await createOnboardedDatabase({ energy: 100 });

  await Promise.all([
    startAdventure(database, START),
    startAdventure(database, { ...START, id: 'second' }),
  ]);

  assert.equal((await getPet(database)).energy, 50);
});

test('the countdown follows elapsed time when clocks go back', async () => {
  const database = await createDatabaseWithAdventure();

  const adventure = await getUnclaimedAdventure(database);

  assert.equal(getRemainingMinutes(adventure, EARLY_CLAIM.timestamp), 80);
});

test('the repeated hour gives no second gift', async () => {
  const database = await createOnboardedDatabase();
  await claimGift(database, START);

  const gift = await claimGift(database, { ...START, timestamp: EARLY_CLAIM.timestamp });

  assert.equal(gift, null);
});

test('a running adventure cannot be claimed', async () => {
  const database = await createDatabaseWithAdventure();

  await claimAdventure(database, EARLY_CLAIM);

  assert.equal((await getProfile(database)).coins, 0);
});

test('the story of an unclaimed adventure is not collected', async () => {
  const database = await createDatabaseWithAdventure();

  assert.deepEqual(await getCollectedStories(database), []);
});

test('concurrent claims pay an adventure once', async () => {
  const database = await createDatabaseWithAdventure();

  await Promise.all([claimAdventure(database, CLAIM), claimAdventure(database, CLAIM)]);

  assert.equal((await getProfile(database)).coins, 20);
});

test('an adventure that ends during a pause can be claimed afterward', async () => {
  const database = await createDatabaseWithAdventure();
  const timestamp = parseTimestamp('2027-11-20T09:00-05:00');
  await startPause(database, { timestamp: START.timestamp });
  await endPause(database, { timestamp });

  await claimAdventure(database, { id: 'first', timestamp });

  assert.equal((await getProfile(database)).coins, 20);
});

test('an adventure started with the clock set ahead can be claimed after the correction', async () => {
  const database = await createDatabaseWithAdventure();

  await claimAdventure(database, { id: 'first', timestamp: CORRECTED_TIMESTAMP });

  assert.equal((await getProfile(database)).coins, 20);
});

test('an adventure claimed after a clock correction does not pay again at endsAt', async () => {
  const database = await createDatabaseWithAdventure();
  await claimAdventure(database, { id: 'first', timestamp: CORRECTED_TIMESTAMP });

  await claimAdventure(database, CLAIM);

  assert.equal((await getProfile(database)).coins, 20);
});

test('a clock adjustment of one minute does not end an adventure', async () => {
  const adventure = await getUnclaimedAdventure(await createDatabaseWithAdventure());

  assert.equal(getRemainingMinutes(adventure, parseTimestamp('2027-11-07T01:29-04:00')), 121);
});

test('40 adventures have 40 distinct stories', async () => {
  const database = await createOnboardedDatabase();

  for (let index = 0; index < 40; index += 1) {
    await setBalances(database, { energy: 50 });
    await startAdventure(database, { ...START, id: `adventure-${index}` });
    await claimAdventure(database, { ...CLAIM, id: `adventure-${index}` });
  }

  assert.equal((await getCollectedStories(database)).length, 40);
});
