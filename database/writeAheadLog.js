import { sql } from './kysely.cjs';

/**
 * secure_delete overwrites only the latest version of a page, so deleted text stays on disk until
 * the log is written to the main file and emptied. SQLite rejects this inside a transaction.
 */
export async function truncateWriteAheadLog(database) {
  try {
    await sql`pragma wal_checkpoint(truncate)`.execute(database);
  } catch {
    // A checkpoint fails if the main file cannot grow. The caller's deletion is already committed,
    // so it must not be reported as failed. The next deletion retries.
  }
}
