import assert from 'node:assert/strict';
import { test } from 'node:test';
import { hasCompanionConsent } from '../../database/companionRepository.js';
import { saveJournalEntry } from '../../database/journalRepository.js';
import { sql } from '../../database/kysely.cjs';
import { saveWorry, setWorryStatus } from '../../database/worryRepository.js';
import { CONSENT_NOTICE_VERSION } from '../../domain/companion.js';
import { selectAllRows } from '../support/database.js';
import {
  HUSKY_ROW,
  createAdventureRow,
  createExportText,
  createGad7Row,
  createJournalRow,
  exportDatabase,
  importText,
} from '../support/dataExport.js';
import { createOnboardedDatabase, getNoonTimestamp } from '../support/rewards.js';
import { JOURNAL_ENTRY, WORRY } from '../support/toolEntries.js';

const FUTURE_TIMESTAMP = getNoonTimestamp('2027-04-01');
const CORRECTED_TIMESTAMP = getNoonTimestamp('2027-03-10');
const ENTITLEMENT_ROW = {
  source: 'store',
  store: 'apple',
  productId: 'lifetime',
  token: 'purchase-token',
  expiresAt: null,
  checkedAt: 1,
};

async function selectColumn(database, tableName, column) {
  return (await selectAllRows(database, tableName)).map((row) => row[column]);
}

/** Stores storedRow, imports a file that contains importedRow, and returns the database. */
async function mergeRow(tableName, { storedRow, importedRow }) {
  const database = await createOnboardedDatabase();
  await database.insertInto(tableName).values(storedRow).execute();
  await importText(database, await createExportText({ [tableName]: [importedRow] }), {
    shouldReplacePet: true,
  });
  return database;
}

async function createProfileDatabase(columns) {
  const database = await createOnboardedDatabase();
  await database.updateTable('profile').set(columns).execute();
  return database;
}

test('an export contains no purchase token', async () => {
  const database = await createOnboardedDatabase();
  await database.insertInto('entitlements').values(ENTITLEMENT_ROW).execute();

  assert.doesNotMatch(await exportDatabase(database), /purchase-token/);
});

test('an import ignores an entitlement in the file', async () => {
  const database = await createOnboardedDatabase();

  await importText(database, await createExportText({ entitlements: [ENTITLEMENT_ROW] }));

  assert.deepEqual(await selectAllRows(database, 'entitlements'), []);
});

test('an import does not grant the companion consent', async () => {
  const database = await createOnboardedDatabase();
  const companionConsents = [{ noticeVersion: CONSENT_NOTICE_VERSION, isGranted: 1, updatedAt: 1 }];

  await importText(database, await createExportText({ companionConsents }));

  assert.equal(await hasCompanionConsent(database), false);
});

test('a file of several batches, imported twice, stores each row once', async () => {
  const database = await createOnboardedDatabase();
  const journalEntries = Array.from({ length: 1201 }, (_, index) =>
    createJournalRow({ id: `entry-${index}` }),
  );
  const text = await createExportText({ journalEntries });
  await importText(database, text);

  await importText(database, text);

  assert.equal((await selectAllRows(database, 'journalEntries')).length, 1201);
});

test('a failed write to a later table rolls back the earlier tables', async () => {
  const database = await createOnboardedDatabase();
  await sql`create trigger rejectInsert before insert on adventures
    begin select raise(abort, 'insert rejected'); end`.execute(database);
  const text = await createExportText({
    journalEntries: [createJournalRow()],
    adventures: [createAdventureRow()],
  });

  await assert.rejects(importText(database, text), /insert rejected/);

  assert.deepEqual(await selectAllRows(database, 'journalEntries'), []);
});

for (const [description, columns, expectedBodies] of [
  ['an older edit is ignored', { updatedAt: 4 }, ['stored']],
  ['an edit of the same time is ignored', { updatedAt: 5 }, ['stored']],
  ['a newer edit replaces the stored entry', { updatedAt: 6 }, ['imported']],
  ['an entry that is not in the file remains', { id: 'other' }, ['stored', 'imported']],
]) {
  test(description, async () => {
    const database = await mergeRow('journalEntries', {
      storedRow: createJournalRow({ body: 'stored', updatedAt: 5 }),
      importedRow: createJournalRow({ body: 'imported', ...columns }),
    });

    assert.deepEqual(await selectColumn(database, 'journalEntries', 'body'), expectedBodies);
  });
}

test('an import keeps an edit that was saved after the clock moved backward', async () => {
  const database = await createOnboardedDatabase();
  await saveJournalEntry(database, { ...JOURNAL_ENTRY, timestamp: FUTURE_TIMESTAMP });
  const text = await exportDatabase(database);
  await saveJournalEntry(database, {
    ...JOURNAL_ENTRY,
    body: 'Edited',
    timestamp: CORRECTED_TIMESTAMP,
  });

  await importText(database, text);

  assert.deepEqual(await selectColumn(database, 'journalEntries', 'body'), ['Edited']);
});

test('an import keeps a worry status that was set after the clock moved backward', async () => {
  const database = await createOnboardedDatabase();
  await saveWorry(database, { ...WORRY, timestamp: FUTURE_TIMESTAMP });
  const text = await exportDatabase(database);
  await setWorryStatus(database, { id: WORRY.id, status: 'done', timestamp: CORRECTED_TIMESTAMP });

  await importText(database, text);

  assert.deepEqual(await selectColumn(database, 'worries', 'status'), ['done']);
});

for (const [takenAt, expectedCheckpoints] of [
  [4, { imported: 'day1', stored: 'extra' }],
  [6, { imported: 'extra', stored: 'day1' }],
]) {
  test(`of day-1 results taken at 5 and ${takenAt}, the later becomes an extra`, async () => {
    const database = await mergeRow('gad7Results', {
      storedRow: createGad7Row({ id: 'stored', takenAt: 5 }),
      importedRow: createGad7Row({ id: 'imported', takenAt }),
    });

    const rows = await selectAllRows(database, 'gad7Results');
    assert.deepEqual(
      Object.fromEntries(rows.map((row) => [row.id, row.checkpoint])),
      expectedCheckpoints,
    );
  });
}

test('an import never lowers the daily message count', async () => {
  const database = await mergeRow('companionUsage', {
    storedRow: { localDate: '2027-03-10', messageCount: 10, updatedAt: 1 },
    importedRow: { localDate: '2027-03-10', messageCount: 0, updatedAt: 9 },
  });

  assert.deepEqual(await selectColumn(database, 'companionUsage', 'messageCount'), [10]);
});

for (const [tableName, row] of [
  ['adventures', createAdventureRow()],
  ['questRewards', { id: 'reward', questId: 'quest', coins: 5 }],
]) {
  test(`a claimed row of ${tableName} stays claimed`, async () => {
    const database = await mergeRow(tableName, {
      storedRow: { ...row, claimedAt: 5, updatedAt: 5 },
      importedRow: { ...row, claimedAt: null, updatedAt: 9 },
    });

    assert.deepEqual(await selectColumn(database, tableName, 'claimedAt'), [5]);
  });
}

test('a second running adventure is stored as claimed at its end time', async () => {
  const database = await mergeRow('adventures', {
    storedRow: createAdventureRow({ id: 'stored' }),
    importedRow: createAdventureRow({ id: 'imported', endsAt: 7 }),
  });

  assert.deepEqual(await selectColumn(database, 'adventures', 'claimedAt'), [null, 7]);
});

test('the first-week reward stays claimed when the profile is replaced', async () => {
  const database = await createProfileDatabase({ weekPlanClaimedAt: 5 });

  await importText(database, await createExportText(), { shouldReplacePet: true });

  assert.deepEqual(await selectColumn(database, 'profile', 'weekPlanClaimedAt'), [5]);
});

test('the profile takes the earlier onboarding time', async () => {
  const database = await createProfileDatabase({ onboardedAt: 9 });
  const text = await exportDatabase(await createProfileDatabase({ onboardedAt: 5 }));

  await importText(database, text);

  assert.deepEqual(await selectColumn(database, 'profile', 'onboardedAt'), [5]);
});

for (const [shouldReplacePet, expectedState] of [
  [false, { names: ['Maple'], coins: [10], streakCounts: [1] }],
  [true, { names: ['Zoë'], coins: [70], streakCounts: [8] }],
]) {
  test(`the pet, coins and streak follow shouldReplacePet = ${shouldReplacePet}`, async () => {
    const database = await createProfileDatabase({ coins: 10, streakCount: 1 });
    const [storedProfile] = await selectAllRows(database, 'profile');
    const profile = [{ ...storedProfile, id: 'other', coins: 70, streakCount: 8 }];

    await importText(database, await createExportText({ profile, pet: [HUSKY_ROW] }), {
      shouldReplacePet,
    });

    const state = {
      names: await selectColumn(database, 'pet', 'name'),
      coins: await selectColumn(database, 'profile', 'coins'),
      streakCounts: await selectColumn(database, 'profile', 'streakCount'),
    };
    assert.deepEqual(state, expectedState);
  });
}
