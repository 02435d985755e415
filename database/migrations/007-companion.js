import { sql } from '../kysely.cjs';
import { setNotNull, setPrimaryKey } from './columns.js';

export async function up(database) {
  await database.schema
    .createTable('chatMessages')
    .addColumn('id', 'text', setPrimaryKey)
    .addColumn('sentAt', 'integer', setNotNull)
    .addColumn('utcOffsetMinutes', 'integer', setNotNull)
    .addColumn('role', 'text', setNotNull)
    .addColumn('text', 'text', setNotNull)
    .addColumn('hasCrisisCard', 'integer', setNotNull)
    .addCheckConstraint('knownRole', sql`role in ('user', 'assistant')`)
    .addCheckConstraint('textLength', sql`length(text) between 1 and 4000`)
    .addCheckConstraint('booleanCrisisCard', sql`hasCrisisCard in (0, 1)`)
    .execute();
  await database.schema
    .createIndex('chatMessagesByTime')
    .on('chatMessages')
    .columns(['sentAt', 'id'])
    .execute();

  await database.schema
    .createTable('companionUsage')
    .addColumn('localDate', 'text', setPrimaryKey)
    .addColumn('messageCount', 'integer', setNotNull)
    .addColumn('updatedAt', 'integer', setNotNull)
    .addCheckConstraint('nonNegativeCount', sql`messageCount >= 0`)
    .execute();

  await database.schema
    .createTable('companionConsents')
    .addColumn('noticeVersion', 'integer', setPrimaryKey)
    .addColumn('isGranted', 'integer', setNotNull)
    .addColumn('updatedAt', 'integer', setNotNull)
    .addCheckConstraint('booleanGrant', sql`isGranted in (0, 1)`)
    .execute();
}
