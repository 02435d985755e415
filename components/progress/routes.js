import { Gad7DetailScreen } from './Gad7DetailScreen.js';
import { ProgressScreen } from './ProgressScreen.js';
import { SosHistoryScreen } from './SosHistoryScreen.js';

export const PROGRESS_ROUTES = [
  { name: 'Progress', getComponent: () => ProgressScreen },
  { name: 'Gad7Detail', getComponent: () => Gad7DetailScreen },
  { name: 'SosHistory', getComponent: () => SosHistoryScreen },
];
