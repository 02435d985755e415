import { Gad7DetailScreen } from './Gad7DetailScreen.js';
import { ProgressScreen } from './ProgressScreen.js';
import { SosHistoryScreen } from './SosHistoryScreen.js';

export const PROGRESS_ROUTES = [
  { name: 'Progress', component: ProgressScreen },
  { name: 'Gad7Detail', component: Gad7DetailScreen },
  { name: 'SosHistory', component: SosHistoryScreen },
];
