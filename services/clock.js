// getTimezoneOffset is positive west of UTC. Subtraction, unlike negation, never yields -0.
const getUtcOffsetMinutes = (epochMs) => 0 - new Date(epochMs).getTimezoneOffset();

export const clock = {
  getUtcOffsetMinutes,

  getTimestamp() {
    const epochMs = Date.now();
    return { epochMs, utcOffsetMinutes: getUtcOffsetMinutes(epochMs) };
  },

  getMonotonicMs: () => performance.now(),

  // React Native has no event for a change of the system time, so the listener is never called.
  subscribeToAdjustments: () => () => {},
};
