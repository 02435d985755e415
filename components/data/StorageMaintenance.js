import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useServices } from '../../contexts/ServicesContext.js';
import { useBackupExclusion } from './useBackupExclusion.js';
import { useDeletionError, useDeletionRecovery } from './useDataDeletion.js';

export function StorageMaintenance() {
  const { documents } = useServices();
  const navigation = useNavigation();
  const deletionError = useDeletionError();
  useBackupExclusion();
  useDeletionRecovery();

  useEffect(() => {
    documents.removeTemporaryFiles().catch(() => {
      // The files are private to the app and are not backed up. The next launch retries.
    });
  }, [documents]);

  // A deletion unmounts the screen that started it, so its failure is reported from here.
  useEffect(() => {
    if (deletionError) {
      navigation.navigate('DeletionFailure', { storeNames: deletionError.storeNames });
    }
  }, [deletionError, navigation]);

  return null;
}
