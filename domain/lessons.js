import TRACKS from '../content/tracks.json' with { type: 'json' };
import { isLocked } from './access.js';

const WORDS_PER_MINUTE = 150;

export function getSectionTracks(sectionId) {
  return TRACKS.filter((track) => track.sectionId === sectionId);
}

/** The tracks of the DBT program, in program order. */
export const PROGRAM_TRACKS = getSectionTracks('dbt');

export function getTrack(trackId) {
  return TRACKS.find((track) => track.id === trackId);
}

/** Returns the 1-based position of a track in the DBT program, or null for any other track. */
export function getProgramPartNumber(trackId) {
  const index = PROGRAM_TRACKS.findIndex((track) => track.id === trackId);
  return index === -1 ? null : index + 1;
}

export function getTrackLessons(lessons, trackId) {
  return lessons
    .filter((lesson) => lesson.trackId === trackId)
    .sort((first, second) => first.order - second.order);
}

export function countProgress(lessons, completedIds) {
  const completedLessons = lessons.filter((lesson) => completedIds.includes(lesson.id));
  return { completedCount: completedLessons.length, lessonCount: lessons.length };
}

/** Returns the following lesson of the track or of the DBT program, or null after the last one. */
export function getNextLesson(lessons, { id, trackId }) {
  const tracks = getProgramPartNumber(trackId) ? PROGRAM_TRACKS : [getTrack(trackId)];
  const sequence = tracks.flatMap((track) => getTrackLessons(lessons, track.id));
  return sequence[sequence.findIndex((lesson) => lesson.id === id) + 1] ?? null;
}

/**
 * Returns an unlocked lesson: the first unread one of the most recently read track that has one,
 * then of any track, and otherwise the least recently read. completedIds is ordered newest first.
 */
export function getSuggestedLesson({ lessons, completedIds, hasPremium }) {
  const unlockedLessons = lessons.filter((lesson) => !isLocked(lesson, { hasPremium }));
  const completedLessons = completedIds
    .map((lessonId) => unlockedLessons.find((lesson) => lesson.id === lessonId))
    .filter(Boolean);
  const trackIds = new Set([
    ...completedLessons.flatMap((lesson) => getContinuationTrackIds(lesson.trackId)),
    ...TRACKS.map((track) => track.id),
  ]);
  const unreadLesson = [...trackIds]
    .flatMap((trackId) => getTrackLessons(unlockedLessons, trackId))
    .find((lesson) => !completedIds.includes(lesson.id));
  return unreadLesson ?? completedLessons.at(-1);
}

/** Returns trackId and, for a track of the DBT program, the ids of the parts after it. */
function getContinuationTrackIds(trackId) {
  const partNumber = getProgramPartNumber(trackId);
  return partNumber ? PROGRAM_TRACKS.slice(partNumber - 1).map((track) => track.id) : [trackId];
}

/** Returns the title, each block or step, the key idea and the exercise as one string. */
export function getLessonText({ title, body, keyIdea, exercise }) {
  const bodyTexts = body.flatMap((block) => block.items ?? block.text);
  return [title, ...bodyTexts, keyIdea, exercise.text].join(' ');
}

export function countLessonWords(lesson) {
  return getLessonText(lesson).split(/\s+/).length;
}

export function getReadingMinutes(lesson) {
  return Math.ceil(countLessonWords(lesson) / WORDS_PER_MINUTE);
}
