import * as v from 'valibot';
import { moodCheckInSchema } from '../mood.js';
import { thoughtRecordSchema } from '../thoughtRecord.js';
import { worrySchema } from '../worry.js';

// These have no length limit, because a draft can hold more text than its form accepts.
const TEXT_FIELD_NAMES = [
  'title',
  'body',
  'note',
  'tagInput',
  'situation',
  'thought',
  'emotion',
  'evidenceFor',
  'evidenceAgainst',
  'balancedThought',
  'text',
  'plan',
  'phoneNumber',
];

const FIELD_SCHEMAS = {
  id: v.string(),
  ...v.entriesFromList(TEXT_FIELD_NAMES, v.string()),
  ...v.pick(moodCheckInSchema, ['score', 'tags']).entries,
  ...v.pick(thoughtRecordSchema, ['intensityBefore', 'intensityAfter']).entries,
  ...v.pick(worrySchema, ['isActionable', 'planAt', 'isReminderEnabled']).entries,
  isEmotionTyped: v.boolean(),
};

/**
 * Omits each unknown or invalid field, so that its form uses the default value. Navigation state,
 * such as stepIndex, is not imported, because steps can differ between versions.
 */
export const draftSchema = v.object(
  Object.fromEntries(
    Object.entries(FIELD_SCHEMAS).map(([fieldName, schema]) => [
      fieldName,
      v.fallback(v.optional(schema), () => undefined),
    ]),
  ),
);

export function hasDraftText(draftRow) {
  const draft = JSON.parse(draftRow.json);
  return TEXT_FIELD_NAMES.some((fieldName) => Boolean(draft[fieldName]?.trim()));
}
