import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createFakeClock } from '../../dev/fakeClock.js';
import { getSuggestedPlanTimes, normalizeWorry } from '../../domain/worry.js';

const { getUtcOffsetMinutes } = createFakeClock({ timeZone: 'America/New_York' });
const WORRY = {
  text: 'Rent',
  isActionable: true,
  plan: 'Call',
  planAt: 1,
  isReminderEnabled: true,
};

const getSuggestions = (isoTime) => getSuggestedPlanTimes(Date.parse(isoTime), getUtcOffsetMinutes);
const getSuggestionIds = (isoTime) => getSuggestions(isoTime).map(({ id }) => id);

test('the suggestions at 03:00 include this morning', () => {
  assert.deepEqual(getSuggestionIds('2027-03-10T03:00-05:00'), [
    'inOneHour',
    'thisMorning',
    'thisEvening',
    'tomorrowMorning',
  ]);
});

test('the suggestions omit a fixed time less than an hour ahead', () => {
  assert.deepEqual(getSuggestionIds('2027-03-10T18:30-05:00'), ['inOneHour', 'tomorrowMorning']);
});

test('tomorrow morning is 09:00 across a DST transition', () => {
  const { planAt } = getSuggestions('2027-03-13T22:00-05:00').at(-1);

  assert.equal(planAt, Date.parse('2027-03-14T09:00-04:00'));
});

test('normalizeWorry clears the plan of a worry that is not actionable', () => {
  const worry = normalizeWorry({ ...WORRY, isActionable: false });

  assert.deepEqual(worry, {
    text: 'Rent',
    isActionable: false,
    plan: null,
    planAt: null,
    isReminderEnabled: false,
  });
});

test('normalizeWorry disables the reminder when planAt is null', () => {
  assert.equal(normalizeWorry({ ...WORRY, planAt: null }).isReminderEnabled, false);
});
