import { useMutation } from '@tanstack/react-query';
import { useServices } from '../../contexts/ServicesContext.js';
import { useSettings } from '../../contexts/SettingsContext.js';
import { exportTables } from '../../database/exportRepository.js';
import { serializeExport } from '../../domain/dataExport/exportFile.js';
import { getLocalDate } from '../../utils/dates.js';

export function useDataExport() {
  const { clock, databaseConnection, documents } = useServices();
  const { settings } = useSettings();
  return useMutation({
    async mutationFn() {
      const timestamp = clock.getTimestamp();
      const tables = await exportTables(await databaseConnection.getDatabase());
      await documents.shareJson({
        fileName: `stillpaw-export-${getLocalDate(timestamp)}.json`,
        text: serializeExport({ tables, settings, timestamp }),
      });
    },
  });
}
