import { MINIMUM_IMPORTANT_CHANGE, compareGad7Scores } from '../../domain/gad7.js';
import {
  findScheduleEntry,
  getComparedResults,
  getGad7ResultDate,
} from '../../domain/gad7Schedule.js';
import { countCalendarDays } from '../../utils/dates.js';
import { formatCount, formatLocalDate } from '../../utils/formatting.js';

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

function describeNextCheck(schedule, today) {
  const pendingEntry = findScheduleEntry(schedule, 'pending');
  if (findScheduleEntry(schedule, 'due') || !pendingEntry) {
    return 'Your next check is ready when you are.';
  }
  const dayCount = countCalendarDays(today, pendingEntry.dueDate);
  return `Your next check opens ${dayCount === 1 ? 'tomorrow' : `in ${formatCount(dayCount, 'day')}`}.`;
}

const CHANGE_CAPTIONS = {
  lower: `A change of ${MINIMUM_IMPORTANT_CHANGE} or more usually matters.`,
  same: 'A few points either way is ordinary. Change often takes longer to show.',
  higher: 'Harder stretches happen, and they aren’t your fault. A doctor or therapist can help.',
};

/** Returns { headline, caption }, which compare the highest completed checkpoint with day 1. */
export function describeGad7Progress(schedule, today) {
  const { baselineResult, followUpResult } = getComparedResults(schedule);
  if (!baselineResult) {
    return { headline: 'Find your starting point', caption: 'Seven questions, about a minute.' };
  }
  if (!followUpResult) {
    return {
      headline: `Your starting point is ${baselineResult.total}`,
      caption: describeNextCheck(schedule, today),
    };
  }
  const change = compareGad7Scores(baselineResult.total, followUpResult.total);
  return { headline: formatGad7Change(change), caption: CHANGE_CAPTIONS[change.direction] };
}
