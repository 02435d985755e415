import {
  CHANNEL_COUNT,
  createSilentLoop,
  LOOP_DURATION_SEC,
  LOOP_FRAME_COUNT,
  SAMPLE_RATE,
} from './loopFormat.js';

// An exponential decay falls by 61 dB in 7 time constants.
const DECAY_TIME_CONSTANT_COUNT = 7;

/** Three pole-zero pairs that tilt white noise by −3 dB per octave. */
export const PINK_FILTER = [
  'biquad=b0=1:b1=-0.98444:a0=1:a1=-0.99573',
  'biquad=b0=1:b1=-0.83392:a0=1:a1=-0.94791',
  'biquad=b0=1:b1=-0.07568:a0=1:a1=-0.53568',
].join(',');

/** One pole that tilts white noise by −6 dB per octave. */
export const BROWN_FILTER = 'lowpass=f=60:poles=1,highpass=f=45';

export function createWhiteNoise(random) {
  return createSilentLoop().map(() => random.getNumber(-1, 1));
}

export function calculateSine(frequencyHz, timeSec) {
  return Math.sin(2 * Math.PI * frequencyHz * timeSec);
}

/** A low-frequency oscillator from 0 to 1. An integer cyclesPerLoop keeps it continuous at the seam. */
export function calculateLfo(cyclesPerLoop, timeSec) {
  return (1 + calculateSine(cyclesPerLoop / LOOP_DURATION_SEC, timeSec)) / 2;
}

/** Returns the mono samples of getSample(timeSec) over durationSec. */
export function createWaveform(durationSec, getSample) {
  const samples = new Float32Array(Math.round(durationSec * SAMPLE_RATE));
  return samples.map((_, index) => getSample(index / SAMPLE_RATE));
}

/** Like createWaveform, under a linear attack and an exponential decay with time constant decaySec. */
export function createDecayingWaveform({ amplitude, attackSec, decaySec }, getSample) {
  return createWaveform(decaySec * DECAY_TIME_CONSTANT_COUNT, (timeSec) => {
    const envelope = Math.min(1, timeSec / attackSec) * Math.exp(-timeSec / decaySec);
    return amplitude * envelope * getSample(timeSec);
  });
}

/**
 * Mixes `events`, an array of { waveform, startSec, pan }, into a loop. `pan` is 0 for left and 1
 * for right. A waveform that passes the end of the loop continues at its start.
 */
export function mixEvents(events) {
  const loop = createSilentLoop();
  for (const { waveform, startSec, pan } of events) {
    const startFrameIndex = Math.round(startSec * SAMPLE_RATE);
    const leftGain = Math.sqrt(1 - pan);
    const rightGain = Math.sqrt(pan);
    waveform.forEach((sample, frameOffset) => {
      const leftIndex = ((startFrameIndex + frameOffset) % LOOP_FRAME_COUNT) * CHANNEL_COUNT;
      loop[leftIndex] += sample * leftGain;
      loop[leftIndex + 1] += sample * rightGain;
    });
  }
  return loop;
}

/** Mixes results of createEventWaveform(random) at uniformly random times and pans. */
export function mixRandomEvents(random, { eventsPerSec, createEventWaveform }) {
  const events = Array.from({ length: eventsPerSec * LOOP_DURATION_SEC }, () => ({
    waveform: createEventWaveform(random),
    startSec: random.getNumber(0, LOOP_DURATION_SEC),
    pan: random.getNumber(0.05, 0.95),
  }));
  return mixEvents(events);
}

/** A noise burst of a few milliseconds. Squaring the amplitude makes most bursts quiet. */
export function createNoiseBurst(random) {
  const envelope = {
    amplitude: random.getNumber(0.2, 1) ** 2,
    attackSec: 0.0003,
    decaySec: random.getNumber(0.0006, 0.003),
  };
  return createDecayingWaveform(envelope, () => random.getNumber(-1, 1));
}
