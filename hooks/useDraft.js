import { useMutation, useQuery } from '@tanstack/react-query';
import { useId, useRef, useState } from 'react';
import { useServices } from '../contexts/ServicesContext.js';
import { deleteDraft, getDraft, saveDraft } from '../database/draftRepository.js';

/**
 * Form state that is written to the database on every change, so it survives back and a kill.
 * `draft` is undefined until `query` succeeds. draftKey must not change while mounted. The
 * repository function that saves the form deletes the draft in its own transaction.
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
  const writeMutation = useMutation({
    mutationFn: async (value) => {
      const database = await databaseConnection.getDatabase();
      return value === null
        ? deleteDraft(database, draftKey)
        : saveDraft(database, draftKey, value);
    },
    gcTime: 0,
  });
  const [editedDraft, setEditedDraft] = useState(null);
  // Lets two updates within one render build on each other.
  const editedDraftRef = useRef(null);

  function replaceDraft(nextDraft) {
    editedDraftRef.current = nextDraft;
    setEditedDraft(nextDraft);
  }

  function updateDraft(changes) {
    const nextDraft = { ...(editedDraftRef.current ?? query.data), ...changes };
    replaceDraft(nextDraft);
    writeMutation.mutate(nextDraft);
  }

  function resetDraft() {
    replaceDraft(createInitialDraft());
    writeMutation.mutate(null);
  }

  return {
    query,
    draft: editedDraft ?? query.data,
    updateDraft,
    resetDraft,
    hasWriteError: writeMutation.isError,
  };
}
