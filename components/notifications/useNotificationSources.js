import { useServices } from '../../contexts/ServicesContext.js';
import { getNotificationSources } from '../../database/notificationRepository.js';
import { useLocalDate } from '../../hooks/useClockValue.js';
import { useDatabaseQuery } from '../../hooks/useDatabase.js';

/** Returns the result of getNotificationSources, or undefined while it loads. */
export function useNotificationSources() {
  const { clock } = useServices();
  const today = useLocalDate();
  const query = useDatabaseQuery(
    ['notificationSources', today],
    (database) => getNotificationSources(database, clock.getTimestamp()),
    { gcTime: 0 },
  );
  return query.data;
}
