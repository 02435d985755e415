import { LOOP_DURATION_SEC } from '../loopFormat.js';
import {
  calculateLfo,
  calculateSine,
  createWaveform,
  createWhiteNoise,
  mixEvents,
  PINK_FILTER,
} from '../signals.js';

const ECHO_FILTER = 'aecho=delays=67|149|263|421:decays=0.3|0.22|0.14|0.07';
const CHIRP_PULSE_SEC = 0.032;
const OWL_CALL_START_TIMES_SEC = [17, 46];
const OWL_NOTES = [
  { offsetSec: 0, durationSec: 0.5 },
  { offsetSec: 0.9, durationSec: 0.3 },
  { offsetSec: 1.35, durationSec: 0.85 },
];

function createChirp({ frequencyHz, pulseCount, amplitude }) {
  return createWaveform(pulseCount * CHIRP_PULSE_SEC, (timeSec) => {
    const envelope = Math.sin((Math.PI * timeSec) / CHIRP_PULSE_SEC) ** 2;
    return amplitude * envelope * calculateSine(frequencyHz, timeSec);
  });
}

function createCricketLayer({ frequencyHz, pulseCount, chirpCount, pan, levelDb }) {
  const intervalSec = LOOP_DURATION_SEC / chirpCount;
  return {
    createSource: (random) =>
      mixEvents(
        Array.from({ length: chirpCount }, (_, index) => ({
          waveform: createChirp({
            frequencyHz: frequencyHz * random.getNumber(0.99, 1.01),
            pulseCount,
            amplitude: random.getNumber(0.7, 1),
          }),
          startSec: (index + random.getNumber(0, 0.15)) * intervalSec,
          pan,
        })),
      ),
    filters: [ECHO_FILTER],
    // The offset by `pan` keeps the crickets from fading in unison.
    getGain: (timeSec) => 0.3 + calculateLfo(2, timeSec + pan * LOOP_DURATION_SEC),
    levelDb,
  };
}

function createOwlNote(durationSec) {
  return createWaveform(durationSec, (timeSec) => {
    const progress = timeSec / durationSec;
    const frequencyHz = 372 - 14 * progress;
    const tone =
      calculateSine(frequencyHz, timeSec) + 0.1 * calculateSine(2 * frequencyHz, timeSec);
    return Math.sin(Math.PI * progress) ** 2 * tone;
  });
}

function mixOwlCalls() {
  const events = OWL_CALL_START_TIMES_SEC.flatMap((callStartSec) =>
    OWL_NOTES.map(({ offsetSec, durationSec }) => ({
      waveform: createOwlNote(durationSec),
      startSec: callStartSec + offsetSec,
      pan: 0.3,
    })),
  );
  return mixEvents(events);
}

export const NIGHT_FOREST = {
  pines: {
    createSource: createWhiteNoise,
    filters: [PINK_FILTER, 'highpass=f=90', 'lowpass=f=800'],
    getGain: (timeSec) => 0.8 + 0.4 * calculateLfo(3, timeSec) * calculateLfo(5, timeSec),
    levelDb: -2,
  },
  distantInsects: {
    createSource: createWhiteNoise,
    filters: ['bandpass=f=4300:width=9', 'bandpass=f=4300:width=9'],
    getGain: (timeSec) => 1 + 0.5 * calculateSine(27, timeSec),
    levelDb: -11,
  },
  leftCricket: createCricketLayer({
    frequencyHz: 2500,
    pulseCount: 5,
    chirpCount: 83,
    pan: 0.15,
    levelDb: -4,
  }),
  centerCricket: createCricketLayer({
    frequencyHz: 3600,
    pulseCount: 3,
    chirpCount: 121,
    pan: 0.5,
    levelDb: -11,
  }),
  rightCricket: createCricketLayer({
    frequencyHz: 2950,
    pulseCount: 4,
    chirpCount: 67,
    pan: 0.85,
    levelDb: -6,
  }),
  owl: { createSource: mixOwlCalls, filters: [ECHO_FILTER], levelDb: -4 },
};
