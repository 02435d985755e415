import { BUNDLED_CONTENT } from '../../../domain/bundledContent.js';
import { renderRoute } from '../../support/renderRoute.js';

export const getLesson = (lessonId) => BUNDLED_CONTENT.lessons.find(({ id }) => id === lessonId);

export function renderLearnTab(options) {
  return renderRoute({ name: 'Tabs', params: { screen: 'Learn' } }, options);
}

export function renderTrack(trackId, options) {
  return renderRoute({ name: 'Track', params: { trackId } }, options);
}

export function renderLesson(lessonId, options) {
  return renderRoute({ name: 'Lesson', params: { lessonId } }, options);
}
