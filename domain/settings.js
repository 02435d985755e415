import * as v from 'valibot';
import { BREEDS } from './breeds.js';

const timeOfDaySchema = v.pipe(v.string(), v.isoTime());

// Each field falls back on its own, so one invalid or missing value does not reset the others.
const settingsSchema = v.object({
  theme: v.fallback(v.picklist(['system', 'light', 'dark']), 'system'),
  breed: v.fallback(v.picklist(BREEDS), 'golden'),
  // null follows the region of the device.
  crisisCountryCode: v.fallback(v.nullable(v.string()), null),
  isSosVoiceEnabled: v.fallback(v.boolean(), true),
  isHapticsEnabled: v.fallback(v.boolean(), true),
  isStreakVisible: v.fallback(v.boolean(), true),
  isInsightNotificationEnabled: v.fallback(v.boolean(), true),
  isAdventureNotificationEnabled: v.fallback(v.boolean(), true),
  isWorryNotificationEnabled: v.fallback(v.boolean(), true),
  isGad7NotificationEnabled: v.fallback(v.boolean(), true),
  isPracticeNotificationEnabled: v.fallback(v.boolean(), false),
  practiceNotificationTime: v.fallback(timeOfDaySchema, '19:00'),
});

export function parseSettings(storedSettings) {
  return v.parse(settingsSchema, storedSettings);
}

export const DEFAULT_SETTINGS = parseSettings({});
