import * as v from 'valibot';
import {
  addCalendarDays,
  createTimestamp,
  getLocalDate,
  HOUR_MS,
  resolveLocalTime,
} from '../utils/dates.js';
import { createTextSchema } from './validation.js';

export const MAXIMUM_WORRY_TEXT_LENGTH = 5000;

const MORNING_HOUR = 9;
const EVENING_HOUR = 19;

export const worrySchema = v.object({
  text: createTextSchema(MAXIMUM_WORRY_TEXT_LENGTH, 'Name the worry in a few words.'),
  isActionable: v.boolean('Pick the answer that comes closest.'),
  plan: v.nullable(createTextSchema(MAXIMUM_WORRY_TEXT_LENGTH, 'One small step is enough.')),
  planAt: v.nullable(v.pipe(v.number(), v.integer())),
  isReminderEnabled: v.boolean(),
});

/** Clears the plan of a worry that is not actionable, and the reminder of a plan with no planAt. */
export function normalizeWorry({ text, isActionable, plan, planAt, isReminderEnabled }) {
  if (!isActionable) {
    return { text, isActionable, plan: null, planAt: null, isReminderEnabled: false };
  }
  return {
    text,
    isActionable,
    plan,
    planAt,
    isReminderEnabled: isReminderEnabled && planAt !== null,
  };
}

export function getInitialWorryStatus({ isActionable }) {
  return isActionable ? 'open' : 'let_go';
}

/** Returns suggested plan times as { id, planAt }: one hour ahead, then later fixed times of day. */
export function getSuggestedPlanTimes(epochMs, getUtcOffsetMinutes) {
  const today = getLocalDate(createTimestamp(epochMs, getUtcOffsetMinutes));
  const earliestPlanAt = epochMs + HOUR_MS;
  const resolvePlanAt = (localDate, hour) =>
    resolveLocalTime({ localDate, hour }, getUtcOffsetMinutes).epochMs;
  const fixedTimes = [
    { id: 'thisMorning', planAt: resolvePlanAt(today, MORNING_HOUR) },
    { id: 'thisEvening', planAt: resolvePlanAt(today, EVENING_HOUR) },
    { id: 'tomorrowMorning', planAt: resolvePlanAt(addCalendarDays(today, 1), MORNING_HOUR) },
  ];
  return [
    { id: 'inOneHour', planAt: earliestPlanAt },
    ...fixedTimes.filter(({ planAt }) => planAt > earliestPlanAt),
  ];
}
