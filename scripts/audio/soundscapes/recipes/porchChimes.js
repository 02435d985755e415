import { LOOP_DURATION_SEC } from '../loopFormat.js';
import {
  calculateLfo,
  calculateSine,
  createDecayingWaveform,
  createWhiteNoise,
  mixEvents,
  PINK_FILTER,
} from '../signals.js';

// A pentatonic scale has no semitones, so overlapping notes stay consonant.
const NOTE_FREQUENCIES_HZ = [261.63, 293.66, 349.23, 392, 440, 523.25, 587.33];
const GUSTS_PER_LOOP = 7;
const STRIKES_PER_GUST = 5;
const STRIKE_INTERVAL_SEC = 1.3;

/** The first three modes of a free tube, with a detuned fundamental that produces slow beating. */
function calculateTubeSample(frequencyHz, timeSec) {
  return (
    calculateSine(frequencyHz, timeSec) +
    0.25 * calculateSine(frequencyHz + 1.1, timeSec) +
    0.35 * Math.exp(-timeSec) * calculateSine(2.756 * frequencyHz, timeSec) +
    0.1 * Math.exp(-3 * timeSec) * calculateSine(5.404 * frequencyHz, timeSec)
  );
}

function createStrike(random) {
  const noteIndex = Math.floor(random.getNumber(0, NOTE_FREQUENCIES_HZ.length));
  const envelope = { amplitude: random.getNumber(0.5, 1), attackSec: 0.012, decaySec: 2.2 };
  return createDecayingWaveform(envelope, (timeSec) =>
    calculateTubeSample(NOTE_FREQUENCIES_HZ[noteIndex], timeSec),
  );
}

function createGustEvents(random, gustIndex) {
  const gustStartSec = (gustIndex * LOOP_DURATION_SEC) / GUSTS_PER_LOOP;
  return Array.from({ length: STRIKES_PER_GUST }, (_, strikeIndex) => ({
    waveform: createStrike(random),
    startSec: gustStartSec + (strikeIndex + random.getNumber(0.1, 1)) * STRIKE_INTERVAL_SEC,
    pan: random.getNumber(0.2, 0.8),
  }));
}

function mixChimes(random) {
  const gusts = Array.from({ length: GUSTS_PER_LOOP }, (_, index) =>
    createGustEvents(random, index),
  );
  return mixEvents(gusts.flat());
}

export const PORCH_CHIMES = {
  chimes: { createSource: mixChimes, filters: ['lowpass=f=3000'], levelDb: 0 },
  breeze: {
    createSource: createWhiteNoise,
    filters: [PINK_FILTER, 'highpass=f=120', 'lowpass=f=1400'],
    getGain: (timeSec) => 1 + calculateLfo(GUSTS_PER_LOOP, timeSec),
    levelDb: -15,
  },
};
