import { DeletionFailureSheet } from './DeletionFailureSheet.js';
import { ImportScreen } from './ImportScreen.js';

export const DATA_ROUTES = [
  { name: 'Import', getComponent: () => ImportScreen },
  { name: 'DeletionFailure', getComponent: () => DeletionFailureSheet, isSheet: true },
];
