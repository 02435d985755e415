import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useServices } from '../../contexts/ServicesContext.js';
import { getFieldErrors } from '../../domain/entryFields.js';
import { useDatabaseMutation, useDatabaseQuery } from '../../hooks/useDatabase.js';
import { useDraft } from '../../hooks/useDraft.js';
import { useHaptics } from '../../hooks/useHaptics.js';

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
    updateDraft,
    resetDraft,
    hasWriteError,
  } = useDraft(draftKey, () => ({
    id: entryId ?? random.createId(),
  }));
  const saveMutation = useDatabaseMutation(saveEntry);
  const [reportedFieldNames, setReportedFieldNames] = useState([]);

  const values = { ...defaultValues, ...entryQuery.data, ...draft };
  const fields = selectFields(values);
  const fieldErrors = getFieldErrors(schema, fields);
  const isSubmitted = saveMutation.isPending || saveMutation.isSuccess;
  const hasRestoredEdits =
    hasEntryEdits(draftQuery.data, entryQuery.data) && hasEntryEdits(draft, entryQuery.data);

  function updateValues(changes) {
    // Autocorrect can change the text as the screen closes, which would restore the deleted draft.
    if (!isSubmitted) {
      updateDraft(changes);
    }
  }

  /** Shows the errors of fieldNames, and returns true when there are none. */
  function validateFields(fieldNames) {
    const invalidFieldNames = fieldNames.filter((fieldName) => fieldErrors[fieldName]);
    setReportedFieldNames(invalidFieldNames);
    if (invalidFieldNames.length > 0) {
      AccessibilityInfo.announceForAccessibility(fieldErrors[invalidFieldNames[0]]);
    }
    return invalidFieldNames.length === 0;
  }

  function submitForm(onSaved) {
    if (isSubmitted || !validateFields(Object.keys(fields))) {
      return;
    }
    saveMutation.mutate(
      { ...fields, id: values.id, draftKey },
      {
        onSuccess() {
          if (onSaved) {
            playHaptic('success');
            onSaved();
          }
        },
      },
    );
  }

  return {
    query: entryQuery.data === undefined ? entryQuery : draftQuery,
    values,
    errors: Object.fromEntries(reportedFieldNames.map((name) => [name, fieldErrors[name]])),
    updateValues,
    validateFields,
    submitForm,
    discardEdits: resetDraft,
    isSubmitted,
    hasRestoredEdits,
    hasSaveError: saveMutation.isError,
    hasDraftError: hasWriteError,
  };
}
