import { addCalendarDays, countCalendarDays } from '../utils/dates.js';
import { sumValues } from '../utils/math.js';

export const SUMMARY_WEEK_COUNTS = [4, 12];

/** As many as fit on the second page. */
export const MAXIMUM_SUMMARY_RECORD_COUNT = 3;

const WEEK_DAY_COUNT = 7;

// Dimensions are in points.
const PAGE_MARGIN = 36;
const LETTER_PAGE = { width: 612, height: 792, margin: PAGE_MARGIN };
const A4_PAGE = { width: 595, height: 842, margin: PAGE_MARGIN };

// From the paperSize data of Unicode CLDR.
const LETTER_REGION_CODES = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

export function getPageFormat(regionCode) {
  return LETTER_REGION_CODES.includes(regionCode) ? LETTER_PAGE : A4_PAGE;
}

/** Starts no earlier than onboardedDay, so that earlier weeks are not reported with 0 sessions. */
export function getSummaryPeriod({ today, weekCount, onboardedDay }) {
  const usageDayCount = Math.max(1, countCalendarDays(onboardedDay, today) + 1);
  const dayCount = Math.min(usageDayCount, weekCount * WEEK_DAY_COUNT);
  return { startDate: addCalendarDays(today, 1 - dayCount), endDate: today, dayCount };
}

/** Returns the checkpoint results, then latestResult if it is an extra check. */
export function selectSummaryResults(schedule, latestResult) {
  const results = schedule.map((entry) => entry.result).filter(Boolean);
  return latestResult?.checkpoint === 'extra' ? [...results, latestResult] : results;
}

/** dailyCounts lists { localDate, outcome, sessionCount }. The last week can be partial. */
export function summarizeSosSessions(dailyCounts, { startDate, dayCount }) {
  const countSessions = (isIncluded) =>
    sumValues(dailyCounts.filter(isIncluded).map((row) => row.sessionCount));
  const countOutcome = (outcome) => countSessions((row) => row.outcome === outcome);
  const getWeekIndex = (localDate) =>
    Math.floor(countCalendarDays(startDate, localDate) / WEEK_DAY_COUNT);
  return {
    sessionCount: countSessions(() => true),
    countsByOutcome: {
      yes: countOutcome('yes'),
      little: countOutcome('little'),
      no: countOutcome('no'),
      skipped: countOutcome('skipped'),
    },
    partialWeekDayCount: dayCount % WEEK_DAY_COUNT,
    weeklyCounts: Array.from({ length: Math.ceil(dayCount / WEEK_DAY_COUNT) }, (_, weekIndex) => ({
      startDate: addCalendarDays(startDate, weekIndex * WEEK_DAY_COUNT),
      sessionCount: countSessions((row) => getWeekIndex(row.localDate) === weekIndex),
    })),
  };
}
