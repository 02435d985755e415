import { useQuery } from '@tanstack/react-query';
import { useId, useRef, useState } from 'react';
import { useServices } from '../contexts/ServicesContext.js';
import { deleteDraft, getDraft, saveDraft } from '../database/draftRepository.js';

/**
 * Form state that is written to the database on every change, so it survives back and a kill.
 * `draft` is undefined until `query` succeeds. draftKey must not change while mounted. The
 * repository function that saves the form deletes the draft in its own transaction.
 * restoredDraft is the draft at mount, and undefined after resetDraft.
 */
export function useDraft(draftKey, createInitialDraft) {
  const { databaseConnection } = useServices();
  const instanceId = useId();
  const query = useQuery({
    // instanceId makes every mount read the stored draft instead of an earlier mount's cache entry.
    queryKey: ['draft', draftKey, instanceId],
    queryFn: async () => {
      const storedDraft = await getDraft(await databaseConnection.getDatabase(), draftKey);
      return storedDraft ?? createInitialDraft();
    },
    gcTime: 0,
  });
  const [hasWriteError, setHasWriteError] = useState(false);
  const [isReset, setIsReset] = useState(false);
  const [editedDraft, setEditedDraft] = useState(null);
  // Lets two updates within one render build on each other.
  const editedDraftRef = useRef(null);

  // useMutation would clear the error at the start of each write, so it would flicker while typing.
  async function runWrite(writeData) {
    try {
      await writeData(await databaseConnection.getDatabase());
      setHasWriteError(false);
    } catch {
      setHasWriteError(true);
    }
  }

  function replaceDraft(nextDraft) {
    editedDraftRef.current = nextDraft;
    setEditedDraft(nextDraft);
  }

  function updateDraft(changes) {
    const nextDraft = { ...(editedDraftRef.current ?? query.data), ...changes };
    replaceDraft(nextDraft);
    runWrite((database) => saveDraft(database, draftKey, nextDraft));
  }

  function resetDraft() {
    setIsReset(true);
    replaceDraft(createInitialDraft());
    runWrite((database) => deleteDraft(database, draftKey));
  }

  return {
    query,
    draft: editedDraft ?? query.data,
    restoredDraft: isReset ? undefined : query.data,
    updateDraft,
    resetDraft,
    hasWriteError,
  };
}
