import {
  GAD7_ITEM_COUNT,
  MINIMUM_IMPORTANT_CHANGE,
  compareGad7Answers,
  compareGad7Scores,
  getGad7Band,
  getReferralReason,
} from '../../domain/gad7.js';
import { findNextDueDate, getComparedResults } from '../../domain/gad7Schedule.js';
import { countCalendarDays } from '../../utils/dates.js';
import { formatCount } from '../../utils/formatting.js';
import { GAD7_CHECKPOINT_LABELS, formatGad7Change } from '../gad7/gad7Labels.js';

const CHANGE_CAPTIONS = {
  lower: `A change of ${MINIMUM_IMPORTANT_CHANGE} or more usually matters.`,
  same: 'Change often takes longer to show.',
  higher: 'Harder stretches happen, and they aren’t your fault.',
};

const ITEM_DIRECTION_LABELS = { lower: 'less often', higher: 'more often', same: 'unchanged' };

function describeNextCheck(schedule, today) {
  const nextDueDate = findNextDueDate(schedule);
  if (!nextDueDate) {
    return 'Your next check is ready when you are.';
  }
  const dayCount = countCalendarDays(today, nextDueDate);
  return `Your next check opens ${dayCount === 1 ? 'tomorrow' : `in ${formatCount(dayCount, 'day')}`}.`;
}

function describeChange({ schedule, result, direction }) {
  const { status } = schedule.find((entry) => entry.checkpoint === result.checkpoint);
  const isOnTimeDay7 = result.checkpoint === 'day7' && status === 'completed';
  const isUnchangedMinimal = direction === 'same' && getGad7Band(result.total) === 'minimal';
  const earlierScores = schedule
    .filter((entry) => entry.result && entry.result.takenAt < result.takenAt)
    .map((entry) => entry.result.total);

  const sentences = [
    isOnTimeDay7 && 'An early look.',
    isUnchangedMinimal ? 'Steady, and in the lowest range.' : CHANGE_CAPTIONS[direction],
    getReferralReason(result.total, earlierScores) && 'A doctor or therapist can help too.',
  ];
  return sentences.filter(Boolean).join(' ');
}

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
  return {
    headline: formatGad7Change(change),
    caption: describeChange({ schedule, result: followUpResult, direction: change.direction }),
  };
}

/** Counts the items by direction, from day 1 to the highest completed checkpoint. */
export function describeItemChanges(schedule) {
  const { baselineResult, followUpResult } = getComparedResults(schedule);
  if (!baselineResult || !followUpResult) {
    return 'Your day-7 and day-30 answers will appear beside day 1.';
  }
  const directions = compareGad7Answers(baselineResult.answers, followUpResult.answers);
  const countTexts = Object.entries(ITEM_DIRECTION_LABELS)
    .filter(([direction]) => directions.includes(direction))
    .map(([direction, label]) => {
      const itemCount = directions.filter((candidate) => candidate === direction).length;
      return `${itemCount === GAD7_ITEM_COUNT ? 'All' : itemCount} ${label}`;
    });
  const checkpointText = GAD7_CHECKPOINT_LABELS[followUpResult.checkpoint].toLowerCase();
  return `${countTexts.join(', ')} from day 1 to ${checkpointText}.`;
}

/** `results` is a non-empty array in chronological order. */
export function describeScoreHistory(results) {
  if (results.length === 1) {
    return 'One check so far. Each new one appears here.';
  }
  return `From ${results[0].total} to ${results.at(-1).total} across ${formatCount(results.length, 'check')}. Lower is calmer.`;
}
