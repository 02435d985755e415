import { BROWN_FILTER, calculateLfo, createWhiteNoise, PINK_FILTER } from '../signals.js';

/** From 0.3 to 1. */
function calculateGust(timeSec) {
  return (
    0.3 +
    0.34 * calculateLfo(5, timeSec - 3) +
    0.26 * calculateLfo(3, timeSec + 2) +
    0.1 * calculateLfo(13, timeSec)
  );
}

/** A higher gustExponent confines the band to stronger gusts, so the pitch rises with the wind. */
function createResonanceLayer({ frequencyHz, gustExponent, levelDb }) {
  const bandFilter = `bandpass=f=${frequencyHz}:width=4`;
  return {
    createSource: createWhiteNoise,
    filters: [bandFilter, bandFilter],
    getGain: (timeSec) => calculateGust(timeSec) ** gustExponent,
    levelDb,
  };
}

export const WINTER_WIND = {
  rumble: {
    createSource: createWhiteNoise,
    filters: [BROWN_FILTER, 'lowpass=f=500'],
    getGain: (timeSec) => 0.5 + calculateGust(timeSec),
    levelDb: -1,
  },
  lowResonance: createResonanceLayer({ frequencyHz: 380, gustExponent: 1, levelDb: 0 }),
  middleResonance: createResonanceLayer({ frequencyHz: 620, gustExponent: 3, levelDb: -2 }),
  highResonance: createResonanceLayer({ frequencyHz: 1000, gustExponent: 5, levelDb: -9 }),
  blowingSnow: {
    createSource: createWhiteNoise,
    filters: [PINK_FILTER, 'highpass=f=1500', 'lowpass=f=4500'],
    getGain: (timeSec) => calculateGust(timeSec - 0.8) ** 3,
    levelDb: -15,
  },
};
