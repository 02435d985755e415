import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getAdvancedInsights } from '../../database/advancedInsightsRepository.js';
import { saveSosSession } from '../../database/sosRepository.js';
import { createTestDatabase } from '../support/database.js';
import { parseTimestamp } from '../support/timestamps.js';

/** `checkIns` is [{ score, tags }], oldest first. */
async function getMoodInsight(checkIns) {
  const database = await createTestDatabase();
  const rows = checkIns.map(({ score, tags }, index) => ({
    id: `mood-${index}`,
    createdAt: index,
    updatedAt: index,
    utcOffsetMinutes: 0,
    localDate: '1970-01-01',
    score,
    tags: JSON.stringify(tags),
    note: '',
  }));
  await database.insertInto('moodCheckIns').values(rows).execute();
  return (await getAdvancedInsights(database)).moodByTag;
}

async function getSosInsights(sessions) {
  const database = await createTestDatabase();
  for (const [index, session] of sessions.entries()) {
    const { time = '2027-05-10T12:00+00:00', outcome = 'yes' } = session;
    await saveSosSession(database, {
      id: `sos-${index}`,
      startTimestamp: parseTimestamp(time),
      endedAt: null,
      tool: 'tipp',
      outcome,
    });
  }
  return getAdvancedInsights(database);
}

test('a check-in counts toward the average of each of its tags', async () => {
  const { groups } = await getMoodInsight([
    { score: 1, tags: ['Work'] },
    { score: 2, tags: ['Work', 'Sleep'] },
    { score: 4, tags: ['Work', 'Sleep'] },
    { score: 5, tags: ['Sleep'] },
  ]);

  assert.deepEqual(groups, [
    { key: 'Sleep', count: 3, value: 3.7 },
    { key: 'Work', count: 3, value: 2.3 },
  ]);
});

test('the sample size counts each tagged check-in once', async () => {
  const { sampleSize } = await getMoodInsight([
    { score: 3, tags: ['Work', 'Sleep'] },
    { score: 3, tags: [] },
  ]);

  assert.equal(sampleSize, 1);
});

test('only the latest 300 check-ins count', async () => {
  const { groups } = await getMoodInsight([
    { score: 1, tags: ['School'] },
    ...Array(300).fill({ score: 4, tags: ['Work'] }),
  ]);

  assert.deepEqual(groups, [{ key: 'Work', count: 300, value: 4 }]);
});

test('each session is counted in the hour of its own UTC offset', async () => {
  const { sosByHour } = await getSosInsights([
    { time: '2027-05-10T23:30-07:00' },
    { time: '2027-05-12T23:00+05:45' },
  ]);

  assert.equal(sosByHour.countsByHour[23], 2);
});

test('the rate of a skill excludes skipped sessions', async () => {
  const { sosByTool } = await getSosInsights(
    ['yes', 'little', 'no', 'skipped'].map((outcome) => ({ outcome })),
  );

  assert.deepEqual(sosByTool.groups[0], { key: 'tipp', count: 3, value: 67 });
});
