import { Notice } from '../ui/index.js';

/** `form` is the result of useEntryForm. */
export function SaveErrorNotice({ form, onRetry, style }) {
  if (!form.hasSaveError && !form.hasDraftError) {
    return null;
  }
  const rewriteDraft = () => form.updateValues({});
  return (
    <Notice
      tone="red"
      message="Couldn’t save just now. Everything you entered is still here."
      actionLabel="Try again"
      onAction={form.hasSaveError ? onRetry : rewriteDraft}
      style={style}
    />
  );
}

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
