import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

const DATABASE_NAME = 'stillpaw.db';

// deleteDatabaseAsync removes one file. The main file is last, so that no journal outlives it.
const FILE_NAMES = ['-wal', '-shm', '-journal', ''].map((suffix) => `${DATABASE_NAME}${suffix}`);

async function deleteIfExists(fileName) {
  try {
    await deleteDatabaseAsync(fileName);
  } catch (error) {
    // On iOS a missing file and a failed deletion share one error code, so only the message differs.
    if (!error.message.includes('not found')) {
      throw error;
    }
  }
}

export const sqliteFile = {
  openFile: () => openDatabaseAsync(DATABASE_NAME),

  async deleteFile() {
    for (const fileName of FILE_NAMES) {
      await deleteIfExists(fileName);
    }
  },
};
