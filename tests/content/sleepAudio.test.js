import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { test } from 'node:test';

import SLEEP_ITEMS from '../../content/sleepItems.json' with { type: 'json' };
import { getSleepAudioPath } from '../../scripts/audio/sleepCatalog.js';
import { readAudioDurationSec } from '../support/mediaFiles.js';

for (const item of SLEEP_ITEMS) {
  test(`the audio file of ${item.id} lasts ${item.durationSec} seconds`, () => {
    const durationSec = readAudioDurationSec(getSleepAudioPath(item));

    assert.equal(Math.round(durationSec), item.durationSec);
  });
}

test('only the free sleep items have bundled audio', () => {
  const fileNames = readdirSync('assets/audio/sleep').sort();

  assert.deepEqual(fileNames, ['lighthouse-keeper.m4a', 'settling-in.m4a', 'soft-rain.m4a']);
});
