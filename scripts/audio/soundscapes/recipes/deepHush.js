import { BROWN_FILTER, createWhiteNoise, PINK_FILTER } from '../signals.js';

export const DEEP_HUSH = {
  bass: { createSource: createWhiteNoise, filters: [BROWN_FILTER, 'lowpass=f=1200'], levelDb: 0 },
  // A phone speaker reproduces little below 300 Hz.
  midrange: {
    createSource: createWhiteNoise,
    filters: [PINK_FILTER, 'highpass=f=220', 'lowpass=f=600'],
    levelDb: -4,
  },
};
