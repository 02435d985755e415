import { Directory, File, Paths } from 'expo-file-system';
import { getMediaFileName } from '../domain/media.js';

// The cache directory is not backed up. The system may empty it when storage is low.
const getMediaDirectory = () => new Directory(Paths.cache, 'media');

const getCompleteFile = (mediaId) => new File(getMediaDirectory(), getMediaFileName(mediaId));

const getPartialFile = (mediaId) =>
  new File(getMediaDirectory(), `${getMediaFileName(mediaId)}.partial`);

function deleteIfExists(fileOrDirectory) {
  if (fileOrDirectory.exists) {
    fileOrDirectory.delete();
  }
}

// A native error has the HTTP status only in its message: "status 403" or "status: 403".
function parseHttpStatus({ message }) {
  const match = /response has status:? (\d{3})/.exec(message);
  return match ? Number(match[1]) : null;
}

export const mediaCache = {
  /** Returns the URI of a complete file, or null. */
  async getFileUri(mediaId) {
    const file = getCompleteFile(mediaId);
    return file.exists ? file.uri : null;
  },

  /**
   * Calls onProgress(fraction) and resolves to the file's URI. Rejects on any HTTP status but 2xx,
   * with that status in error.status.
   */
  async downloadFile({ mediaId, url, headers, onProgress }) {
    const completeFile = getCompleteFile(mediaId);
    getMediaDirectory().create({ idempotent: true });
    try {
      // Android streams into the destination, and leaves it truncated after a failure or a kill.
      const downloadedFile = await File.downloadFileAsync(url, getPartialFile(mediaId), {
        headers,
        idempotent: true,
        // totalBytes is -1 without a Content-Length header.
        onProgress: ({ bytesWritten, totalBytes }) =>
          onProgress(totalBytes > 0 ? bytesWritten / totalBytes : 0),
      });
      if (downloadedFile.size === 0) {
        throw new Error(`The response body for mediaId ${mediaId} is empty`);
      }
      await downloadedFile.move(completeFile, { overwrite: true });
      return completeFile.uri;
    } catch (error) {
      throw Object.assign(error, { status: parseHttpStatus(error) });
    } finally {
      deleteIfExists(getPartialFile(mediaId));
    }
  },

  removeFile: async (mediaId) => deleteIfExists(getCompleteFile(mediaId)),

  removeAllFiles: async () => deleteIfExists(getMediaDirectory()),
};
