import { CompanionOptionsSheet } from './CompanionOptionsSheet.js';

export const COMPANION_ROUTES = [
  { name: 'CompanionOptions', getComponent: () => CompanionOptionsSheet, isSheet: true },
];
