import { protectStreak } from '../domain/streak.js';
import { getLocalDate } from '../utils/dates.js';
import { addStarterDecor } from './roomRepository.js';

/** Returns the single profile row, or null before onboarding completes. */
export async function getProfile(database) {
  const row = await database.selectFrom('profile').selectAll().executeTakeFirst();
  if (!row) {
    return null;
  }
  const onboardedDay = getLocalDate({
    epochMs: row.onboardedAt,
    utcOffsetMinutes: row.utcOffsetMinutes,
  });
  return { ...row, onboardedDay, isPaused: row.pausedAt !== null };
}

/** Inserts the profile, the pet and the starter decor. Does nothing when a profile exists. */
export async function createProfile(transaction, { id, breed, petName, timestamp }) {
  if (await getProfile(transaction)) {
    return;
  }
  const { epochMs, utcOffsetMinutes } = timestamp;
  await transaction
    .insertInto('profile')
    .values({ id, onboardedAt: epochMs, utcOffsetMinutes, updatedAt: epochMs })
    .execute();
  await transaction
    .insertInto('pet')
    .values({ id, breed, name: petName, updatedAt: epochMs })
    .execute();
  await addStarterDecor(transaction, timestamp);
}

export async function updateProfile(transaction, { changes, timestamp }) {
  await transaction
    .updateTable('profile')
    .set({ ...changes, updatedAt: timestamp.epochMs })
    .execute();
}

/** A coinDelta that would make the balance negative violates a constraint and throws. */
export function adjustCoins(transaction, { coinDelta, timestamp }) {
  return updateProfile(transaction, {
    changes: { coins: (eb) => eb('coins', '+', coinDelta) },
    timestamp,
  });
}

export function startPause(database, { timestamp }) {
  return database.transaction().execute(async (transaction) => {
    const profile = await getProfile(transaction);
    if (!profile.isPaused) {
      const changes = { pausedAt: timestamp.epochMs, pausedDay: getLocalDate(timestamp) };
      await updateProfile(transaction, { changes, timestamp });
    }
  });
}

export function endPause(database, { timestamp }) {
  return database.transaction().execute(async (transaction) => {
    const profile = await getProfile(transaction);
    if (profile.isPaused) {
      const changes = {
        ...protectStreak(profile, getLocalDate(timestamp)),
        pausedAt: null,
        pausedDay: null,
      };
      await updateProfile(transaction, { changes, timestamp });
    }
  });
}
