import { countCalendarDays } from '../utils/dates.js';
import { sumValues } from '../utils/math.js';

/** Splits dailyAverages, sorted by localDate, into segments of consecutive days. */
export function splitAtMissingDays(dailyAverages) {
  const segments = [];
  dailyAverages.forEach((day, index) => {
    if (index === 0 || countCalendarDays(dailyAverages[index - 1].localDate, day.localDate) > 1) {
      segments.push([]);
    }
    segments.at(-1).push(day);
  });
  return segments;
}

/** Returns the mean of a non-empty dailyAverages. Each day has the same weight. */
export function calculateMeanMood(dailyAverages) {
  return sumValues(dailyAverages.map((day) => day.averageScore)) / dailyAverages.length;
}

/** Returns a moving average of consecutive days. Weights fall linearly over `radius` days each way. */
export function smoothDailyAverages(days, radius) {
  return days.map(({ localDate }, centerIndex) => {
    let weightedSum = 0;
    let totalWeight = 0;
    days.forEach(({ averageScore }, index) => {
      const weight = Math.max(0, radius + 1 - Math.abs(index - centerIndex));
      weightedSum += weight * averageScore;
      totalWeight += weight;
    });
    return { localDate, averageScore: weightedSum / totalWeight };
  });
}
