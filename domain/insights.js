import { getCyclicItem, getDayNumber } from './rotation.js';

/** Returns the item of `insights` whose date is localDate, or else the day's undated item. */
export function getDailyInsight(localDate, insights) {
  const datedInsight = insights.find(({ date }) => date === localDate);
  const undatedInsights = insights.filter(({ date }) => date === undefined);
  return datedInsight ?? getCyclicItem(undatedInsights, getDayNumber(localDate));
}
