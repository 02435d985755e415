import { JWT } from 'google-auth-library';
import { isPremiumProduct, isSubscription } from '../../domain/entitlement.js';

const API_URL = 'https://androidpublisher.googleapis.com/androidpublisher/v3';
const SCOPE = 'https://www.googleapis.com/auth/androidpublisher';

// 400 is a malformed token or one of another product, and 410 a purchase that expired long ago.
const UNKNOWN_PURCHASE_STATUSES = [400, 404, 410];
const PURCHASED_STATE = 0;
const ACTIVE_STATES = ['SUBSCRIPTION_STATE_ACTIVE', 'SUBSCRIPTION_STATE_IN_GRACE_PERIOD'];
// A canceled subscription lasts until its expiryTime.
const CANCELED_STATE = 'SUBSCRIPTION_STATE_CANCELED';

function mapSubscription({ subscriptionState, lineItems }, epochMs) {
  const lineItem = lineItems.find(({ productId }) => isPremiumProduct(productId));
  if (!lineItem) {
    return null;
  }
  // A subscription whose first payment is pending has no expiryTime.
  const expiresAt = lineItem.expiryTime ? Date.parse(lineItem.expiryTime) : null;
  const isActive =
    ACTIVE_STATES.includes(subscriptionState) ||
    (subscriptionState === CANCELED_STATE && expiresAt > epochMs);
  return { productId: lineItem.productId, isActive, expiresAt };
}

/** A purchaseId is the purchase token, which is constant across renewals. */
export function createGooglePlayVerifier({ packageName, clientEmail, privateKey, sendRequest }) {
  // Unlike GoogleAuth, JWT never looks for default credentials or a metadata server.
  const authClient = new JWT({
    email: clientEmail,
    key: privateKey,
    scopes: [SCOPE],
    transporterOptions: { fetchImplementation: sendRequest },
  });

  async function fetchPurchase(collectionPath, token) {
    const url = `${API_URL}/applications/${packageName}/purchases/${collectionPath}/tokens/${encodeURIComponent(token)}`;
    const response = await sendRequest(url, { headers: await authClient.getRequestHeaders() });
    const body = await response.text();
    if (UNKNOWN_PURCHASE_STATUSES.includes(response.status)) {
      return null;
    }
    if (!response.ok) {
      throw new Error(`Google Play request failed with status ${response.status}`);
    }
    return JSON.parse(body);
  }

  return {
    identifyPurchase: async (token) => token,

    async getPurchaseState({ purchaseId, productId }, epochMs) {
      if (isSubscription(productId)) {
        const subscription = await fetchPurchase('subscriptionsv2', purchaseId);
        return subscription && mapSubscription(subscription, epochMs);
      }
      const purchase = await fetchPurchase(`products/${productId}`, purchaseId);
      // The response includes productId only in some cases.
      if (!purchase || (purchase.productId ?? productId) !== productId) {
        return null;
      }
      return { productId, isActive: purchase.purchaseState === PURCHASED_STATE, expiresAt: null };
    },
  };
}
