import { useMutation } from '@tanstack/react-query';
import { useServices } from '../../contexts/ServicesContext.js';
import { useSettings } from '../../contexts/SettingsContext.js';
import { importTables } from '../../database/exportRepository.js';
import { readExportFile } from '../../domain/dataExport/exportFile.js';
import { useDatabaseMutation } from '../../hooks/useDatabase.js';

/** A mutation whose `data` is the validated export, or null when the picker was canceled. */
export function useExportSelection() {
  const { documents } = useServices();
  return useMutation({
    async mutationFn() {
      const file = await documents.pickFile();
      return file && readExportFile(file);
    },
    gcTime: 0,
  });
}

/** A mutation of { exportData, shouldReplacePet }. The settings are replaced along with the pet. */
export function useDataImport() {
  const { updateSettings } = useSettings();
  return useDatabaseMutation(async (database, { exportData, shouldReplacePet }) => {
    const { tables, settings } = exportData;
    const writtenRowCounts = await importTables(database, { tables, shouldReplacePet });
    if (shouldReplacePet) {
      updateSettings({ ...settings, breed: tables.pet[0].breed });
    }
    return writtenRowCounts;
  });
}
