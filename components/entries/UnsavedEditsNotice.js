import { useConfirmation } from '../../contexts/ConfirmationContext.js';
import { Notice } from '../ui/index.js';

/** Explains why a useEntryForm `form` opened with values that differ from its stored entry. */
export function UnsavedEditsNotice({ form }) {
  const requestConfirmation = useConfirmation();

  async function requestDiscard() {
    const isConfirmed = await requestConfirmation({
      title: 'Discard your changes?',
      message: 'The version you last saved stays as it is.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
    if (isConfirmed) {
      form.discardDraft();
    }
  }

  if (!form.hasRestoredEdits) {
    return null;
  }
  return (
    <Notice
      message="Your changes from last time aren’t saved yet."
      actionLabel="Discard changes"
      onAction={requestDiscard}
    />
  );
}
