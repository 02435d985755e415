import { PRODUCT_IDS, isSubscription } from '../../domain/entitlement.js';
import { addCalendarDays } from '../../utils/dates.js';
import { formatCount, formatLocalDate } from '../../utils/formatting.js';

export const PLAN_NAMES = {
  [PRODUCT_IDS.yearly]: 'Yearly',
  [PRODUCT_IDS.monthly]: 'Monthly',
  [PRODUCT_IDS.lifetime]: 'Lifetime',
};

const PERIOD_NOUNS = { [PRODUCT_IDS.yearly]: 'year', [PRODUCT_IDS.monthly]: 'month' };

const formatTrial = ({ dayCount }) => `${formatCount(dayCount, 'day')} free`;

function formatDiscount(productId, { price, monthCount, paymentCount }) {
  const rate = paymentCount === 1 ? price : `${price} a ${PERIOD_NOUNS[productId]}`;
  return `${rate} for the first ${monthCount === 1 ? 'month' : `${monthCount} months`}`;
}

export function formatBilledPrice({ id, price }) {
  return isSubscription(id) ? `${price} a ${PERIOD_NOUNS[id]}` : price;
}

export function formatPlanSummary({ id, offer }) {
  if (!isSubscription(id)) {
    return 'Pay once';
  }
  const frequency = PLAN_NAMES[id].toLowerCase();
  if (offer?.type === 'trial') {
    return `${formatTrial(offer)}, then billed ${frequency}`;
  }
  return offer ? formatDiscount(id, offer) : `Billed ${frequency}`;
}

export function formatPurchaseLabel({ id, price, offer }) {
  if (!isSubscription(id)) {
    return `Buy for ${price}`;
  }
  return offer?.type === 'trial'
    ? `Start ${formatTrial(offer)}`
    : `Subscribe ${PLAN_NAMES[id].toLowerCase()}`;
}

export function formatRenewalTerms(product, localDate) {
  const { id, price, offer } = product;
  if (!isSubscription(id)) {
    return `One payment of ${price}. It doesn’t renew, so there’s nothing to cancel and nothing more to pay.`;
  }
  const billedPrice = formatBilledPrice(product);
  const condition = 'unless you cancel in your app store at least a day before.';
  if (offer?.type === 'trial') {
    const billingDate = formatLocalDate(addCalendarDays(localDate, offer.dayCount));
    return `Renews at ${billedPrice} from ${billingDate} ${condition}`;
  }
  return offer
    ? `${formatDiscount(id, offer)}, then renews at ${billedPrice} ${condition}`
    : `Renews at ${billedPrice} ${condition}`;
}
