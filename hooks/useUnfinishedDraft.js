import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { getDraft } from '../database/draftRepository.js';
import { useDatabaseQuery } from './useDatabase.js';

/** Returns { draftKey, previewText } when one of textFieldNames has text in the draft, else null. */
export function useUnfinishedDraft(draftKey, textFieldNames) {
  const { data: draft, refetch } = useDatabaseQuery(['draft', draftKey], (database) =>
    getDraft(database, draftKey),
  );

  // A draft is written on each keystroke, so its writes do not invalidate queries.
  useFocusEffect(
    useCallback(() => {
      refetch();
    }, [refetch]),
  );

  const previewText = textFieldNames.map((fieldName) => draft?.[fieldName]?.trim()).find(Boolean);
  return previewText ? { draftKey, previewText } : null;
}
