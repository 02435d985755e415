import axios from 'axios';

/** Keeps each download as a blob URL until the page reloads. */
export function createFakeBrowserMediaCache() {
  const filesById = new Map();

  async function removeFile(mediaId) {
    URL.revokeObjectURL(filesById.get(mediaId)?.uri);
    filesById.delete(mediaId);
  }

  return {
    getFileUri: async (mediaId) => filesById.get(mediaId)?.uri ?? null,
    async downloadFile({ mediaId, url, headers, onProgress }) {
      const { data: blob } = await axios.get(url, {
        headers,
        responseType: 'blob',
        onDownloadProgress: ({ progress = 0 }) => onProgress(progress),
      });
      const uri = URL.createObjectURL(blob);
      filesById.set(mediaId, { uri, byteCount: blob.size });
      return uri;
    },
    listFiles: async () =>
      [...filesById].map(([mediaId, { byteCount }]) => ({ mediaId, byteCount })),
    removeFile,
    async removeAllFiles() {
      await Promise.all([...filesById.keys()].map(removeFile));
    },
  };
}
