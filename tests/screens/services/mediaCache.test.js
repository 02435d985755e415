import { Directory, File, Paths } from 'expo-file-system';
import { mediaCache } from '../../../services/mediaCache.js';

// These tests need Jest, whose preset backs expo-file-system with an in-memory file system.

function downloadFile(mediaId, options) {
  return mediaCache.downloadFile({
    mediaId,
    url: `https://api.stillpaw.test/media/${mediaId}`,
    onProgress: () => {},
    ...options,
  });
}

/** Makes the native download write `body` to its destination, then return getResult(file). */
function mockNativeDownload(body, getResult = (file) => file) {
  jest.spyOn(File, 'downloadFileAsync').mockImplementationOnce(async (url, file) => {
    file.write(body);
    return getResult(file);
  });
}

const listFileNames = () => new Directory(Paths.cache, 'media').list().map(({ name }) => name);

beforeEach(() => mediaCache.removeAllFiles());

test('a downloaded file is found in the cache directory', async () => {
  await downloadFile('tide');

  expect(await mediaCache.getFileUri('tide')).toBe('file:///mock/cache/media/tide.m4a');
});

test('a download sends the given headers', async () => {
  mockNativeDownload('audio');

  await downloadFile('tide', { headers: { Authorization: 'Bearer token' } });

  const [, , options] = File.downloadFileAsync.mock.lastCall;
  expect(options.headers).toEqual({ Authorization: 'Bearer token' });
});

test('progress is reported as a fraction', async () => {
  const onProgress = jest.fn();

  await downloadFile('tide', { onProgress });

  expect(onProgress).toHaveBeenLastCalledWith(1);
});

test('a file whose download never ended is not found', async () => {
  mockNativeDownload('aud', () => new Promise(() => {}));

  downloadFile('tide');

  expect(await mediaCache.getFileUri('tide')).toBeNull();
});

test('a failed download leaves no file', async () => {
  mockNativeDownload('aud', () => Promise.reject(new Error('Connection reset')));

  await expect(downloadFile('tide')).rejects.toThrow('Connection reset');

  expect(listFileNames()).toEqual([]);
});

test.each([
  ['iOS', 'Unable to download a file: response has status 403'],
  ['Android', 'Unable to download a file: response has status: 403'],
])('the HTTP status is parsed from the %s error message', async (platformName, message) => {
  mockNativeDownload('', () => Promise.reject(new Error(message)));

  await expect(downloadFile('tide')).rejects.toMatchObject({ status: 403 });
});

test('an empty response body is rejected', async () => {
  mockNativeDownload('');

  await expect(downloadFile('tide')).rejects.toThrow('is empty');
});

test('a mediaId with a path separator is rejected', async () => {
  await expect(downloadFile('../tide')).rejects.toThrow('Invalid format');
});

test('removeFile keeps the other files', async () => {
  await downloadFile('rain');
  await downloadFile('tide');

  await mediaCache.removeFile('rain');

  expect(listFileNames()).toEqual(['tide.m4a']);
});

test('removeAllFiles empties the cache', async () => {
  await downloadFile('tide');

  await mediaCache.removeAllFiles();

  expect(await mediaCache.getFileUri('tide')).toBeNull();
});
