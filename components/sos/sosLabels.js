import { formatCount } from '../../utils/formatting.js';

export const SOS_TOOL_LABELS = {
  breathe: 'Breathe',
  grounding: 'Grounding',
  tipp: 'TIPP',
  stop: 'STOP',
};

export const SOS_OUTCOME_LABELS = { yes: 'Yes', little: 'A little', no: 'No', skipped: 'Skipped' };

/** The MoodFace score that illustrates each answer. */
export const SOS_OUTCOME_MOOD_SCORES = { yes: 5, little: 4, no: 2 };

export function formatBetterRecord({ yesCount, littleCount, noCount }) {
  const betterCount = yesCount + littleCount;
  return `You felt better after ${betterCount.toLocaleString()} of ${formatCount(betterCount + noCount, 'session')}.`;
}
