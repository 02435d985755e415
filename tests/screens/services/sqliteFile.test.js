import { deleteDatabaseAsync } from 'expo-sqlite';
import { sqliteFile } from '../../../services/sqliteFile.js';

jest.mock('expo-sqlite', () => ({ deleteDatabaseAsync: jest.fn() }));

test('deleteFile removes the database and the journal files that exist', async () => {
  const fileNames = new Set(['stillpaw.db', 'stillpaw.db-wal', 'stillpaw.db-shm']);
  deleteDatabaseAsync.mockImplementation(async (fileName) => {
    if (!fileNames.delete(fileName)) {
      throw new Error(`Database '${fileName}' not found`);
    }
  });

  await sqliteFile.deleteFile();

  expect([...fileNames]).toEqual([]);
});

test('deleteFile rejects when a file cannot be deleted', async () => {
  deleteDatabaseAsync.mockRejectedValue(new Error('Unable to delete the database file'));

  await expect(sqliteFile.deleteFile()).rejects.toThrow('Unable to delete');
});
