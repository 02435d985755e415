import { BROWN_FILTER, calculateLfo, createWhiteNoise, PINK_FILTER } from '../signals.js';

const WAVES_PER_LOOP = 7;

/** From 0 to 1. Phase modulation makes each wave rise faster than it falls and varies the spacing. */
function calculateSwell(timeSec) {
  const shiftedTimeSec = timeSec + 2 * calculateLfo(2, timeSec);
  const skewedTimeSec = shiftedTimeSec + 1.4 * calculateLfo(WAVES_PER_LOOP, shiftedTimeSec);
  const height = 0.8 + 0.2 * calculateLfo(3, timeSec);
  return height * calculateLfo(WAVES_PER_LOOP, skewedTimeSec);
}

export const SLOW_WAVES = {
  swell: {
    createSource: createWhiteNoise,
    filters: [BROWN_FILTER, 'lowpass=f=420'],
    getGain: (timeSec) => 0.4 + calculateSwell(timeSec - 2),
    levelDb: -3,
  },
  surf: {
    createSource: createWhiteNoise,
    filters: [PINK_FILTER, 'highpass=f=280', 'lowpass=f=1700'],
    getGain: (timeSec) => 0.12 + calculateSwell(timeSec - 2.7) ** 2,
    levelDb: 0,
  },
  foam: {
    createSource: createWhiteNoise,
    filters: [PINK_FILTER, 'highpass=f=1800', 'lowpass=f=6000'],
    getGain: (timeSec) => 0.05 + calculateSwell(timeSec - 3.9) ** 2,
    levelDb: -7,
  },
};
