import { countCalendarDays } from '../../utils/dates.js';
import { formatLocalDate } from '../../utils/formatting.js';

const NAMES_BY_DAY_OFFSET = { '-1': 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

/** Formats localDate relative to `today`. A date in another year includes the year. */
export function formatDayName(localDate, today) {
  const isCurrentYear = localDate.slice(0, 4) === today.slice(0, 4);
  return (
    NAMES_BY_DAY_OFFSET[countCalendarDays(today, localDate)] ??
    formatLocalDate(localDate, isCurrentYear ? 'long' : 'medium')
  );
}
