import { sql } from '../kysely.cjs';
import { setNotNull, setPrimaryKey } from './columns.js';

async function createGoalTables({ schema }) {
  await schema
    .createTable('dailyActivities')
    .addColumn('day', 'text', setNotNull)
    .addColumn('kind', 'text', setNotNull)
    .addPrimaryKeyConstraint('dailyActivitiesKey', ['day', 'kind'])
    .addCheckConstraint(
      'dailyActivitiesKind',
      sql`kind in ('checkin', 'breathe', 'lesson', 'journal', 'thought', 'worry', 'reflection', 'adventure', 'purchase')`,
    )
    .execute();
  await schema.createIndex('dailyActivitiesByKind').on('dailyActivities').column('kind').execute();

  await schema
    .createTable('goalReflections')
    .addColumn('id', 'text', setPrimaryKey)
    .addColumn('createdAt', 'integer', setNotNull)
    .addColumn('utcOffsetMinutes', 'integer', setNotNull)
    .addColumn('day', 'text', setNotNull)
    .addColumn('kind', 'text', setNotNull)
    .addColumn('text', 'text', setNotNull)
    .addCheckConstraint(
      'goalReflectionsKind',
      sql`kind in ('checkin', 'breathe', 'lesson', 'journal', 'thought', 'worry')`,
    )
    .execute();
  await schema
    .createIndex('goalReflectionsByCreation')
    .on('goalReflections')
    .columns(['createdAt', 'id'])
    .execute();
  await schema.createIndex('goalReflectionsByDay').on('goalReflections').column('day').execute();
}

async function createRewardTables({ schema }) {
  await schema
    .createTable('questRewards')
    .addColumn('id', 'text', setPrimaryKey)
    .addColumn('questId', 'text', setNotNull)
    .addColumn('coins', 'integer', setNotNull)
    .addColumn('claimedAt', 'integer')
    .addColumn('updatedAt', 'integer', setNotNull)
    .addCheckConstraint('questRewardsCoinsRange', sql`coins > 0`)
    .execute();
  await schema.createIndex('questRewardsByClaim').on('questRewards').column('claimedAt').execute();

  await schema
    .createTable('adventures')
    .addColumn('id', 'text', setPrimaryKey)
    .addColumn('startedAt', 'integer', setNotNull)
    .addColumn('utcOffsetMinutes', 'integer', setNotNull)
    .addColumn('endsAt', 'integer', setNotNull)
    .addColumn('coins', 'integer', setNotNull)
    .addColumn('storyId', 'text', setNotNull)
    .addColumn('claimedAt', 'integer')
    .addColumn('updatedAt', 'integer', setNotNull)
    .addCheckConstraint('adventuresCoinsRange', sql`coins between 10 and 30`)
    .execute();
  await schema.createIndex('adventuresByClaim').on('adventures').column('claimedAt').execute();
  await schema
    .createIndex('adventuresByStory')
    .on('adventures')
    .columns(['storyId', 'claimedAt'])
    .execute();

  await schema
    .createTable('giftClaims')
    .addColumn('day', 'text', setPrimaryKey)
    .addColumn('coins', 'integer', setNotNull)
    .addColumn('decorId', 'text')
    .addCheckConstraint('giftClaimsCoinsRange', sql`coins >= 0`)
    .execute();
}

async function createRoomTables({ schema }) {
  await schema
    .createTable('ownedDecor')
    .addColumn('id', 'text', setPrimaryKey)
    .addColumn('acquiredAt', 'integer', setNotNull)
    .execute();

  await schema
    .createTable('roomSlots')
    .addColumn('slot', 'text', setPrimaryKey)
    .addColumn('decorId', 'text')
    .addColumn('updatedAt', 'integer', setNotNull)
    .addCheckConstraint(
      'roomSlotsSlot',
      sql`slot in ('wall', 'shelf', 'ceiling', 'floorLeft', 'floorRight', 'rug')`,
    )
    .execute();
}

export async function up(database) {
  await createGoalTables(database);
  await createRewardTables(database);
  await createRoomTables(database);
}
