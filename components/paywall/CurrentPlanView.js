import { StyleSheet } from 'react-native';
import { useServices } from '../../contexts/ServicesContext.js';
import { isSubscription } from '../../domain/entitlement.js';
import { getLocalDate } from '../../utils/dates.js';
import { formatLocalDate } from '../../utils/formatting.js';
import {
  Button,
  Heading,
  Icon,
  ListGroup,
  ListRow,
  Notice,
  SPACING,
  Screen,
  ScrollContent,
} from '../ui/index.js';
import { BenefitGrid } from './BenefitGrid.js';
import { CheckoutNotice } from './CheckoutNotice.js';
import { PaywallFooter } from './PaywallFooter.js';
import { PaywallHeader } from './PaywallHeader.js';
import { PLAN_NAMES } from './planLabels.js';
import { RestoreButton } from './RestoreButton.js';
import { useSubscriptionPage } from './useSubscriptionPage.js';

const CONTENT_HEIGHT = 450;
const STORE_NAMES = { apple: 'the App Store', google: 'Google Play' };

function formatPlanPeriod({ productId, expiresAt, store }, clock) {
  if (!isSubscription(productId)) {
    return 'Yours for good. Nothing renews.';
  }
  // Google Play does not report the expiry to the device.
  if (expiresAt === null) {
    return `Billed through ${STORE_NAMES[store]}`;
  }
  const timestamp = { epochMs: expiresAt, utcOffsetMinutes: clock.getUtcOffsetMinutes(expiresAt) };
  return `This period ends ${formatLocalDate(getLocalDate(timestamp), 'medium')}`;
}

export function CurrentPlanView({ entitlement, checkout, onContinue }) {
  const { clock } = useServices();
  const { productId, source, store } = entitlement;
  const subscriptionPage = useSubscriptionPage(store);

  return (
    <Screen
      isFullBleed
      isScrollable={false}
      header={
        <PaywallHeader
          contentHeight={CONTENT_HEIGHT}
          trailing={<RestoreButton checkout={checkout} />}
        />
      }
      action={<Button label="Done" onPress={onContinue} />}
    >
      <ScrollContent contentStyle={styles.content}>
        <Heading align="center">You have Premium</Heading>
        <BenefitGrid />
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
              onPress={() => subscriptionPage.mutate()}
            />
          )}
        </ListGroup>
        {subscriptionPage.isError && (
          <Notice
            tone="red"
            message={`That page didn’t open. Look for Subscriptions in ${STORE_NAMES[store]}.`}
          />
        )}
        <PaywallFooter />
      </ScrollContent>
      <CheckoutNotice status={checkout.status} />
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { paddingTop: SPACING.gap, paddingBottom: 0 } });
