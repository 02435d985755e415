import { createSerialQueue } from '../utils/serialQueue.js';
import { createDialect } from './dialect.js';
import { Kysely, Migrator, sql } from './kysely.cjs';
import { MIGRATIONS } from './migrations/index.js';

async function migrateDatabase(database, migrations) {
  const migrator = new Migrator({
    db: database,
    provider: { getMigrations: async () => migrations },
  });
  const { error } = await migrator.migrateToLatest();
  if (error) {
    throw error;
  }
}

async function openDatabase(sqliteFile, migrations) {
  const database = new Kysely({ dialect: createDialect(await sqliteFile.openFile()) });
  try {
    await sql`pragma journal_mode = wal`.execute(database);
    await sql`pragma foreign_keys = on`.execute(database);
    // Overwrites deleted rows, so that a deleted entry cannot be recovered from the file.
    await sql`pragma secure_delete = on`.execute(database);
    await migrateDatabase(database, migrations);
    return database;
  } catch (error) {
    await database.destroy();
    throw error;
  }
}

/** Opens and migrates sqliteFile on first use. After a failure, the next call tries again. */
export function createDatabaseConnection(sqliteFile, migrations = MIGRATIONS) {
  let database = null;
  const enqueueOperation = createSerialQueue();

  return {
    getDatabase: () =>
      enqueueOperation(async () => {
        database ??= await openDatabase(sqliteFile, migrations);
        return database;
      }),

    deleteDatabase: () =>
      enqueueOperation(async () => {
        await database?.destroy();
        database = null;
        await sqliteFile.deleteFile();
      }),
  };
}
