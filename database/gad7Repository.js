import { calculateGad7Score } from '../domain/gad7.js';
import { buildGad7Schedule } from '../domain/gad7Schedule.js';
import { deleteDraft } from './draftRepository.js';
import { sql } from './kysely.cjs';
import { selectPage } from './pagination.js';
import { getProfile } from './profileRepository.js';

export const getGad7DraftKey = (checkpoint) => `gad7:${checkpoint}`;

const selectResults = (database) => database.selectFrom('gad7Results').selectAll();

const parseResultRow = (row) => ({ ...row, answers: JSON.parse(row.answers) });

async function getCheckpointResults(database) {
  // The condition repeats that of the partial index literally, so that SQLite uses the index.
  const rows = await selectResults(database).where('checkpoint', '!=', sql.lit('extra')).execute();
  return rows.map(parseResultRow);
}

/** Returns the entries of buildGad7Schedule on the local date `today`; none before onboarding. */
export async function getGad7Schedule(database, today) {
  const profile = await getProfile(database);
  if (!profile) {
    return [];
  }
  return buildGad7Schedule({
    onboardedDay: profile.onboardedDay,
    results: await getCheckpointResults(database),
    today,
  });
}

async function selectLatestResult(query) {
  const row = await query.orderBy('takenAt', 'desc').limit(1).executeTakeFirst();
  return row ? parseResultRow(row) : null;
}

export function getLatestGad7Result(database) {
  return selectLatestResult(selectResults(database));
}

/**
 * Returns { result, baselineResult, previousResult }. baselineResult is that of day 1, and
 * previousResult is the one taken just before `result`. Each is null when it would be a duplicate.
 */
export async function getGad7Comparison(database, resultId) {
  const result = parseResultRow(
    await selectResults(database).where('id', '=', resultId).executeTakeFirstOrThrow(),
  );
  const checkpointResults = await getCheckpointResults(database);
  const baselineResult = checkpointResults.find(({ checkpoint }) => checkpoint === 'day1');
  if (!baselineResult || baselineResult.id === resultId) {
    return { result, baselineResult: null, previousResult: null };
  }
  const previousResult = await selectLatestResult(
    selectResults(database).where('takenAt', '<', result.takenAt),
  );
  return {
    result,
    baselineResult,
    previousResult: previousResult?.id === baselineResult.id ? null : previousResult,
  };
}

export async function getGad7ResultPage(database, cursor) {
  const page = await selectPage(selectResults(database), { sortColumn: 'takenAt', cursor });
  return { ...page, rows: page.rows.map(parseResultRow) };
}

/** Returns every result without its answers, oldest first. */
export function getGad7ScoreHistory(database) {
  return database
    .selectFrom('gad7Results')
    .select(['id', 'takenAt', 'utcOffsetMinutes', 'checkpoint', 'total'])
    .orderBy('takenAt')
    .execute();
}

/** A repeated `id` is ignored. A result for a checkpoint that has one is stored as 'extra'. */
export async function insertGad7Result(transaction, { id, checkpoint, answers, timestamp }) {
  const checkpointResults = await getCheckpointResults(transaction);
  const hasResult = checkpointResults.some((result) => result.checkpoint === checkpoint);
  await transaction
    .insertInto('gad7Results')
    .values({
      id,
      takenAt: timestamp.epochMs,
      utcOffsetMinutes: timestamp.utcOffsetMinutes,
      checkpoint: hasResult ? 'extra' : checkpoint,
      answers: JSON.stringify(answers),
      total: calculateGad7Score(answers),
    })
    .onConflict((conflict) => conflict.column('id').doNothing())
    .execute();
}

/** Inserts `submission`, which is { id, checkpoint, answers, timestamp }, and deletes its draft. */
export function saveGad7Result(database, submission) {
  return database.transaction().execute(async (transaction) => {
    await insertGad7Result(transaction, submission);
    await deleteDraft(transaction, getGad7DraftKey(submission.checkpoint));
  });
}
