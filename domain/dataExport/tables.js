import { hasDraftText } from './drafts.js';
import {
  createMaximumRule,
  mergeAdventures,
  mergeDrafts,
  mergeGad7Results,
  mergePet,
  mergeProfile,
  mergeRewards,
  mergeRoomSlots,
  selectNewRows,
  selectNewerRows,
} from './mergeRules.js';
import {
  adventureRowSchema,
  chatMessageRowSchema,
  companionUsageRowSchema,
  dailyActivityRowSchema,
  draftRowSchema,
  gad7ResultRowSchema,
  giftClaimRowSchema,
  goalReflectionRowSchema,
  journalEntryRowSchema,
  lessonProgressRowSchema,
  moodCheckInRowSchema,
  ownedDecorRowSchema,
  petRowSchema,
  profileRowSchema,
  questRewardRowSchema,
  roomSlotRowSchema,
  safetyPlanRowSchema,
  sosSessionRowSchema,
  thoughtRecordRowSchema,
  worryRowSchema,
} from './rowSchemas.js';

/**
 * Every table of the database has either a rowSchema and a merge rule, or an exclusionReason.
 * keyColumns defaults to ['id']. Without isRowExported, every row is exported.
 */
export const TABLE_DESCRIPTIONS = {
  profile: { rowSchema: profileRowSchema, mergeRows: mergeProfile },
  pet: { rowSchema: petRowSchema, mergeRows: mergePet },
  sosSessions: { rowSchema: sosSessionRowSchema, mergeRows: createMaximumRule('endedAt') },
  gad7Results: { rowSchema: gad7ResultRowSchema, mergeRows: mergeGad7Results },
  moodCheckIns: { rowSchema: moodCheckInRowSchema, mergeRows: selectNewerRows },
  journalEntries: { rowSchema: journalEntryRowSchema, mergeRows: selectNewerRows },
  thoughtRecords: { rowSchema: thoughtRecordRowSchema, mergeRows: selectNewerRows },
  worries: { rowSchema: worryRowSchema, mergeRows: selectNewerRows },
  safetyPlan: { rowSchema: safetyPlanRowSchema, mergeRows: selectNewerRows },
  goalReflections: { rowSchema: goalReflectionRowSchema, mergeRows: selectNewRows },
  drafts: {
    keyColumns: ['key'],
    isRowExported: hasDraftText,
    rowSchema: draftRowSchema,
    mergeRows: mergeDrafts,
  },
  lessonProgress: {
    keyColumns: ['lessonId'],
    rowSchema: lessonProgressRowSchema,
    mergeRows: selectNewerRows,
  },
  chatMessages: { rowSchema: chatMessageRowSchema, mergeRows: selectNewRows },
  companionUsage: {
    keyColumns: ['localDate'],
    rowSchema: companionUsageRowSchema,
    mergeRows: createMaximumRule('messageCount'),
  },
  dailyActivities: {
    keyColumns: ['day', 'kind'],
    rowSchema: dailyActivityRowSchema,
    mergeRows: selectNewRows,
  },
  questRewards: { rowSchema: questRewardRowSchema, mergeRows: mergeRewards },
  adventures: { rowSchema: adventureRowSchema, mergeRows: mergeAdventures },
  giftClaims: { keyColumns: ['day'], rowSchema: giftClaimRowSchema, mergeRows: selectNewRows },
  ownedDecor: { rowSchema: ownedDecorRowSchema, mergeRows: selectNewRows },
  roomSlots: { keyColumns: ['slot'], rowSchema: roomSlotRowSchema, mergeRows: mergeRoomSlots },

  companionConsents: { exclusionReason: 'Consent is given on each device, never by a file.' },
  entitlements: { exclusionReason: 'Holds purchase tokens, and a file must not grant premium.' },
  contentManifest: { exclusionReason: 'A cache of server content, with no user data.' },
};

export const EXPORTED_TABLES = Object.entries(TABLE_DESCRIPTIONS)
  .filter(([, description]) => !description.exclusionReason)
  .map(([tableName, description]) => ({
    tableName,
    keyColumns: ['id'],
    isRowExported: () => true,
    ...description,
  }));
