import { useConfirmation } from '../../contexts/ConfirmationContext.js';
import { useDatabaseMutation } from '../../hooks/useDatabase.js';

/** requestDeletion(id) asks for confirmation, then runs deleteEntry(database, { id }). */
export function useEntryDeletion({ noun, deleteEntry, onDeleted }) {
  const requestConfirmation = useConfirmation();
  const deleteMutation = useDatabaseMutation(deleteEntry);
  const runDeletion = (variables) =>
    deleteMutation.mutate(variables, { onSuccess: () => onDeleted?.() });

  async function requestDeletion(id) {
    const isConfirmed = await requestConfirmation({
      title: `Delete this ${noun}?`,
      message: 'It will be gone from this phone for good.',
      confirmLabel: 'Delete',
      cancelLabel: 'Keep it',
      isDestructive: true,
    });
    if (isConfirmed) {
      runDeletion({ id });
    }
  }

  return {
    label: `Delete ${noun}`,
    requestDeletion,
    retryDeletion: () => runDeletion(deleteMutation.variables),
    hasError: deleteMutation.isError,
  };
}
