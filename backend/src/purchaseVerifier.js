import { createAppStoreVerifier } from './appStoreVerifier.js';
import { createGooglePlayVerifier } from './googlePlayVerifier.js';

const REQUEST_TIMEOUT_MS = 8000;

/** Every request to a store, including the one for an access token, goes through fetchResource. */
export function createPurchaseVerifier({ apple, google }, fetchResource = fetch) {
  const sendRequest = (url, options) =>
    fetchResource(url, { ...options, signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS) });

  const verifiersByStore = {
    apple: createAppStoreVerifier({ ...apple, sendRequest }),
    google: createGooglePlayVerifier({ ...google, sendRequest }),
  };

  return {
    /** Returns a purchaseId that is constant across renewals, or null for an invalid token. */
    identifyPurchase: ({ store, token }) => verifiersByStore[store].identifyPurchase(token),

    /**
     * Returns { productId, isActive, expiresAt }, or null if the store has no such purchase of a
     * premium product. Rejects if the request fails.
     */
    getPurchaseState: ({ store, purchaseId, productId }, epochMs) =>
      verifiersByStore[store].getPurchaseState({ purchaseId, productId }, epochMs),
  };
}
