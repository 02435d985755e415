import { clock as systemClock } from '../services/clock.js';
import { createEmitter } from './createEmitter.js';

const formattersByZone = {};

function getZoneOffsetMinutes(timeZone, epochMs) {
  formattersByZone[timeZone] ??= new Intl.DateTimeFormat('en-US', {
    timeZone,
    timeZoneName: 'longOffset',
  });
  // Formats as, for example, '1/8/2027, GMT-05:00', or '1/8/2027, GMT' at offset 0.
  const text = formattersByZone[timeZone].format(epochMs);
  const [, sign, hours = 0, minutes = 0] = text.match(/GMT(?:([+-])(\d\d):(\d\d))?/);
  return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
}

/** A running clock that can be moved. `now` is an ISO string; timeZone defaults to the device's. */
export function createFakeClock({ now, timeZone: initialTimeZone } = {}) {
  const adjustments = createEmitter();
  let offsetMs = now ? Date.parse(now) - Date.now() : 0;
  let timeZone = initialTimeZone;

  function getUtcOffsetMinutes(epochMs) {
    return timeZone
      ? getZoneOffsetMinutes(timeZone, epochMs)
      : systemClock.getUtcOffsetMinutes(epochMs);
  }

  function setOffsetMs(nextOffsetMs) {
    offsetMs = nextOffsetMs;
    adjustments.emitEvent();
  }

  return {
    getUtcOffsetMinutes,
    getMonotonicMs: systemClock.getMonotonicMs,
    subscribeToAdjustments: adjustments.addListener,
    getTimestamp() {
      const epochMs = Date.now() + offsetMs;
      return { epochMs, utcOffsetMinutes: getUtcOffsetMinutes(epochMs) };
    },

    getOffsetMs: () => offsetMs,
    advanceTime: (durationMs) => setOffsetMs(offsetMs + durationMs),
    setTime: (isoTime) => setOffsetMs(Date.parse(isoTime) - Date.now()),
    setTimeZone(nextTimeZone) {
      timeZone = nextTimeZone;
      adjustments.emitEvent();
    },
  };
}
