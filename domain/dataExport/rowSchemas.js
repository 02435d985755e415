import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import * as v from 'valibot';
import { ADVENTURE_COIN_RANGE } from '../adventures.js';
import { BREEDS } from '../breeds.js';
import { chatMessageSchema } from '../companion.js';
import { DECOR_ITEMS } from '../decor.js';
import { calculateGad7Score, gad7AnswersSchema } from '../gad7.js';
import { GOAL_KINDS, MAXIMUM_ENERGY } from '../goals.js';
import { journalEntrySchema } from '../journal.js';
import { moodCheckInSchema } from '../mood.js';
import { getPetNameError } from '../petName.js';
import { getReflectionError } from '../reflections.js';
import { safetyPlanItemSchema } from '../safetyPlan.js';
import { SOS_TOOLS } from '../sos.js';
import { thoughtRecordSchema } from '../thoughtRecord.js';
import { worrySchema } from '../worry.js';
import { draftSchema } from './drafts.js';

// Each schema describes a row as SQLite stores it. A lesson, story, quest or decor id need not be
// in a catalog: content differs between versions, and every reader tolerates an unknown id.

// A later instant can have a five-digit year, which is not a valid local date.
const MAXIMUM_EPOCH_MS = Date.UTC(9999, 0, 1);
const MAXIMUM_UTC_OFFSET_MINUTES = 18 * 60;
const MAXIMUM_COUNT = 1_000_000_000;
const MAXIMUM_ID_LENGTH = 200;

function createIntegerSchema(minimum, maximum) {
  return v.pipe(v.number(), v.integer(), v.minValue(minimum), v.maxValue(maximum));
}

function createJsonTextSchema(valueSchema) {
  return v.pipe(v.string(), v.parseJson(), valueSchema, v.stringifyJson());
}

function createFormTextSchema(getError) {
  return v.pipe(
    v.string(),
    v.trim(),
    v.check((text) => getError(text) === null),
  );
}

const idSchema = v.pipe(v.string(), v.nonEmpty(), v.maxLength(MAXIMUM_ID_LENGTH));
const countSchema = createIntegerSchema(0, MAXIMUM_COUNT);
const flagSchema = v.picklist([0, 1]);
const epochMsSchema = createIntegerSchema(0, MAXIMUM_EPOCH_MS);
const utcOffsetSchema = createIntegerSchema(
  -MAXIMUM_UTC_OFFSET_MINUTES,
  MAXIMUM_UTC_OFFSET_MINUTES,
);
const localDateSchema = v.pipe(
  v.string(),
  v.isoDate(),
  v.check((localDate) => isValid(parseISO(localDate))),
);

const ENTRY_COLUMNS = {
  id: idSchema,
  createdAt: epochMsSchema,
  utcOffsetMinutes: utcOffsetSchema,
  updatedAt: epochMsSchema,
};

export const timestampSchema = v.object({
  epochMs: epochMsSchema,
  utcOffsetMinutes: utcOffsetSchema,
});

export const profileRowSchema = v.object({
  id: idSchema,
  onboardedAt: epochMsSchema,
  utcOffsetMinutes: utcOffsetSchema,
  pausedAt: v.nullable(epochMsSchema),
  pausedDay: v.nullable(localDateSchema),
  streakCount: countSchema,
  streakLastDay: v.nullable(localDateSchema),
  streakProtectedDay: v.nullable(localDateSchema),
  coins: countSchema,
  weekPlanClaimedAt: v.nullable(epochMsSchema),
  updatedAt: epochMsSchema,
});

export const petRowSchema = v.object({
  id: idSchema,
  breed: v.picklist(BREEDS),
  name: createFormTextSchema(getPetNameError),
  energy: createIntegerSchema(0, MAXIMUM_ENERGY),
  updatedAt: epochMsSchema,
});

export const sosSessionRowSchema = v.object({
  id: idSchema,
  startedAt: epochMsSchema,
  utcOffsetMinutes: utcOffsetSchema,
  endedAt: v.nullable(epochMsSchema),
  tool: v.picklist(SOS_TOOLS),
  outcome: v.picklist(['yes', 'little', 'no', 'skipped']),
});

export const gad7ResultRowSchema = v.pipe(
  v.object({
    id: idSchema,
    takenAt: epochMsSchema,
    utcOffsetMinutes: utcOffsetSchema,
    checkpoint: v.picklist(['day1', 'day7', 'day30', 'extra']),
    answers: createJsonTextSchema(gad7AnswersSchema),
    total: v.number(),
  }),
  v.forward(
    v.check(({ answers, total }) => total === calculateGad7Score(JSON.parse(answers))),
    ['total'],
  ),
);

export const moodCheckInRowSchema = v.object({
  ...ENTRY_COLUMNS,
  ...moodCheckInSchema.entries,
  localDate: localDateSchema,
  tags: createJsonTextSchema(
    v.pipe(
      moodCheckInSchema.entries.tags,
      v.transform((tags) => [...new Set(tags)]),
    ),
  ),
});

export const journalEntryRowSchema = v.object({ ...ENTRY_COLUMNS, ...journalEntrySchema.entries });

export const thoughtRecordRowSchema = v.object({
  ...ENTRY_COLUMNS,
  ...thoughtRecordSchema.entries,
});

export const worryRowSchema = v.object({
  ...ENTRY_COLUMNS,
  ...worrySchema.entries,
  isActionable: flagSchema,
  planAt: v.nullable(epochMsSchema),
  isReminderEnabled: flagSchema,
  status: v.picklist(['open', 'done', 'let_go']),
});

export const safetyPlanRowSchema = v.variant(
  'section',
  safetyPlanItemSchema.options.map((itemSchema) =>
    v.object({ ...ENTRY_COLUMNS, phoneNumber: v.null(), ...itemSchema.entries }),
  ),
);

export const draftRowSchema = v.object({ key: idSchema, json: createJsonTextSchema(draftSchema) });

export const goalReflectionRowSchema = v.object({
  id: idSchema,
  createdAt: epochMsSchema,
  utcOffsetMinutes: utcOffsetSchema,
  day: localDateSchema,
  kind: v.picklist(GOAL_KINDS),
  text: createFormTextSchema(getReflectionError),
});

export const lessonProgressRowSchema = v.object({
  lessonId: idSchema,
  completedAt: epochMsSchema,
  utcOffsetMinutes: utcOffsetSchema,
  updatedAt: epochMsSchema,
});

export const chatMessageRowSchema = v.object({
  ...chatMessageSchema.entries,
  id: idSchema,
  sentAt: epochMsSchema,
  utcOffsetMinutes: utcOffsetSchema,
  hasCrisisCard: flagSchema,
});

export const companionUsageRowSchema = v.object({
  localDate: localDateSchema,
  messageCount: countSchema,
  updatedAt: epochMsSchema,
});

export const dailyActivityRowSchema = v.object({
  day: localDateSchema,
  kind: v.picklist([...GOAL_KINDS, 'reflection', 'adventure', 'purchase']),
});

export const questRewardRowSchema = v.object({
  id: idSchema,
  questId: idSchema,
  coins: createIntegerSchema(1, MAXIMUM_COUNT),
  claimedAt: v.nullable(epochMsSchema),
  updatedAt: epochMsSchema,
});

export const adventureRowSchema = v.object({
  id: idSchema,
  startedAt: epochMsSchema,
  utcOffsetMinutes: utcOffsetSchema,
  endsAt: epochMsSchema,
  coins: createIntegerSchema(ADVENTURE_COIN_RANGE.minimum, ADVENTURE_COIN_RANGE.maximum),
  storyId: idSchema,
  claimedAt: v.nullable(epochMsSchema),
  updatedAt: epochMsSchema,
});

export const giftClaimRowSchema = v.object({
  day: localDateSchema,
  coins: countSchema,
  decorId: v.nullable(idSchema),
});

export const ownedDecorRowSchema = v.object({ id: idSchema, acquiredAt: epochMsSchema });

export const roomSlotRowSchema = v.object({
  slot: v.picklist(DECOR_ITEMS.map((item) => item.slot)),
  decorId: v.nullable(idSchema),
  updatedAt: epochMsSchema,
});
