import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createFakeApiClient } from '../../dev/fakeApiClient.js';
import { createFakeClock } from '../../dev/fakeClock.js';
import { createFakeNetwork } from '../../dev/fakeNetwork.js';
import { fetchManifest } from '../../services/manifestApi.js';
import { MANIFEST_ROUTE, createManifest } from '../support/content.js';

function createApiClient(manifestResponse) {
  const apiClient = createFakeApiClient({ clock: createFakeClock(), network: createFakeNetwork() });
  apiClient.routeHandlers[MANIFEST_ROUTE] = () => manifestResponse;
  return apiClient;
}

test('fetchManifest sends no token for a signed-in user', async () => {
  const apiClient = createApiClient({ data: createManifest() });
  await apiClient.verifySignInCode({ email: 'sam@example.com', code: '123456' });

  await fetchManifest(apiClient, null);

  assert.equal(apiClient.requests.at(-1).token, null);
});

test('fetchManifest sends storedEtag as If-None-Match', async () => {
  const apiClient = createApiClient({ status: 304 });

  await fetchManifest(apiClient, '"1"');

  assert.equal(apiClient.requests[0].headers['If-None-Match'], '"1"');
});

test('fetchManifest returns the ETag of the response', async () => {
  const apiClient = createApiClient({ data: createManifest(), headers: { etag: '"2"' } });

  const { etag } = await fetchManifest(apiClient, '"1"');

  assert.equal(etag, '"2"');
});

test('fetchManifest returns null for status 304', async () => {
  assert.equal(await fetchManifest(createApiClient({ status: 304 }), '"1"'), null);
});

test('fetchManifest rejects an HTML response', async () => {
  await assert.rejects(fetchManifest(createApiClient({ data: '<html>' }), null), {
    name: 'ValiError',
  });
});
