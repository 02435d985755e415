import { saveSosSession } from '../../database/sosRepository.js';
import { SOS_TOOLS } from '../../domain/sos.js';
import { HOUR_MS, MINUTE_MS } from '../../utils/dates.js';
import { MINIMUM_HISTORY_AGE_MS } from './timeline.js';

const SESSIONS_BY_DAY_INDEX = {
  1: { hour: 3, minuteCount: 14, tool: 'breathe', outcome: 'little' },
  3: { hour: 23, minuteCount: 11, tool: 'grounding', outcome: 'no' },
  6: { hour: 23, minuteCount: 9, tool: 'breathe', outcome: 'yes' },
  11: { hour: 9, minuteCount: 2, tool: 'stop', outcome: 'skipped' },
  14: { hour: 22, minuteCount: 7, tool: 'grounding', outcome: 'yes' },
  20: { hour: 23, minuteCount: 6, tool: 'breathe', outcome: 'yes' },
  27: { hour: 17, minuteCount: 4, tool: 'grounding', outcome: 'little' },
};

const HISTORY_SESSION_COUNT = 2000;
const HISTORY_INTERVAL_MS = 19 * HOUR_MS;
const HISTORY_OUTCOMES = ['yes', 'little', 'yes', 'no', 'skipped'];

function saveSession(database, services, { startTimestamp, minuteCount, tool, outcome }) {
  const endedAt = startTimestamp.epochMs + minuteCount * MINUTE_MS;
  return saveSosSession(database, {
    id: services.random.createId(),
    startTimestamp,
    endedAt,
    tool,
    outcome,
  });
}

export async function seedSosDay({ services, database, dayIndex, getTimestampAt }) {
  const session = SESSIONS_BY_DAY_INDEX[dayIndex];
  if (session) {
    await saveSession(database, services, {
      ...session,
      startTimestamp: getTimestampAt(session.hour, dayIndex + 10),
    });
  }
}

export async function seedSosHistory({ services, database, timestamp, historyScale }) {
  await database.transaction().execute(async (transaction) => {
    for (let index = 0; index < HISTORY_SESSION_COUNT * historyScale; index += 1) {
      const ageMs = MINIMUM_HISTORY_AGE_MS + index * HISTORY_INTERVAL_MS;
      await saveSession(transaction, services, {
        startTimestamp: { ...timestamp, epochMs: timestamp.epochMs - ageMs },
        minuteCount: 3 + (index % 11),
        tool: SOS_TOOLS[index % SOS_TOOLS.length],
        outcome: HISTORY_OUTCOMES[index % HISTORY_OUTCOMES.length],
      });
    }
  });
}
