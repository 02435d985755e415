import { countCalendarDays } from '../utils/dates.js';

const EPOCH_DATE = '1970-01-01';

export function getDayNumber(localDate) {
  return countCalendarDays(EPOCH_DATE, localDate);
}

/** Returns the item at `index`, which wraps around in both directions. */
export function getCyclicItem(items, index) {
  return items.at(index % items.length);
}
