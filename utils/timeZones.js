import { MINUTE_MS } from './dates.js';

const FORMAT_OPTIONS = {
  year: 'numeric',
  month: 'numeric',
  day: 'numeric',
  hour: 'numeric',
  minute: 'numeric',
  hour12: false,
};

const formattersByZone = {};

/** Returns the offset east of UTC in an IANA timeZone, or without one in the engine's own zone. */
export function getZoneOffsetMinutes(timeZone, epochMs) {
  if (!timeZone) {
    // getTimezoneOffset is positive west of UTC. Subtraction, unlike negation, never yields -0.
    return 0 - new Date(epochMs).getTimezoneOffset();
  }
  formattersByZone[timeZone] ??= new Intl.DateTimeFormat('en-US', { ...FORMAT_OPTIONS, timeZone });
  const [month, day, year, hour, minute] = formattersByZone[timeZone]
    .format(epochMs)
    .match(/\d+/g)
    .map(Number);
  // Some engines format the first hour of a day as 24.
  const wallClockMs = Date.UTC(year, month - 1, day, hour % 24, minute);
  return wallClockMs / MINUTE_MS - Math.floor(epochMs / MINUTE_MS);
}
