import { sumValues } from '../utils/math.js';
import { SOS_TOOLS } from './sos.js';

export const ADVANCED_INSIGHTS_FEATURE = { free: false };

/** A group with fewer entries has no average, no rate and no statement. */
export const MINIMUM_GROUP_SIZE = 3;

/** Insights cover this many of the latest entries, which bounds their cost. */
export const MAXIMUM_SAMPLE_SIZE = 300;

export const MAXIMUM_TAG_COUNT = 6;

export const HOURS_BY_DAY_PART = {
  morning: [5, 6, 7, 8, 9, 10],
  midday: [11, 12, 13, 14, 15, 16],
  evening: [17, 18, 19, 20, 21, 22],
  night: [23, 0, 1, 2, 3, 4],
};

/** Returns the groups that share the highest `value`, or none if no other group has a lower one. */
function findHighestGroups(groups) {
  const valuedGroups = groups.filter(({ value }) => value !== null);
  const highestValue = Math.max(...valuedGroups.map(({ value }) => value));
  const highestGroups = valuedGroups.filter(({ value }) => value === highestValue);
  return highestGroups.length < valuedGroups.length ? highestGroups : [];
}

/** Withholds the value of each small group, and sorts by value with those groups last. */
function rankGroups(groups) {
  const rankedGroups = groups
    .map((group) => (group.count >= MINIMUM_GROUP_SIZE ? group : { ...group, value: null }))
    .sort((first, second) => (second.value ?? -1) - (first.value ?? -1));
  return {
    groups: rankedGroups,
    highestKeys: findHighestGroups(rankedGroups).map(({ key }) => key),
  };
}

/** Returns groups of { key: tag, count, value: average score }, rounded as displayed. */
export function summarizeMoodByTag({ checkInCount, tags }) {
  const groups = tags.map(({ tag, count, averageScore }) => ({
    key: tag,
    count,
    value: Math.round(averageScore * 10) / 10,
  }));
  return { sampleSize: checkInCount, ...rankGroups(groups) };
}

/** Returns groups of { key: tool, count: answered sessions, value: better rate in percent }. */
export function summarizeSosByTool(rows) {
  const groups = SOS_TOOLS.map((tool) => {
    const row = rows.find((candidate) => candidate.tool === tool);
    return {
      key: tool,
      count: row?.answeredCount ?? 0,
      value: row ? Math.round((100 * row.betterCount) / row.answeredCount) : null,
    };
  });
  return { sampleSize: sumValues(groups.map(({ count }) => count)), ...rankGroups(groups) };
}

/** peakDayPart is a key of HOURS_BY_DAY_PART, or null on a tie or below MINIMUM_GROUP_SIZE. */
export function summarizeSosByHour(rows) {
  const countsByHour = Array.from(
    { length: 24 },
    (_, hour) => rows.find((row) => row.hour === hour)?.sessionCount ?? 0,
  );
  const peaks = findHighestGroups(
    Object.entries(HOURS_BY_DAY_PART).map(([key, hours]) => ({
      key,
      value: sumValues(hours.map((hour) => countsByHour[hour])),
    })),
  );
  return {
    sampleSize: sumValues(countsByHour),
    countsByHour,
    peakDayPart: peaks.length === 1 && peaks[0].value >= MINIMUM_GROUP_SIZE ? peaks[0].key : null,
  };
}
