import assert from 'node:assert/strict';
import { mock, test } from 'node:test';
import { createBilling } from '../../services/billing.js';

const REGULAR_PHASE = { price: '€9.99' };
const TRIAL_PHASE = { price: 'Free', isFree: true, period: 'P1W', periodCount: 1 };
const DISCOUNT_PHASE = { price: '€2.99', isFree: false, period: 'P1M', periodCount: 1 };
const PLAY_OFFERS = [
  { token: 'base-plan', phases: [REGULAR_PHASE] },
  { token: 'discount', phases: [DISCOUNT_PHASE, REGULAR_PHASE] },
  { token: 'trial', phases: [TRIAL_PHASE, REGULAR_PHASE] },
];
const PURCHASE = { store: 'google', productId: 'premium_yearly', token: 'token-1' };

function createNativeModule({ offers = PLAY_OFFERS, purchases = [], ...overrides } = {}) {
  return {
    getOffers: async () => offers,
    getPurchases: async () => purchases,
    purchaseProduct: mock.fn(async () => ({ isCanceled: false, purchases })),
    acknowledgePurchase: mock.fn(async () => {}),
    ...overrides,
  };
}

const createTestBilling = (options) => createBilling(createNativeModule(options));
const getCallArguments = (mockFunction) => mockFunction.mock.calls.map((call) => call.arguments);
const rejectCall = () => Promise.reject(new Error('responseCode 2'));

test('getProducts maps the regular price and the trial', async () => {
  const [product] = await createTestBilling().getProducts();

  assert.deepEqual(product, {
    id: 'premium_yearly',
    price: '€9.99',
    offer: { type: 'trial', dayCount: 7 },
  });
});

test('getProducts maps a reduced first month', async () => {
  const [{ offer }] = await createTestBilling({ offers: PLAY_OFFERS.slice(0, 2) }).getProducts();

  assert.deepEqual(offer, { type: 'discount', price: '€2.99', monthCount: 1, paymentCount: 1 });
});

test('getProducts counts a phase with periodCount 0 once', async () => {
  const phases = [{ ...TRIAL_PHASE, periodCount: 0 }, REGULAR_PHASE];

  const [{ offer }] = await createTestBilling({ offers: [{ phases }] }).getProducts();

  assert.deepEqual(offer, { type: 'trial', dayCount: 7 });
});

test('getProducts has no offer for a user who is not eligible', async () => {
  const [{ offer }] = await createTestBilling({
    offers: [{ phases: [REGULAR_PHASE] }],
  }).getProducts();

  assert.equal(offer, null);
});

test('getProducts omits the products that fail to load', async () => {
  const billing = createTestBilling({
    getOffers: (productId, isSubscription) =>
      isSubscription ? rejectCall() : [{ phases: [REGULAR_PHASE] }],
  });

  assert.deepEqual(await billing.getProducts(), [
    { id: 'premium_lifetime', price: '€9.99', offer: null },
  ]);
});

test('getProducts rejects when no product loads', async () => {
  await assert.rejects(
    createTestBilling({ getOffers: rejectCall }).getProducts(),
    /responseCode 2/,
  );
});

test('purchase passes the token of the offer that getProducts shows', async () => {
  const nativeModule = createNativeModule();

  await createBilling(nativeModule).purchase('premium_yearly');

  assert.deepEqual(getCallArguments(nativeModule.purchaseProduct), [
    ['premium_yearly', true, 'trial'],
  ]);
});

test('purchase returns the entitlement of a paid purchase', async () => {
  const result = await createTestBilling({ purchases: [PURCHASE] }).purchase('premium_yearly');

  assert.deepEqual(result, { status: 'purchased', entitlement: { ...PURCHASE, expiresAt: null } });
});

test('purchase reports a cancellation', async () => {
  const billing = createTestBilling({ purchaseProduct: async () => ({ isCanceled: true }) });

  assert.deepEqual(await billing.purchase('premium_yearly'), { status: 'canceled' });
});

test('purchase reports an unpaid purchase as pending', async () => {
  const billing = createTestBilling({ purchases: [{ ...PURCHASE, isPending: true }] });

  assert.deepEqual(await billing.purchase('premium_yearly'), { status: 'pending' });
});

test('getEntitlement acknowledges only the purchases that are paid and unacknowledged', async () => {
  const nativeModule = createNativeModule({
    purchases: [
      { ...PURCHASE, token: 'acknowledged' },
      { ...PURCHASE, token: 'paid', needsAcknowledgment: true },
      { ...PURCHASE, token: 'unpaid', needsAcknowledgment: true, isPending: true },
    ],
  });

  await createBilling(nativeModule).getEntitlement();

  assert.deepEqual(getCallArguments(nativeModule.acknowledgePurchase), [['paid']]);
});

test('a failed acknowledgment does not withhold the entitlement', async () => {
  const billing = createTestBilling({
    purchases: [{ ...PURCHASE, needsAcknowledgment: true }],
    acknowledgePurchase: rejectCall,
  });

  assert.equal((await billing.getEntitlement()).productId, 'premium_yearly');
});

test('getEntitlement ignores a purchase of another product', async () => {
  const billing = createTestBilling({ purchases: [{ ...PURCHASE, productId: 'tip' }] });

  assert.equal(await billing.getEntitlement(), null);
});

test('getEntitlement rejects when the store fails, instead of reporting no purchase', async () => {
  await assert.rejects(createTestBilling({ getPurchases: rejectCall }).getEntitlement());
});

test('restore reads the purchases after synchronizing them', async () => {
  const purchases = [];
  const billing = createTestBilling({
    purchases,
    syncPurchases: async () => purchases.push(PURCHASE),
  });

  assert.equal((await billing.restore()).token, 'token-1');
});
