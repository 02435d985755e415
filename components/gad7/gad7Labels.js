import { getGad7ResultDate } from '../../domain/gad7Schedule.js';
import { formatLocalDate } from '../../utils/formatting.js';

// The question, items and answers are the validated text (Spitzer et al., 2006). Do not reword them.

export const GAD7_QUESTION =
  'Over the last 2 weeks, how often have you been bothered by the following problems?';

export const GAD7_ITEM_LABELS = [
  'Feeling nervous, anxious, or on edge',
  'Not being able to stop or control worrying',
  'Worrying too much about different things',
  'Trouble relaxing',
  'Being so restless that it is hard to sit still',
  'Becoming easily annoyed or irritable',
  'Feeling afraid as if something awful might happen',
];

/** The index of a label is its score. */
export const GAD7_ANSWER_LABELS = [
  'Not at all',
  'Several days',
  'More than half the days',
  'Nearly every day',
];

export const GAD7_UNANSWERED_HINT = 'No wrong answers. Choose one to go on.';

export const GAD7_BAND_LABELS = {
  minimal: 'Minimal',
  mild: 'Mild',
  moderate: 'Moderate',
  severe: 'Severe',
};

export const GAD7_CHECKPOINT_LABELS = {
  day1: 'Day 1',
  day7: 'Day 7',
  day30: 'Day 30',
  extra: 'Extra check',
};

export const GAD7_START_LABELS = {
  day1: 'Take the day-1 check',
  day7: 'Take the day-7 check',
  day30: 'Take the day-30 check',
  extra: 'Take an extra check',
};

export function formatGad7ResultDate(result, style) {
  return formatLocalDate(getGad7ResultDate(result), style);
}

/** Formats a result of compareGad7Scores, for example '8 points lower than day 1'. */
export function formatGad7Change({ difference, direction }) {
  return direction === 'same'
    ? 'About the same as day 1'
    : `${Math.abs(difference)} points ${direction} than day 1`;
}
