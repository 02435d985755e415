import { SummaryScreen } from './SummaryScreen.js';

export const SUMMARY_ROUTES = [{ name: 'Summary', getComponent: () => SummaryScreen }];
