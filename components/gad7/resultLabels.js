import {
  MINIMUM_IMPORTANT_CHANGE,
  MINIMUM_REFERRAL_SCORE,
  compareGad7Scores,
  getGad7Band,
  getReferralReason,
} from '../../domain/gad7.js';

const REFERRAL_MESSAGES = {
  score: `At ${MINIMUM_REFERRAL_SCORE} or more, it is worth talking with a doctor or therapist too.`,
  increase: 'After a rise like this, it is worth talking with a doctor or therapist too.',
  none: 'Panic can come with any score, so trust how you feel too.',
};

const INCREASE_EXPLANATION =
  'This isn’t a failure. Sleep, stress and life events all move this number, and noticing it is how you look after yourself.';

function describeDecrease(totalScore) {
  if (totalScore >= MINIMUM_REFERRAL_SCORE) {
    return {
      title: 'It sounds like things have started to ease.',
      explanation:
        'A change this size usually matters, even when days are still hard. Notice what’s been helping.',
    };
  }
  return {
    title: 'It sounds like things have eased.',
    explanation:
      'A change this size usually matters. Notice what’s been helping, and keep it close.',
  };
}

function describeUnchangedScore(totalScore) {
  if (getGad7Band(totalScore) === 'minimal') {
    return {
      title: 'It sounds like things are steady.',
      explanation: 'Your score is in the lowest range. Notice what helps you stay there.',
    };
  }
  return {
    title: 'You showed up, and that matters.',
    explanation: `A difference under ${MINIMUM_IMPORTANT_CHANGE} points is within ordinary ups and downs. Change often takes longer to show, and checking in still counts.`,
  };
}

/**
 * Returns { title, explanation } for a result of getGad7Comparison. An increase from either earlier
 * result takes precedence, so that a decrease since day 1 does not hide a recent increase.
 */
export function describeGad7Result({ result, baselineResult, previousResult }) {
  if (!baselineResult) {
    return { title: 'Thank you for being honest with yourself.', explanation: null };
  }
  const overallChange = compareGad7Scores(baselineResult.total, result.total);
  const recentChange = previousResult && compareGad7Scores(previousResult.total, result.total);

  if (overallChange.direction === 'higher') {
    return { title: 'It sounds like a harder stretch.', explanation: INCREASE_EXPLANATION };
  }
  if (recentChange?.direction === 'higher') {
    return {
      title: 'It sounds like it’s been harder lately.',
      explanation: `It’s ${recentChange.difference} points higher than the check before. ${INCREASE_EXPLANATION}`,
    };
  }
  if (overallChange.direction === 'lower') {
    return describeDecrease(result.total);
  }
  if (recentChange?.direction === 'lower') {
    const { title, explanation } = describeDecrease(result.total);
    return {
      title,
      explanation: `It’s ${Math.abs(recentChange.difference)} points lower than the check before. ${explanation}`,
    };
  }
  return describeUnchangedScore(result.total);
}

/** Returns the advice on professional care for a result of getGad7Comparison. */
export function getReferralMessage({ result, baselineResult, previousResult }) {
  const earlierScores = [baselineResult, previousResult].filter(Boolean).map(({ total }) => total);
  return REFERRAL_MESSAGES[getReferralReason(result.total, earlierScores) ?? 'none'];
}
