import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useServices } from '../contexts/ServicesContext.js';

const QUERY_KEY_PREFIX = 'database';

/** Runs readData(database). queryKey must contain every variable that readData depends on. */
export function useDatabaseQuery(queryKey, readData, options) {
  const { databaseConnection } = useServices();
  return useQuery({
    queryKey: [QUERY_KEY_PREFIX, ...queryKey],
    queryFn: async () => readData(await databaseConnection.getDatabase()),
    ...options,
  });
}

const flattenPages = ({ pages }) => pages.flatMap((page) => page.rows);

/** Runs readPage(database, cursor), which returns { rows, nextCursor }. `data` is every loaded row. */
export function usePagedDatabaseQuery(queryKey, readPage, options) {
  const { databaseConnection } = useServices();
  return useInfiniteQuery({
    queryKey: [QUERY_KEY_PREFIX, ...queryKey],
    queryFn: async ({ pageParam }) => readPage(await databaseConnection.getDatabase(), pageParam),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages,
    // Without a cache, a reopened list reads one page and not every page that was scrolled through.
    gcTime: 0,
    ...options,
  });
}

/**
 * Runs writeData(database, { ...variables, timestamp }), then refreshes every database query. One
 * write can change goals, energy, streak and quests, so callers do not list the affected queries.
 */
export function useDatabaseMutation(writeData) {
  const { databaseConnection, clock } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (variables) => {
      const timestamp = clock.getTimestamp();
      return writeData(await databaseConnection.getDatabase(), { timestamp, ...variables });
    },
    onSuccess: () => queryClient.invalidateQueries({ queryKey: [QUERY_KEY_PREFIX] }),
  });
}
