import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

const DATABASE_NAME = 'stillpaw.db';

export const sqliteFile = {
  openFile: () => openDatabaseAsync(DATABASE_NAME),
  deleteFile: () => deleteDatabaseAsync(DATABASE_NAME),
};
