import { addCalendarDays } from '../../utils/dates.js';

export function listDates(startDate, dayCount) {
  return Array.from({ length: dayCount }, (_, index) => addCalendarDays(startDate, index));
}
