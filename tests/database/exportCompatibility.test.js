import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { createFakeFile } from '../../dev/fakeDocuments.js';
import { readExportFile } from '../../domain/dataExport/exportFile.js';
import { createTestDatabase } from '../support/database.js';
import { importText } from '../support/dataExport.js';

// Users keep files of this format as their only backup. Never edit or regenerate the fixture: when
// a test here fails, convert the format in parseExport. A new formatVersion gets its own fixture.
const FIXTURE_URL = new URL('../fixtures/export-format-1.json', import.meta.url);
const FIXTURE_TEXT = await readFile(FIXTURE_URL, 'utf8');

test('a format-1 file restores every column of every table', async () => {
  const database = await createTestDatabase();

  await importText(database, FIXTURE_TEXT, { shouldReplacePet: true });

  for (const [tableName, expectedRows] of Object.entries(JSON.parse(FIXTURE_TEXT).tables)) {
    const columnNames = Object.keys(expectedRows[0]);
    const rows = await database.selectFrom(tableName).select(columnNames).execute();
    assert.deepEqual(rows, expectedRows);
  }
});

test('a format-1 file restores the settings', async () => {
  const { settings } = await readExportFile(createFakeFile(FIXTURE_TEXT));

  assert.equal(settings.theme, 'dark');
});
