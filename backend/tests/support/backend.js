import { after, beforeEach } from 'node:test';
import { createBackendDependencies } from '../../../dev/createBackendDependencies.js';
import { createFakeClock } from '../../../dev/fakeClock.js';
import { createFakeToken } from '../../../dev/fakePurchases.js';
import { createTemporaryDatabase } from '../../../dev/postgres.js';
import { PRODUCT_IDS } from '../../../domain/entitlement.js';
import { buildApp } from '../../src/app.js';
import { migrateDatabase } from '../../src/database.js';

// Each test file runs in its own process and so has its own database, emptied before each test.
const { database, dropDatabase } = await createTemporaryDatabase();
await migrateDatabase(database);
const tableNames = (await database.introspection.getTables()).map(({ name }) => name);

beforeEach(async () => {
  for (const tableName of tableNames) {
    await database.deleteFrom(tableName).execute();
  }
});

after(dropDatabase);

/**
 * Builds an instance on the test file's database, and returns its dependencies and request
 * functions. `overrides` replaces whole dependencies, and single fields of `configuration`.
 */
export function createTestBackend(overrides) {
  const clock = createFakeClock({ now: '2027-03-10T15:00:00Z' });
  const dependencies = createBackendDependencies({ database, clock, ...overrides });
  const app = buildApp(dependencies);

  /** `options` is { token, body, headers } and any other option of app.inject. */
  function sendRequest(method, url, { token, headers, ...options } = {}) {
    const authorization = token ? { authorization: `Bearer ${token}` } : {};
    return app.inject({ method, url, headers: { ...authorization, ...headers }, ...options });
  }

  async function createGuestToken() {
    return (await sendRequest('POST', '/auth/guest')).json().token;
  }

  async function createPremiumToken() {
    const token = await createGuestToken();
    const productId = PRODUCT_IDS.lifetime;
    const purchaseToken = createFakeToken({ productId, purchasedAt: clock.getTimestamp().epochMs });
    const body = { store: 'apple', productId, token: purchaseToken };
    await sendRequest('POST', '/entitlement', { token, body });
    return token;
  }

  function sendCodeRequest(email, options) {
    return sendRequest('POST', '/auth/request-code', { body: { email }, ...options });
  }

  async function requestCode(email) {
    await sendCodeRequest(email);
    return dependencies.mailer.getLatestCode(email);
  }

  async function createAccountToken(email, { guestToken } = {}) {
    const body = { email, code: await requestCode(email) };
    return (await sendRequest('POST', '/auth/verify', { token: guestToken, body })).json().token;
  }

  function sendMessage(token, { headers } = {}) {
    const body = { messages: [{ role: 'user', text: 'Hello' }] };
    return sendRequest('POST', '/companion/messages', { token, headers, body });
  }

  const readTable = (tableName) => database.selectFrom(tableName).selectAll().execute();

  return {
    ...dependencies,
    app,
    sendRequest,
    createGuestToken,
    createPremiumToken,
    sendCodeRequest,
    requestCode,
    createAccountToken,
    sendMessage,
    readTable,
    dumpDatabase: async () => JSON.stringify(await Promise.all(tableNames.map(readTable))),
  };
}

/** Calls sendRequest(index) requestCount times at once, and returns the count of each status code. */
export async function countStatusCodes(requestCount, sendRequest) {
  const requests = Array.from({ length: requestCount }, (_, index) => sendRequest(index));
  const counts = {};
  for (const { statusCode } of await Promise.all(requests)) {
    counts[statusCode] = (counts[statusCode] ?? 0) + 1;
  }
  return counts;
}
