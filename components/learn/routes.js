import { LessonScreen } from './LessonScreen.js';
import { LessonSearchScreen } from './LessonSearchScreen.js';
import { TrackScreen } from './TrackScreen.js';

export const LEARN_ROUTES = [
  { name: 'Track', getComponent: () => TrackScreen },
  { name: 'Lesson', getComponent: () => LessonScreen },
  { name: 'LessonSearch', getComponent: () => LessonSearchScreen },
];
