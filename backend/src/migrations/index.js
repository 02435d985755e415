import * as accounts from './001-accounts.js';
import * as limits from './002-limits.js';
import * as entitlements from './003-entitlements.js';

export const MIGRATIONS = {
  '001-accounts': accounts,
  '002-limits': limits,
  '003-entitlements': entitlements,
};
