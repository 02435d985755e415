import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  calculateGad7Score,
  compareGad7Answers,
  compareGad7Scores,
  findHighestItemIndex,
  getGad7Band,
  getReferralReason,
} from '../../domain/gad7.js';

test('calculateGad7Score sums the answers', () => {
  assert.equal(calculateGad7Score([0, 1, 2, 3, 2, 1, 0]), 9);
});

for (const [description, answers] of [
  ['six answers', [1, 1, 1, 1, 1, 1]],
  ['an unanswered item', [1, 1, 1, null, 1, 1, 1]],
  ['an answer of 4', [1, 1, 1, 4, 1, 1, 1]],
  ['an answer of -1', [1, 1, 1, -1, 1, 1, 1]],
  ['an answer of 1.5', [1, 1, 1, 1.5, 1, 1, 1]],
]) {
  test(`calculateGad7Score rejects ${description}`, () => {
    assert.throws(() => calculateGad7Score(answers), /answers must be 7 integers from 0 to 3/);
  });
}

for (const [totalScore, expectedBand] of [
  [0, 'minimal'],
  [4, 'minimal'],
  [5, 'mild'],
  [9, 'mild'],
  [10, 'moderate'],
  [14, 'moderate'],
  [15, 'severe'],
  [21, 'severe'],
]) {
  test(`getGad7Band(${totalScore}) is ${expectedBand}`, () => {
    assert.equal(getGad7Band(totalScore), expectedBand);
  });
}

for (const [totalScore, expectedChange] of [
  [6, { difference: -4, direction: 'lower' }],
  [7, { difference: -3, direction: 'same' }],
  [10, { difference: 0, direction: 'same' }],
  [13, { difference: 3, direction: 'same' }],
  [14, { difference: 4, direction: 'higher' }],
]) {
  test(`compareGad7Scores(10, ${totalScore}) is ${expectedChange.direction}`, () => {
    assert.deepEqual(compareGad7Scores(10, totalScore), expectedChange);
  });
}

for (const [description, totalScore, earlierScores, expectedReason] of [
  ['a first score of 9', 9, [], null],
  ['a first score of 10', 10, [], 'score'],
  ['an increase of 3 to 8', 8, [5], null],
  ['an increase of 4 to 8', 8, [4], 'increase'],
  ['an increase of 4 that stays below the first score', 8, [14, 4], 'increase'],
  ['a decrease to 10', 10, [18], 'score'],
]) {
  test(`getReferralReason is ${expectedReason} for ${description}`, () => {
    assert.equal(getReferralReason(totalScore, earlierScores), expectedReason);
  });
}

test('findHighestItemIndex returns the first of equal answers', () => {
  assert.equal(findHighestItemIndex([1, 0, 3, 0, 3, 0, 0]), 2);
});

test('findHighestItemIndex returns null when every answer is 0', () => {
  assert.equal(findHighestItemIndex([0, 0, 0, 0, 0, 0, 0]), null);
});

test('compareGad7Answers returns a direction for each item', () => {
  assert.deepEqual(compareGad7Answers([1, 1, 1], [0, 1, 2]), ['lower', 'same', 'higher']);
});
