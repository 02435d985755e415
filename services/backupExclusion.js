import { requireNativeModule } from 'expo';
import { defaultDatabaseDirectory } from 'expo-sqlite';
import { Platform } from 'react-native';

export const backupExclusion = {
  /** The database must exist. Android declares its exclusion in the manifest instead. */
  async excludeDatabase() {
    if (Platform.OS === 'ios') {
      await requireNativeModule('BackupExclusion').excludeDirectory(defaultDatabaseDirectory);
    }
  },
};
