import { AccountScreen } from './AccountScreen.js';

export const ACCOUNT_ROUTES = [{ name: 'Account', getComponent: () => AccountScreen }];
