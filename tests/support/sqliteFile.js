import sqlite from 'node-sqlite3-wasm';

/** Real SQLite, in memory, with the interface of services/sqliteFile.js. Data survives closeAsync. */
export function createMemorySqliteFile() {
  let sqliteDatabase = new sqlite.Database();
  return {
    openFile: async () => ({
      getAllAsync: async (sql, parameters) => sqliteDatabase.all(sql, [...parameters]),
      runAsync: async (sql, parameters) => sqliteDatabase.run(sql, [...parameters]),
      closeAsync: async () => {},
    }),
    async deleteFile() {
      sqliteDatabase.close();
      sqliteDatabase = new sqlite.Database();
    },
  };
}
