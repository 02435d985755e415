import { ProgressScreen } from './ProgressScreen.js';

export const PROGRESS_ROUTES = [{ name: 'Progress', component: ProgressScreen }];
