import { StyleSheet } from 'react-native';
import { Heading, SPACING, Screen, ScrollContent } from '../ui/index.js';
import { BenefitGrid } from './BenefitGrid.js';
import { CheckoutNotice, hasCheckoutNotice } from './CheckoutNotice.js';
import { PaywallFooter } from './PaywallFooter.js';
import { PaywallHeader } from './PaywallHeader.js';
import { RestoreButton } from './RestoreButton.js';

const CONTENT_HEIGHT = 550;
const NOTICE_HEIGHT = 80;

export function CheckoutLayout({ title, checkout, action, renewalTerms, children }) {
  const hasNotice = hasCheckoutNotice(checkout.status);
  return (
    <Screen
      isFullBleed
      isScrollable={false}
      header={
        <PaywallHeader
          contentHeight={CONTENT_HEIGHT + (hasNotice ? NOTICE_HEIGHT : 0)}
          trailing={<RestoreButton checkout={checkout} />}
        />
      }
      action={action}
    >
      {/* The key resets the scroll offset, so that a new notice is visible. */}
      <ScrollContent key={String(hasNotice)} contentStyle={styles.content}>
        <Heading align="center">{title}</Heading>
        {hasNotice && <CheckoutNotice status={checkout.status} />}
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
