import { StyleSheet } from 'react-native';
import { usePremium } from '../../hooks/usePremium.js';
import { Heading, Notice, Screen, ScrollContent, SPACING } from '../ui/index.js';
import { BenefitGrid } from './BenefitGrid.js';
import { CheckoutNotice, hasCheckoutNotice } from './CheckoutNotice.js';
import { PaywallFooter } from './PaywallFooter.js';
import { PaywallHeader } from './PaywallHeader.js';
import { RestoreButton } from './RestoreButton.js';

const CONTENT_HEIGHT = 550;
const NOTICE_HEIGHT = 90;

export function CheckoutLayout({ title, checkout, action, renewalTerms, children }) {
  const hasNotice = hasCheckoutNotice(checkout.status);
  const { isCacheExpired } = usePremium();
  const noticeCount = [hasNotice, isCacheExpired].filter(Boolean).length;
  return (
    <Screen
      isFullBleed
      isScrollable={false}
      header={
        <PaywallHeader
          contentHeight={CONTENT_HEIGHT + noticeCount * NOTICE_HEIGHT}
          trailing={<RestoreButton checkout={checkout} />}
        />
      }
      action={action}
    >
      {/* The key resets the scroll offset, so that a new notice is visible. */}
      <ScrollContent key={String(hasNotice)} contentStyle={styles.content}>
        <Heading align="center">{title}</Heading>
        {hasNotice && <CheckoutNotice status={checkout.status} />}
        {isCacheExpired && (
          <Notice message="We haven’t been able to confirm your plan lately. Go online for a moment, and an active plan unlocks again." />
        )}
        <BenefitGrid />
        {children}
        <PaywallFooter renewalTerms={renewalTerms} />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 12, paddingTop: SPACING.gap, paddingBottom: 0 },
});
