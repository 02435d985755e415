import { useEffect } from 'react';
import { commitJournalEdits } from '../../database/journalRepository.js';
import { useDatabaseMutation } from '../../hooks/useDatabase.js';

/** Runs commitJournalEdits on mount. After a failure, the editor still opens with the draft. */
export function useJournalEditRecovery() {
  const { mutate: commitEdits } = useDatabaseMutation(commitJournalEdits);
  useEffect(() => {
    commitEdits();
  }, [commitEdits]);
}
