import { LOOP_DURATION_SEC } from '../loopFormat.js';
import {
  BROWN_FILTER,
  calculateLfo,
  createNoiseBurst,
  createWhiteNoise,
  mixEvents,
  mixRandomEvents,
  PINK_FILTER,
} from '../signals.js';

const CRACKLE_CLUSTER_COUNT = 150;

function calculateFlicker(timeSec) {
  return (
    1 +
    0.5 * calculateLfo(11, timeSec) * calculateLfo(47, timeSec) +
    0.3 * calculateLfo(29, timeSec) * calculateLfo(173, timeSec)
  );
}

function createCrackleCluster(random) {
  const startSec = random.getNumber(0, LOOP_DURATION_SEC);
  const pan = random.getNumber(0.2, 0.8);
  const burstCount = Math.floor(random.getNumber(2, 8));
  return Array.from({ length: burstCount }, () => ({
    waveform: createNoiseBurst(random),
    startSec: startSec + random.getNumber(0, 0.18),
    pan,
  }));
}

function mixCrackles(random) {
  const clusters = Array.from({ length: CRACKLE_CLUSTER_COUNT }, () =>
    createCrackleCluster(random),
  );
  return mixEvents(clusters.flat());
}

export const FIRESIDE = {
  flames: {
    createSource: createWhiteNoise,
    filters: [BROWN_FILTER, 'lowpass=f=380'],
    getGain: calculateFlicker,
    levelDb: 0,
  },
  hiss: {
    createSource: createWhiteNoise,
    filters: [PINK_FILTER, 'highpass=f=1200', 'lowpass=f=6000'],
    getGain: (timeSec) => calculateFlicker(timeSec) ** 2,
    levelDb: -19,
  },
  embers: {
    createSource: (random) =>
      mixRandomEvents(random, { eventsPerSec: 30, createEventWaveform: createNoiseBurst }),
    filters: ['highpass=f=3500', 'lowpass=f=8000'],
    levelDb: -16,
  },
  crackles: {
    createSource: mixCrackles,
    filters: ['bandpass=f=2100:width=0.9', 'lowpass=f=7000'],
    levelDb: -8,
  },
  pops: {
    createSource: (random) =>
      mixRandomEvents(random, { eventsPerSec: 1.5, createEventWaveform: createNoiseBurst }),
    filters: ['bandpass=f=680:width=3'],
    levelDb: -17,
  },
};
