// Keeps a statement for the widest table below SQLite's limit of 32,766 parameters.
const BATCH_ROW_COUNT = 500;

/** Inserts `rows`, replacing any stored row with the same primary key. */
export async function writeRows(transaction, tableName, rows) {
  for (let startIndex = 0; startIndex < rows.length; startIndex += BATCH_ROW_COUNT) {
    const batch = rows.slice(startIndex, startIndex + BATCH_ROW_COUNT);
    await transaction.replaceInto(tableName).values(batch).execute();
  }
}
