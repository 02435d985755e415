import { randomBytes } from 'node:crypto';
import { sql } from 'kysely';
import { connectToDatabase } from '../backend/src/database.js';

export const DATABASE_URL =
  process.env.DATABASE_URL ?? 'postgres://postgres:postgres@127.0.0.1:5432/stillpaw';

const UNKNOWN_DATABASE_ERROR_CODE = '3D000';

function getDatabaseUrl(databaseName) {
  const url = new URL(DATABASE_URL);
  url.pathname = databaseName;
  return url.href;
}

async function executeStatement(databaseUrl, statement) {
  const database = connectToDatabase(databaseUrl);
  try {
    await statement.execute(database);
  } catch (error) {
    // A refused connection to a host with several addresses has a code and an empty message.
    const reason = error.message || error.code;
    throw new Error(`Cannot use PostgreSQL at DATABASE_URL: ${reason}`, { cause: error });
  } finally {
    await database.destroy();
  }
}

const executeMaintenanceStatement = (statement) =>
  executeStatement(getDatabaseUrl('postgres'), statement);

/** Creates the database that DATABASE_URL names, unless it exists. */
export async function ensureDatabaseExists() {
  try {
    await executeStatement(DATABASE_URL, sql`select 1`);
  } catch (error) {
    if (error.cause.code !== UNKNOWN_DATABASE_ERROR_CODE) {
      throw error;
    }
    const databaseName = decodeURIComponent(new URL(DATABASE_URL).pathname.slice(1));
    await executeMaintenanceStatement(sql`create database ${sql.id(databaseName)}`);
  }
}

/** Creates an empty database on the server of DATABASE_URL, and connects to it. */
export async function createTemporaryDatabase() {
  const databaseName = `stillpaw_test_${randomBytes(8).toString('hex')}`;
  await executeMaintenanceStatement(sql`create database ${sql.id(databaseName)}`);
  const databaseUrl = getDatabaseUrl(databaseName);
  const database = connectToDatabase(databaseUrl);

  async function dropDatabase() {
    await database.destroy();
    await executeMaintenanceStatement(sql`drop database ${sql.id(databaseName)} with (force)`);
  }

  return { database, databaseUrl, dropDatabase };
}
