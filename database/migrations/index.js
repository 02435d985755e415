import * as sosSessions from './001-sos-sessions.js';
import * as drafts from './002-drafts.js';
import * as profile from './003-profile.js';
import * as gad7Results from './004-gad7-results.js';
import * as rewards from './005-rewards.js';
import * as tools from './006-tools.js';
import * as companion from './007-companion.js';
import * as entitlement from './008-entitlement.js';
import * as learn from './009-learn.js';

// Migrations run in name order. A released migration never changes: add a new one.
export const MIGRATIONS = {
  '001-sos-sessions': sosSessions,
  '002-drafts': drafts,
  '003-profile': profile,
  '004-gad7-results': gad7Results,
  '005-rewards': rewards,
  '006-tools': tools,
  '007-companion': companion,
  '008-entitlement': entitlement,
  '009-learn': learn,
};
