import { Notice } from '../ui/index.js';

/** `deletion` is the result of useEntryDeletion. */
export function DeletionErrorNotice({ deletion }) {
  if (!deletion.hasError) {
    return null;
  }
  return (
    <Notice
      tone="red"
      message="Couldn’t delete that just now."
      actionLabel="Try again"
      onAction={deletion.retryDeletion}
    />
  );
}
