import assert from 'node:assert/strict';
import { test } from 'node:test';

import SLEEP_ITEMS from '../../content/sleepItems.json' with { type: 'json' };
import { getSleepAudioPath } from '../../scripts/audio/sleepCatalog.js';
import { listFilePaths, measureSizeMb } from '../support/mediaFiles.js';

const DIRECTORY_BUDGETS = [
  { directory: 'assets/audio', budgetMb: 12 },
  { directory: 'assets/audio/sleep', budgetMb: 6 },
  { directory: 'backend/media', budgetMb: 50 },
];

for (const { directory, budgetMb } of DIRECTORY_BUDGETS) {
  test(`${directory} totals at most ${budgetMb} MB`, () => {
    const sizeMb = measureSizeMb(listFilePaths(directory));

    assert.ok(sizeMb <= budgetMb, `sizeMb must be at most ${budgetMb}, received ${sizeMb}`);
  });
}

test('premium sleep audio totals at most 38 MB', () => {
  const filePaths = SLEEP_ITEMS.filter(({ free }) => !free).map(getSleepAudioPath);

  const sizeMb = measureSizeMb(filePaths);

  assert.ok(sizeMb <= 38, `sizeMb must be at most 38, received ${sizeMb}`);
});
