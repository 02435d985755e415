import {
  calculateLfo,
  calculateSine,
  createDecayingWaveform,
  createWhiteNoise,
  mixRandomEvents,
  PINK_FILTER,
} from '../signals.js';

/** A bubble resonates as a damped sine that rises in pitch. Higher pitches decay faster. */
function createBubble(random, frequencyHz) {
  const decaySec = random.getNumber(5, 11) / frequencyHz;
  const envelope = { amplitude: random.getNumber(0.3, 1) ** 3, attackSec: 0.001, decaySec };
  const riseRatio = random.getNumber(0.01, 0.06);
  return createDecayingWaveform(envelope, (timeSec) =>
    calculateSine(frequencyHz * (1 + (riseRatio * timeSec) / decaySec), timeSec),
  );
}

function createBubbleLayer({ eventsPerSec, minimumHz, maximumHz, levelDb }) {
  const createEventWaveform = (random) =>
    createBubble(random, random.getNumber(minimumHz, maximumHz));
  return {
    createSource: (random) => mixRandomEvents(random, { eventsPerSec, createEventWaveform }),
    filters: ['aecho=delays=23|41:decays=0.25|0.15', 'lowpass=f=6000'],
    getGain: (timeSec) => 1 + 0.5 * calculateLfo(37, timeSec) * calculateLfo(101, timeSec),
    levelDb,
  };
}

export const MOUNTAIN_STREAM = {
  current: {
    createSource: createWhiteNoise,
    filters: [PINK_FILTER, 'highpass=f=160', 'lowpass=f=2600'],
    levelDb: -5,
  },
  largeBubbles: createBubbleLayer({
    eventsPerSec: 22,
    minimumHz: 280,
    maximumHz: 620,
    levelDb: -4,
  }),
  mediumBubbles: createBubbleLayer({
    eventsPerSec: 110,
    minimumHz: 600,
    maximumHz: 1500,
    levelDb: 0,
  }),
  smallBubbles: createBubbleLayer({
    eventsPerSec: 260,
    minimumHz: 1400,
    maximumHz: 4200,
    levelDb: -5,
  }),
};
