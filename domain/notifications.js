import {
  HOUR_MS,
  SECOND_MS,
  addCalendarDays,
  getLocalDate,
  resolveLocalTime,
} from '../utils/dates.js';
import { getDailyInsight } from './insights.js';

// A notification is { id, at, text }. `id` is 'KIND:KEY' and `at` is in epoch milliseconds. `text`
// appears on the lock screen, so it contains no entry text, score or clinical term.

// iOS keeps 64 pending notifications and silently discards the rest.
export const MAXIMUM_NOTIFICATION_COUNT = 60;
// Without the exact alarm permission, Android can deliver a notification this long after its time.
export const DELIVERY_WINDOW_MS = HOUR_MS;
export const INSIGHT_HOUR = 8;

const GAD7_HOUR = 18;
const DAILY_OCCURRENCE_COUNT = 14;
// iOS rejects a time that has passed when the native call runs.
const MINIMUM_LEAD_TIME_MS = 2 * SECOND_MS;

/** Returns { localDate, at } for the latest past occurrence and DAILY_OCCURRENCE_COUNT future ones. */
function getDailyOccurrences(timeOfDay, { timestamp, getUtcOffsetMinutes }) {
  const resolveEpochMs = (localDate) =>
    resolveLocalTime({ localDate, ...timeOfDay }, getUtcOffsetMinutes).epochMs;
  const today = getLocalDate(timestamp);
  const firstDayOffset = resolveEpochMs(today) <= timestamp.epochMs ? 0 : -1;
  return Array.from({ length: DAILY_OCCURRENCE_COUNT + 1 }, (_, index) => {
    const localDate = addCalendarDays(today, firstDayOffset + index);
    return { localDate, at: resolveEpochMs(localDate) };
  });
}

function planInsights(state) {
  return getDailyOccurrences({ hour: INSIGHT_HOUR }, state).map(({ localDate, at }) => ({
    id: `insight:${localDate}`,
    at,
    text: getDailyInsight(localDate, state.insights).text,
  }));
}

function planAdventureReturn({ adventure, pet }) {
  if (!adventure) {
    return [];
  }
  const text = `${pet.name} is back with a story.`;
  return [{ id: `adventure:${adventure.id}`, at: adventure.endsAt, text }];
}

function planWorryReminders({ worries }) {
  return worries.map(({ id, planAt }) => ({
    id: `worry:${id}`,
    at: planAt,
    text: 'It’s time for the small step you planned.',
  }));
}

function planGad7Reminders({ gad7Schedule, getUtcOffsetMinutes }) {
  return gad7Schedule
    .filter(({ result }) => result === null)
    .map(({ checkpoint, dueDate }) => ({
      id: `gad7:${checkpoint}`,
      at: resolveLocalTime({ localDate: dueDate, hour: GAD7_HOUR }, getUtcOffsetMinutes).epochMs,
      text: 'Your one-minute check is ready when you are.',
    }));
}

function planPracticeReminders(state) {
  const [hour, minute] = state.settings.practiceNotificationTime.split(':').map(Number);
  return getDailyOccurrences({ hour, minute }, state).map(({ localDate, at }) => ({
    id: `practice:${localDate}`,
    at,
    text: 'A quiet minute to breathe, if you’d like one.',
  }));
}

const PLANNERS = [
  { settingName: 'isInsightNotificationEnabled', planKind: planInsights },
  { settingName: 'isAdventureNotificationEnabled', planKind: planAdventureReturn },
  { settingName: 'isWorryNotificationEnabled', planKind: planWorryReminders },
  { settingName: 'isGad7NotificationEnabled', planKind: planGad7Reminders },
  {
    settingName: 'isPracticeNotificationEnabled',
    planKind: planPracticeReminders,
    isActiveWhilePaused: true,
  },
];

/**
 * Returns the notifications that should be pending, soonest first. `state` is { settings, profile,
 * pet, adventure, worries, gad7Schedule, insights, timestamp, getUtcOffsetMinutes }. A notification
 * stays in the result for DELIVERY_WINDOW_MS after its time, so that a delayed one is not canceled.
 */
export function planNotifications(state) {
  const { settings, profile, timestamp } = state;
  if (!profile) {
    return [];
  }
  return PLANNERS.filter(({ settingName }) => settings[settingName])
    .filter(({ isActiveWhilePaused }) => isActiveWhilePaused || !profile.isPaused)
    .flatMap(({ planKind }) => planKind(state))
    .filter(({ at }) => at > timestamp.epochMs - DELIVERY_WINDOW_MS)
    .sort((first, second) => first.at - second.at)
    .slice(0, MAXIMUM_NOTIFICATION_COUNT);
}

function subtractNotifications(notifications, excludedNotifications) {
  return notifications.filter(
    ({ id, at, text }) =>
      !excludedNotifications.some(
        (excluded) => excluded.id === id && excluded.at === at && excluded.text === text,
      ),
  );
}

/** A notification whose `at` or `text` changed is both obsolete and missing. */
export function diffNotifications({ plannedNotifications, scheduledNotifications, epochMs }) {
  return {
    obsoleteNotifications: subtractNotifications(scheduledNotifications, plannedNotifications),
    missingNotifications: subtractNotifications(
      plannedNotifications.filter(({ at }) => at >= epochMs + MINIMUM_LEAD_TIME_MS),
      scheduledNotifications,
    ),
  };
}

export function parseNotificationId(notificationId) {
  const [kind, key] = notificationId.split(':');
  return { kind, key };
}
