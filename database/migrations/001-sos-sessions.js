import { sql } from '../kysely.cjs';
import { setNotNull, setPrimaryKey } from './columns.js';

export async function up(database) {
  await database.schema
    .createTable('sosSessions')
    .addColumn('id', 'text', setPrimaryKey)
    .addColumn('startedAt', 'integer', setNotNull)
    .addColumn('utcOffsetMinutes', 'integer', setNotNull)
    .addColumn('endedAt', 'integer')
    .addColumn('tool', 'text', setNotNull)
    .addColumn('outcome', 'text', setNotNull)
    .addCheckConstraint('sosTool', sql`tool in ('breathe', 'grounding', 'tipp', 'stop')`)
    .addCheckConstraint('sosOutcome', sql`outcome in ('yes', 'little', 'no', 'skipped')`)
    .execute();
  await database.schema
    .createIndex('sosSessionsByStart')
    .on('sosSessions')
    .columns(['startedAt', 'id'])
    .execute();
  await database.schema
    .createIndex('sosSessionsByOutcome')
    .on('sosSessions')
    .columns(['outcome', 'tool'])
    .execute();
}
