import { useNavigation } from '@react-navigation/native';
import { useConfirmation } from '../contexts/ConfirmationContext.js';
import { useBeforeRemove } from './useBeforeRemove.js';

/** Requires confirmation to close the screen when hasUnsavedInput() returns true. */
export function useUnsavedInputGuard(hasUnsavedInput) {
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();

  useBeforeRemove(async (event) => {
    if (!hasUnsavedInput()) {
      return;
    }
    event.preventDefault();
    const isConfirmed = await requestConfirmation({
      title: 'Leave without saving?',
      message: 'Your latest changes couldn’t be saved. Your phone may be low on space.',
      confirmLabel: 'Leave anyway',
      cancelLabel: 'Stay here',
      isDestructive: true,
    });
    if (isConfirmed) {
      navigation.dispatch(event.data.action);
    }
  });
}
