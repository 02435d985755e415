import { useQuery } from '@tanstack/react-query';
import { useServices } from '../../contexts/ServicesContext.js';

/** Excludes the database from backups once per launch. After a failure, each new caller retries. */
export function useBackupExclusion() {
  const { backupExclusion } = useServices();
  return useQuery({
    queryKey: ['backupExclusion'],
    async queryFn() {
      await backupExclusion.excludeDatabase();
      return true;
    },
  });
}
