import {
  ADVENTURE_ENERGY_COST,
  getMissingEnergy,
  getStory,
  hasAdventureEnded,
  planAdventure,
} from '../domain/adventures.js';
import { recordActivity } from './activityRepository.js';
import { adjustEnergy, getPet } from './petRepository.js';
import { adjustCoins } from './profileRepository.js';

/** Returns the adventure that is running or waiting to be claimed, or null. */
export async function getUnclaimedAdventure(database) {
  const adventure = await database
    .selectFrom('adventures')
    .selectAll()
    .where('claimedAt', 'is', null)
    .orderBy('endsAt')
    .executeTakeFirst();
  return adventure ?? null;
}

async function getUseCountsByStoryId(database) {
  const rows = await database
    .selectFrom('adventures')
    .select(({ fn }) => ['storyId', fn.countAll().as('useCount')])
    .groupBy('storyId')
    .execute();
  return Object.fromEntries(rows.map(({ storyId, useCount }) => [storyId, useCount]));
}

/** Does nothing while another adventure is unclaimed or energy is below ADVENTURE_ENERGY_COST. */
export function startAdventure(database, { id, timestamp, getRandomFraction }) {
  return database.transaction().execute(async (transaction) => {
    const { energy } = await getPet(transaction);
    if (getMissingEnergy(energy) > 0 || (await getUnclaimedAdventure(transaction))) {
      return;
    }
    const useCountsByStoryId = await getUseCountsByStoryId(transaction);
    await transaction
      .insertInto('adventures')
      .values({
        id,
        ...planAdventure({ timestamp, useCountsByStoryId, getRandomFraction }),
        utcOffsetMinutes: timestamp.utcOffsetMinutes,
        updatedAt: timestamp.epochMs,
      })
      .execute();
    await adjustEnergy(transaction, { energyDelta: -ADVENTURE_ENERGY_COST, timestamp });
    await recordActivity(transaction, { kind: 'adventure', timestamp });
  });
}

/** Does nothing unless `id` is the unclaimed adventure and it has ended. */
export function claimAdventure(database, { id, timestamp }) {
  return database.transaction().execute(async (transaction) => {
    const adventure = await getUnclaimedAdventure(transaction);
    if (adventure?.id !== id || !hasAdventureEnded(adventure, timestamp)) {
      return;
    }
    await transaction
      .updateTable('adventures')
      .set({ claimedAt: timestamp.epochMs, updatedAt: timestamp.epochMs })
      .where('id', '=', id)
      .execute();
    await adjustCoins(transaction, { coinDelta: adventure.coins, timestamp });
  });
}

/** Returns each story of a claimed adventure once, most recent first. */
export async function getCollectedStories(database) {
  const rows = await database
    .selectFrom('adventures')
    .select('storyId')
    .where('claimedAt', 'is not', null)
    .groupBy('storyId')
    .orderBy(({ fn }) => fn.max('claimedAt'), 'desc')
    .execute();
  return rows.map((row) => getStory(row.storyId)).filter(Boolean);
}
