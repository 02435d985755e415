import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createFakeClock } from '../../dev/fakeClock.js';
import {
  diffNotifications,
  parseNotificationId,
  planNotifications,
} from '../../domain/notifications.js';
import { DEFAULT_SETTINGS } from '../../domain/settings.js';
import { HOUR_MS } from '../../utils/dates.js';
import { getIds } from '../support/content.js';
import { parseTimestamp } from '../support/timestamps.js';

const NOW = '2027-03-10T10:00-05:00';

/** Plans with one record of every kind and every setting enabled, unless overridden. */
function createPlan({ now = NOW, timeZone = 'America/New_York', settings, ...sources } = {}) {
  return planNotifications({
    settings: { ...DEFAULT_SETTINGS, isPracticeNotificationEnabled: true, ...settings },
    profile: { isPaused: false },
    pet: { name: 'Maple' },
    adventure: { id: 'a1', endsAt: Date.parse('2027-03-10T12:00-05:00') },
    worries: [{ id: 'w1', planAt: Date.parse('2027-03-10T11:00-05:00') }],
    gad7Schedule: [
      { checkpoint: 'day1', dueDate: '2027-03-10', result: { total: 14 } },
      { checkpoint: 'day7', dueDate: '2027-03-17', result: null },
    ],
    insights: [{ id: 'rest1', text: 'Rest counts.' }],
    timestamp: parseTimestamp(now),
    getUtcOffsetMinutes: createFakeClock({ timeZone }).getUtcOffsetMinutes,
    ...sources,
  });
}

const getKind = ({ id }) => parseNotificationId(id).kind;
const getKinds = (plan) => [...new Set(plan.map(getKind))].sort();
const filterByKind = (plan, kind) => plan.filter((notification) => getKind(notification) === kind);

test('after 08:00, the insights cover the 14 mornings from tomorrow', () => {
  const ids = getIds(filterByKind(createPlan(), 'insight'));

  assert.deepEqual(
    [ids.length, ids[0], ids.at(-1)],
    [14, 'insight:2027-03-11', 'insight:2027-03-24'],
  );
});

test('before 08:00, the insights cover the 14 mornings from today', () => {
  const ids = getIds(filterByKind(createPlan({ now: '2027-03-10T07:00-05:00' }), 'insight'));

  assert.deepEqual(
    [ids.length, ids[0], ids.at(-1)],
    [14, 'insight:2027-03-10', 'insight:2027-03-23'],
  );
});

test('an adventure notification is at endsAt', () => {
  assert.deepEqual(filterByKind(createPlan(), 'adventure'), [
    {
      id: 'adventure:a1',
      at: Date.parse('2027-03-10T12:00-05:00'),
      text: 'Maple is back with a story.',
    },
  ]);
});

test('only a checkpoint without a result has a reminder, at 18:00 on its due date', () => {
  assert.deepEqual(filterByKind(createPlan(), 'gad7'), [
    {
      id: 'gad7:day7',
      at: Date.parse('2027-03-17T18:00-04:00'),
      text: 'Your one-minute check is ready when you are.',
    },
  ]);
});

test('the practice reminder is at practiceNotificationTime', () => {
  const plan = createPlan({ settings: { practiceNotificationTime: '21:45' } });

  assert.equal(filterByKind(plan, 'practice')[0].at, Date.parse('2027-03-10T21:45-05:00'));
});

test('the default settings plan every kind but practice', () => {
  const plan = createPlan({ settings: DEFAULT_SETTINGS });

  assert.deepEqual(getKinds(plan), ['adventure', 'gad7', 'insight', 'worry']);
});

for (const [settingName, expectedKinds] of [
  ['isInsightNotificationEnabled', ['adventure', 'gad7', 'practice', 'worry']],
  ['isAdventureNotificationEnabled', ['gad7', 'insight', 'practice', 'worry']],
  ['isWorryNotificationEnabled', ['adventure', 'gad7', 'insight', 'practice']],
  ['isGad7NotificationEnabled', ['adventure', 'insight', 'practice', 'worry']],
]) {
  test(`${settingName} = false removes only its own kind`, () => {
    assert.deepEqual(getKinds(createPlan({ settings: { [settingName]: false } })), expectedKinds);
  });
}

test('pause mode keeps only the practice reminder', () => {
  assert.deepEqual(getKinds(createPlan({ profile: { isPaused: true } })), ['practice']);
});

test('nothing is planned without a profile', () => {
  assert.deepEqual(createPlan({ profile: null }), []);
});

test('above the limit, the 60 soonest notifications are kept', () => {
  const worries = Array.from({ length: 100 }, (_, index) => ({
    id: `w${index}`,
    planAt: Date.parse(NOW) + HOUR_MS - index,
  }));

  const ids = getIds(createPlan({ worries }));

  assert.deepEqual([ids.length, ids[0], ids.at(-1)], [60, 'worry:w99', 'worry:w40']);
});

test('diffNotifications replaces a notification whose text changed', () => {
  const scheduledNotification = { id: 'adventure:a1', at: 60_000, text: 'Maple is back.' };
  const plannedNotification = { ...scheduledNotification, text: 'Juno is back.' };

  const difference = diffNotifications({
    plannedNotifications: [plannedNotification],
    scheduledNotifications: [scheduledNotification],
    epochMs: 0,
  });

  assert.deepEqual(difference, {
    obsoleteNotifications: [scheduledNotification],
    missingNotifications: [plannedNotification],
  });
});

test('diffNotifications does not schedule a time 1 s ahead', () => {
  const { missingNotifications } = diffNotifications({
    plannedNotifications: [{ id: 'worry:w1', at: 1000, text: 'Reminder' }],
    scheduledNotifications: [],
    epochMs: 0,
  });

  assert.deepEqual(missingNotifications, []);
});
