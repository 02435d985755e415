import { PauseScreen } from './PauseScreen.js';

export const PAUSE_ROUTES = [
  { name: 'Pause', getComponent: () => PauseScreen, options: { animation: 'fade' } },
];
