import { createDatabaseConnection } from '../../database/connection.js';
import { sql } from '../../database/kysely.cjs';
import { createMemorySqliteFile } from './sqliteFile.js';

/** Returns an empty, migrated database. */
export function createTestDatabase() {
  return createDatabaseConnection(createMemorySqliteFile()).getDatabase();
}

export function selectAllRows(database, tableName) {
  return database.selectFrom(tableName).selectAll().execute();
}

/** While isReadOnly is true, SQLite rejects every write. */
export async function setReadOnly(database, isReadOnly) {
  await sql`pragma query_only = ${sql.lit(isReadOnly)}`.execute(database);
}
