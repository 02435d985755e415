import { PRODUCT_IDS, isSubscription } from '../domain/entitlement.js';
import { DAY_MS } from '../utils/dates.js';

// The token contains the whole purchase, so the fake store and the fake verifier share no state.

const PERIODS_BY_PRODUCT = {
  [PRODUCT_IDS.yearly]: { firstPeriodMs: 7 * DAY_MS, renewalPeriodMs: 365 * DAY_MS },
  [PRODUCT_IDS.monthly]: { firstPeriodMs: 30 * DAY_MS, renewalPeriodMs: 30 * DAY_MS },
};

export function createFakeToken({ productId, purchasedAt }) {
  return `fake.${productId}.${purchasedAt}`;
}

function calculateExpiry({ productId, purchasedAt, epochMs }) {
  if (!isSubscription(productId)) {
    return null;
  }
  const { firstPeriodMs, renewalPeriodMs } = PERIODS_BY_PRODUCT[productId];
  const firstExpiry = purchasedAt + firstPeriodMs;
  const renewalCount = Math.max(0, Math.floor((epochMs - firstExpiry) / renewalPeriodMs) + 1);
  return firstExpiry + renewalCount * renewalPeriodMs;
}

/** Returns { productId, expiresAt } at epochMs, or null for any other token. Subscriptions renew. */
export function parseFakeToken(token, epochMs) {
  const match = token.match(/^fake\.(premium_(?:yearly|monthly|lifetime))\.(\d+)$/);
  if (!match) {
    return null;
  }
  const [, productId, purchasedAt] = match;
  const expiresAt = calculateExpiry({ productId, purchasedAt: Number(purchasedAt), epochMs });
  return { productId, expiresAt };
}
