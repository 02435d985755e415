import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

// A timestamp is { epochMs, utcOffsetMinutes }: an instant and the offset, east of UTC, in force
// where it was taken. A local date is a 'YYYY-MM-DD' string, which compares chronologically.

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
/** For durations only. A calendar day can have 23 or 25 hours: use addCalendarDays. */
export const DAY_MS = 24 * HOUR_MS;

/** Returns the timestamp of epochMs in the zone that getUtcOffsetMinutes(epochMs) describes. */
export function createTimestamp(epochMs, getUtcOffsetMinutes) {
  return { epochMs, utcOffsetMinutes: getUtcOffsetMinutes(epochMs) };
}

/** Returns a Date whose UTC fields equal the wall-clock time of the timestamp. */
export function getWallClockDate({ epochMs, utcOffsetMinutes }) {
  return new Date(epochMs + utcOffsetMinutes * MINUTE_MS);
}

export function getLocalDate(timestamp) {
  return getWallClockDate(timestamp).toISOString().slice(0, 10);
}

export function getLocalHour(timestamp) {
  return getWallClockDate(timestamp).getUTCHours();
}

export function addCalendarDays(localDate, dayCount) {
  return formatISO(addDays(parseISO(localDate), dayCount), { representation: 'date' });
}

/** Returns endDate - startDate in calendar days; negative when endDate is earlier. */
export function countCalendarDays(startDate, endDate) {
  return differenceInCalendarDays(parseISO(endDate), parseISO(startDate));
}

/**
 * Returns the timestamp of a wall-clock time in the zone that getUtcOffsetMinutes(epochMs) describes.
 * At a DST transition, a skipped time moves forward and a repeated time is its first occurrence.
 */
export function resolveLocalTime({ localDate, hour = 0, minute = 0 }, getUtcOffsetMinutes) {
  const wallClockMs = Date.parse(`${localDate}T00:00:00Z`) + hour * HOUR_MS + minute * MINUTE_MS;
  const resolveWithOffsetAt = (epochMs) =>
    createTimestamp(wallClockMs - getUtcOffsetMinutes(epochMs) * MINUTE_MS, getUtcOffsetMinutes);
  const isExact = (timestamp) => getWallClockDate(timestamp).getTime() === wallClockMs;

  const previousOffsetResult = resolveWithOffsetAt(wallClockMs - DAY_MS);
  if (isExact(previousOffsetResult)) {
    return previousOffsetResult;
  }
  const nextOffsetResult = resolveWithOffsetAt(wallClockMs + DAY_MS);
  return isExact(nextOffsetResult) ? nextOffsetResult : previousOffsetResult;
}
