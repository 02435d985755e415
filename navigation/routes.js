import { ACCOUNT_ROUTES } from '../components/account/routes.js';
import { BREATHING_ROUTES } from '../components/breathing/routes.js';
import { COMPANION_ROUTES } from '../components/companion/routes.js';
import { CRISIS_ROUTES } from '../components/crisis/routes.js';
import { DATA_ROUTES } from '../components/data/routes.js';
import { GAD7_ROUTES } from '../components/gad7/routes.js';
import { HOME_ROUTES } from '../components/home/routes.js';
import { LEARN_ROUTES } from '../components/learn/routes.js';
import { LEGAL_ROUTES } from '../components/legal/routes.js';
import { NOTIFICATIONS_ROUTES } from '../components/notifications/routes.js';
import { ONBOARDING_ROUTES } from '../components/onboarding/routes.js';
import { PAUSE_ROUTES } from '../components/pause/routes.js';
import { PAYWALL_ROUTES } from '../components/paywall/routes.js';
import { PET_ROUTES } from '../components/pet/routes.js';
import { PROGRESS_ROUTES } from '../components/progress/routes.js';
import { SETTINGS_ROUTES } from '../components/settings/routes.js';
import { SHOP_ROUTES } from '../components/shop/routes.js';
import { SLEEP_ROUTES } from '../components/sleep/routes.js';
import { SUMMARY_ROUTES } from '../components/summary/routes.js';
import { TOOLS_ROUTES } from '../components/tools/routes.js';
import { ConfirmationSheet } from '../components/confirmation/ConfirmationSheet.js';
import { TabNavigator } from './TabNavigator.js';

// A route is { name, getComponent, isSheet, options }. getComponent defers loading a screen's modules
// until it opens. The first route of a mode is its initial screen.

const SHARED_ROUTES = [
  { name: 'Confirmation', getComponent: () => ConfirmationSheet, isSheet: true },
  ...CRISIS_ROUTES,
  ...DATA_ROUTES,
  ...LEGAL_ROUTES,
];

export const ROUTES_BY_MODE = {
  onboarding: [...ONBOARDING_ROUTES, ...SHARED_ROUTES],
  paused: PAUSE_ROUTES,
  main: [
    { name: 'Tabs', getComponent: () => TabNavigator },
    ...HOME_ROUTES,
    ...PET_ROUTES,
    ...SHOP_ROUTES,
    ...GAD7_ROUTES,
    ...PROGRESS_ROUTES,
    ...SUMMARY_ROUTES,
    ...TOOLS_ROUTES,
    ...LEARN_ROUTES,
    ...BREATHING_ROUTES,
    ...SLEEP_ROUTES,
    ...COMPANION_ROUTES,
    ...ACCOUNT_ROUTES,
    ...PAYWALL_ROUTES,
    ...NOTIFICATIONS_ROUTES,
    ...SETTINGS_ROUTES,
    ...SHARED_ROUTES,
  ],
};
