import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate } from 'node:timers/promises';
import { createFakeApiClient } from '../../dev/fakeApiClient.js';
import { createFakeClock } from '../../dev/fakeClock.js';
import { createFakeNetwork } from '../../dev/fakeNetwork.js';
import { createFakeStorage } from '../../dev/fakeStorage.js';
import { createFakeTokenStore } from '../../dev/fakeTokenStore.js';
import { createApiClient } from '../../services/apiClient.js';

const SIGN_IN = { email: 'sam@example.com', code: '123456' };

function createClient({ tokenStore } = {}) {
  const network = createFakeNetwork();
  const clock = createFakeClock({ timeZone: 'Asia/Kolkata' });
  const client = createFakeApiClient({ clock, network, tokenStore });
  client.routeHandlers['GET /token'] = ({ token }) => ({ data: { token } });
  return { ...client, network };
}

async function getSentToken(client, identity) {
  return (await client.sendRequest({ path: '/token', identity })).data.token;
}

test('an optional identity creates no guest', async () => {
  const token = await getSentToken(createClient(), 'optional');

  assert.equal(token, null);
});

test('a request without an identity omits the stored token', async () => {
  const client = createClient();
  await client.verifySignInCode(SIGN_IN);

  const token = await getSentToken(client, 'none');

  assert.equal(token, null);
});

test('concurrent requests that require an identity share one guest', async () => {
  const client = createClient();

  const tokens = await Promise.all([
    getSentToken(client, 'required'),
    getSentToken(client, 'required'),
  ]);

  assert.deepEqual(tokens, ['guest-1', 'guest-1']);
});

test('a failed guest creation is attempted again by the next request', async () => {
  const client = createClient();
  client.network.setIsOnline(false);
  await assert.rejects(getSentToken(client, 'required'));
  client.network.setIsOnline(true);

  const token = await getSentToken(client, 'required');

  assert.equal(token, 'guest-1');
});

test('a guest token that arrives after a sign-in does not replace the account', async () => {
  const client = createClient();
  client.routeHandlers['POST /auth/guest'] = async () => {
    await client.verifySignInCode(SIGN_IN);
    return { data: { token: 'guest-1' } };
  };

  const token = await getSentToken(client, 'required');

  assert.equal(token, 'account-sam@example.com');
});

test('after a 401, the request is sent again as a guest', async () => {
  const client = createClient();
  await client.verifySignInCode(SIGN_IN);
  client.routeHandlers['GET /token'] = ({ token }) =>
    token.startsWith('account') ? { status: 401 } : { data: { token } };

  const token = await getSentToken(client, 'required');

  assert.equal(token, 'guest-1');
});

test('a 401 for the guest that a sign-in replaces does not delete the token of the account', async () => {
  const tokenStore = createFakeTokenStore(createFakeStorage());
  const deleteCredentials = () => setImmediate().then(tokenStore.deleteCredentials);
  const client = createClient({ tokenStore: { ...tokenStore, deleteCredentials } });
  await getSentToken(client, 'required');
  client.routeHandlers['GET /token'] = ({ token }) =>
    token === 'guest-1' ? { status: 401 } : { data: { token } };
  const accountResponse = setImmediate({ data: { token: 'account' } });
  client.routeHandlers['POST /auth/verify'] = () => accountResponse;

  await Promise.all([getSentToken(client, 'optional'), client.verifySignInCode(SIGN_IN)]);

  assert.equal((await client.getAccount()).email, 'sam@example.com');
});

test('a second 401 rejects', async () => {
  const client = createClient();
  client.routeHandlers['GET /token'] = () => ({ status: 401 });

  await assert.rejects(getSentToken(client, 'required'), { status: 401 });
});

test('a request carries the UTC offset', async () => {
  const client = createClient();

  await getSentToken(client, 'none');

  assert.equal(client.requests[0].headers['x-utc-offset-minutes'], '330');
});

test('verifySignInCode sends the token of the guest', async () => {
  const client = createClient();
  await getSentToken(client, 'required');

  await client.verifySignInCode(SIGN_IN);

  assert.equal(client.requests.at(-1).token, 'guest-1');
});

test('signOut revokes the session on the server', async () => {
  const client = createClient();
  await client.verifySignInCode(SIGN_IN);

  await client.signOut();
  await setImmediate();

  const { route, token } = client.requests.at(-1);
  assert.deepEqual([route, token], ['POST /auth/logout', 'account-sam@example.com']);
});

test('signOut deletes the token while offline', async () => {
  const client = createClient();
  await client.verifySignInCode(SIGN_IN);
  client.network.setIsOnline(false);

  await client.signOut();

  assert.deepEqual(await client.getAuthHeaders('optional'), {});
});

test('a null baseUrl rejects every request', async () => {
  const client = createApiClient({ baseUrl: null });

  await assert.rejects(client.sendRequest({ path: '/health' }), /baseUrl is null/);
});
