import { recordActivity } from '../../database/activityRepository.js';
import { createProfile } from '../../database/profileRepository.js';
import { createTestDatabase } from './database.js';
import { parseTimestamp } from './timestamps.js';

export function getNoonTimestamp(localDate) {
  return parseTimestamp(`${localDate}T12:00+00:00`);
}

export async function setBalances(database, { coins = 0, energy = 0 }) {
  await database.updateTable('profile').set({ coins }).execute();
  await database.updateTable('pet').set({ energy }).execute();
}

/** The user onboarded on 2027-03-10, whose goals are 'checkin', 'breathe' and 'journal'. */
export async function createOnboardedDatabase(balances = {}) {
  const database = await createTestDatabase();
  await createProfile(database, {
    id: 'profile',
    breed: 'golden',
    petName: 'Maple',
    timestamp: getNoonTimestamp('2027-03-10'),
  });
  await setBalances(database, balances);
  return database;
}

export async function recordActivities(database, localDate, kinds) {
  for (const kind of kinds) {
    await recordActivity(database, { kind, timestamp: getNoonTimestamp(localDate) });
  }
}
