import { MAXIMUM_ENERGY } from '../domain/goals.js';
import { parsePetName } from '../domain/petName.js';
import { sql } from './kysely.cjs';

/** Returns the single pet row, or null before onboarding completes. */
export async function getPet(database) {
  return (await database.selectFrom('pet').selectAll().executeTakeFirst()) ?? null;
}

export async function renamePet(database, { petName, timestamp }) {
  await database
    .updateTable('pet')
    .set({ name: parsePetName(petName), updatedAt: timestamp.epochMs })
    .execute();
}

/** Caps the result at MAXIMUM_ENERGY. A negative result violates a constraint and throws. */
export async function adjustEnergy(transaction, { energyDelta, timestamp }) {
  await transaction
    .updateTable('pet')
    .set({
      energy: sql`min(energy + ${energyDelta}, ${MAXIMUM_ENERGY})`,
      updatedAt: timestamp.epochMs,
    })
    .execute();
}
