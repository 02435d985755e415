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
