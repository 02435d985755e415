import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout } from 'node:timers/promises';
import { createFakeToken } from '../../dev/fakePurchases.js';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../utils/dates.js';
import { countStatusCodes, createTestBackend } from './support/backend.js';

// The trial ends at 2027-03-17T15:00:00Z.
const PROOF = {
  store: 'apple',
  productId: 'premium_yearly',
  token: createFakeToken({
    productId: 'premium_yearly',
    purchasedAt: Date.parse('2027-03-10T15:00:00Z'),
  }),
};

const EXPIRED_STATE = {
  productId: 'premium_yearly',
  isActive: false,
  expiresAt: Date.parse('2027-03-17T15:00:00Z'),
};

const postPurchase = (backend, token, body = PROOF) =>
  backend.sendRequest('POST', '/entitlement', { token, body });

async function getEntitlement(backend, token) {
  return (await backend.sendRequest('GET', '/entitlement', { token })).json().entitlement;
}

const hasPremium = async (backend, token) => Boolean(await getEntitlement(backend, token));

async function createPremiumGuest(backend = createTestBackend()) {
  const token = await backend.createGuestToken();
  await postPurchase(backend, token);
  return { backend, token };
}

for (const method of ['GET', 'POST']) {
  test(`${method} /entitlement requires a token`, async () => {
    const response = await createTestBackend().sendRequest(method, '/entitlement');

    assert.equal(response.statusCode, 401);
  });
}

test('a claim of premium without a purchase token is rejected', async () => {
  const backend = createTestBackend();

  const response = await postPurchase(backend, await backend.createGuestToken(), { premium: true });

  assert.equal(response.statusCode, 400);
});

test('a guest with a purchase has no daily message limit', async () => {
  const { backend, token } = await createPremiumGuest();

  const counts = await countStatusCodes(11, () => backend.sendMessage(token));

  assert.deepEqual(counts, { 200: 11 });
});

test('a purchase grants nothing to another guest', async () => {
  const { backend } = await createPremiumGuest();

  assert.equal(await getEntitlement(backend, await backend.createGuestToken()), null);
});

test('a purchase made as a guest is restored by signing in on a second device', async () => {
  const { backend, token: guestToken } = await createPremiumGuest();
  await backend.createAccountToken('sam@example.com', { guestToken });

  const secondDeviceToken = await backend.createAccountToken('sam@example.com');

  assert.equal(await hasPremium(backend, secondDeviceToken), true);
});

test('a purchase moves to the account that sent it last', async () => {
  const backend = createTestBackend();
  const tokens = [
    await backend.createAccountToken('sam@example.com'),
    await backend.createAccountToken('kim@example.com'),
  ];
  await postPurchase(backend, tokens[0]);

  await postPurchase(backend, tokens[1]);

  const results = await Promise.all(tokens.map((token) => hasPremium(backend, token)));
  assert.deepEqual(results, [false, true]);
});

test('a purchase is detached from its account when a guest that holds it signs in to another', async () => {
  const { backend, token: guestToken } = await createPremiumGuest();
  const firstToken = await backend.createAccountToken('sam@example.com');
  await postPurchase(backend, firstToken);

  await backend.createAccountToken('kim@example.com', { guestToken });

  assert.equal(await getEntitlement(backend, firstToken), null);
});

test('a sixth guest replaces the least recent guest and not the account', async () => {
  const backend = createTestBackend();
  const tokens = [await backend.createAccountToken('sam@example.com')];
  await postPurchase(backend, tokens[0]);

  for (let guestIndex = 0; guestIndex < 6; guestIndex += 1) {
    backend.clock.advanceTime(MINUTE_MS);
    tokens.push((await createPremiumGuest(backend)).token);
  }

  const results = await Promise.all(tokens.map((token) => hasPremium(backend, token)));
  assert.deepEqual(results, [true, false, true, true, true, true, true]);
});

test('twelve concurrent guests leave five holders', async () => {
  const backend = createTestBackend();

  await Promise.all(Array.from({ length: 12 }, () => createPremiumGuest(backend)));

  assert.equal((await backend.readTable('entitlements')).length, 5);
});

for (const [hourCount, expectedResult] of [
  [23, true],
  [25, false],
]) {
  test(`hasPremium is ${expectedResult} for a refund ${hourCount} hours after the last check`, async () => {
    const { backend, token } = await createPremiumGuest();
    backend.purchaseVerifier.revokePurchase(PROOF.token);

    backend.clock.advanceTime(hourCount * HOUR_MS);

    assert.equal(await hasPremium(backend, token), expectedResult);
  });
}

test('a renewal is recorded at expiry, even if the last check is recent', async () => {
  const backend = createTestBackend();
  backend.clock.setTime('2027-03-17T14:00:00Z');
  const { token } = await createPremiumGuest(backend);

  backend.clock.setTime('2027-03-17T15:01:00Z');

  const { expiresAt } = await getEntitlement(backend, token);
  assert.equal(expiresAt, Date.parse('2028-03-16T15:00:00Z'));
});

for (const [dayCount, expectedResult] of [
  [6, true],
  [8, false],
]) {
  test(`hasPremium is ${expectedResult} after ${dayCount} days of failed checks`, async () => {
    const { backend, token } = await createPremiumGuest();
    backend.purchaseVerifier.setIsAvailable(false);

    backend.clock.advanceTime(dayCount * DAY_MS);

    assert.equal(await hasPremium(backend, token), expectedResult);
  });
}

test('a failed check is not repeated by the next request', async (testContext) => {
  const { backend, token } = await createPremiumGuest();
  backend.purchaseVerifier.setIsAvailable(false);
  backend.clock.advanceTime(2 * DAY_MS);
  await getEntitlement(backend, token);
  const { mock } = testContext.mock.method(backend.purchaseVerifier, 'getPurchaseState');

  await getEntitlement(backend, token);

  assert.equal(mock.callCount(), 0);
});

test('deleting an account deletes its purchase data', async () => {
  const { backend, token: guestToken } = await createPremiumGuest();
  const token = await backend.createAccountToken('sam@example.com', { guestToken });

  await backend.sendRequest('DELETE', '/auth/account', { token });

  assert.deepEqual(await backend.readTable('entitlements'), []);
});

test('the eleventh verification in five minutes is refused', async () => {
  const backend = createTestBackend();
  const token = await backend.createGuestToken();

  const counts = await countStatusCodes(11, () => postPurchase(backend, token));

  assert.deepEqual(counts, { 200: 10, 429: 1 });
});

test('a renewal that is charged after the expiry is recorded within 6 minutes', async (testContext) => {
  const { backend, token } = await createPremiumGuest();
  backend.clock.setTime('2027-03-17T15:01:00Z');
  testContext.mock.method(backend.purchaseVerifier, 'getPurchaseState', () => EXPIRED_STATE, {
    times: 1,
  });
  await getEntitlement(backend, token);

  backend.clock.advanceTime(6 * MINUTE_MS);

  assert.equal(await hasPremium(backend, token), true);
});

test('a slow check does not overwrite the result of a later one', async (testContext) => {
  const { backend, token } = await createPremiumGuest();
  backend.clock.setTime('2027-03-17T15:01:00Z');
  async function renewDuringCheck() {
    backend.clock.advanceTime(SECOND_MS);
    await postPurchase(backend, token);
    return EXPIRED_STATE;
  }
  testContext.mock.method(backend.purchaseVerifier, 'getPurchaseState', renewDuringCheck, {
    times: 1,
  });

  await getEntitlement(backend, token);

  assert.equal(await hasPremium(backend, token), true);
});

test('a sign-in completes while another transaction holds a foreign key lock on the account', async () => {
  const { backend, token: guestToken } = await createPremiumGuest();
  await backend.createAccountToken('sam@example.com');

  const token = await backend.database.transaction().execute(async (transaction) => {
    await transaction
      .selectFrom('users')
      .select('id')
      .where('email', '=', 'sam@example.com')
      .forKeyShare()
      .execute();
    return Promise.race([
      backend.createAccountToken('sam@example.com', { guestToken }),
      setTimeout(10 * SECOND_MS, null, { ref: false }),
    ]);
  });

  assert.equal(await hasPremium(backend, token), true);
});
