import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { saveUserMessage } from '../../database/companionRepository.js';
import { createDatabaseConnection } from '../../database/connection.js';
import { saveDraft } from '../../database/draftRepository.js';
import { saveJournalEntry } from '../../database/journalRepository.js';
import { saveMoodCheckIn } from '../../database/moodRepository.js';
import { renamePet } from '../../database/petRepository.js';
import { saveReflection } from '../../database/reflectionRepository.js';
import { saveSafetyPlanItem } from '../../database/safetyPlanRepository.js';
import { saveWorry } from '../../database/worryRepository.js';
import { getScenario } from '../../dev/scenarios/index.js';
import { TABLE_DESCRIPTIONS } from '../../domain/dataExport/tables.js';
import { HOUR_MS } from '../../utils/dates.js';
import { selectAllRows } from '../support/database.js';
import { exportDatabase, importText } from '../support/dataExport.js';
import { createMemorySqliteFile } from '../support/sqliteFile.js';

const PROPERTY_OPTIONS = { seed: 20270310, numRuns: 8, endOnFailure: true };

const TEXT_WRITERS = [
  saveUserMessage,
  (database, entry) => saveJournalEntry(database, { ...entry, title: '', body: entry.text }),
  (database, entry) =>
    saveMoodCheckIn(database, { ...entry, score: 2, tags: [entry.text], note: '' }),
  (database, entry) => saveWorry(database, { ...entry, isActionable: false }),
  (database, entry) => saveReflection(database, { ...entry, kind: 'checkin' }),
  (database, entry) => saveSafetyPlanItem(database, { ...entry, section: 'reasons' }),
  (database, entry) => renamePet(database, { ...entry, petName: entry.text }),
];

const historyArbitrary = fc.record({
  epochMs: fc.integer({ min: Date.UTC(2027, 0), max: Date.UTC(2040, 0) }),
  utcOffsetMinutes: fc.constantFrom(-720, -300, 0, 345, 840),
  randomFraction: fc.double({ min: 0, max: 0.99, noNaN: true }),
  writes: fc.array(
    fc.record({
      writeText: fc.constantFrom(...TEXT_WRITERS),
      text: fc
        .string({ unit: 'binary', maxLength: 20 })
        .filter((text) => text.trim() !== '' && !text.includes('\0')),
      delayHours: fc.nat(200),
    }),
    { maxLength: 40, size: 'max' },
  ),
});

/** Seeds a month of use that ends at epochMs, applies `writes`, and stores one draft. */
async function createSeededConnection({ epochMs, utcOffsetMinutes, randomFraction, writes }) {
  const databaseConnection = createDatabaseConnection(createMemorySqliteFile());
  let idCount = 0;
  const createId = () => `id-${(idCount += 1)}`;
  await getScenario('day30')({
    databaseConnection,
    clock: {
      getTimestamp: () => ({ epochMs, utcOffsetMinutes }),
      getUtcOffsetMinutes: () => utcOffsetMinutes,
    },
    random: { createId, getFraction: () => randomFraction },
  });
  const database = await databaseConnection.getDatabase();
  for (const { writeText, text, delayHours } of writes) {
    const timestamp = { epochMs: epochMs + delayHours * HOUR_MS, utcOffsetMinutes };
    await writeText(database, { id: createId(), text, timestamp });
  }
  await saveDraft(database, 'journalEntry', { id: createId(), body: 'Half a sentence' });
  return databaseConnection;
}

/** Takes the table names from SQLite, so a table without a description is included. */
async function readUserTables(database) {
  const rowsByTableName = {};
  for (const { name } of await database.introspection.getTables()) {
    if (!TABLE_DESCRIPTIONS[name]?.exclusionReason) {
      const rows = await selectAllRows(database, name);
      rowsByTableName[name] = rows.map((row) => JSON.stringify(row)).sort();
    }
  }
  return rowsByTableName;
}

async function assertRoundTrip(connection) {
  const expectedTables = await readUserTables(await connection.getDatabase());
  const text = await exportDatabase(await connection.getDatabase());
  await connection.deleteDatabase();

  await importText(await connection.getDatabase(), text, { shouldReplacePet: true });

  const restoredTables = await readUserTables(await connection.getDatabase());
  for (const [tableName, expectedRows] of Object.entries(expectedTables)) {
    assert.ok(expectedRows.length > 0, `the day30 scenario seeds no row in ${tableName}`);
    assert.deepEqual(restoredTables[tableName], expectedRows, `${tableName} was not restored`);
  }
}

test('export, delete and import restore every table', () =>
  fc.assert(
    fc.asyncProperty(historyArbitrary, async (history) =>
      assertRoundTrip(await createSeededConnection(history)),
    ),
    PROPERTY_OPTIONS,
  ));

test('the round trip fails for a table that is missing from TABLE_DESCRIPTIONS', async () => {
  const connection = await createSeededConnection(fc.sample(historyArbitrary, PROPERTY_OPTIONS)[0]);
  const database = await connection.getDatabase();
  await database.schema.createTable('dreams').addColumn('id', 'text').execute();
  await database.insertInto('dreams').values({ id: 'dream' }).execute();

  await assert.rejects(assertRoundTrip(connection), /dreams was not restored/);
});

test('importing a file whose rows are all stored changes no table', () =>
  fc.assert(
    fc.asyncProperty(historyArbitrary, fc.boolean(), async (history, shouldReplacePet) => {
      const database = await (await createSeededConnection(history)).getDatabase();
      const expectedTables = await readUserTables(database);

      await importText(database, await exportDatabase(database), { shouldReplacePet });

      assert.deepEqual(await readUserTables(database), expectedTables);
    }),
    PROPERTY_OPTIONS,
  ));
