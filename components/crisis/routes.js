import { CrisisCountryScreen } from './CrisisCountryScreen.js';
import { CrisisScreen } from './CrisisScreen.js';

export const CRISIS_ROUTES = [
  { name: 'Crisis', component: CrisisScreen },
  { name: 'CrisisCountry', component: CrisisCountryScreen },
];
