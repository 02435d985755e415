import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getWorryPage, saveWorry, setWorryStatus } from '../../database/worryRepository.js';
import { createTestDatabase } from '../support/database.js';
import { parseTimestamp } from '../support/timestamps.js';
import { WORRY } from '../support/toolEntries.js';

const timestamp = parseTimestamp('2027-03-10T10:00-05:00');

async function createWorries() {
  const database = await createTestDatabase();
  await saveWorry(database, { ...WORRY, id: 'planned', timestamp });
  await saveWorry(database, { ...WORRY, id: 'notActionable', isActionable: false, timestamp });
  await saveWorry(database, { ...WORRY, id: 'completed', timestamp });
  await setWorryStatus(database, { id: 'completed', status: 'done', timestamp });
  return database;
}

for (const [status, expectedId] of [
  ['open', 'planned'],
  ['done', 'completed'],
  ['let_go', 'notActionable'],
]) {
  test(`getWorryPage returns only worries with status ${status}`, async () => {
    const { rows } = await getWorryPage(await createWorries(), { status, cursor: null });

    assert.deepEqual(
      rows.map(({ id }) => id),
      [expectedId],
    );
  });
}
