import { addCalendarDays } from '../utils/dates.js';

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

/** Returns weekCount inclusive ranges { startDate, endDate }, oldest first. The last ends today. */
export function getSummaryWeeks(today, weekCount) {
  return Array.from({ length: weekCount }, (_, weekIndex) => {
    const endDate = addCalendarDays(today, (weekIndex + 1 - weekCount) * WEEK_DAY_COUNT);
    return { startDate: addCalendarDays(endDate, 1 - WEEK_DAY_COUNT), endDate };
  });
}

/** Returns the checkpoint results, then latestResult if it is an extra check. */
export function selectSummaryResults(schedule, latestResult) {
  const results = schedule.map((entry) => entry.result).filter(Boolean);
  return latestResult?.checkpoint === 'extra' ? [...results, latestResult] : results;
}

/** dailyCounts is an array of { localDate, outcome, sessionCount } within `weeks`. */
export function summarizeSosSessions(dailyCounts, weeks) {
  const countSessions = (isIncluded) =>
    dailyCounts.filter(isIncluded).reduce((sum, row) => sum + row.sessionCount, 0);
  const countOutcome = (outcome) => countSessions((row) => row.outcome === outcome);
  return {
    sessionCount: countSessions(() => true),
    countsByOutcome: {
      yes: countOutcome('yes'),
      little: countOutcome('little'),
      no: countOutcome('no'),
      skipped: countOutcome('skipped'),
    },
    weeklyCounts: weeks.map(({ startDate, endDate }) => ({
      startDate,
      sessionCount: countSessions(
        ({ localDate }) => localDate >= startDate && localDate <= endDate,
      ),
    })),
  };
}
