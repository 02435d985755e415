import { LessonScreen } from './LessonScreen.js';
import { LessonSearchScreen } from './LessonSearchScreen.js';
import { TrackScreen } from './TrackScreen.js';

export const LEARN_ROUTES = [
  { name: 'Track', component: TrackScreen },
  { name: 'Lesson', component: LessonScreen },
  { name: 'LessonSearch', component: LessonSearchScreen },
];
