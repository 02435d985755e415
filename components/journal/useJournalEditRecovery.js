import { useEffect } from 'react';
import {
  commitJournalEdits,
  getUncommittedJournalEdits,
} from '../../database/journalRepository.js';
import { useDatabaseMutation, useDatabaseQuery } from '../../hooks/useDatabase.js';

/** Commits the edits found on mount. After a failure, the editor still opens with the draft. */
export function useJournalEditRecovery() {
  // A static query ignores invalidation, which could report the draft of an open editor.
  const { data: edits } = useDatabaseQuery(['journalEdits'], getUncommittedJournalEdits, {
    staleTime: 'static',
    gcTime: 0,
  });
  const { mutate: commitEdits } = useDatabaseMutation(commitJournalEdits);
  const hasEdits = edits?.length > 0;

  useEffect(() => {
    if (hasEdits) {
      commitEdits();
    }
  }, [hasEdits, commitEdits]);
}
