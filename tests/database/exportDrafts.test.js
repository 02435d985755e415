import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getDraft, saveDraft } from '../../database/draftRepository.js';
import { exportTables } from '../../database/exportRepository.js';
import {
  createExportText,
  createJournalRow,
  exportDatabase,
  importText,
} from '../support/dataExport.js';
import { createOnboardedDatabase } from '../support/rewards.js';

const IMPORTED_DRAFT = { id: 'entry', body: 'imported' };

const createDraftRow = (key) => ({ key, json: JSON.stringify(IMPORTED_DRAFT) });

/** Exports a database that has `draft`, imports it into another, and returns the draft of that one. */
async function transferDraft(draftKey, draft) {
  const sourceDatabase = await createOnboardedDatabase();
  await saveDraft(sourceDatabase, draftKey, draft);
  const targetDatabase = await createOnboardedDatabase();
  await importText(targetDatabase, await exportDatabase(sourceDatabase));
  return getDraft(targetDatabase, draftKey);
}

test('a journal draft over the limit of its form is restored in full', async () => {
  const { body } = await transferDraft('journalEntry', { id: 'entry', body: 'a'.repeat(60_000) });

  assert.equal(body.length, 60_000);
});

test('a thought record draft is restored with its answers and without stepIndex', async () => {
  const expectedDraft = { id: 'record', situation: 'On the train ', intensityBefore: 80 };

  const draft = await transferDraft('thoughtRecord', { ...expectedDraft, stepIndex: 3 });

  assert.deepEqual(draft, expectedDraft);
});

test('an invalid field of a draft is omitted and does not reject the file', async () => {
  const draft = await transferDraft('moodCheckIn', { id: 'checkIn', note: 'Tired', score: null });

  assert.deepEqual(draft, { id: 'checkIn', note: 'Tired' });
});

test('a draft without text is not exported', async () => {
  const database = await createOnboardedDatabase();
  await saveDraft(database, 'journalEntry', { id: 'entry', body: ' ' });

  const { drafts } = await exportTables(database);

  assert.deepEqual(drafts, []);
});

for (const [description, storedBody, expectedBody] of [
  ['keeps a stored draft that has text', 'stored', 'stored'],
  ['replaces a stored draft that has no text', '', 'imported'],
]) {
  test(`an import ${description}`, async () => {
    const database = await createOnboardedDatabase();
    await saveDraft(database, 'journalEntry', { id: 'other', body: storedBody });

    await importText(
      database,
      await createExportText({ drafts: [createDraftRow('journalEntry')] }),
    );

    assert.equal((await getDraft(database, 'journalEntry')).body, expectedBody);
  });
}

test('an import skips the draft of an entry that was saved after the export', async () => {
  const database = await createOnboardedDatabase();
  await database.insertInto('journalEntries').values(createJournalRow()).execute();

  await importText(database, await createExportText({ drafts: [createDraftRow('journalEntry')] }));

  assert.equal(await getDraft(database, 'journalEntry'), null);
});

for (const [description, updatedAt, expectedDraft] of [
  ['restores the unsaved edit of an unchanged entry', 5, IMPORTED_DRAFT],
  ['skips the unsaved edit of an entry that was edited after the export', 6, null],
]) {
  test(`an import ${description}`, async () => {
    const database = await createOnboardedDatabase();
    await database.insertInto('journalEntries').values(createJournalRow({ updatedAt })).execute();
    const text = await createExportText({
      journalEntries: [createJournalRow({ updatedAt: 5 })],
      drafts: [createDraftRow('entry')],
    });

    await importText(database, text);

    assert.deepEqual(await getDraft(database, 'entry'), expectedDraft);
  });
}
