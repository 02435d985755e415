import { DeletionFailureSheet } from './DeletionFailureSheet.js';
import { ImportScreen } from './ImportScreen.js';

export const DATA_ROUTES = [
  { name: 'Import', component: ImportScreen },
  { name: 'DeletionFailure', component: DeletionFailureSheet, isSheet: true },
];
