import assert from 'node:assert/strict';
import { test } from 'node:test';
import { BREATHING_PATTERNS, getBreathingPhase } from '../../domain/breathing.js';
import { countExerciseCycles, getCaption, getCueSheet } from '../../domain/cueSheets.js';

const PHASE_CASES = [
  ['paced', 0, 'inhale', 4],
  ['paced', 3999, 'inhale', 1],
  ['paced', 4000, 'exhale', 6],
  ['paced', 10_000, 'inhale', 4],
  ['paced', 95_000, 'exhale', 5],
  ['box', 12_000, 'hold', 4],
  ['fourSevenEight', 4000, 'hold', 7],
  ['fourSevenEight', 11_000, 'exhale', 8],
];

for (const [patternName, positionMs, expectedName, expectedSeconds] of PHASE_CASES) {
  test(`${patternName} at ${positionMs} ms is ${expectedName} with ${expectedSeconds} s remaining`, () => {
    const { name, remainingSeconds } = getBreathingPhase(
      BREATHING_PATTERNS[patternName],
      positionMs,
    );

    assert.deepEqual([name, remainingSeconds], [expectedName, expectedSeconds]);
  });
}

test('getCaption changes when the next sentence is spoken', () => {
  const captions = [15_999, 16_000].map((positionMs) => getCaption(getCueSheet('sos'), positionMs));

  assert.deepEqual(captions, [
    'I’m staying right here with you.',
    'You don’t have to make it stop.',
  ]);
});

test('getCaption starts again after the end of the track', () => {
  assert.equal(getCaption(getCueSheet('sos'), 616_000), 'You don’t have to make it stop.');
});

test('countExerciseCycles rounds up to whole cycles', () => {
  const cycleCounts = [1, 3, 5].map((minuteCount) =>
    countExerciseCycles(getCueSheet('box'), minuteCount),
  );

  assert.deepEqual(cycleCounts, [4, 12, 19]);
});
