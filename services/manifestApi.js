import { BUNDLED_CONTENT } from '../domain/bundledContent.js';
import { parseManifestAdditions } from '../domain/manifest.js';

const NOT_MODIFIED_STATUS = 304;

/**
 * Sends no token. Resolves to { etag, additions }, or to null if storedEtag is still current.
 * Rejects if the request fails or the response is not a manifest.
 */
export async function fetchManifest(apiClient, storedEtag) {
  const response = await apiClient.sendRequest({
    path: '/content/manifest',
    headers: storedEtag ? { 'If-None-Match': storedEtag } : {},
    validateStatus: (status) => status === 200 || status === NOT_MODIFIED_STATUS,
  });
  if (response.status === NOT_MODIFIED_STATUS) {
    return null;
  }
  return {
    etag: response.headers.etag ?? null,
    additions: parseManifestAdditions(response.data, BUNDLED_CONTENT),
  };
}
