import { sql } from '../kysely.cjs';
import { setDefaultZero, setNotNull, setPrimaryKey } from './columns.js';

export async function up(database) {
  await database.schema
    .createTable('profile')
    .addColumn('id', 'text', setPrimaryKey)
    .addColumn('onboardedAt', 'integer', setNotNull)
    .addColumn('utcOffsetMinutes', 'integer', setNotNull)
    .addColumn('pausedAt', 'integer')
    .addColumn('pausedDay', 'text')
    .addColumn('streakCount', 'integer', setDefaultZero)
    .addColumn('streakLastDay', 'text')
    .addColumn('streakProtectedDay', 'text')
    .addColumn('coins', 'integer', setDefaultZero)
    .addColumn('weekPlanClaimedAt', 'integer')
    .addColumn('updatedAt', 'integer', setDefaultZero)
    .addCheckConstraint('profileCoinsRange', sql`coins >= 0`)
    .addCheckConstraint('profileStreakRange', sql`streakCount >= 0`)
    .execute();
  await database.schema
    .createTable('pet')
    .addColumn('id', 'text', setPrimaryKey)
    .addColumn('breed', 'text', setNotNull)
    .addColumn('name', 'text', setNotNull)
    .addColumn('energy', 'integer', setDefaultZero)
    .addColumn('updatedAt', 'integer', setDefaultZero)
    .addCheckConstraint('petBreed', sql`breed in ('golden', 'corgi', 'beagle', 'husky')`)
    .addCheckConstraint('petEnergyRange', sql`energy between 0 and 100`)
    .execute();
}
