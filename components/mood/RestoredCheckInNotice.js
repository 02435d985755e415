import { useConfirmation } from '../../contexts/ConfirmationContext.js';
import { Notice } from '../ui/index.js';

const hasTagsOrNote = ({ tags = [], tagInput = '', note = '' }) =>
  tags.length > 0 || tagInput !== '' || note !== '';

/** Reports tags or a note restored from a draft, which could otherwise be saved while off screen. */
export function RestoredCheckInNotice({ form }) {
  const requestConfirmation = useConfirmation();

  async function requestDiscard() {
    const isConfirmed = await requestConfirmation({
      title: 'Clear the earlier tags and note?',
      message: 'They aren’t part of any saved check-in.',
      confirmLabel: 'Clear them',
      cancelLabel: 'Keep them',
      isDestructive: true,
    });
    if (isConfirmed) {
      form.discardDraft();
      form.updateValues({ score: form.values.score });
    }
  }

  if (!form.restoredDraft || !hasTagsOrNote(form.restoredDraft)) {
    return null;
  }
  return (
    <Notice
      message="What you started last time is still here."
      actionLabel="Start fresh"
      onAction={requestDiscard}
    />
  );
}
