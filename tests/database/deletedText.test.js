import assert from 'node:assert/strict';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import sqlite from 'node-sqlite3-wasm';
import { deleteChatHistory, saveUserMessage } from '../../database/companionRepository.js';
import { createDatabaseConnection } from '../../database/connection.js';
import { deleteJournalEntry, saveJournalEntry } from '../../database/journalRepository.js';
import { deleteReflection, saveReflection } from '../../database/reflectionRepository.js';
import { selectAllRows } from '../support/database.js';
import { parseTimestamp } from '../support/timestamps.js';

const MARKER = 'zq7secret';
const ENTRY = { id: 'entry', timestamp: parseTimestamp('2027-03-10T10:00-05:00') };

async function createFileDatabase(testContext) {
  const directory = mkdtempSync(path.join(tmpdir(), 'stillpaw-database-'));
  const filePath = path.join(directory, 'stillpaw.db');
  const sqliteDatabase = new sqlite.Database(filePath);
  testContext.after(() => {
    sqliteDatabase.close();
    rmSync(directory, { recursive: true });
  });
  // This build has no shared memory, so it uses a write-ahead log only under an exclusive lock.
  sqliteDatabase.exec('pragma locking_mode = exclusive');
  const connection = createDatabaseConnection({
    openFile: async () => ({
      getAllAsync: async (sql, parameters) => sqliteDatabase.all(sql, [...parameters]),
      runAsync: async (sql, parameters) => sqliteDatabase.run(sql, [...parameters]),
    }),
  });
  return {
    database: await connection.getDatabase(),
    sqliteDatabase,
    filePaths: [filePath, `${filePath}-wal`],
  };
}

function mockCheckpointFailure(testContext, sqliteDatabase) {
  for (const methodName of ['all', 'run']) {
    const executeSql = sqliteDatabase[methodName].bind(sqliteDatabase);
    testContext.mock.method(sqliteDatabase, methodName, (sql, parameters) => {
      if (sql.includes('wal_checkpoint')) {
        throw new Error('database or disk is full');
      }
      return executeSql(sql, parameters);
    });
  }
}

for (const [saveText, deleteText, fields] of [
  [saveJournalEntry, deleteJournalEntry, { title: '', body: MARKER }],
  [saveReflection, deleteReflection, { kind: 'checkin', text: MARKER }],
  [saveUserMessage, deleteChatHistory, { text: MARKER }],
]) {
  test(`${deleteText.name} leaves the text in no database file`, async (testContext) => {
    const { database, filePaths } = await createFileDatabase(testContext);
    await saveText(database, { ...ENTRY, ...fields });

    await deleteText(database, ENTRY);

    const matchingPaths = filePaths.filter((filePath) => readFileSync(filePath).includes(MARKER));
    assert.deepEqual(matchingPaths, []);
  });
}

test('a deletion succeeds when the checkpoint after it fails', async (testContext) => {
  const { database, sqliteDatabase } = await createFileDatabase(testContext);
  await saveJournalEntry(database, { ...ENTRY, title: '', body: MARKER });
  mockCheckpointFailure(testContext, sqliteDatabase);

  await deleteJournalEntry(database, ENTRY);

  assert.deepEqual(await selectAllRows(database, 'journalEntries'), []);
});
