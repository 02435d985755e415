import { CreditsScreen } from './CreditsScreen.js';
import { DisclaimerScreen } from './DisclaimerScreen.js';
import { LicenseScreen } from './LicenseScreen.js';
import { PrivacyScreen } from './PrivacyScreen.js';
import { TermsScreen } from './TermsScreen.js';

export const LEGAL_ROUTES = [
  { name: 'Disclaimer', getComponent: () => DisclaimerScreen },
  { name: 'Privacy', getComponent: () => PrivacyScreen },
  { name: 'Terms', getComponent: () => TermsScreen },
  { name: 'Credits', getComponent: () => CreditsScreen },
  { name: 'License', getComponent: () => LicenseScreen },
];
