import { keepPreviousData } from '@tanstack/react-query';
import { getHomeState } from '../database/homeRepository.js';
import { useLocalDate } from './useClockValue.js';
import { useDatabaseQuery } from './useDatabase.js';

/** Reads again at local midnight, and keeps the previous day on screen until that read ends. */
export function useHomeQuery() {
  const localDate = useLocalDate();
  return useDatabaseQuery(['home', localDate], (database) => getHomeState(database, localDate), {
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}
