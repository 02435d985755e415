import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useServices } from '../contexts/ServicesContext.js';
import { getManifestEtag, saveManifest } from '../database/manifestRepository.js';
import { fetchManifest } from '../services/manifestApi.js';
import { HOUR_MS } from '../utils/dates.js';
import { useDatabaseMutation } from './useDatabase.js';

/**
 * Fetches the manifest, without a token, when the calling screen gains focus and the last success
 * is over an hour old. A failure is not shown, since the stored content remains usable.
 */
export function useManifestRefresh() {
  const { apiClient, databaseConnection } = useServices();
  const { mutateAsync: storeManifest } = useDatabaseMutation(saveManifest);

  async function refreshManifest() {
    const storedEtag = await getManifestEtag(await databaseConnection.getDatabase());
    const manifest = await fetchManifest(apiClient, storedEtag);
    if (manifest) {
      await storeManifest(manifest);
    }
    return manifest;
  }

  useQuery({
    queryKey: ['manifestRefresh'],
    queryFn: refreshManifest,
    enabled: useIsFocused(),
    staleTime: HOUR_MS,
    notifyOnChangeProps: [],
  });
}
