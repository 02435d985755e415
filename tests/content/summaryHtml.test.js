import assert from 'node:assert/strict';
import { test } from 'node:test';
import { renderSummaryHtml } from '../../components/summary/document/summaryHtml.js';
import { getSummary } from '../../database/summaryRepository.js';
import { getPageFormat } from '../../domain/summary.js';
import { createEntryRow, createGad7Row, createThoughtRecordRow } from '../support/dataExport.js';
import { createOnboardedDatabase } from '../support/rewards.js';

async function renderHtml({ tables = {}, recordIds, regionCode = 'US' }) {
  const database = await createOnboardedDatabase();
  for (const [tableName, rows] of Object.entries(tables)) {
    await database.insertInto(tableName).values(rows).execute();
  }
  const summary = await getSummary(database, { today: '2027-03-17', weekCount: 4, recordIds });
  return renderSummaryHtml(summary, { page: getPageFormat(regionCode), fontUrls: {} });
}

test('the summary states the score and band of a single GAD-7 result', async () => {
  const html = await renderHtml({ tables: { gad7Results: [createGad7Row()] } });

  assert.match(html, /A score of 7, in the mild range/);
});

test('the summary compares the latest GAD-7 result with day 1', async () => {
  const gad7Results = [
    createGad7Row({ id: 'baseline', answers: '[2,2,2,2,2,2,1]', total: 13 }),
    createGad7Row({ id: 'latest', checkpoint: 'day7', takenAt: 2 }),
  ];

  const html = await renderHtml({ tables: { gad7Results } });

  assert.match(html, /<h3>[^<]*6 points/);
});

test('the summary states the SOS frequency', async () => {
  const startedAt = Date.parse('2027-03-12T10:00Z');
  const sosSessions = [
    { id: 'session', startedAt, utcOffsetMinutes: 0, tool: 'stop', outcome: 'yes' },
  ];

  const html = await renderHtml({ tables: { sosSessions } });

  assert.match(html, /1 session in 8 days/);
});

test('the summary states the mean mood', async () => {
  const moodCheckIns = [2, 5].map((score) =>
    createEntryRow({ id: `score-${score}`, localDate: '2027-03-12', score, tags: '[]', note: '' }),
  );

  const html = await renderHtml({ tables: { moodCheckIns } });

  assert.match(html, /3\.5 of 5 on average/);
});

test('the text of a thought record is escaped', async () => {
  const thoughtRecords = [createThoughtRecordRow({ id: 'record', thought: '<b>"Me" & them</b>' })];

  const html = await renderHtml({ tables: { thoughtRecords }, recordIds: ['record'] });

  assert.match(html, /&lt;b&gt;&quot;Me&quot; &amp; them&lt;\/b&gt;/);
});

test('the page is A4 in Germany', async () => {
  assert.match(await renderHtml({ regionCode: 'DE' }), /size: 595pt 842pt/);
});
