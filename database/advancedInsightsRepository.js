import {
  MAXIMUM_SAMPLE_SIZE,
  MAXIMUM_TAG_COUNT,
  summarizeMoodByTag,
  summarizeSosByHour,
  summarizeSosByTool,
} from '../domain/advancedInsights.js';
import { sql } from './kysely.cjs';

const LOCAL_START_HOUR = sql`cast(strftime('%H', startedAt / 1000 + utcOffsetMinutes * 60, 'unixepoch') as integer)`;

function selectRecentCheckIns(database) {
  return database
    .selectFrom('moodCheckIns')
    .select(['score', 'tags'])
    .orderBy('createdAt', 'desc')
    .limit(MAXIMUM_SAMPLE_SIZE)
    .as('checkIns');
}

function selectRecentSessions(database) {
  return database
    .selectFrom('sosSessions')
    .select(['startedAt', 'utcOffsetMinutes', 'tool', 'outcome'])
    .orderBy('startedAt', 'desc')
    .limit(MAXIMUM_SAMPLE_SIZE)
    .as('sessions');
}

async function getMostUsedTags(database) {
  const { checkInCount } = await database
    .selectFrom(selectRecentCheckIns(database))
    .select(({ fn }) => fn.countAll().as('checkInCount'))
    .where(sql`json_array_length(tags)`, '>', 0)
    .executeTakeFirstOrThrow();
  const tags = await database
    .selectFrom([selectRecentCheckIns(database), sql`json_each(checkIns.tags)`.as('tagItems')])
    .select(({ fn }) => [
      'tagItems.value as tag',
      fn.countAll().as('count'),
      fn.avg('score').as('averageScore'),
    ])
    .groupBy('tag')
    .orderBy('count', 'desc')
    .orderBy('tag')
    .limit(MAXIMUM_TAG_COUNT)
    .execute();
  return { checkInCount, tags };
}

function countSessionsByHour(database) {
  return database
    .selectFrom(selectRecentSessions(database))
    .select(({ fn }) => [LOCAL_START_HOUR.as('hour'), fn.countAll().as('sessionCount')])
    .groupBy('hour')
    .execute();
}

function countAnswersByTool(database) {
  return database
    .selectFrom(selectRecentSessions(database))
    .select(({ fn }) => [
      'tool',
      fn.countAll().as('answeredCount'),
      fn.countAll().filterWhere('outcome', 'in', ['yes', 'little']).as('betterCount'),
    ])
    .where('outcome', '!=', 'skipped')
    .groupBy('tool')
    .execute();
}

export async function getAdvancedInsights(database) {
  return {
    moodByTag: summarizeMoodByTag(await getMostUsedTags(database)),
    sosByHour: summarizeSosByHour(await countSessionsByHour(database)),
    sosByTool: summarizeSosByTool(await countAnswersByTool(database)),
  };
}
