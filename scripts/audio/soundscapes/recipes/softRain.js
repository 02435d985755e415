import {
  calculateLfo,
  createNoiseBurst,
  createWhiteNoise,
  mixRandomEvents,
  PINK_FILTER,
} from '../signals.js';

function createDropLayer({ eventsPerSec, frequencyHz, levelDb }) {
  return {
    createSource: (random) =>
      mixRandomEvents(random, { eventsPerSec, createEventWaveform: createNoiseBurst }),
    filters: [`bandpass=f=${frequencyHz}:width=1.6`, 'lowpass=f=7000'],
    levelDb,
  };
}

export const SOFT_RAIN = {
  distantRain: {
    createSource: createWhiteNoise,
    filters: [PINK_FILTER, 'highpass=f=250', 'lowpass=f=6500'],
    getGain: (timeSec) => 1 + 0.12 * calculateLfo(2, timeSec) + 0.08 * calculateLfo(5, timeSec),
    levelDb: 0,
  },
  smallDrops: createDropLayer({ eventsPerSec: 500, frequencyHz: 3800, levelDb: -5 }),
  mediumDrops: createDropLayer({ eventsPerSec: 40, frequencyHz: 1700, levelDb: -6 }),
  largeDrops: createDropLayer({ eventsPerSec: 8, frequencyHz: 750, levelDb: -12 }),
};
