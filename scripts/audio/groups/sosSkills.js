import SOS_SKILLS from '../../../content/sosSkills.json' with { type: 'json' };
import { addClips, writeSequentialTrack } from '../assembly.js';
import { selectItemsByIds } from '../selection.js';

const SENTENCE_PAUSE_MS = 1000;

export function renderTracks(ids) {
  const steps = Object.values(SOS_SKILLS)
    .flat()
    .filter((step) => step.speech);
  for (const { id, speech } of selectItemsByIds(steps, ids)) {
    writeSequentialTrack({
      segments: addClips(speech.map((text) => ({ text, pauseMs: SENTENCE_PAUSE_MS }))),
      outputPath: `assets/audio/voice/${id}.m4a`,
    });
  }
}
