import { parseFakeToken } from './fakePurchases.js';

/** Accepts the tokens of fakeBilling. */
export function createFakePurchaseVerifier() {
  const revokedTokens = new Set();
  let isAvailable = true;

  return {
    identifyPurchase: async ({ token }) => token,

    async getPurchaseState({ purchaseId }, epochMs) {
      if (!isAvailable) {
        throw new Error('isAvailable is false');
      }
      const purchase = parseFakeToken(purchaseId, epochMs);
      return purchase && { ...purchase, isActive: !revokedTokens.has(purchaseId) };
    },

    revokePurchase: (token) => revokedTokens.add(token),
    setIsAvailable(nextIsAvailable) {
      isAvailable = nextIsAvailable;
    },
  };
}
