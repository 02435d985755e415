import assert from 'node:assert/strict';
import { test } from 'node:test';
import { describeGad7Result, getReferralMessage } from '../../components/gad7/resultLabels.js';

function createComparison({ baselineScore, previousScore, totalScore }) {
  const createResult = (total) => (total === undefined ? null : { total });
  return {
    baselineResult: createResult(baselineScore),
    previousResult: createResult(previousScore),
    result: createResult(totalScore),
  };
}

for (const [scores, expectedTitle] of [
  [{ totalScore: 14 }, 'Thank you for being honest with yourself.'],
  [{ baselineScore: 14, totalScore: 9 }, 'It sounds like things have eased.'],
  [{ baselineScore: 21, totalScore: 17 }, 'It sounds like things have started to ease.'],
  [{ baselineScore: 14, totalScore: 13 }, 'You showed up, and that matters.'],
  [{ baselineScore: 0, totalScore: 0 }, 'It sounds like things are steady.'],
  [{ baselineScore: 14, totalScore: 18 }, 'It sounds like a harder stretch.'],
  [
    { baselineScore: 14, previousScore: 3, totalScore: 9 },
    'It sounds like it’s been harder lately.',
  ],
  [{ baselineScore: 6, previousScore: 15, totalScore: 7 }, 'It sounds like things have eased.'],
]) {
  test(`the title for ${JSON.stringify(scores)} is "${expectedTitle}"`, () => {
    assert.equal(describeGad7Result(createComparison(scores)).title, expectedTitle);
  });
}

test('the explanation states an increase from the previous result', () => {
  const comparison = createComparison({ baselineScore: 14, previousScore: 3, totalScore: 9 });

  assert.match(describeGad7Result(comparison).explanation, /6 points higher than the check before/);
});

for (const [scores, expectedPattern] of [
  [{ totalScore: 10 }, /^At 10 or more/],
  [{ baselineScore: 0, totalScore: 4 }, /^After a rise/],
  [{ baselineScore: 14, previousScore: 3, totalScore: 9 }, /^After a rise/],
  [{ baselineScore: 14, previousScore: 6, totalScore: 9 }, /^Panic can come with any score/],
]) {
  test(`the referral message for ${JSON.stringify(scores)} matches ${expectedPattern}`, () => {
    assert.match(getReferralMessage(createComparison(scores)), expectedPattern);
  });
}
