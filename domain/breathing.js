import { SECOND_MS } from '../utils/dates.js';
import { sumValues } from '../utils/math.js';

const createPhase = (name, secondCount) => ({ name, durationMs: secondCount * SECOND_MS });

export const BREATHING_PATTERNS = {
  paced: [createPhase('inhale', 4), createPhase('exhale', 6)],
  box: [
    createPhase('inhale', 4),
    createPhase('hold', 4),
    createPhase('exhale', 4),
    createPhase('hold', 4),
  ],
  fourSevenEight: [createPhase('inhale', 4), createPhase('hold', 7), createPhase('exhale', 8)],
};

export function sumPhaseDurations(phases) {
  return sumValues(phases.map((phase) => phase.durationMs));
}

/** Returns the phase of the repeating `pattern` that contains positionMs. */
export function getBreathingPhase(pattern, positionMs) {
  const cycleDurationMs = sumPhaseDurations(pattern);
  let elapsedMs = positionMs % cycleDurationMs;
  let phaseIndex = 0;
  while (elapsedMs >= pattern[phaseIndex].durationMs) {
    elapsedMs -= pattern[phaseIndex].durationMs;
    phaseIndex += 1;
  }
  const { name, durationMs } = pattern[phaseIndex];
  return {
    cycleIndex: Math.floor(positionMs / cycleDurationMs),
    phaseIndex,
    name,
    durationMs,
    elapsedMs,
    remainingSeconds: Math.ceil((durationMs - elapsedMs) / SECOND_MS),
  };
}
