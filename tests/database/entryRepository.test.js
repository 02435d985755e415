import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getDailyGoals } from '../../database/activityRepository.js';
import { getDraft, saveDraft } from '../../database/draftRepository.js';
import { deleteEntry, getEntry, saveEntry } from '../../database/entryRepository.js';
import { saveJournalEntry } from '../../database/journalRepository.js';
import { saveMoodCheckIn } from '../../database/moodRepository.js';
import { saveThoughtRecord } from '../../database/thoughtRecordRepository.js';
import { saveWorry } from '../../database/worryRepository.js';
import { createTestDatabase, selectAllRows } from '../support/database.js';
import { parseTimestamp } from '../support/timestamps.js';
import { JOURNAL_ENTRY, MOOD_CHECK_IN, THOUGHT_RECORD, WORRY } from '../support/toolEntries.js';

const FIRST_DAY = parseTimestamp('2027-03-10T10:00-05:00');
const SECOND_DAY = parseTimestamp('2027-03-11T10:00-05:00');

function saveBody(database, body, timestamp = FIRST_DAY) {
  return saveEntry(database, 'journalEntries', {
    id: 'entry',
    values: { title: '', body },
    activityKind: 'journal',
    draftKey: 'form',
    timestamp,
  });
}

test('concurrent saves of one id insert one row', async () => {
  const database = await createTestDatabase();

  await Promise.all([saveBody(database, 'Text'), saveBody(database, 'Text')]);

  assert.equal((await selectAllRows(database, 'journalEntries')).length, 1);
});

test('an edit on a later day records no activity', async () => {
  const database = await createTestDatabase();
  await saveBody(database, 'Text');

  await saveBody(database, 'Edited', SECOND_DAY);

  assert.equal((await selectAllRows(database, 'dailyActivities')).length, 1);
});

test('an edit changes updatedAt and keeps createdAt', async () => {
  const database = await createTestDatabase();
  await saveBody(database, 'Text');

  await saveBody(database, 'Edited', SECOND_DAY);

  const { createdAt, updatedAt } = await getEntry(database, 'journalEntries', 'entry');
  assert.deepEqual([createdAt, updatedAt], [FIRST_DAY.epochMs, SECOND_DAY.epochMs]);
});

test('a save without changes keeps updatedAt', async () => {
  const database = await createTestDatabase();
  await saveBody(database, 'Text');

  await saveBody(database, 'Text', SECOND_DAY);

  assert.equal((await getEntry(database, 'journalEntries', 'entry')).updatedAt, FIRST_DAY.epochMs);
});

test('a save deletes its draft', async () => {
  const database = await createTestDatabase();
  await saveDraft(database, 'form', { body: 'Text' });

  await saveBody(database, 'Text');

  assert.equal(await getDraft(database, 'form'), null);
});

test('a failed save keeps its draft', async () => {
  const database = await createTestDatabase();
  await saveDraft(database, 'form', { body: 'Text' });

  await assert.rejects(saveBody(database, null), /NOT NULL/);

  assert.deepEqual(await getDraft(database, 'form'), { body: 'Text' });
});

test('deleteEntry deletes the unsaved edits of the entry', async () => {
  const database = await createTestDatabase();
  await saveBody(database, 'Text');
  await saveDraft(database, 'entry', { body: 'Edited' });

  await deleteEntry(database, 'journalEntries', 'entry');

  assert.equal(await getDraft(database, 'entry'), null);
});

const GOAL_CASES = [
  {
    kind: 'checkin',
    localDate: '2027-03-10',
    saveActivity: saveMoodCheckIn,
    fields: MOOD_CHECK_IN,
  },
  {
    kind: 'journal',
    localDate: '2027-03-10',
    saveActivity: saveJournalEntry,
    fields: JOURNAL_ENTRY,
  },
  {
    kind: 'thought',
    localDate: '2027-03-11',
    saveActivity: saveThoughtRecord,
    fields: THOUGHT_RECORD,
  },
  {
    kind: 'worry',
    localDate: '2027-03-12',
    saveActivity: saveWorry,
    fields: WORRY,
  },
];

for (const { kind, localDate, saveActivity, fields } of GOAL_CASES) {
  test(`${saveActivity.name} completes the ${kind} goal`, async () => {
    const database = await createTestDatabase();
    const timestamp = parseTimestamp(`${localDate}T10:00-05:00`);

    await saveActivity(database, { ...fields, timestamp });

    const goals = await getDailyGoals(database, localDate);
    assert.equal(goals.find((goal) => goal.kind === kind).isDone, true);
  });
}
