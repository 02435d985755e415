import { useServices } from '../../contexts/ServicesContext.js';
import { isSubscription } from '../../domain/entitlement.js';
import { createTimestamp, getLocalDate } from '../../utils/dates.js';
import { formatLocalDate } from '../../utils/formatting.js';
import { Button, Icon, ListGroup, ListRow, Notice } from '../ui/index.js';
import { CheckoutLayout } from './CheckoutLayout.js';
import { PLAN_NAMES } from './planLabels.js';
import { useSubscriptionPage } from './useSubscriptionPage.js';

const STORE_NAMES = { apple: 'the App Store', google: 'Google Play' };

function formatPlanPeriod({ productId, expiresAt, store }, clock) {
  if (!isSubscription(productId)) {
    return 'Yours for good. Nothing renews.';
  }
  // Google Play does not report the expiry, and it is in the past during a grace period.
  if (expiresAt === null || expiresAt <= clock.getTimestamp().epochMs) {
    return `Billed through ${STORE_NAMES[store]}`;
  }
  const timestamp = createTimestamp(expiresAt, clock.getUtcOffsetMinutes);
  return `Renews ${formatLocalDate(getLocalDate(timestamp), 'medium')}, unless canceled`;
}

export function CurrentPlanView({ entitlement, checkout, onContinue }) {
  const { clock } = useServices();
  const { productId, source, store } = entitlement;
  const openPageMutation = useSubscriptionPage(store);

  return (
    <CheckoutLayout
      title="You have Premium"
      checkout={checkout}
      action={<Button label="Done" onPress={onContinue} />}
    >
      <ListGroup>
        <ListRow
          icon="star"
          tone="gold"
          title={`${PLAN_NAMES[productId]} plan`}
          subtitle={formatPlanPeriod(entitlement, clock)}
        />
        {source === 'account' && (
          <ListRow
            icon="user"
            tone="purple"
            title="From your account"
            subtitle="Stay signed in to keep it on this phone."
          />
        )}
        {isSubscription(productId) && (
          <ListRow
            icon="credit-card"
            title="Manage subscription"
            subtitle={`Change or cancel in ${STORE_NAMES[store]}`}
            trailing={<Icon name="external-link" size={18} color="textSecondary" />}
            onPress={() => openPageMutation.mutate()}
          />
        )}
      </ListGroup>
      {openPageMutation.isError && (
        <Notice
          tone="red"
          message={`That page didn’t open. Look for Subscriptions in ${STORE_NAMES[store]}.`}
        />
      )}
    </CheckoutLayout>
  );
}
