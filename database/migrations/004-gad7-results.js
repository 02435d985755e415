import { sql } from '../kysely.cjs';
import { setNotNull, setPrimaryKey } from './columns.js';

export async function up(database) {
  await database.schema
    .createTable('gad7Results')
    .addColumn('id', 'text', setPrimaryKey)
    .addColumn('takenAt', 'integer', setNotNull)
    .addColumn('utcOffsetMinutes', 'integer', setNotNull)
    .addColumn('checkpoint', 'text', setNotNull)
    .addColumn('answers', 'text', setNotNull)
    .addColumn('total', 'integer', setNotNull)
    .addCheckConstraint('checkpointEnum', sql`checkpoint in ('day1', 'day7', 'day30', 'extra')`)
    .addCheckConstraint(
      'answersFormat',
      // A JSON array of seven integers from 0 to 3. In a glob, [[] matches an opening bracket.
      sql`answers glob '[[][0-3],[0-3],[0-3],[0-3],[0-3],[0-3],[0-3]]'`,
    )
    .addCheckConstraint('totalRange', sql`total between 0 and 21`)
    .execute();
  await database.schema
    .createIndex('gad7ResultsByCheckpoint')
    .unique()
    .on('gad7Results')
    .column('checkpoint')
    .where('checkpoint', '!=', 'extra')
    .execute();
  await database.schema
    .createIndex('gad7ResultsByTime')
    .on('gad7Results')
    .columns(['takenAt', 'id'])
    .execute();
}
