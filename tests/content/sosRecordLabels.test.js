import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  describeMissingRate,
  formatSessionDuration,
} from '../../components/progress/sosRecordLabels.js';

test('describeMissingRate states the minimum session count below that count', () => {
  assert.match(describeMissingRate({ skippedCount: 2 }), /appears after 3 sessions/);
});

test('describeMissingRate requests an answer after 3 skipped sessions', () => {
  assert.match(describeMissingRate({ skippedCount: 3 }), /appears once you answer the question/);
});

for (const [endedAt, expectedText] of [
  [null, 'Length not recorded'],
  [59_999, 'Under 1 min'],
  [60_000, '1 min'],
  [270_000, '5 min'],
]) {
  test(`formatSessionDuration from 0 to ${endedAt} is "${expectedText}"`, () => {
    assert.equal(formatSessionDuration({ startedAt: 0, endedAt }), expectedText);
  });
}
