import { getGad7DraftKey } from '../../database/gad7Repository.js';
import { createEmptyGad7Answers } from '../../domain/gad7.js';
import { isGad7DraftExpired } from '../../domain/gad7Schedule.js';
import { useLocalDate } from '../../hooks/useClockValue.js';
import { useDraft } from '../../hooks/useDraft.js';

/** The unfinished questionnaire of `checkpoint`. An expired draft is replaced by an empty one. */
export function useGad7Draft(checkpoint) {
  const today = useLocalDate();
  const emptyDraft = { editDate: today, answers: createEmptyGad7Answers(), itemIndex: 0 };
  const {
    query,
    draft: storedDraft,
    updateDraft: updateStoredDraft,
  } = useDraft(getGad7DraftKey(checkpoint), () => emptyDraft);
  const isExpired = storedDraft !== undefined && isGad7DraftExpired(storedDraft.editDate, today);
  const draft = isExpired ? emptyDraft : storedDraft;

  function updateDraft(changes) {
    updateStoredDraft({ ...draft, ...changes, editDate: today });
  }

  return { query, draft, updateDraft };
}
