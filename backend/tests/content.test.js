import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { DAY_MS } from '../../utils/dates.js';
import { createTestBackend } from './support/backend.js';

const FREE_MEDIA_PATH = '/media/panic-01';
const PREMIUM_MEDIA_PATH = '/media/slow-waves';

test('the manifest lists lessons, sleep items and insights without a token', async () => {
  const response = await createTestBackend().sendRequest('GET', '/content/manifest');

  assert.deepEqual(Object.keys(response.json()), ['lessons', 'sleepItems', 'insights']);
});

for (const [description, createHeader, expectedStatusCode] of [
  ['the current ETag', (etag) => etag, 304],
  ['the weak form of the current ETag', (etag) => `W/${etag}`, 304],
  ['an outdated ETag', () => '"outdated"', 200],
]) {
  test(`a manifest request with ${description} returns ${expectedStatusCode}`, async () => {
    const { sendRequest } = createTestBackend();
    const { etag } = (await sendRequest('GET', '/content/manifest')).headers;

    const response = await sendRequest('GET', '/content/manifest', {
      headers: { 'if-none-match': createHeader(etag) },
    });

    assert.equal(response.statusCode, expectedStatusCode);
  });
}

test('free media is served without a token', async () => {
  const response = await createTestBackend().sendRequest('GET', FREE_MEDIA_PATH);

  assert.ok(
    response.rawPayload.equals(readFileSync(new URL('../media/panic-01.m4a', import.meta.url))),
  );
});

test('free media is served without a request to the store', async (testContext) => {
  const backend = createTestBackend();
  const token = await backend.createPremiumToken();
  backend.clock.advanceTime(2 * DAY_MS);
  const { mock } = testContext.mock.method(backend.purchaseVerifier, 'getPurchaseState');

  await backend.sendRequest('GET', FREE_MEDIA_PATH, { token });

  assert.equal(mock.callCount(), 0);
});

test('a range request returns only that range', async () => {
  const response = await createTestBackend().sendRequest('GET', FREE_MEDIA_PATH, {
    headers: { range: 'bytes=4-7' },
  });

  assert.deepEqual([response.statusCode, response.body], [206, 'ftyp']);
});

test('a range past the end of the file returns 416', async () => {
  const response = await createTestBackend().sendRequest('GET', FREE_MEDIA_PATH, {
    headers: { range: 'bytes=999999999-' },
  });

  assert.equal(response.statusCode, 416);
});

test('premium media returns 403 without a token', async () => {
  const response = await createTestBackend().sendRequest('GET', PREMIUM_MEDIA_PATH);

  assert.equal(response.statusCode, 403);
});

test('premium media returns 403 without an entitlement', async () => {
  const { createGuestToken, sendRequest } = createTestBackend();
  const token = await createGuestToken();

  const response = await sendRequest('GET', PREMIUM_MEDIA_PATH, { token });

  assert.equal(response.statusCode, 403);
});

test('premium media is served with an entitlement', async () => {
  const backend = createTestBackend();
  const token = await backend.createPremiumToken();

  const response = await backend.sendRequest('GET', PREMIUM_MEDIA_PATH, { token });

  assert.equal(response.statusCode, 200);
});

for (const [path, expectedHeader] of [
  ['/content/manifest', 'no-cache'],
  [FREE_MEDIA_PATH, 'public, max-age=86400'],
]) {
  test(`the Cache-Control header of ${path} is ${expectedHeader}`, async () => {
    const response = await createTestBackend().sendRequest('GET', path);

    assert.equal(response.headers['cache-control'], expectedHeader);
  });
}

test('premium media is excluded from shared caches', async () => {
  const backend = createTestBackend();
  const token = await backend.createPremiumToken();

  const response = await backend.sendRequest('GET', PREMIUM_MEDIA_PATH, { token });

  assert.equal(response.headers['cache-control'], 'private, no-cache');
});

for (const mediaId of ['unknown', 'panic-02', 'slow-waves.m4a', '..%2Fpackage.json']) {
  test(`media id ${mediaId} returns 404`, async () => {
    const response = await createTestBackend().sendRequest('GET', `/media/${mediaId}`);

    assert.equal(response.statusCode, 404);
  });
}
