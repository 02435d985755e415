import { getCompletedLessonIds } from '../../database/lessonRepository.js';
import { useContent } from '../../hooks/useContent.js';
import { useDatabaseQuery } from '../../hooks/useDatabase.js';
import { usePremium } from '../../hooks/usePremium.js';

/** A query for QueryView. `data` is the library: { lessons, completedIds, hasPremium }. */
export function useLibraryQuery() {
  const { lessons, isLoading: isContentLoading } = useContent();
  const { hasPremium, isLoading: isPremiumLoading } = usePremium();
  const {
    data: completedIds,
    isError,
    refetch,
  } = useDatabaseQuery(['completedLessonIds'], getCompletedLessonIds);
  const isLoaded = completedIds !== undefined && !isContentLoading && !isPremiumLoading;
  return { data: isLoaded ? { lessons, completedIds, hasPremium } : undefined, isError, refetch };
}
