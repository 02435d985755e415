import assert from 'node:assert/strict';
import { test } from 'node:test';
import { describeIntensityChange } from '../../components/thoughtRecord/intensityChange.js';

const describeChangeFrom80 = (intensityAfter) =>
  describeIntensityChange({ intensityBefore: 80, intensityAfter });

for (const [intensityAfter, expectedLabel] of [
  [40, '40 points lower'],
  [80, 'Holding steady'],
  [90, '10 points higher'],
]) {
  test(`a change from 80 to ${intensityAfter} has the label "${expectedLabel}"`, () => {
    assert.equal(describeChangeFrom80(intensityAfter).badge.label, expectedLabel);
  });
}

for (const intensityAfter of [80, 90]) {
  test(`a change from 80 to ${intensityAfter} has a reassurance`, () => {
    assert.match(describeChangeFrom80(intensityAfter).reassurance, /still counts/);
  });
}
