import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createFakeFile } from '../../dev/fakeDocuments.js';
import { readExportFile } from '../../domain/dataExport/exportFile.js';
import {
  HUSKY_ROW,
  createEntryRow,
  createExportText,
  createGad7Row,
  createJournalRow,
} from '../support/dataExport.js';

const EXPORT_TEXT = await createExportText({ pet: [HUSKY_ROW] });
const MOOD_ROW = createEntryRow({ localDate: '2027-03-10', score: 3, tags: '[]', note: '' });

const readText = (text) => readExportFile(createFakeFile(text));

for (const [description, text] of [
  ['a byte order mark', `\ufeff${EXPORT_TEXT}`],
  ['CRLF line ends', EXPORT_TEXT.replaceAll('\n', '\r\n')],
  ['no indentation', JSON.stringify(JSON.parse(EXPORT_TEXT))],
  ['Unicode escapes', EXPORT_TEXT.replace('ë', '\\u00eb')],
]) {
  test(`readExportFile accepts ${description}`, async () => {
    const { tables } = await readText(text);

    assert.equal(tables.pet[0].name, 'Zoë');
  });
}

for (const [description, text, code] of [
  ['an empty file', '', 'empty'],
  ['a PDF', '%PDF-1.7', 'unrecognized'],
  ['the JSON of another app', '{"formatVersion":1}', 'unrecognized'],
  ['JSON null', 'null', 'unrecognized'],
  ['a truncated export', EXPORT_TEXT.slice(0, 400), 'malformed'],
  [
    'formatVersion 99',
    EXPORT_TEXT.replace('"formatVersion": 1', '"formatVersion": 99'),
    'newerVersion',
  ],
]) {
  test(`readExportFile rejects ${description} as ${code}`, async () => {
    await assert.rejects(readText(text), { code });
  });
}

test('readExportFile rejects a file over 100 MB without reading it', async () => {
  const file = { byteCount: 100_000_001, readBytes: () => assert.fail('readBytes was called') };

  await assert.rejects(readExportFile(file), { code: 'tooLarge' });
});

for (const [tableName, validRow, column, value] of [
  ['pet', HUSKY_ROW, 'breed', 'poodle'],
  ['pet', HUSKY_ROW, 'name', ' '],
  ['moodCheckIns', MOOD_ROW, 'tags', '["Work"'],
  ['moodCheckIns', MOOD_ROW, 'tags', '{}'],
  ['moodCheckIns', MOOD_ROW, 'localDate', '2027-02-30'],
  ['journalEntries', createJournalRow(), 'createdAt', 9e15],
  ['gad7Results', createGad7Row(), 'answers', '[1,1,1]'],
  ['gad7Results', createGad7Row(), 'total', 8],
  ['safetyPlan', createEntryRow({ section: 'contacts', text: 'Maya' }), 'phoneNumber', null],
]) {
  test(`readExportFile reports the path of ${tableName}.${column} = ${JSON.stringify(value)}`, async () => {
    const text = await createExportText({ [tableName]: [{ ...validRow, [column]: value }] });

    await assert.rejects(readText(text), {
      code: 'invalidValue',
      path: ['tables', tableName, 0, column],
    });
  });
}

test('readExportFile rejects an export without a pet', async () => {
  const text = await createExportText({ pet: [] });

  await assert.rejects(readText(text), { code: 'invalidValue', path: ['tables', 'pet'] });
});

test('readExportFile replaces an invalid setting with its default', async () => {
  const { settings } = await readText(await createExportText({}, { theme: 'neon' }));

  assert.equal(settings.theme, 'system');
});
