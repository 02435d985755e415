import { CompanionOptionsSheet } from './CompanionOptionsSheet.js';

export const COMPANION_ROUTES = [
  { name: 'CompanionOptions', component: CompanionOptionsSheet, isSheet: true },
];
