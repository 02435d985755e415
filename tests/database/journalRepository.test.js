import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getDraft, saveDraft } from '../../database/draftRepository.js';
import {
  commitJournalEdits,
  getJournalEntry,
  getJournalPage,
  saveJournalEntry,
} from '../../database/journalRepository.js';
import { createTestDatabase, selectAllRows } from '../support/database.js';
import { parseTimestamp } from '../support/timestamps.js';

const timestamp = parseTimestamp('2027-03-10T10:00-05:00');

async function createJournal(bodies) {
  const database = await createTestDatabase();
  for (const [index, body] of bodies.entries()) {
    await saveJournalEntry(database, { id: `entry-${index}`, title: '', body, timestamp });
  }
  return database;
}

async function searchExcerpts(database, searchText) {
  const { rows } = await getJournalPage(database, { searchText, cursor: null });
  return rows.map((row) => row.excerpt);
}

test('a blank entry is not stored', async () => {
  const database = await createJournal([' \n']);

  assert.deepEqual(await selectAllRows(database, 'journalEntries'), []);
});

test('a blank entry records no activity', async () => {
  const database = await createJournal([' \n']);

  assert.deepEqual(await selectAllRows(database, 'dailyActivities'), []);
});

test('a blank save keeps the stored text', async () => {
  const database = await createJournal(['Text']);

  await saveJournalEntry(database, { id: 'entry-0', title: '', body: '', timestamp });

  assert.equal((await getJournalEntry(database, 'entry-0')).body, 'Text');
});

test('a body of 50,000 characters is stored whole', async () => {
  const database = await createJournal(['a'.repeat(50_000)]);

  assert.equal((await getJournalEntry(database, 'entry-0')).body.length, 50_000);
});

test('a body of 50,001 characters is rejected', async () => {
  await assert.rejects(createJournal(['a'.repeat(50_001)]), { name: 'ValiError' });
});

for (const character of ['%', '_', '*', '?', '[', ']', '^', '\\', "'"]) {
  test(`search matches ${character} literally`, async () => {
    const database = await createJournal([`a${character}b`, 'axb']);

    assert.deepEqual(await searchExcerpts(database, `a${character}b`), [`a${character}b`]);
  });
}

test('search ignores the case of non-ASCII letters', async () => {
  const database = await createJournal(['Lunch with Émile', 'Lunch alone']);

  assert.deepEqual(await searchExcerpts(database, 'éMILE'), ['Lunch with Émile']);
});

test('a search for ß does not match S', async () => {
  const database = await createJournal(['Spaß', 'Sunday']);

  assert.deepEqual(await searchExcerpts(database, 'ß'), ['Spaß']);
});

test('a search with a straight apostrophe matches a typographic one', async () => {
  const database = await createJournal(['I can’t sleep']);

  assert.deepEqual(await searchExcerpts(database, "can't"), ['I can’t sleep']);
});

test('search matches the title', async () => {
  const database = await createJournal(['Other']);
  await saveJournalEntry(database, { id: 'titled', title: 'The train', body: 'Text', timestamp });

  assert.deepEqual(await searchExcerpts(database, 'train'), ['Text']);
});

test('the second page has the entries after the first 30', async () => {
  const database = await createJournal(Array(35).fill('Text'));
  const { nextCursor } = await getJournalPage(database, { searchText: '', cursor: null });

  const { rows } = await getJournalPage(database, { searchText: '', cursor: nextCursor });

  assert.equal(rows.length, 5);
});

test('commitJournalEdits merges a partial draft into its entry', async () => {
  const database = await createJournal(['Text']);
  await saveDraft(database, 'entry-0', { id: 'entry-0', title: 'Edited' });

  await commitJournalEdits(database, { timestamp });

  const { title, body } = await getJournalEntry(database, 'entry-0');
  assert.deepEqual({ title, body }, { title: 'Edited', body: 'Text' });
});

test('commitJournalEdits keeps a draft that exceeds the character limit', async () => {
  const database = await createJournal(['Text']);
  await saveDraft(database, 'entry-0', { id: 'entry-0', body: 'a'.repeat(50_001) });

  await commitJournalEdits(database, { timestamp });

  assert.equal((await getDraft(database, 'entry-0')).body.length, 50_001);
});
