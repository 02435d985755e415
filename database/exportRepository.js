import { EXPORTED_TABLES } from '../domain/dataExport/tables.js';
import { writeRows } from './batchWrite.js';

async function readTables(transaction) {
  const tables = {};
  for (const { tableName, isRowExported } of EXPORTED_TABLES) {
    const rows = await transaction.selectFrom(tableName).selectAll().execute();
    tables[tableName] = rows.filter(isRowExported);
  }
  return tables;
}

/** Returns the rows of each exported table by table name, from one consistent snapshot. */
export function exportTables(database) {
  return database.transaction().execute(readTables);
}

/** Merges validated `tables` in one transaction. Returns the written row count by table name. */
export function importTables(database, { tables, shouldReplacePet }) {
  return database.transaction().execute(async (transaction) => {
    const storedTables = await readTables(transaction);
    const writtenRowCounts = {};
    for (const { tableName, keyColumns, mergeRows } of EXPORTED_TABLES) {
      const rows = mergeRows({
        storedRows: storedTables[tableName],
        importedRows: tables[tableName],
        storedTables,
        importedTables: tables,
        getKey: (row) => keyColumns.map((column) => row[column]).join(),
        shouldReplacePet,
      });
      await writeRows(transaction, tableName, rows);
      writtenRowCounts[tableName] = rows.length;
    }
    return writtenRowCounts;
  });
}
