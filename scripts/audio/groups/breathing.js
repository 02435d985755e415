import definitions from '../../../content/breathingCues.json' with { type: 'json' };
import { sumPhaseDurations } from '../../../domain/breathing.js';
import { getCueSheet, getPhaseCue } from '../../../domain/cueSheets.js';
import { readClip, writeTimedTrack } from '../assembly.js';
import { synthesizeSentences } from '../synthesis.js';

function listCycleCues(cueSheet, cycleIndex) {
  const { pattern, cycleDurationMs } = cueSheet;
  return pattern.map((phase, phaseIndex) => ({
    startMs: cycleIndex * cycleDurationMs + sumPhaseDurations(pattern.slice(0, phaseIndex)),
    text: getPhaseCue(cueSheet, { cycleIndex, phaseIndex }),
  }));
}

function renderTrack(cueSheetId) {
  const cueSheet = getCueSheet(cueSheetId);
  const phaseCues = Array.from({ length: cueSheet.cycleCount }, (_, cycleIndex) =>
    listCycleCues(cueSheet, cycleIndex),
  );
  const cues = [...phaseCues.flat(), ...cueSheet.supportCues].sort(
    (first, second) => first.startMs - second.startMs,
  );
  const wavPaths = synthesizeSentences(cues.map(({ text }) => text));
  writeTimedTrack({
    cues: cues.map(({ startMs }, index) => ({ startMs, clip: readClip(wavPaths[index]) })),
    durationMs: cueSheet.durationMs,
    outputPath: `assets/audio/voice/${cueSheetId}.m4a`,
  });
}

export function renderTracks(ids) {
  (ids.length > 0 ? ids : Object.keys(definitions)).forEach(renderTrack);
}
