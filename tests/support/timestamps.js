/** Parses an ISO string with an offset, such as '2027-05-10T23:30-07:00', into a timestamp. */
export function parseTimestamp(isoTime) {
  const epochMs = Date.parse(isoTime);
  const wallClockMs = Date.parse(isoTime.replace(/[+-]\d\d:\d\d$/, 'Z'));
  return { epochMs, utcOffsetMinutes: (wallClockMs - epochMs) / 60_000 };
}
