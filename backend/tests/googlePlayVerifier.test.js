import assert from 'node:assert/strict';
import { test } from 'node:test';
import { verifyAgainstStore } from './support/storeServer.js';

const TOKEN_URL = 'https://oauth2.googleapis.com/token';
const PURCHASES_URL =
  'https://androidpublisher.googleapis.com/androidpublisher/v3/applications/app.stillpaw/purchases';
const PURCHASE_URLS = {
  premium_yearly: `${PURCHASES_URL}/subscriptionsv2/tokens/abc%2F123`,
  premium_lifetime: `${PURCHASES_URL}/products/premium_lifetime/tokens/abc%2F123`,
};
const TOKEN_RESPONSE = { body: { access_token: 'access-token', expires_in: 3600 } };
const PAST_TIME = '2027-03-01T00:00:00Z';
const FUTURE_TIME = '2027-04-01T00:00:00Z';

function verifyPurchase(productId, purchaseResponse, tokenResponse = TOKEN_RESPONSE) {
  return verifyAgainstStore(
    { store: 'google', productId, token: 'abc/123' },
    { [TOKEN_URL]: tokenResponse, [PURCHASE_URLS[productId]]: purchaseResponse },
  );
}

function verifySubscription({ state = 'ACTIVE', productId = 'premium_yearly', expiryTime }) {
  return verifyPurchase('premium_yearly', {
    body: {
      subscriptionState: `SUBSCRIPTION_STATE_${state}`,
      lineItems: [{ productId, expiryTime }],
    },
  });
}

test('the product and the expiry come from Google Play, not from the client', async () => {
  const response = await verifySubscription({
    productId: 'premium_monthly',
    expiryTime: FUTURE_TIME,
  });

  assert.deepEqual(response.json().entitlement, {
    store: 'google',
    productId: 'premium_monthly',
    expiresAt: Date.parse(FUTURE_TIME),
  });
});

for (const state of ['IN_GRACE_PERIOD', 'CANCELED']) {
  test(`a subscription in state ${state} grants premium before its expiry`, async () => {
    const response = await verifySubscription({ state, expiryTime: FUTURE_TIME });

    assert.equal(response.json().entitlement.productId, 'premium_yearly');
  });
}

for (const [state, expiryTime] of [
  ['CANCELED', PAST_TIME],
  ['EXPIRED', PAST_TIME],
  ['ON_HOLD', FUTURE_TIME],
  ['PAUSED', FUTURE_TIME],
  ['PENDING', undefined],
]) {
  test(`a subscription in state ${state} with expiryTime ${expiryTime} grants nothing`, async () => {
    const response = await verifySubscription({ state, expiryTime });

    assert.deepEqual(response.json(), { entitlement: null });
  });
}

test('a subscription to another product is rejected', async () => {
  const response = await verifySubscription({ productId: 'other', expiryTime: FUTURE_TIME });

  assert.equal(response.statusCode, 422);
});

test('a lifetime purchase with purchaseState 0 grants premium', async () => {
  const response = await verifyPurchase('premium_lifetime', { body: { purchaseState: 0 } });

  assert.equal(response.json().entitlement.productId, 'premium_lifetime');
});

for (const purchaseState of [1, 2]) {
  test(`a lifetime purchase with purchaseState ${purchaseState} grants nothing`, async () => {
    const response = await verifyPurchase('premium_lifetime', { body: { purchaseState } });

    assert.deepEqual(response.json(), { entitlement: null });
  });
}

for (const [status, expectedStatusCode] of [
  [400, 422],
  [410, 422],
  [401, 502],
  [503, 502],
]) {
  test(`status ${status} from Google Play becomes ${expectedStatusCode}`, async () => {
    const response = await verifyPurchase('premium_yearly', { status });

    assert.equal(response.statusCode, expectedStatusCode);
  });
}

test('rejected server credentials are not reported as an invalid purchase', async () => {
  const tokenResponse = { status: 400, body: { error: 'invalid_grant' } };

  const response = await verifyPurchase(
    'premium_lifetime',
    { body: { purchaseState: 0 } },
    tokenResponse,
  );

  assert.equal(response.statusCode, 502);
});
