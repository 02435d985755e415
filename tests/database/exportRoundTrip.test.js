import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import fc from 'fast-check';
import { saveUserMessage } from '../../database/companionRepository.js';
import { saveDraft } from '../../database/draftRepository.js';
import { saveJournalEntry } from '../../database/journalRepository.js';
import { saveMoodCheckIn } from '../../database/moodRepository.js';
import { renamePet } from '../../database/petRepository.js';
import { saveReflection } from '../../database/reflectionRepository.js';
import { saveSafetyPlanItem } from '../../database/safetyPlanRepository.js';
import { saveWorry } from '../../database/worryRepository.js';
import { createFakeClock } from '../../dev/fakeClock.js';
import { getScenario } from '../../dev/scenarios/index.js';
import { TABLE_DESCRIPTIONS } from '../../domain/dataExport/tables.js';
import { createTestDatabase, selectAllRows } from '../support/database.js';
import { exportDatabase, importText } from '../support/dataExport.js';
import { createOnboardedDatabase } from '../support/rewards.js';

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

const writesArbitrary = fc.array(
  fc.record({
    writeText: fc.constantFrom(...TEXT_WRITERS),
    text: fc
      .string({ unit: 'binary', maxLength: 20 })
      .filter((text) => text.trim() !== '' && !text.includes('\0')),
    timestamp: fc.record({
      epochMs: fc.integer({ min: Date.UTC(2027, 0), max: Date.UTC(2040, 0) }),
      utcOffsetMinutes: fc.constantFrom(-720, -300, 0, 345, 840),
    }),
  }),
  { maxLength: 40, size: 'max' },
);

async function createDatabaseWithWrites(writes) {
  const database = await createOnboardedDatabase();
  for (const { writeText, text, timestamp } of writes) {
    await writeText(database, { id: randomUUID(), text, timestamp });
  }
  return database;
}

/** Seeds the day30 scenario and one draft. */
async function createMonthDatabase(timeZone = 'UTC') {
  const database = await createTestDatabase();
  await getScenario('day30')({
    databaseConnection: { getDatabase: async () => database },
    clock: createFakeClock({ now: '2027-03-10T12:00:00Z', timeZone }),
    random: { createId: randomUUID },
  });
  await saveDraft(database, 'journalEntry', { id: randomUUID(), body: 'Half a sentence' });
  return database;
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

async function assertRoundTrip(database) {
  const restoredDatabase = await createTestDatabase();

  await importText(restoredDatabase, await exportDatabase(database), { shouldReplacePet: true });

  assert.deepEqual(await readUserTables(restoredDatabase), await readUserTables(database));
}

async function assertIdempotentImport(database, shouldReplacePet) {
  const expectedTables = await readUserTables(database);

  await importText(database, await exportDatabase(database), { shouldReplacePet });

  assert.deepEqual(await readUserTables(database), expectedTables);
}

test('a month of use has a row in every table, so the round trip covers all of them', async () => {
  const tables = await readUserTables(await createMonthDatabase());

  const emptyTableNames = Object.keys(tables).filter((name) => tables[name].length === 0);

  assert.deepEqual(emptyTableNames, []);
});

for (const timeZone of ['Pacific/Pago_Pago', 'Pacific/Kiritimati']) {
  test(`an import restores a month of use in ${timeZone}`, async () => {
    await assertRoundTrip(await createMonthDatabase(timeZone));
  });
}

test('an import restores arbitrary text and timestamps', () =>
  fc.assert(
    fc.asyncProperty(writesArbitrary, async (writes) =>
      assertRoundTrip(await createDatabaseWithWrites(writes)),
    ),
    PROPERTY_OPTIONS,
  ));

test('the round trip fails for a table that is missing from TABLE_DESCRIPTIONS', async () => {
  const database = await createOnboardedDatabase();
  await database.schema.createTable('dreams').addColumn('id', 'text').execute();
  await database.insertInto('dreams').values({ id: 'dream' }).execute();

  await assert.rejects(assertRoundTrip(database), /dreams/);
});

for (const shouldReplacePet of [false, true]) {
  test(`importing a stored month changes nothing with shouldReplacePet = ${shouldReplacePet}`, async () => {
    await assertIdempotentImport(await createMonthDatabase(), shouldReplacePet);
  });
}

test('importing stored arbitrary text changes nothing', () =>
  fc.assert(
    fc.asyncProperty(writesArbitrary, fc.boolean(), async (writes, shouldReplacePet) =>
      assertIdempotentImport(await createDatabaseWithWrites(writes), shouldReplacePet),
    ),
    PROPERTY_OPTIONS,
  ));
