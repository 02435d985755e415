import { CrisisCountryScreen } from './CrisisCountryScreen.js';
import { CrisisScreen } from './CrisisScreen.js';

export const CRISIS_ROUTES = [
  { name: 'Crisis', getComponent: () => CrisisScreen },
  { name: 'CrisisCountry', getComponent: () => CrisisCountryScreen },
];
