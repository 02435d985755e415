import { PaywallScreen } from './PaywallScreen.js';

export const PAYWALL_ROUTES = [{ name: 'Paywall', getComponent: () => PaywallScreen }];
