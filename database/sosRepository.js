import { selectPage } from './pagination.js';

/** Inserts or replaces the session. endedAt is null while it runs, and stays null after a kill. */
export async function saveSosSession(database, { id, startTimestamp, endedAt, tool, outcome }) {
  const { epochMs: startedAt, utcOffsetMinutes } = startTimestamp;
  await database
    .replaceInto('sosSessions')
    .values({ id, startedAt, utcOffsetMinutes, endedAt, tool, outcome })
    .execute();
}

export async function deleteSosSession(database, { id }) {
  await database.deleteFrom('sosSessions').where('id', '=', id).execute();
}

export async function getSosOutcomeCounts(database) {
  const rows = await database
    .selectFrom('sosSessions')
    .select(['outcome', (builder) => builder.fn.countAll().as('sessionCount')])
    .groupBy('outcome')
    .execute();
  const getCount = (outcome) => rows.find((row) => row.outcome === outcome)?.sessionCount ?? 0;
  return {
    yesCount: getCount('yes'),
    littleCount: getCount('little'),
    noCount: getCount('no'),
    skippedCount: getCount('skipped'),
  };
}

export function getSosSessionPage(database, cursor) {
  return selectPage(database.selectFrom('sosSessions').selectAll(), {
    sortColumn: 'startedAt',
    cursor,
  });
}

export async function getLatestSosSession(database) {
  const row = await database
    .selectFrom('sosSessions')
    .selectAll()
    .orderBy('startedAt', 'desc')
    .limit(1)
    .executeTakeFirst();
  return row ?? null;
}
