import { getContent } from '../database/manifestRepository.js';
import { BUNDLED_CONTENT } from '../domain/bundledContent.js';
import { useDatabaseQuery } from './useDatabase.js';

/**
 * Returns { lessons, sleepItems, insights }: the bundled items, then the stored additions of the
 * manifest. It sends no request. While isLoading, and if the read fails, the additions are absent.
 */
export function useContent() {
  const { data: content = BUNDLED_CONTENT, isPending } = useDatabaseQuery(['content'], getContent);
  return { ...content, isLoading: isPending };
}
