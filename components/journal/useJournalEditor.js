import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import {
  deleteJournalEntry,
  getJournalEntry,
  saveJournalEntry,
} from '../../database/journalRepository.js';
import { isJournalEntryEmpty, journalEntrySchema } from '../../domain/journal.js';
import { useEntryDeletion } from '../tools/useEntryDeletion.js';
import { useEntryForm } from '../tools/useEntryForm.js';

export const JOURNAL_DRAFT_KEY = 'journalEntry';

/** Each keystroke is stored as a draft. Done, or leaving in any other way, commits the entry. */
export function useJournalEditor(entryId) {
  const navigation = useNavigation();
  const isFinishedRef = useRef(false);
  const form = useEntryForm({
    entryId,
    newEntryDraftKey: JOURNAL_DRAFT_KEY,
    defaultValues: { title: '', body: '' },
    schema: journalEntrySchema,
    getEntry: getJournalEntry,
    saveEntry: saveJournalEntry,
  });

  function closeEditor() {
    isFinishedRef.current = true;
    navigation.goBack();
  }

  const deletion = useEntryDeletion({
    noun: 'entry',
    deleteEntry: deleteJournalEntry,
    onDeleted: closeEditor,
  });

  // If this save fails or the text is over its limit, the draft remains for the next visit.
  const handleRemove = useEffectEvent(() => {
    if (form.query.isSuccess && !isFinishedRef.current) {
      form.submitForm();
    }
  });
  useEffect(() => navigation.addListener('beforeRemove', () => handleRemove()), [navigation]);

  function finishEditing() {
    if (entryId && isJournalEntryEmpty(form.values)) {
      deletion.requestDeletion(entryId);
    } else {
      form.submitForm(closeEditor);
    }
  }

  return { form, deletion, finishEditing };
}
