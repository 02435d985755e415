import { purchaseProofSchema } from '../../domain/entitlement.js';
import { MINUTE_MS } from '../../utils/dates.js';
import { getEntitlement, recordPurchase } from './entitlements.js';
import { HttpError } from './errors.js';
import { createRateLimitHook } from './rateLimits.js';

// Each verification counts against the API quota of the store.
const VERIFICATIONS_PER_USER = {
  limitName: 'verificationsPerUser',
  max: 10,
  timeWindow: 5 * MINUTE_MS,
  keyGenerator: (request) => request.user.id,
};

export async function registerEntitlementRoutes(app, dependencies) {
  const { database, clock, purchaseVerifier } = dependencies;

  /** Returns { store, purchaseId, state }, or null if the store did not issue the token. */
  async function verifyPurchase({ store, productId, token }, epochMs) {
    try {
      const purchaseId = await purchaseVerifier.identifyPurchase({ store, token });
      if (purchaseId === null) {
        return null;
      }
      const state = await purchaseVerifier.getPurchaseState(
        { store, purchaseId, productId },
        epochMs,
      );
      return state && { store, purchaseId, state };
    } catch (error) {
      throw new HttpError(502, 'store_unavailable', `Request to store ${store} failed`, {
        cause: error,
      });
    }
  }

  async function readEntitlement(request) {
    return { entitlement: await getEntitlement(request, dependencies) };
  }

  app.get('/entitlement', { onRequest: app.requireUser }, readEntitlement);

  app.post(
    '/entitlement',
    {
      schema: { body: purchaseProofSchema },
      onRequest: app.requireUser,
      preHandler: createRateLimitHook(app, VERIFICATIONS_PER_USER),
    },
    async (request) => {
      const { epochMs } = clock.getTimestamp();
      const purchase = await verifyPurchase(request.body, epochMs);
      if (!purchase) {
        throw new HttpError(
          422,
          'purchase_invalid',
          'token is not a purchase of a premium product',
        );
      }
      await recordPurchase(database, { ...purchase, userId: request.user.id, epochMs });
      return readEntitlement(request);
    },
  );
}
