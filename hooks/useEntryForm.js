import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { useServices } from '../contexts/ServicesContext.js';
import { useDatabaseMutation, useDatabaseQuery } from './useDatabase.js';
import { useDraft } from './useDraft.js';
import { useFieldValidation } from './useFieldValidation.js';
import { useHaptics } from './useHaptics.js';
import { useUnsavedInputGuard } from './useUnsavedInputGuard.js';

function hasEntryEdits(draft, entry) {
  return (
    Boolean(draft && entry) && Object.keys(draft).some((name) => name !== 'id' && name in entry)
  );
}

/**
 * The form of entry entryId, or of a new entry without it. `values` layers the draft over the stored
 * entry over defaultValues. selectFields(values) returns the input of `schema` and saveEntry.
 */
export function useEntryForm({
  entryId,
  newEntryDraftKey,
  defaultValues,
  schema,
  selectFields = (values) => values,
  getEntry,
  saveEntry,
}) {
  const navigation = useNavigation();
  const { random } = useServices();
  const playHaptic = useHaptics();
  const draftKey = entryId ?? newEntryDraftKey;
  const entryQuery = useDatabaseQuery(
    ['formEntry', entryId],
    (database) => (entryId ? getEntry(database, entryId) : null),
    { gcTime: 0 },
  );
  const {
    query: draftQuery,
    draft,
    restoredDraft,
    updateDraft,
    resetDraft,
    hasWriteError,
  } = useDraft(draftKey, () => ({ id: entryId ?? random.createId() }));
  const saveMutation = useDatabaseMutation(saveEntry);
  // Input and navigation events can arrive before saveMutation's status has rendered.
  const isSubmittedRef = useRef(false);

  const values = { ...defaultValues, ...entryQuery.data, ...draft };
  const fields = selectFields(values);
  const { errors, isValid, validateFields } = useFieldValidation(schema, fields);
  useUnsavedInputGuard(() => hasWriteError && !isSubmittedRef.current);

  function updateValues(changes) {
    // A late change, such as autocorrect, would store a new draft with the id of the saved entry.
    if (!isSubmittedRef.current) {
      updateDraft(changes);
    }
  }

  /** Calls onSaved only while the screen is focused, since it may have closed during the save. */
  function submitForm(onSaved) {
    if (isSubmittedRef.current || !validateFields(Object.keys(fields))) {
      return;
    }
    isSubmittedRef.current = true;
    saveMutation.mutate(
      { ...fields, id: values.id, draftKey },
      {
        onSuccess() {
          if (onSaved && navigation.isFocused()) {
            playHaptic('success');
            onSaved();
          }
        },
        onError() {
          isSubmittedRef.current = false;
        },
      },
    );
  }

  return {
    query: entryQuery.data === undefined ? entryQuery : draftQuery,
    isStoredEntry: Boolean(entryId),
    restoredDraft,
    values,
    errors,
    isValid,
    updateValues,
    validateFields,
    submitForm,
    discardDraft: resetDraft,
    isSubmitted: saveMutation.isPending || saveMutation.isSuccess,
    hasRestoredEdits: hasEntryEdits(restoredDraft, entryQuery.data),
    hasSaveError: saveMutation.isError,
    hasDraftError: hasWriteError,
  };
}
