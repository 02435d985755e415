import { setNotNull, setPrimaryKey } from './columns.js';

export async function up(database) {
  await database.schema
    .createTable('drafts')
    .addColumn('key', 'text', setPrimaryKey)
    .addColumn('json', 'text', setNotNull)
    .execute();
}
