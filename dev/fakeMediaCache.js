const createUri = (mediaId) => `file:///cache/media/${mediaId}.m4a`;

/**
 * A download fails while `network` is offline. Between suspendDownloads and resumeDownloads it
 * stays at a progress of 0.5. `downloads` lists the { mediaId, url, headers } of each attempt.
 */
export function createFakeMediaCache({ network }) {
  const mediaIds = new Set();
  const downloads = [];
  let suspension = null;
  let resolveSuspension = null;

  function assertOnline(url) {
    if (!network.getIsOnline()) {
      throw new Error(`Cannot download ${url} while offline`);
    }
  }

  return {
    getFileUri: async (mediaId) => (mediaIds.has(mediaId) ? createUri(mediaId) : null),
    async downloadFile({ mediaId, url, headers, onProgress }) {
      downloads.push({ mediaId, url, headers });
      assertOnline(url);
      onProgress(0.5);
      await suspension;
      assertOnline(url);
      mediaIds.add(mediaId);
      return createUri(mediaId);
    },
    async removeFile(mediaId) {
      mediaIds.delete(mediaId);
    },
    removeAllFiles: async () => mediaIds.clear(),

    downloads,
    listFiles: () => [...mediaIds].map(createUri),
    suspendDownloads() {
      suspension = new Promise((resolve) => {
        resolveSuspension = resolve;
      });
    },
    resumeDownloads: () => resolveSuspension(),
  };
}
