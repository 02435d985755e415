import { writeFileSync } from 'node:fs';
import NARRATION_DURATIONS_SEC from '../../../content/narrationDurations.json' with { type: 'json' };
import { BUNDLED_CONTENT } from '../../../domain/bundledContent.js';
import { getMediaFileName } from '../../../domain/media.js';
import { SECOND_MS } from '../../../utils/dates.js';
import { addClips, writeSequentialTrack } from '../assembly.js';
import { selectItemsByIds } from '../selection.js';

const SENTENCE_PAUSE_MS = 550;
const PARAGRAPH_PAUSE_MS = 1300;
const SENTENCE_BOUNDARY = /(?<=[.?!]”?)\s+(?=[A-Z“])/;

const INTRODUCTIONS_BY_BLOCK_TYPE = {
  example: 'Here is an example.',
  caution: 'A word of caution.',
};

function getBlockParagraphs({ type, text, items }) {
  const introduction = INTRODUCTIONS_BY_BLOCK_TYPE[type];
  return items ?? [introduction ? `${introduction} ${text}` : text];
}

/** Returns { text, pauseMs } for each spoken sentence. */
function createScript({ title, body, keyIdea, exercise }) {
  const paragraphs = [
    `${title}.`,
    ...body.flatMap(getBlockParagraphs),
    `Here is the key idea. ${keyIdea}`,
    `Now, something to try. ${exercise.text}`,
  ];
  return paragraphs.flatMap((paragraph) =>
    paragraph.split(SENTENCE_BOUNDARY).map((text, index, sentences) => ({
      text,
      pauseMs: index === sentences.length - 1 ? PARAGRAPH_PAUSE_MS : SENTENCE_PAUSE_MS,
    })),
  );
}

/** Writes the lesson's audio file and returns its duration in ms. */
function renderLesson(lesson) {
  return writeSequentialTrack({
    segments: addClips(createScript(lesson)),
    outputPath: `backend/media/${getMediaFileName(lesson.id)}`,
  });
}

/** Without ids, it renders the first lesson of each track. */
export function renderTracks(ids) {
  const lessons =
    ids.length === 0
      ? BUNDLED_CONTENT.lessons.filter((lesson) => lesson.order === 1)
      : selectItemsByIds(BUNDLED_CONTENT.lessons, ids);
  const durationsSec = { ...NARRATION_DURATIONS_SEC };
  for (const lesson of lessons) {
    durationsSec[lesson.id] = Math.round(renderLesson(lesson) / SECOND_MS);
  }
  writeFileSync('content/narrationDurations.json', `${JSON.stringify(durationsSec, null, 2)}\n`);
}
