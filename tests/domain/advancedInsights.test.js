import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  summarizeMoodByTag,
  summarizeSosByHour,
  summarizeSosByTool,
} from '../../domain/advancedInsights.js';

const WORK_TAG = { tag: 'Work', count: 3, averageScore: 2 };

const summarizeTags = (tags) => summarizeMoodByTag({ checkInCount: 10, tags });

test('a tag with two check-ins has no average and is listed last', () => {
  const { groups } = summarizeTags([{ tag: 'Friends', count: 2, averageScore: 5 }, WORK_TAG]);

  assert.deepEqual(groups, [
    { key: 'Work', count: 3, value: 2 },
    { key: 'Friends', count: 2, value: null },
  ]);
});

test('highestKeys contains the tag with the highest average', () => {
  const { highestKeys } = summarizeTags([WORK_TAG, { tag: 'Friends', count: 3, averageScore: 4 }]);

  assert.deepEqual(highestKeys, ['Friends']);
});

test('highestKeys is empty when only one tag has an average', () => {
  const { highestKeys } = summarizeTags([WORK_TAG, { tag: 'News', count: 2, averageScore: 1 }]);

  assert.deepEqual(highestKeys, []);
});

test('highestKeys is empty when all rounded averages are equal', () => {
  const { highestKeys } = summarizeTags([WORK_TAG, { tag: 'News', count: 25, averageScore: 2.04 }]);

  assert.deepEqual(highestKeys, []);
});

test('a rate of zero is distinct from no rate', () => {
  const { groups } = summarizeSosByTool([
    { tool: 'breathe', answeredCount: 2, betterCount: 2 },
    { tool: 'stop', answeredCount: 3, betterCount: 0 },
  ]);

  assert.deepEqual(groups.slice(0, 2), [
    { key: 'stop', count: 3, value: 0 },
    { key: 'breathe', count: 2, value: null },
  ]);
});

test('the night includes the hours on both sides of midnight', () => {
  const { peakDayPart } = summarizeSosByHour([
    { hour: 23, sessionCount: 2 },
    { hour: 3, sessionCount: 1 },
  ]);

  assert.equal(peakDayPart, 'night');
});

test('a day part with two sessions is not a peak', () => {
  const { peakDayPart } = summarizeSosByHour([
    { hour: 8, sessionCount: 2 },
    { hour: 20, sessionCount: 1 },
  ]);

  assert.equal(peakDayPart, null);
});

test('two day parts with equal counts have no peak', () => {
  const { peakDayPart } = summarizeSosByHour([
    { hour: 8, sessionCount: 4 },
    { hour: 20, sessionCount: 4 },
  ]);

  assert.equal(peakDayPart, null);
});
