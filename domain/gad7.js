import * as v from 'valibot';
import { sumValues } from '../utils/math.js';

export const GAD7_ITEM_COUNT = 7;
export const MAXIMUM_GAD7_ANSWER = 3;
export const MAXIMUM_GAD7_SCORE = GAD7_ITEM_COUNT * MAXIMUM_GAD7_ANSWER;

export const GAD7_BANDS = [
  { band: 'minimal', minimumScore: 0, maximumScore: 4 },
  { band: 'mild', minimumScore: 5, maximumScore: 9 },
  { band: 'moderate', minimumScore: 10, maximumScore: 14 },
  { band: 'severe', minimumScore: 15, maximumScore: MAXIMUM_GAD7_SCORE },
];

/** The minimal clinically important difference (Toussaint et al., 2020). */
export const MINIMUM_IMPORTANT_CHANGE = 4;

/** The score from which further evaluation is warranted (Spitzer et al., 2006). */
export const MINIMUM_REFERRAL_SCORE = 10;

export const gad7AnswersSchema = v.pipe(
  v.array(v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(MAXIMUM_GAD7_ANSWER))),
  v.length(GAD7_ITEM_COUNT),
);

export function createEmptyGad7Answers() {
  return Array(GAD7_ITEM_COUNT).fill(null);
}

export function calculateGad7Score(answers) {
  if (!v.is(gad7AnswersSchema, answers)) {
    throw new Error(
      `answers must be ${GAD7_ITEM_COUNT} integers from 0 to ${MAXIMUM_GAD7_ANSWER}, received ${JSON.stringify(answers)}`,
    );
  }
  return sumValues(answers);
}

export function getGad7Band(totalScore) {
  return GAD7_BANDS.find(({ maximumScore }) => totalScore <= maximumScore).band;
}

/** `direction` is 'lower', 'higher', or 'same' for a difference below MINIMUM_IMPORTANT_CHANGE. */
export function compareGad7Scores(baselineScore, totalScore) {
  const difference = totalScore - baselineScore;
  if (Math.abs(difference) < MINIMUM_IMPORTANT_CHANGE) {
    return { difference, direction: 'same' };
  }
  return { difference, direction: difference < 0 ? 'lower' : 'higher' };
}

/** Returns 'lower', 'same' or 'higher' for each item. */
export function compareGad7Answers(baselineAnswers, answers) {
  return answers.map((answer, itemIndex) => {
    if (answer === baselineAnswers[itemIndex]) {
      return 'same';
    }
    return answer < baselineAnswers[itemIndex] ? 'lower' : 'higher';
  });
}

/** Returns why to suggest a professional: 'score', 'increase' from any of earlierScores, or null. */
export function getReferralReason(totalScore, earlierScores) {
  if (totalScore >= MINIMUM_REFERRAL_SCORE) {
    return 'score';
  }
  const hasIncrease = earlierScores.some(
    (earlierScore) => compareGad7Scores(earlierScore, totalScore).direction === 'higher',
  );
  return hasIncrease ? 'increase' : null;
}

/** Returns the index of the first item with the highest answer, or null when every answer is 0. */
export function findHighestItemIndex(answers) {
  const highestAnswer = Math.max(...answers);
  return highestAnswer === 0 ? null : answers.indexOf(highestAnswer);
}
