import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getZoneOffsetMinutes } from '../../utils/timeZones.js';

const OFFSET_CASES = [
  ['America/New_York', '2027-11-07T05:59:59Z', -240],
  ['America/New_York', '2027-11-07T06:00:00Z', -300],
  ['Asia/Kathmandu', '2027-03-10T12:00:30Z', 345],
  ['Europe/London', '2027-01-01T00:30:00Z', 0],
];

for (const [timeZone, isoTime, expectedOffset] of OFFSET_CASES) {
  test(`the offset of ${timeZone} at ${isoTime} is ${expectedOffset} minutes`, () => {
    assert.equal(getZoneOffsetMinutes(timeZone, Date.parse(isoTime)), expectedOffset);
  });
}
