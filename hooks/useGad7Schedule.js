import { keepPreviousData } from '@tanstack/react-query';
import { getGad7Schedule } from '../database/gad7Repository.js';
import { useLocalDate } from './useClockValue.js';
import { useDatabaseQuery } from './useDatabase.js';

/** `schedule` is empty until `query` succeeds, and is read again at local midnight. */
export function useGad7Schedule() {
  const today = useLocalDate();
  const query = useDatabaseQuery(
    ['gad7Schedule', today],
    (database) => getGad7Schedule(database, today),
    { placeholderData: keepPreviousData },
  );
  return { query, schedule: query.data ?? [], today };
}
