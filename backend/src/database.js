import { Kysely, Migrator, PostgresDialect } from 'kysely';
import pg from 'pg';
import { MIGRATIONS } from './migrations/index.js';

const CONNECTION_TIMEOUT_MS = 10_000;

// An 'error' event without a listener ends the process. The pool replaces a lost connection, and
// a query that was using it rejects.
function ignoreConnectionError() {}

export function connectToDatabase(databaseUrl) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  pool.on('error', ignoreConnectionError);
  pool.on('connect', (client) => client.on('error', ignoreConnectionError));
  return new Kysely({ dialect: new PostgresDialect({ pool }) });
}

/** Migrator holds an advisory lock, so several instances can call this at once. */
export async function migrateDatabase(database) {
  const provider = { getMigrations: async () => MIGRATIONS };
  const { error } = await new Migrator({ db: database, provider }).migrateToLatest();
  if (error) {
    throw error;
  }
}
