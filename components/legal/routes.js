import { CreditsScreen } from './CreditsScreen.js';
import { DisclaimerScreen } from './DisclaimerScreen.js';
import { LicenseScreen } from './LicenseScreen.js';
import { PrivacyScreen } from './PrivacyScreen.js';
import { TermsScreen } from './TermsScreen.js';

export const LEGAL_ROUTES = [
  { name: 'Disclaimer', component: DisclaimerScreen },
  { name: 'Privacy', component: PrivacyScreen },
  { name: 'Terms', component: TermsScreen },
  { name: 'Credits', component: CreditsScreen },
  { name: 'License', component: LicenseScreen },
];
