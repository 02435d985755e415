import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createFakeClock } from '../../dev/fakeClock.js';
import {
  addCalendarDays,
  countCalendarDays,
  getLocalDate,
  resolveLocalTime,
} from '../../utils/dates.js';
import { parseTimestamp } from '../support/timestamps.js';

test('getLocalDate uses the offset of the timestamp', () => {
  assert.equal(getLocalDate(parseTimestamp('2027-05-10T23:30-07:00')), '2027-05-10');
});

test('addCalendarDays crosses a leap day', () => {
  assert.equal(addCalendarDays('2028-02-28', 2), '2028-03-01');
});

test('countCalendarDays is negative for an earlier end date', () => {
  assert.equal(countCalendarDays('2027-03-15', '2027-03-13'), -2);
});

test('resolveLocalTime uses the new offset on the morning after a DST transition', () => {
  const { getUtcOffsetMinutes } = createFakeClock({ timeZone: 'Australia/Sydney' });

  const timestamp = resolveLocalTime({ localDate: '2027-10-03', hour: 8 }, getUtcOffsetMinutes);

  assert.deepEqual(timestamp, parseTimestamp('2027-10-03T08:00+11:00'));
});

test('resolveLocalTime uses the old offset at midnight before a DST transition', () => {
  const { getUtcOffsetMinutes } = createFakeClock({ timeZone: 'Australia/Sydney' });

  const timestamp = resolveLocalTime({ localDate: '2027-10-03' }, getUtcOffsetMinutes);

  assert.deepEqual(timestamp, parseTimestamp('2027-10-03T00:00+10:00'));
});

for (const [description, timeZone, localDate, hour, expectedTime] of [
  ['skipped', 'America/New_York', '2027-03-14', 2, '03:30-04:00'],
  ['skipped', 'America/Santiago', '2027-09-05', 0, '01:30-03:00'],
  ['skipped', 'Europe/Berlin', '2027-03-28', 2, '03:30+02:00'],
  ['repeated', 'America/New_York', '2027-11-07', 1, '01:30-04:00'],
  ['repeated', 'Europe/Berlin', '2027-10-31', 2, '02:30+02:00'],
]) {
  test(`resolveLocalTime resolves the ${description} ${hour}:30 in ${timeZone} to ${expectedTime}`, () => {
    const { getUtcOffsetMinutes } = createFakeClock({ timeZone });

    const timestamp = resolveLocalTime({ localDate, hour, minute: 30 }, getUtcOffsetMinutes);

    assert.deepEqual(timestamp, parseTimestamp(`${localDate}T${expectedTime}`));
  });
}
