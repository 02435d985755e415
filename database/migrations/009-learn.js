import { sql } from '../kysely.cjs';
import { setNotNull, setPrimaryKey } from './columns.js';

export async function up(database) {
  await database.schema
    .createTable('lessonProgress')
    .addColumn('lessonId', 'text', setPrimaryKey)
    // completedAt is the first completion, and updatedAt the latest.
    .addColumn('completedAt', 'integer', setNotNull)
    .addColumn('utcOffsetMinutes', 'integer', setNotNull)
    .addColumn('updatedAt', 'integer', setNotNull)
    .execute();

  // A cache of the server's content. It holds no user data.
  await database.schema
    .createTable('contentManifest')
    .addColumn('id', 'integer', setPrimaryKey)
    .addColumn('etag', 'text')
    .addColumn('additions', 'text', setNotNull)
    .addCheckConstraint('singleRow', sql`id = 1`)
    .execute();
}
