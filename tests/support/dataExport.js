import { exportTables, importTables } from '../../database/exportRepository.js';
import { createFakeFile } from '../../dev/fakeDocuments.js';
import { readExportFile, serializeExport } from '../../domain/dataExport/exportFile.js';
import { DEFAULT_SETTINGS } from '../../domain/settings.js';
import { createOnboardedDatabase, getNoonTimestamp } from './rewards.js';

const timestamp = getNoonTimestamp('2027-03-10');

export const HUSKY_ROW = { id: 'husky', breed: 'husky', name: 'Zoë', energy: 60, updatedAt: 1 };

export function createEntryRow(columns) {
  return { id: 'entry', createdAt: 1, utcOffsetMinutes: 0, updatedAt: 1, ...columns };
}

export function createJournalRow(columns) {
  return createEntryRow({ title: '', body: 'A quiet morning', ...columns });
}

export function createThoughtRecordRow(columns) {
  return createEntryRow({
    situation: 'On the train',
    thought: 'I am going to faint',
    emotion: 'Panic',
    intensityBefore: 80,
    evidenceFor: '',
    evidenceAgainst: '',
    balancedThought: 'It has always passed',
    intensityAfter: 40,
    ...columns,
  });
}

export function createAdventureRow(columns) {
  const times = { startedAt: 1, utcOffsetMinutes: 0, endsAt: 2, claimedAt: null, updatedAt: 1 };
  return { id: 'adventure', coins: 20, storyId: 'unknown', ...times, ...columns };
}

export function createGad7Row(columns) {
  const score = { answers: '[1,1,1,1,1,1,1]', total: 7 };
  return {
    id: 'result',
    takenAt: 1,
    utcOffsetMinutes: 0,
    checkpoint: 'day1',
    ...score,
    ...columns,
  };
}

export async function exportDatabase(database) {
  return serializeExport({
    tables: await exportTables(database),
    settings: DEFAULT_SETTINGS,
    timestamp,
  });
}

/** Returns the export of a new profile, with the rows of `tables` in place of its own. */
export async function createExportText(tables = {}, settings = DEFAULT_SETTINGS) {
  const initialTables = await exportTables(await createOnboardedDatabase());
  return serializeExport({ tables: { ...initialTables, ...tables }, settings, timestamp });
}

export async function importText(database, text, { shouldReplacePet = false } = {}) {
  const { tables } = await readExportFile(createFakeFile(text));
  return importTables(database, { tables, shouldReplacePet });
}
