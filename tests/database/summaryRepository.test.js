import assert from 'node:assert/strict';
import { test } from 'node:test';
import { saveSosSession } from '../../database/sosRepository.js';
import { getSummary } from '../../database/summaryRepository.js';
import { createGad7Row } from '../support/dataExport.js';
import { createOnboardedDatabase } from '../support/rewards.js';
import { parseTimestamp } from '../support/timestamps.js';

const MAY_OPTIONS = { today: '2027-05-28', weekCount: 4 };

test('getSummary counts each SOS session in the week of its own local date', async () => {
  const database = await createOnboardedDatabase();
  for (const isoTime of [
    '2027-04-30T23:30-07:00',
    '2027-05-01T00:30+14:00',
    '2027-05-07T23:30-07:00',
    '2027-05-28T23:30-07:00',
  ]) {
    const startTimestamp = parseTimestamp(isoTime);
    await saveSosSession(database, { id: isoTime, startTimestamp, tool: 'stop', outcome: 'yes' });
  }

  const { sos } = await getSummary(database, MAY_OPTIONS);

  assert.deepEqual(
    sos.weeklyCounts.map((week) => week.sessionCount),
    [2, 0, 0, 1],
  );
});

test('getSummary starts the period no earlier than onboarding', async () => {
  const database = await createOnboardedDatabase();

  const { period } = await getSummary(database, { today: '2027-03-12', weekCount: 12 });

  assert.deepEqual(period, { startDate: '2027-03-10', endDate: '2027-03-12', dayCount: 3 });
});

test('getSummary includes only the latest extra GAD-7 result', async () => {
  const database = await createOnboardedDatabase();
  const rows = [
    createGad7Row({ id: 'baseline', takenAt: 1 }),
    createGad7Row({ id: 'earlier', takenAt: 2, checkpoint: 'extra' }),
    createGad7Row({ id: 'latest', takenAt: 3, checkpoint: 'extra' }),
  ];
  await database.insertInto('gad7Results').values(rows).execute();

  const { gad7Results } = await getSummary(database, MAY_OPTIONS);

  assert.deepEqual(
    gad7Results.map((result) => result.id),
    ['baseline', 'latest'],
  );
});
