import INSIGHTS from '../content/insights.json' with { type: 'json' };
import { getCyclicItem, getDayNumber } from './rotation.js';

/** Returns { id, text }. */
export function getDailyInsight(localDate) {
  return getCyclicItem(INSIGHTS, getDayNumber(localDate));
}
