import { PRODUCT_IDS, isPremiumProduct, isSubscription } from '../domain/entitlement.js';

// A month counts as its shortest length, so that a trial is never overstated.
const DAY_COUNTS_BY_UNIT = { D: 1, W: 7, M: 28, Y: 365 };
const MONTH_COUNTS_BY_UNIT = { D: 0, W: 0, M: 1, Y: 12 };

/** Converts an ISO 8601 duration, such as 'P1W' or 'P4W2D', with one factor per unit. */
function convertDuration(duration, factorsByUnit) {
  return [...duration.matchAll(/(\d+)([DWMY])/g)].reduce(
    (total, [, count, unit]) => total + Number(count) * factorsByUnit[unit],
    0,
  );
}

const hasIntroductoryPhase = (offer) => offer.phases.length > 1;

function selectOffer(offers) {
  return (
    offers.find((offer) => offer.phases[0].isFree) ?? offers.find(hasIntroductoryPhase) ?? offers[0]
  );
}

function mapIntroductoryPhase(phase) {
  const { price, isFree, period } = phase;
  // Google Play reports 0 for a phase that does not recur.
  const periodCount = Math.max(1, phase.periodCount);
  if (isFree) {
    return { type: 'trial', dayCount: periodCount * convertDuration(period, DAY_COUNTS_BY_UNIT) };
  }
  const monthCount = periodCount * convertDuration(period, MONTH_COUNTS_BY_UNIT);
  return { type: 'discount', price, monthCount, paymentCount: periodCount };
}

/**
 * Implements Billing over modules/store-billing, which has these functions:
 * - getOffers(productId, isSubscription) → [{ token?, phases: [{ price, isFree, period, periodCount }] }].
 *   The last phase is the regular price, of which only `price` is read.
 * - purchaseProduct(productId, isSubscription, offerToken) → { isCanceled, purchases }
 * - getPurchases() → [{ store, productId, token, expiresAt?, isPending?, needsAcknowledgment? }]
 * - acknowledgePurchase(token) on Android, and syncPurchases() on iOS
 */
export function createBilling(nativeModule) {
  async function loadOffer(productId) {
    return selectOffer(await nativeModule.getOffers(productId, isSubscription(productId)));
  }

  async function loadProduct(id) {
    const offer = await loadOffer(id);
    return {
      id,
      price: offer.phases.at(-1).price,
      offer: hasIntroductoryPhase(offer) ? mapIntroductoryPhase(offer.phases[0]) : null,
    };
  }

  function acknowledgePurchase({ token }) {
    nativeModule.acknowledgePurchase(token).catch(() => {
      // Google Play refunds the purchase only after 3 days, and every getEntitlement retries.
    });
  }

  /** Acknowledges the paid purchases, and returns the entitlement that they grant or null. */
  function processPurchases(purchases) {
    const paidPurchases = purchases.filter(
      ({ productId, isPending }) => isPremiumProduct(productId) && !isPending,
    );
    if (paidPurchases.length === 0) {
      return null;
    }
    paidPurchases.filter((purchase) => purchase.needsAcknowledgment).forEach(acknowledgePurchase);
    // A subscription takes precedence over lifetime, so that its owner sees where to cancel it.
    const purchase = paidPurchases.find(({ productId }) => isSubscription(productId));
    const { store, productId, token, expiresAt = null } = purchase ?? paidPurchases[0];
    return { store, productId, token, expiresAt };
  }

  async function getEntitlement() {
    return processPurchases(await nativeModule.getPurchases());
  }

  return {
    getEntitlement,

    /** Omits a product that fails to load, and rejects if all do. */
    async getProducts() {
      const results = await Promise.allSettled(Object.values(PRODUCT_IDS).map(loadProduct));
      const products = results.map((result) => result.value).filter(Boolean);
      if (products.length === 0) {
        throw results[0].reason;
      }
      return products;
    },

    /** Resolves to { status, entitlement? }; `status` is 'purchased', 'pending' or 'canceled'. */
    async purchase(productId) {
      const { token = null } = await loadOffer(productId);
      const result = await nativeModule.purchaseProduct(
        productId,
        isSubscription(productId),
        token,
      );
      if (result.isCanceled) {
        return { status: 'canceled' };
      }
      const entitlement = processPurchases(result.purchases);
      return entitlement ? { status: 'purchased', entitlement } : { status: 'pending' };
    },

    async restore() {
      await nativeModule.syncPurchases?.();
      return getEntitlement();
    },

    /** Calls listener when purchases change outside a call of `purchase`. */
    subscribeToUpdates(listener) {
      const subscription = nativeModule.addListener('onPurchasesChanged', listener);
      return () => subscription.remove();
    },
  };
}
