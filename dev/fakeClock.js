import { createTimestamp } from '../utils/dates.js';
import { createEmitter } from '../utils/emitter.js';
import { getZoneOffsetMinutes } from '../utils/timeZones.js';

/** A running clock that can be moved. `now` is an ISO string; timeZone defaults to the device's. */
export function createFakeClock({ now, timeZone: initialTimeZone } = {}) {
  const adjustments = createEmitter();
  let offsetMs = now ? Date.parse(now) - Date.now() : 0;
  let timeZone = initialTimeZone;

  const getUtcOffsetMinutes = (epochMs) => getZoneOffsetMinutes(timeZone, epochMs);

  function setOffsetMs(nextOffsetMs) {
    offsetMs = nextOffsetMs;
    adjustments.emitEvent();
  }

  return {
    getUtcOffsetMinutes,
    getMonotonicMs: () => performance.now(),
    subscribeToAdjustments: adjustments.addListener,
    getTimestamp() {
      const epochMs = Date.now() + offsetMs;
      return createTimestamp(epochMs, getUtcOffsetMinutes);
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
