import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import {
  deleteJournalEntry,
  getJournalEntry,
  saveJournalEntry,
} from '../../database/journalRepository.js';
import { isJournalEntryEmpty, journalEntrySchema } from '../../domain/journal.js';
import { useBeforeRemove } from '../../hooks/useBeforeRemove.js';
import { useEntryDeletion } from '../../hooks/useEntryDeletion.js';
import { useEntryForm } from '../../hooks/useEntryForm.js';

export const JOURNAL_DRAFT_KEY = 'journalEntry';

/** Each keystroke is stored as a draft. Done, or leaving in any other way, commits the entry. */
export function useJournalEditor(entryId) {
  const navigation = useNavigation();
  const isDeletedRef = useRef(false);
  const form = useEntryForm({
    entryId,
    newEntryDraftKey: JOURNAL_DRAFT_KEY,
    defaultValues: { title: '', body: '' },
    schema: journalEntrySchema,
    getEntry: getJournalEntry,
    saveEntry: saveJournalEntry,
  });

  const deletion = useEntryDeletion({
    noun: 'entry',
    deleteEntry: deleteJournalEntry,
    onDeleted() {
      isDeletedRef.current = true;
      navigation.goBack();
    },
  });

  // If this save fails or the text is over its limit, the draft remains for the next mount.
  useBeforeRemove((event) => {
    const isDeleted = deletion.isPending || isDeletedRef.current;
    if (form.query.isSuccess && !event.defaultPrevented && !isDeleted) {
      form.submitForm();
    }
  });

  function finishEditing() {
    if (entryId && isJournalEntryEmpty(form.values)) {
      deletion.requestDeletion(entryId);
    } else {
      form.submitForm(navigation.goBack);
    }
  }

  return { form, deletion, finishEditing };
}
