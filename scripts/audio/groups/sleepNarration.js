import { readFileSync } from 'node:fs';
import { SECOND_MS } from '../../../utils/dates.js';
import { sumValues } from '../../../utils/math.js';
import { addClips, sequenceSegments, writeTimedTrack } from '../assembly.js';
import { getSleepAudioPath, selectSleepItems } from '../sleepCatalog.js';

const LEADING_SILENCE_MS = 800;
const MINIMUM_PAUSE_MS = 700;
const PARAGRAPH_PAUSE_RATIO = 2.2;
const LAST_TO_FIRST_PAUSE_RATIO = 2.5;

function readSentences(itemId) {
  const { paragraphs } = JSON.parse(readFileSync(`content/sleepScripts/${itemId}.json`, 'utf8'));
  return paragraphs.flatMap((paragraph) => {
    const texts = paragraph.split(/(?<=\.) /);
    return texts.map((text, index) => ({ text, endsParagraph: index === texts.length - 1 }));
  });
}

/** Divides silenceMs into one pause per sentence. Pauses grow quadratically toward the end. */
function calculatePausesMs(sentences, silenceMs) {
  const weights = sentences.map(({ endsParagraph }, index) => {
    const progress = index / (sentences.length - 1);
    const weight = 1 + (LAST_TO_FIRST_PAUSE_RATIO - 1) * progress ** 2;
    return endsParagraph ? weight * PARAGRAPH_PAUSE_RATIO : weight;
  });
  const totalWeight = sumValues(weights);
  return weights.map((weight) => Math.floor((silenceMs * weight) / totalWeight));
}

/** The pauses fill whatever the speech leaves of item.durationSec, so the catalog stays exact. */
function renderNarration(item) {
  const durationMs = item.durationSec * SECOND_MS;
  const sentences = addClips(readSentences(item.id));
  const speechMs = sumValues(sentences.map(({ clip }) => clip.durationMs));
  const pausesMs = calculatePausesMs(sentences, durationMs - LEADING_SILENCE_MS - speechMs);
  const shortestPauseMs = Math.min(...pausesMs);
  if (shortestPauseMs < MINIMUM_PAUSE_MS) {
    throw new Error(
      `${item.id}: durationSec ${item.durationSec} leaves a ${shortestPauseMs} ms pause, below ${MINIMUM_PAUSE_MS} ms`,
    );
  }

  const segments = sentences.map(({ clip }, index) => ({ clip, pauseMs: pausesMs[index] }));
  const { cues } = sequenceSegments(segments, LEADING_SILENCE_MS);
  writeTimedTrack({ cues, durationMs, outputPath: getSleepAudioPath(item) });
}

export function renderTracks(ids) {
  selectSleepItems({ kinds: ['story', 'bodyscan'], ids }).forEach(renderNarration);
}
