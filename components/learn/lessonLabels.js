import { getTrack } from '../../domain/lessons.js';

export function formatProgress({ completedCount, lessonCount }) {
  return `${completedCount} of ${lessonCount} lessons`;
}

export function formatLessonPosition({ trackId, order }) {
  return `${getTrack(trackId).title} · lesson ${order}`;
}
