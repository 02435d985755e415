import { addCalendarDays, countCalendarDays, getLocalDate } from '../utils/dates.js';

const DUE_DAY_OFFSETS = { day1: 0, day7: 7, day30: 30 };
const ON_TIME_DAY_COUNT = 3;
const MAXIMUM_DRAFT_AGE_DAYS = 1;

export function getGad7ResultDate({ takenAt, utcOffsetMinutes }) {
  return getLocalDate({ epochMs: takenAt, utcOffsetMinutes });
}

function getCheckpointStatus({ checkpoint, dueDate, result, today }) {
  if (result) {
    const delayDayCount = countCalendarDays(dueDate, getGad7ResultDate(result));
    return delayDayCount < ON_TIME_DAY_COUNT ? 'completed' : 'late';
  }
  if (today < dueDate) {
    return 'pending';
  }
  const isOverdue = countCalendarDays(dueDate, today) >= ON_TIME_DAY_COUNT;
  return checkpoint === 'day7' && isOverdue ? 'missed' : 'due';
}

/**
 * Returns { checkpoint, dueDate, status, result } for 'day1', 'day7' and 'day30', in that order.
 * `status` is 'pending', 'due' or 'missed' while `result` is null, then 'completed' or 'late'.
 */
export function buildGad7Schedule({ onboardedDay, results, today }) {
  return Object.entries(DUE_DAY_OFFSETS).map(([checkpoint, dayOffset]) => {
    const dueDate = addCalendarDays(onboardedDay, dayOffset);
    const result = results.find((candidate) => candidate.checkpoint === checkpoint) ?? null;
    const status = getCheckpointStatus({ checkpoint, dueDate, result, today });
    return { checkpoint, dueDate, status, result };
  });
}

/** Returns the earliest entry of `schedule` that has `status`, or null. */
export function findScheduleEntry(schedule, status) {
  return schedule.find((entry) => entry.status === status) ?? null;
}

/** Returns the due date of the next checkpoint, or null when one is due now or none is pending. */
export function findNextDueDate(schedule) {
  const pendingEntry = findScheduleEntry(schedule, 'pending');
  return pendingEntry && !findScheduleEntry(schedule, 'due') ? pendingEntry.dueDate : null;
}

/** Returns the day-1 result and the result of the highest later checkpoint. Either may be null. */
export function getComparedResults([baselineEntry, ...followUpEntries]) {
  return {
    baselineResult: baselineEntry?.result ?? null,
    followUpResult: followUpEntries.findLast((entry) => entry.result)?.result ?? null,
  };
}

/** The items ask about the last 2 weeks, so older answers describe a different period. */
export function isGad7DraftExpired(editDate, today) {
  return countCalendarDays(editDate, today) > MAXIMUM_DRAFT_AGE_DAYS;
}
