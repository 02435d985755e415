import CUE_DEFINITIONS from '../../../content/breathingCues.json' with { type: 'json' };
import { sumPhaseDurations } from '../../../domain/breathing.js';
import { getCueSheet, getPhaseCue } from '../../../domain/cueSheets.js';
import { addClips, writeTimedTrack } from '../assembly.js';
import { selectItemsByIds } from '../selection.js';

function listCycleCues(cueSheet, cycleIndex) {
  const { pattern, cycleDurationMs } = cueSheet;
  return pattern.map((phase, phaseIndex) => ({
    startMs: cycleIndex * cycleDurationMs + sumPhaseDurations(pattern.slice(0, phaseIndex)),
    text: getPhaseCue(cueSheet, { cycleIndex, phaseIndex }),
  }));
}

function renderTrack(cueSheet) {
  const phaseCues = Array.from({ length: cueSheet.cycleCount }, (_, cycleIndex) =>
    listCycleCues(cueSheet, cycleIndex),
  );
  const cues = [...phaseCues.flat(), ...cueSheet.supportCues].sort(
    (first, second) => first.startMs - second.startMs,
  );
  writeTimedTrack({
    cues: addClips(cues),
    durationMs: cueSheet.durationMs,
    outputPath: `assets/audio/voice/${cueSheet.id}.m4a`,
  });
}

export function renderTracks(ids) {
  selectItemsByIds(Object.keys(CUE_DEFINITIONS).map(getCueSheet), ids).forEach(renderTrack);
}
