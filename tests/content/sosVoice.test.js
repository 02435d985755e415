import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { test } from 'node:test';
import CUE_DEFINITIONS from '../../content/breathingCues.json' with { type: 'json' };
import SOS_SKILLS from '../../content/sosSkills.json' with { type: 'json' };
import { getCueSheet } from '../../domain/cueSheets.js';

test('the SOS cue sheet lasts 10 minutes', () => {
  assert.equal(getCueSheet('sos').durationMs, 600_000);
});

test('the SOS cue sheet has at least 20 different supportive sentences', () => {
  const sentences = new Set(getCueSheet('sos').supportCues.map(({ text }) => text));

  assert.ok(sentences.size >= 20);
});

test('every cue sheet and skill step has a bundled track', () => {
  const trackIds = [
    ...Object.keys(CUE_DEFINITIONS),
    ...Object.values(SOS_SKILLS)
      .flat()
      .map(({ id }) => id),
  ];

  const missingIds = trackIds.filter(
    (id) => !existsSync(new URL(`../../assets/audio/voice/${id}.m4a`, import.meta.url)),
  );

  assert.deepEqual(missingIds, []);
});
