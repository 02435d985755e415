import { EXPORTED_TABLES } from '../domain/dataExport/tables.js';

// Keeps a statement for the widest table below SQLite's limit of 32,766 parameters.
const BATCH_ROW_COUNT = 500;

const readRows = (transaction, tableName) =>
  transaction.selectFrom(tableName).selectAll().execute();

async function writeRows(transaction, tableName, rows) {
  for (let startIndex = 0; startIndex < rows.length; startIndex += BATCH_ROW_COUNT) {
    const batch = rows.slice(startIndex, startIndex + BATCH_ROW_COUNT);
    await transaction.replaceInto(tableName).values(batch).execute();
  }
}

/** Returns the rows of each exported table by table name, from one consistent snapshot. */
export function exportTables(database) {
  return database.transaction().execute(async (transaction) => {
    const tables = {};
    for (const { tableName } of EXPORTED_TABLES) {
      tables[tableName] = await readRows(transaction, tableName);
    }
    return tables;
  });
}

/** Merges validated `tables` in one transaction. Returns the written row count by table name. */
export function importTables(database, { tables, shouldReplacePet }) {
  return database.transaction().execute(async (transaction) => {
    const writtenRowCounts = {};
    for (const { tableName, keyColumns, mergeRows } of EXPORTED_TABLES) {
      const rows = mergeRows({
        storedRows: await readRows(transaction, tableName),
        importedRows: tables[tableName],
        getKey: (row) => keyColumns.map((column) => row[column]).join(),
        shouldReplacePet,
      });
      await writeRows(transaction, tableName, rows);
      writtenRowCounts[tableName] = rows.length;
    }
    return writtenRowCounts;
  });
}
