import { HOUR_MS } from '../../utils/dates.js';

/** Makes each later download stay at 40%. */
export function stallDownloads(app) {
  return app.page.evaluate(() => {
    globalThis.services.mediaCache.downloadFile = ({ onProgress }) =>
      new Promise(() => onProgress(0.4));
  });
}

/** Leaves each later API request pending until resolveManifestRequest. */
export function stallApiRequests(app) {
  return app.page.evaluate(() => {
    globalThis.services.apiClient.sendRequest = () =>
      new Promise((resolve) => {
        globalThis.resolveRequest = resolve;
      });
  });
}

export async function resolveManifestRequest(app, additions) {
  await app.page.waitForFunction(() => Boolean(globalThis.resolveRequest));
  await app.page.evaluate(
    (data) => {
      globalThis.resolveRequest({ status: 200, headers: {}, data });
      globalThis.resolveRequest = null;
    },
    { lessons: [], sleepItems: [], insights: [], ...additions },
  );
}

/** The query cache measures staleness with Date.now, not with services.clock. */
export function expireManifest(app) {
  return app.page.evaluate((offsetMs) => {
    const getSystemTime = Date.now;
    Date.now = () => getSystemTime() + offsetMs;
  }, HOUR_MS);
}
