import { getCalendars } from 'expo-localization';
import { AppState } from 'react-native';
import { createTimestamp } from '../utils/dates.js';
import { getZoneOffsetMinutes } from '../utils/timeZones.js';

const getDeviceTimeZone = () => getCalendars()[0].timeZone;

export function createClock() {
  const launchTimeZone = getDeviceTimeZone();
  // Hermes keeps the launch time zone for Date, so a later zone has to be applied explicitly.
  let changedTimeZone = null;
  AppState.addEventListener('change', () => {
    const timeZone = getDeviceTimeZone();
    changedTimeZone = timeZone === launchTimeZone ? null : timeZone;
  });

  const getUtcOffsetMinutes = (epochMs) => getZoneOffsetMinutes(changedTimeZone, epochMs);

  return {
    getUtcOffsetMinutes,

    getTimestamp() {
      const epochMs = Date.now();
      return createTimestamp(epochMs, getUtcOffsetMinutes);
    },

    getMonotonicMs: () => performance.now(),

    // React Native has no event for a change of the system time, so the listener is never called.
    subscribeToAdjustments: () => () => {},
  };
}
