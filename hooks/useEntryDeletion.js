import { useNavigation } from '@react-navigation/native';
import { useConfirmation } from '../contexts/ConfirmationContext.js';
import { useDatabaseMutation } from './useDatabase.js';

/**
 * requestDeletion(id) asks for confirmation, then runs deleteEntry(database, { id }). It calls
 * onDeleted only while the screen is focused, since it may have closed during the deletion.
 */
export function useEntryDeletion({ noun, deleteEntry, onDeleted }) {
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const deletionMutation = useDatabaseMutation(deleteEntry);

  function runDeletion(variables) {
    deletionMutation.mutate(variables, {
      onSuccess() {
        if (navigation.isFocused()) {
          onDeleted?.();
        }
      },
    });
  }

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
    retryDeletion: () => runDeletion(deletionMutation.variables),
    isPending: deletionMutation.isPending,
    hasError: deletionMutation.isError,
  };
}
