import { getThoughtRecord, saveThoughtRecord } from '../../database/thoughtRecordRepository.js';
import { thoughtRecordSchema } from '../../domain/thoughtRecord.js';
import { useEntryForm } from '../../hooks/useEntryForm.js';

export const THOUGHT_RECORD_DRAFT_KEY = 'thoughtRecord';

const DEFAULT_VALUES = {
  stepIndex: 0,
  situation: '',
  thought: '',
  emotion: '',
  isEmotionTyped: false,
  intensityBefore: 50,
  evidenceFor: '',
  evidenceAgainst: '',
  balancedThought: '',
  intensityAfter: null,
};

/** intensityAfter equals intensityBefore until the user moves its slider. */
export function selectRecord(values) {
  return { ...values, intensityAfter: values.intensityAfter ?? values.intensityBefore };
}

export function useThoughtRecordForm(recordId) {
  return useEntryForm({
    entryId: recordId,
    newEntryDraftKey: THOUGHT_RECORD_DRAFT_KEY,
    defaultValues: DEFAULT_VALUES,
    schema: thoughtRecordSchema,
    selectFields: selectRecord,
    getEntry: getThoughtRecord,
    saveEntry: saveThoughtRecord,
  });
}
