import * as v from 'valibot';
import { countCalendarDays } from '../utils/dates.js';
import { createTextSchema } from './entryFields.js';

export const MOOD_SCORES = [1, 2, 3, 4, 5];
export const MOOD_TAG_LIMIT = 40;
export const MOOD_NOTE_LIMIT = 5000;

export const moodCheckInSchema = v.object({
  score: v.picklist(MOOD_SCORES, 'Pick the face that comes closest.'),
  tags: v.array(createTextSchema(MOOD_TAG_LIMIT, 'A tag needs a word.')),
  note: createTextSchema(MOOD_NOTE_LIMIT),
});

/** Appends `text` to `tags` unless it is blank or present. A match in knownTags keeps its casing. */
export function addMoodTag(tags, text, knownTags) {
  const trimmedText = text.trim();
  const isSameTag = (tag) => tag.toLowerCase() === trimmedText.toLowerCase();
  if (trimmedText === '' || tags.some(isSameTag)) {
    return tags;
  }
  return [...tags, knownTags.find(isSameTag) ?? trimmedText];
}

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
  return dailyAverages.reduce((sum, day) => sum + day.averageScore, 0) / dailyAverages.length;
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
