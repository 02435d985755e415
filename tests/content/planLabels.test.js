import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatPurchaseLabel, formatRenewalTerms } from '../../components/paywall/planLabels.js';

const YEARLY = { id: 'premium_yearly', price: '$49.99', offer: null };
const TRIAL = { ...YEARLY, offer: { type: 'trial', dayCount: 7 } };
const DISCOUNT = {
  id: 'premium_monthly',
  price: '$8.99',
  offer: { type: 'discount', price: '$2.99', monthCount: 1, paymentCount: 1 },
};
const LIFETIME = { id: 'premium_lifetime', price: '$119.99', offer: null };

for (const [name, product, expectedLabel] of [
  ['a trial', TRIAL, 'Start 7 days free'],
  ['a subscription without an offer', YEARLY, 'Subscribe yearly'],
  ['lifetime', LIFETIME, 'Buy for $119.99'],
]) {
  test(`formatPurchaseLabel describes ${name}`, () => {
    assert.equal(formatPurchaseLabel(product), expectedLabel);
  });
}

for (const [name, product, expectedTerms] of [
  ['the date on which a trial ends', TRIAL, /^Renews at \$49.99 a year from Mar 17 unless/],
  ['the price after a discount', DISCOUNT, /^\$2.99 for the first month, then renews at \$8.99/],
  ['that lifetime does not renew', LIFETIME, /^One payment of \$119.99. It doesn’t renew/],
]) {
  test(`formatRenewalTerms states ${name}`, () => {
    assert.match(formatRenewalTerms(product, '2027-03-10'), expectedTerms);
  });
}
