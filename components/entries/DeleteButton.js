import { IconButton } from '../ui/index.js';

/** `deletion` is the result of useEntryDeletion. */
export function DeleteButton({ deletion, entryId, ...buttonProps }) {
  return (
    <IconButton
      icon="trash-2"
      iconSize={18}
      label={deletion.label}
      onPress={() => deletion.requestDeletion(entryId)}
      {...buttonProps}
    />
  );
}
