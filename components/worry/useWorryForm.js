import { getWorry, saveWorry } from '../../database/worryRepository.js';
import { normalizeWorry, worrySchema } from '../../domain/worry.js';
import { useEntryForm } from '../../hooks/useEntryForm.js';

export const WORRY_DRAFT_KEY = 'worry';

const DEFAULT_VALUES = {
  stepIndex: 0,
  text: '',
  isActionable: null,
  plan: '',
  planAt: null,
  isReminderEnabled: false,
};
const PLAN_STEP_INDEX = 2;

/** A stored worry opens at its plan. */
export function useWorryForm(worryId) {
  return useEntryForm({
    entryId: worryId,
    newEntryDraftKey: WORRY_DRAFT_KEY,
    defaultValues: worryId ? { ...DEFAULT_VALUES, stepIndex: PLAN_STEP_INDEX } : DEFAULT_VALUES,
    schema: worrySchema,
    selectFields: normalizeWorry,
    getEntry: getWorry,
    saveEntry: saveWorry,
  });
}
