import { HOUR_MS, MINUTE_MS, SECOND_MS, countCalendarDays, getWallClockDate } from './dates.js';

const DATE_TIME_OPTIONS = {
  short: { day: 'numeric', month: 'short' },
  medium: { day: 'numeric', month: 'short', year: 'numeric' },
  long: { weekday: 'long', day: 'numeric', month: 'long' },
  month: { month: 'long', year: 'numeric' },
  weekday: { weekday: 'short' },
  time: { hour: 'numeric', minute: '2-digit' },
  hour: { hour: 'numeric' },
};

const NAMES_BY_DAY_OFFSET = { '-1': 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

// Constructing an Intl.DateTimeFormat is a slow native call in Hermes, so instances are reused.
const formatterCache = new Map();

function getFormatter(style) {
  if (!formatterCache.has(style)) {
    const options = { ...DATE_TIME_OPTIONS[style], timeZone: 'UTC' };
    formatterCache.set(style, new Intl.DateTimeFormat(undefined, options));
  }
  return formatterCache.get(style);
}

/** Formats in the device locale. `style` is 'short', 'medium', 'long', 'month' or 'weekday'. */
export function formatLocalDate(localDate, style = 'short') {
  return getFormatter(style).format(new Date(`${localDate}T00:00:00Z`));
}

/** Formats localDate relative to `today`. A date in another year includes the year. */
export function formatDayName(localDate, today) {
  const isCurrentYear = localDate.slice(0, 4) === today.slice(0, 4);
  return (
    NAMES_BY_DAY_OFFSET[countCalendarDays(today, localDate)] ??
    formatLocalDate(localDate, isCurrentYear ? 'long' : 'medium')
  );
}

/** Formats the wall-clock time at the timestamp's own offset. `style` is 'time' or 'hour'. */
export function formatLocalTime(timestamp, style = 'time') {
  return getFormatter(style).format(getWallClockDate(timestamp));
}

/** Formats a wall-clock time that has no date. `style` is 'time' or 'hour'. */
export function formatTimeOfDay({ hour, minute = 0 }, style) {
  return formatLocalTime(
    { epochMs: hour * HOUR_MS + minute * MINUTE_MS, utcOffsetMinutes: 0 },
    style,
  );
}

/** Formats as m:ss, for example '4:05'. */
export function formatMinutesAndSeconds(durationMs) {
  const secondCount = Math.floor(durationMs / SECOND_MS);
  return `${Math.floor(secondCount / 60)}:${String(secondCount % 60).padStart(2, '0')}`;
}

/** Formats a count with its noun, for example '1 day' or '3,000 entries'. */
export function formatCount(count, singularNoun, pluralNoun = `${singularNoun}s`) {
  return `${count.toLocaleString()} ${count === 1 ? singularNoun : pluralNoun}`;
}
