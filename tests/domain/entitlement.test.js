import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isLocked } from '../../domain/access.js';
import { findTrustedEntitlement, isCheckTrusted } from '../../domain/entitlement.js';
import { DAY_MS, HOUR_MS } from '../../utils/dates.js';

const WEEK_MS = 7 * DAY_MS;

for (const [free, hasPremium, expectedResult] of [
  [true, false, false],
  [false, false, true],
  [false, true, false],
]) {
  test(`isLocked is ${expectedResult} with free ${free} and hasPremium ${hasPremium}`, () => {
    assert.equal(isLocked({ free }, { hasPremium }), expectedResult);
  });
}

for (const [elapsedMs, expectedResult] of [
  [WEEK_MS - 1, true],
  [WEEK_MS, false],
  [-HOUR_MS, true],
  [-WEEK_MS, false],
]) {
  test(`isCheckTrusted is ${expectedResult} ${elapsedMs} ms after the check`, () => {
    assert.equal(isCheckTrusted(WEEK_MS, WEEK_MS + elapsedMs), expectedResult);
  });
}

test('findTrustedEntitlement prefers the store to the account', () => {
  const entitlements = [
    { source: 'account', checkedAt: 0 },
    { source: 'store', checkedAt: 0 },
  ];

  assert.equal(findTrustedEntitlement(entitlements, HOUR_MS).source, 'store');
});

test('findTrustedEntitlement falls back to the account when the store check is too old', () => {
  const entitlements = [
    { source: 'store', checkedAt: 0 },
    { source: 'account', checkedAt: WEEK_MS },
  ];

  assert.equal(findTrustedEntitlement(entitlements, WEEK_MS).source, 'account');
});

test('findTrustedEntitlement keeps a subscription whose renewal date passed while offline', () => {
  const entitlements = [{ source: 'store', checkedAt: 0, expiresAt: HOUR_MS }];

  assert.equal(findTrustedEntitlement(entitlements, 2 * HOUR_MS).source, 'store');
});
