import assert from 'node:assert/strict';
import { test } from 'node:test';
import { calculateScoreHistoryLayout } from '../../components/progress/scoreHistoryLayout.js';
import { DAY_MS } from '../../utils/dates.js';

const CHART_WIDTH = 306;

function createResult(checkpoint, dayIndex) {
  return {
    id: `${checkpoint}-${dayIndex}`,
    checkpoint,
    takenAt: dayIndex * DAY_MS,
    total: 12,
  };
}

function getLabeledCheckpoints(results) {
  const { checkpointMarkers } = calculateScoreHistoryLayout(results, CHART_WIDTH);
  return checkpointMarkers.filter((marker) => marker.hasLabel).map((marker) => marker.checkpoint);
}

const FIRST_MONTH_RESULTS = [
  createResult('day1', 0),
  createResult('day7', 7),
  createResult('day30', 30),
];

test('a single result is at the start of the x axis', () => {
  const { points } = calculateScoreHistoryLayout([createResult('day1', 0)], CHART_WIDTH);

  assert.equal(points[0].x, 84);
});

test('every checkpoint marker has a label over a span of 30 days', () => {
  assert.deepEqual(getLabeledCheckpoints(FIRST_MONTH_RESULTS), ['day1', 'day7', 'day30']);
});

test('checkpoint markers that overlap over a span of 180 days have no label', () => {
  const results = [...FIRST_MONTH_RESULTS, createResult('extra', 180)];

  assert.deepEqual(getLabeledCheckpoints(results), ['day30']);
});

test('checkpoint markers with the same date and score have no label', () => {
  const results = [createResult('day1', 0), createResult('day30', 30), createResult('day7', 30)];

  assert.deepEqual(getLabeledCheckpoints(results), ['day1']);
});

for (const [resultCount, expectedMarkerCount] of [
  [40, 40],
  [41, 0],
]) {
  test(`${resultCount} extra results have ${expectedMarkerCount} markers`, () => {
    const results = Array.from({ length: resultCount }, (_, index) => createResult('extra', index));

    const { extraMarkers } = calculateScoreHistoryLayout(results, CHART_WIDTH);

    assert.equal(extraMarkers.length, expectedMarkerCount);
  });
}
