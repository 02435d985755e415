import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useServices } from '../contexts/ServicesContext.js';
import { getStoredManifest, saveManifest } from '../database/manifestRepository.js';
import { BUNDLED_CONTENT } from '../domain/bundledContent.js';
import { mergeContent, parseManifestAdditions } from '../domain/manifest.js';
import { HOUR_MS } from '../utils/dates.js';
import { useDatabaseMutation, useDatabaseQuery } from './useDatabase.js';

/**
 * Returns { lessons, sleepItems, insights }: the bundled items, then the stored additions of the
 * manifest. It sends no request. While isLoading, and if the read fails, the additions are absent.
 */
export function useContent() {
  const { data: manifest, isPending: isLoading } = useDatabaseQuery(
    ['manifest'],
    getStoredManifest,
  );
  const content = useMemo(
    () => (manifest ? mergeContent(BUNDLED_CONTENT, manifest.additions) : BUNDLED_CONTENT),
    [manifest],
  );
  return { ...content, isLoading };
}

/**
 * Fetches the manifest, without a token, when the calling screen gains focus and the last success
 * is over an hour old. A failure is not shown, since the stored content remains usable.
 */
export function useManifestRefresh() {
  const { apiClient, databaseConnection } = useServices();
  const { mutateAsync: storeManifest } = useDatabaseMutation(saveManifest);

  async function refreshManifest() {
    const storedManifest = await getStoredManifest(await databaseConnection.getDatabase());
    const { status, data, headers } = await apiClient.sendRequest({
      method: 'GET',
      path: '/content/manifest',
      headers: storedManifest?.etag ? { 'If-None-Match': storedManifest.etag } : {},
      validateStatus: (statusCode) => statusCode === 200 || statusCode === 304,
    });
    if (status === 200) {
      const additions = parseManifestAdditions(data, BUNDLED_CONTENT);
      await storeManifest({ etag: headers.etag ?? null, additions });
    }
    return status;
  }

  useQuery({
    queryKey: ['manifestRefresh'],
    queryFn: refreshManifest,
    enabled: useIsFocused(),
    staleTime: HOUR_MS,
    notifyOnChangeProps: [],
  });
}
