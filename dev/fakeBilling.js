import { PRODUCT_IDS } from '../domain/entitlement.js';
import { createEmitter } from '../utils/emitter.js';
import { createFakeToken, parseFakeToken } from './fakePurchases.js';

/**
 * 'cancel', 'fail' and 'pending' are results of a purchase, and setting 'success' approves a pending
 * one. 'unavailable' makes every call reject. With 'emptyCache', as on a new installation,
 * getEntitlement finds no purchase until restore is called.
 */
export const BILLING_RESULTS = [
  'success',
  'cancel',
  'fail',
  'pending',
  'slow',
  'unavailable',
  'emptyCache',
];

const STORAGE_KEY = 'dev.storePurchase';
const DEFAULT_DELAY_MS = 600;
const SLOW_DELAY_MS = 15_000;

const PRODUCTS = [
  { id: PRODUCT_IDS.yearly, price: '$49.99', offer: { type: 'trial', dayCount: 7 } },
  {
    id: PRODUCT_IDS.monthly,
    price: '$8.99',
    offer: { type: 'discount', price: '$2.99', monthCount: 1, paymentCount: 1 },
  },
  { id: PRODUCT_IDS.lifetime, price: '$119.99', offer: null },
];

/** `storage` has the interface of AsyncStorage. The purchase outlives the app's database. */
export function createFakeBilling({ storage, clock }) {
  const updates = createEmitter();
  let result = BILLING_RESULTS[0];
  let isCacheEmpty = false;
  let pendingProductId = null;

  const readPurchase = async () => JSON.parse(await storage.getItem(STORAGE_KEY));
  const writePurchase = (purchase) => storage.setItem(STORAGE_KEY, JSON.stringify(purchase));

  function waitForStore() {
    const delayMs = result === 'slow' ? SLOW_DELAY_MS : DEFAULT_DELAY_MS;
    return new Promise((resolve) => setTimeout(resolve, delayMs));
  }

  function assertAvailable() {
    if (result === 'unavailable') {
      throw new Error("Store call rejected: result is 'unavailable'");
    }
  }

  async function getEntitlement() {
    assertAvailable();
    const purchase = await readPurchase();
    if (!purchase || purchase.isRevoked || isCacheEmpty) {
      return null;
    }
    const { token } = purchase;
    return { store: 'apple', token, ...parseFakeToken(token, clock.getTimestamp().epochMs) };
  }

  async function recordPurchase(productId) {
    const token = createFakeToken({ productId, purchasedAt: clock.getTimestamp().epochMs });
    await writePurchase({ token, isRevoked: false });
    isCacheEmpty = false;
    pendingProductId = null;
  }

  async function purchaseOutsideApp(productId) {
    await recordPurchase(productId);
    updates.emitEvent();
  }

  return {
    getEntitlement,
    subscribeToUpdates: updates.addListener,

    async getProducts() {
      if (result === 'slow') {
        await waitForStore();
      }
      assertAvailable();
      const isEligibleForOffers = (await readPurchase()) === null;
      return isEligibleForOffers
        ? PRODUCTS
        : PRODUCTS.map((product) => ({ ...product, offer: null }));
    },

    async purchase(productId) {
      await waitForStore();
      assertAvailable();
      if (result === 'fail') {
        throw new Error("Purchase rejected: result is 'fail'");
      }
      if (result === 'cancel') {
        return { status: 'canceled' };
      }
      if (result === 'pending') {
        pendingProductId = productId;
        return { status: 'pending' };
      }
      await recordPurchase(productId);
      return { status: 'purchased', entitlement: await getEntitlement() };
    },

    async restore() {
      await waitForStore();
      isCacheEmpty = false;
      return getEntitlement();
    },

    purchaseOutsideApp,

    async revokePurchase() {
      await writePurchase({ ...(await readPurchase()), isRevoked: true });
    },

    async setResult(name) {
      if (!BILLING_RESULTS.includes(name)) {
        throw new Error(`name must be one of ${BILLING_RESULTS.join(', ')}, received ${name}`);
      }
      result = name;
      isCacheEmpty = name === 'emptyCache';
      if (name === 'success' && pendingProductId) {
        await purchaseOutsideApp(pendingProductId);
      }
    },
  };
}
