import CUE_DEFINITIONS from '../content/breathingCues.json' with { type: 'json' };
import { MINUTE_MS } from '../utils/dates.js';
import { BREATHING_PATTERNS, sumPhaseDurations } from './breathing.js';

// A supportive sentence follows the exhale cue, and has the rest of the cycle.
const SUPPORT_OFFSET_MS = 6000;

/** A cue sheet is the one source of a voice track and of its captions. */
export function getCueSheet(cueSheetId) {
  const {
    pattern: patternName,
    cycleCount,
    phaseCues,
    supportSentences,
  } = CUE_DEFINITIONS[cueSheetId];
  const pattern = BREATHING_PATTERNS[patternName];
  const cycleDurationMs = sumPhaseDurations(pattern);
  return {
    id: cueSheetId,
    pattern,
    phaseCues,
    cycleCount,
    cycleDurationMs,
    durationMs: cycleCount * cycleDurationMs,
    supportCues: supportSentences.map(({ cycleIndex, text }) => ({
      startMs: cycleIndex * cycleDurationMs + SUPPORT_OFFSET_MS,
      text,
    })),
  };
}

/** Returns the sentence spoken at the start of a phase. Each phase rotates through its sentences. */
export function getPhaseCue(cueSheet, { cycleIndex, phaseIndex }) {
  const sentences = cueSheet.phaseCues[phaseIndex];
  return sentences[(cycleIndex % cueSheet.cycleCount) % sentences.length];
}

/** Returns the last supportive sentence spoken by positionMs, or the first one before any is. */
export function getCaption({ supportCues, durationMs }, positionMs) {
  const spokenCues = supportCues.filter(({ startMs }) => startMs <= positionMs % durationMs);
  return (spokenCues.at(-1) ?? supportCues[0]).text;
}

/** Returns the whole cycles that cover minuteCount, or every cycle when minuteCount is undefined. */
export function countExerciseCycles({ cycleCount, cycleDurationMs }, minuteCount) {
  return minuteCount ? Math.ceil((minuteCount * MINUTE_MS) / cycleDurationMs) : cycleCount;
}
