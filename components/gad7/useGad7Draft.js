import { useEffect, useEffectEvent } from 'react';
import { getGad7DraftKey } from '../../database/gad7Repository.js';
import { createEmptyGad7Answers } from '../../domain/gad7.js';
import { isGad7DraftExpired } from '../../domain/gad7Schedule.js';
import { useLocalDate } from '../../hooks/useClockValue.js';
import { useDraft } from '../../hooks/useDraft.js';

/** The unfinished questionnaire of `checkpoint`. An expired draft starts again from item 0. */
export function useGad7Draft(checkpoint) {
  const today = useLocalDate();
  const { query, draft, updateDraft, resetDraft } = useDraft(getGad7DraftKey(checkpoint), () => ({
    startDate: today,
    answers: createEmptyGad7Answers(),
    itemIndex: 0,
  }));
  const isExpired = draft !== undefined && isGad7DraftExpired(draft.startDate, today);
  const handleExpiry = useEffectEvent(resetDraft);

  useEffect(() => {
    if (isExpired) {
      handleExpiry();
    }
  }, [isExpired]);

  return { query, draft, updateDraft };
}
