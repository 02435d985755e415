import * as v from 'valibot';
import { DAY_MS } from '../utils/dates.js';

const CACHE_LIFETIME_MS = 7 * DAY_MS;
const MAXIMUM_TOKEN_LENGTH = 20_000;

/** The identifiers in App Store Connect and in the Play Console, in display order. */
export const PRODUCT_IDS = {
  yearly: 'premium_yearly',
  monthly: 'premium_monthly',
  lifetime: 'premium_lifetime',
};

/** `token` is a signed transaction from the App Store or a purchase token from Google Play. */
export const purchaseProofSchema = v.object({
  store: v.picklist(['apple', 'google']),
  productId: v.picklist(Object.values(PRODUCT_IDS)),
  token: v.pipe(v.string(), v.maxLength(MAXIMUM_TOKEN_LENGTH), v.regex(/^[\w-]\S*$/)),
});

export function isPremiumProduct(productId) {
  return Object.values(PRODUCT_IDS).includes(productId);
}

export function isSubscription(productId) {
  return productId !== PRODUCT_IDS.lifetime;
}

/** Whether the result of a check at checkedAt still applies, when no later check has succeeded. */
export function isCheckTrusted(checkedAt, epochMs) {
  // The absolute difference keeps a clock that is set back from extending the lifetime indefinitely.
  return Math.abs(epochMs - checkedAt) < CACHE_LIFETIME_MS;
}

/**
 * Returns the cached entitlement that grants premium at epochMs, preferring source 'store', or null.
 * expiresAt is not consulted, because an offline device cannot learn of a renewal.
 */
export function findTrustedEntitlement(entitlements, epochMs) {
  const trustedEntitlements = entitlements.filter(({ checkedAt }) =>
    isCheckTrusted(checkedAt, epochMs),
  );
  const storeEntitlement = trustedEntitlements.find(({ source }) => source === 'store');
  return storeEntitlement ?? trustedEntitlements[0] ?? null;
}
