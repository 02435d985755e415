import { getReadingMinutes, getTrack } from '../../domain/lessons.js';

const NO_BREAK_SPACE = '\u00A0';

export function formatProgress({ completedCount, lessonCount }) {
  return `${completedCount} of ${lessonCount} lessons`;
}

export function formatLessonPosition({ trackId, order }) {
  return `${getTrack(trackId).title} · lesson ${order}`;
}

/** The details wrap as one unit after a long track title. */
export function formatLessonOverline(lesson) {
  const details = `lesson ${lesson.order} · ${getReadingMinutes(lesson)} min`;
  return `${getTrack(lesson.trackId).title} · ${details.replaceAll(' ', NO_BREAK_SPACE)}`;
}
