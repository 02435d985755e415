import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createDatabaseConnection } from '../../database/connection.js';
import {
  getSosOutcomeCounts,
  getSosSessionPage,
  saveSosSession,
} from '../../database/sosRepository.js';
import { createTestDatabase, selectAllRows } from '../support/database.js';
import { FAILING_MIGRATIONS } from '../support/failingMigration.js';
import { createMemorySqliteFile } from '../support/sqliteFile.js';
import { parseTimestamp } from '../support/timestamps.js';

const SESSION = {
  startTimestamp: parseTimestamp('2027-03-10T03:00-05:00'),
  endedAt: null,
  tool: 'breathe',
  outcome: 'yes',
};

async function saveSessions(database, sessionCount) {
  for (let index = 0; index < sessionCount; index += 1) {
    await saveSosSession(database, { ...SESSION, id: `session-${index}` });
  }
}

/** Stores 400 sessions, fails a migration and returns the reopened database. */
async function reopenAfterFailedMigration() {
  const sqliteFile = createMemorySqliteFile();
  await saveSessions(await createDatabaseConnection(sqliteFile).getDatabase(), 400);
  await assert.rejects(
    createDatabaseConnection(sqliteFile, FAILING_MIGRATIONS).getDatabase(),
    /simulated/,
  );
  return createDatabaseConnection(sqliteFile).getDatabase();
}

test('a failed migration keeps all stored rows', async () => {
  const database = await reopenAfterFailedMigration();

  assert.equal((await getSosOutcomeCounts(database)).yesCount, 400);
});

test('a failed migration rolls back its schema changes', async () => {
  const database = await reopenAfterFailedMigration();

  await assert.rejects(selectAllRows(database, 'partialTable'), /no such table/);
});

test('a write during another caller’s failing transaction is kept', async () => {
  const database = await createTestDatabase();
  const failingTransaction = database.transaction().execute(async (transaction) => {
    await saveSessions(transaction, 5);
    throw new Error('simulated failure');
  });

  await Promise.allSettled([
    failingTransaction,
    saveSosSession(database, { ...SESSION, id: 'kept' }),
  ]);

  assert.deepEqual(
    (await selectAllRows(database, 'sosSessions')).map(({ id }) => id),
    ['kept'],
  );
});

test('getDatabase returns an empty database after deleteDatabase', async () => {
  const connection = createDatabaseConnection(createMemorySqliteFile());
  await saveSessions(await connection.getDatabase(), 1);

  await connection.deleteDatabase();

  assert.deepEqual(await selectAllRows(await connection.getDatabase(), 'sosSessions'), []);
});

test('pages contain every row when all rows have the same sort value', async () => {
  const database = await createTestDatabase();
  await saveSessions(database, 45);

  const firstPage = await getSosSessionPage(database, null);
  const secondPage = await getSosSessionPage(database, firstPage.nextCursor);

  assert.equal(new Set([...firstPage.rows, ...secondPage.rows].map(({ id }) => id)).size, 45);
});
