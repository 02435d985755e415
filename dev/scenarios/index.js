import { addCalendarDays, getLocalDate, resolveLocalTime } from '../../utils/dates.js';
import { seedCompanionDay, seedCompanionHistory } from './companion.js';
import { seedGad7Day } from './gad7.js';
import { seedHomeDay, seedPause } from './home.js';
import { seedLearnDay } from './learn.js';
import { seedOnboarding } from './onboarding.js';
import { seedPremium } from './premium.js';
import { seedSosDay, seedSosHistory } from './sos.js';
import { TODAY_INDEX } from './timeline.js';
import { seedToolsDay, seedToolsHistory } from './tools.js';

// Home is last, because it spends the energy and coins that the day's activities earned.
const DAY_SEEDS = [
  seedGad7Day,
  seedSosDay,
  seedToolsDay,
  seedLearnDay,
  seedCompanionDay,
  seedHomeDay,
];

/** Seeds onboarding 30 days ago, then each day up to today, in chronological order. */
async function seedMonth(context) {
  const { clock } = context.services;
  const today = getLocalDate(context.timestamp);
  for (let dayIndex = 0; dayIndex <= TODAY_INDEX; dayIndex += 1) {
    const localDate = addCalendarDays(today, dayIndex - TODAY_INDEX);
    // Returns the timestamp of a time on this day, limited to the present.
    const getTimestampAt = (hour, minute = 0) => {
      const timestamp = resolveLocalTime({ localDate, hour, minute }, clock.getUtcOffsetMinutes);
      return timestamp.epochMs < context.timestamp.epochMs ? timestamp : context.timestamp;
    };
    if (dayIndex === 0) {
      await seedOnboarding({ ...context, timestamp: getTimestampAt(7) });
    }
    for (const seedDay of DAY_SEEDS) {
      await seedDay({ ...context, dayIndex, getTimestampAt });
    }
  }
}

const SEEDS_BY_SCENARIO = {
  freshInstall: [],
  onboarded: [seedOnboarding],
  day30: [seedMonth],
  premium: [seedMonth, seedPremium],
  paused: [seedMonth, seedPause],
  largeHistory: [seedMonth, seedSosHistory, seedToolsHistory, seedCompanionHistory],
};

export const SCENARIO_NAMES = Object.keys(SEEDS_BY_SCENARIO);

/** Returns seedScenario(services, { historyScale }). historyScale multiplies largeHistory's counts. */
export function getScenario(scenarioName) {
  if (!SCENARIO_NAMES.includes(scenarioName)) {
    throw new Error(
      `scenarioName must be one of ${SCENARIO_NAMES.join(', ')}, received ${scenarioName}`,
    );
  }
  return async function seedScenario(services, { historyScale = 1 } = {}) {
    const database = await services.databaseConnection.getDatabase();
    const context = { services, database, historyScale, timestamp: services.clock.getTimestamp() };
    for (const runSeed of SEEDS_BY_SCENARIO[scenarioName]) {
      await runSeed(context);
    }
  };
}
