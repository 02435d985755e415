import { getSummaryPeriod, selectSummaryResults, summarizeSosSessions } from '../domain/summary.js';
import { addCalendarDays } from '../utils/dates.js';
import { getGad7Schedule, getLatestGad7Result } from './gad7Repository.js';
import { sql } from './kysely.cjs';
import { getDailyMoodAverages } from './moodRepository.js';
import { getProfile } from './profileRepository.js';

const LOCAL_START_DATE = sql`date(startedAt / 1000 + utcOffsetMinutes * 60, 'unixepoch')`;

function getDailySosCounts(database, { startDate, endDate }) {
  // Precedes startDate at every UTC offset, and lets SQLite use the index on startedAt.
  const lowerBoundMs = Date.parse(addCalendarDays(startDate, -1));
  return database
    .selectFrom('sosSessions')
    .select(({ fn }) => [
      LOCAL_START_DATE.as('localDate'),
      'outcome',
      fn.countAll().as('sessionCount'),
    ])
    .where('startedAt', '>=', lowerBoundMs)
    .where((eb) => eb.between(LOCAL_START_DATE, startDate, endDate))
    .groupBy(['localDate', 'outcome'])
    .execute();
}

function getThoughtRecords(database, recordIds) {
  return database
    .selectFrom('thoughtRecords')
    .selectAll()
    .where('id', 'in', recordIds)
    .orderBy('createdAt')
    .execute();
}

/** SOS sessions and moods cover the last weekCount weeks. GAD-7 results are not limited to them. */
export async function getSummary(database, { today, weekCount, recordIds = [] }) {
  const { onboardedDay } = await getProfile(database);
  const period = getSummaryPeriod({ today, weekCount, onboardedDay });
  const schedule = await getGad7Schedule(database, today);
  return {
    period,
    onboardedDay,
    gad7Results: selectSummaryResults(schedule, await getLatestGad7Result(database)),
    sos: summarizeSosSessions(await getDailySosCounts(database, period), period),
    dailyMoods: await getDailyMoodAverages(database, period),
    thoughtRecords: await getThoughtRecords(database, recordIds),
  };
}
