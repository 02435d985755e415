import { AccessibilityInfo } from 'react-native';
import { completeLesson } from '../../database/lessonRepository.js';
import { useDatabaseMutation } from '../../hooks/useDatabase.js';
import { useHaptics } from '../../hooks/useHaptics.js';
import { useTapGuard } from '../../hooks/useTapGuard.js';

// The next action takes the same position, so this delay also keeps a double tap from pressing it.
const CONFIRMATION_DURATION_MS = 1100;

/** isConfirming is true for CONFIRMATION_DURATION_MS after the save succeeds. */
export function useLessonCompletion(lessonId) {
  const playHaptic = useHaptics();
  const { mutate, isPending, isSuccess, isError } = useDatabaseMutation(completeLesson);
  const isConfirming = useTapGuard({
    guardMs: CONFIRMATION_DURATION_MS,
    resetKey: isSuccess,
    isGuardedOnMount: false,
  });

  function announceCompletion() {
    playHaptic('success');
    AccessibilityInfo.announceForAccessibility('Lesson done');
  }

  return {
    saveCompletion: () => mutate({ lessonId }, { onSuccess: announceCompletion }),
    isSaving: isPending,
    isSaved: isSuccess,
    isConfirming,
    hasSaveError: isError,
  };
}
