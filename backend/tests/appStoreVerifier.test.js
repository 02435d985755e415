import assert from 'node:assert/strict';
import { test } from 'node:test';
import { Status } from '@apple/app-store-server-library';
import { readStoreConfiguration } from '../src/storeConfiguration.js';
import { createSigningAuthority } from './support/certificates.js';
import { STORE_ENVIRONMENT, appleAuthority, verifyAgainstStore } from './support/storeServer.js';

const PRODUCTION_URL = 'https://api.storekit.apple.com/inApps/v1';
const SANDBOX_URL = 'https://api.storekit-sandbox.apple.com/inApps/v1';

const TRANSACTION = {
  bundleId: 'app.stillpaw',
  environment: 'Production',
  originalTransactionId: '1000',
  productId: 'premium_yearly',
  expiresDate: 1_900_000_000_000,
};

const signTransaction = (overrides) => appleAuthority.signPayload({ ...TRANSACTION, ...overrides });

const createProof = (token = signTransaction()) => ({
  store: 'apple',
  productId: 'premium_yearly',
  token,
});

function createResponses({ apiUrl = PRODUCTION_URL, status = Status.ACTIVE, ...overrides } = {}) {
  const signedTransactionInfo = signTransaction(overrides);
  const lastTransactions = [{ originalTransactionId: '1000', status, signedTransactionInfo }];
  return {
    [`${apiUrl}/transactions/1000`]: { body: { signedTransactionInfo } },
    [`${apiUrl}/subscriptions/1000`]: { body: { data: [{ lastTransactions }] } },
  };
}

test('the product and the expiry come from the App Store, not from the client', async () => {
  const responses = createResponses({
    productId: 'premium_monthly',
    expiresDate: 1_850_000_000_000,
  });

  const response = await verifyAgainstStore(createProof(), responses);

  assert.deepEqual(response.json().entitlement, {
    store: 'apple',
    productId: 'premium_monthly',
    expiresAt: 1_850_000_000_000,
  });
});

test('a subscription in its grace period grants premium after expiresDate', async () => {
  const responses = createResponses({ status: Status.BILLING_GRACE_PERIOD, expiresDate: 1000 });

  const response = await verifyAgainstStore(createProof(), responses);

  assert.equal(response.json().entitlement.productId, 'premium_yearly');
});

for (const statusName of ['EXPIRED', 'BILLING_RETRY', 'REVOKED']) {
  test(`a subscription with status ${statusName} grants nothing`, async () => {
    const responses = createResponses({ status: Status[statusName] });

    const response = await verifyAgainstStore(createProof(), responses);

    assert.deepEqual(response.json(), { entitlement: null });
  });
}

test('a lifetime purchase has no expiry', async () => {
  const responses = createResponses({ productId: 'premium_lifetime' });

  const response = await verifyAgainstStore(createProof(), responses);

  assert.equal(response.json().entitlement.expiresAt, null);
});

test('a refunded lifetime purchase grants nothing, though its signature is valid', async () => {
  const proof = createProof(signTransaction({ productId: 'premium_lifetime' }));
  const responses = createResponses({ productId: 'premium_lifetime', revocationDate: 1000 });

  const response = await verifyAgainstStore(proof, responses);

  assert.deepEqual(response.json(), { entitlement: null });
});

const [header, , signature] = signTransaction({ originalTransactionId: '1' }).split('.');
const [, payload] = signTransaction().split('.');

const INVALID_TOKENS = {
  'that is not a JWS': 'premium',
  'with a replaced payload': `${header}.${payload}.${signature}`,
  'signed under another root': createSigningAuthority().signPayload(TRANSACTION),
  'of another app': signTransaction({ bundleId: 'com.example.other' }),
  'of the Xcode environment': signTransaction({ environment: 'Xcode' }),
};

for (const [description, token] of Object.entries(INVALID_TOKENS)) {
  test(`a token ${description} is rejected`, async () => {
    const response = await verifyAgainstStore(createProof(token), createResponses());

    assert.equal(response.statusCode, 422);
  });
}

test('a purchase of another product is rejected', async () => {
  const response = await verifyAgainstStore(createProof(), createResponses({ productId: 'tip' }));

  assert.equal(response.statusCode, 422);
});

for (const [value, expectedStatusCode] of [
  ['true', 200],
  ['false', 422],
]) {
  test(`a sandbox purchase gets ${expectedStatusCode} with APPLE_ACCEPT_SANDBOX=${value}`, async () => {
    const proof = createProof(signTransaction({ environment: 'Sandbox' }));
    const responses = createResponses({ apiUrl: SANDBOX_URL, environment: 'Sandbox' });

    const response = await verifyAgainstStore(proof, responses, { APPLE_ACCEPT_SANDBOX: value });

    assert.equal(response.statusCode, expectedStatusCode);
  });
}

test('a transaction id that the App Store does not find is rejected', async () => {
  const responses = {
    [`${PRODUCTION_URL}/transactions/1000`]: { status: 404, body: { errorCode: 4040010 } },
  };

  const response = await verifyAgainstStore(createProof(), responses);

  assert.equal(response.statusCode, 422);
});

test('an App Store outage is not reported as an invalid purchase', async () => {
  const responses = { [`${PRODUCTION_URL}/transactions/1000`]: { status: 503 } };

  const response = await verifyAgainstStore(createProof(), responses);

  assert.equal(response.statusCode, 502);
});

test('a malformed key is reported by the name of its variable', () => {
  assert.throws(
    () => readStoreConfiguration({ ...STORE_ENVIRONMENT, APPLE_PRIVATE_KEY: 'key' }),
    /APPLE_PRIVATE_KEY must satisfy/,
  );
});
