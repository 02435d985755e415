// A default import would evaluate axios at launch, which the production entry does not.
import { create as createAxios } from 'axios';

/** Keeps each download as a blob URL until the page reloads. */
export function createFakeBrowserMediaCache() {
  const urisById = new Map();

  async function removeFile(mediaId) {
    URL.revokeObjectURL(urisById.get(mediaId));
    urisById.delete(mediaId);
  }

  return {
    getFileUri: async (mediaId) => urisById.get(mediaId) ?? null,
    async downloadFile({ mediaId, url, headers, onProgress }) {
      const { data: blob } = await createAxios().get(url, {
        headers,
        responseType: 'blob',
        onDownloadProgress: ({ progress = 0 }) => onProgress(progress),
      });
      const uri = URL.createObjectURL(blob);
      urisById.set(mediaId, uri);
      return uri;
    },
    removeFile,
    async removeAllFiles() {
      await Promise.all([...urisById.keys()].map(removeFile));
    },
  };
}
