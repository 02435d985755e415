import skills from '../../../content/sosSkills.json' with { type: 'json' };
import { readClip, writeSequentialTrack } from '../assembly.js';
import { synthesizeSentences } from '../synthesis.js';

const SENTENCE_PAUSE_MS = 1000;

export function renderTracks(ids) {
  const steps = Object.values(skills)
    .flat()
    .filter((step) => step.speech);
  for (const { id, speech } of steps.filter((step) => ids.length === 0 || ids.includes(step.id))) {
    writeSequentialTrack({
      segments: synthesizeSentences(speech).map((wavPath) => ({
        clip: readClip(wavPath),
        pauseMs: SENTENCE_PAUSE_MS,
      })),
      outputPath: `assets/audio/voice/${id}.m4a`,
    });
  }
}
