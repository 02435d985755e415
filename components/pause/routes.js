import { PauseScreen } from './PauseScreen.js';

export const PAUSE_ROUTES = [
  { name: 'Pause', component: PauseScreen, options: { animation: 'fade' } },
];
