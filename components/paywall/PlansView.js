import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocalDate } from '../../hooks/useClockValue.js';
import {
  Button,
  Card,
  EmptyState,
  Heading,
  IconTile,
  Screen,
  ScrollContent,
  Skeleton,
} from '../ui/index.js';
import { BenefitGrid } from './BenefitGrid.js';
import { CheckoutNotice } from './CheckoutNotice.js';
import { PaywallFooter } from './PaywallFooter.js';
import { PaywallHeader } from './PaywallHeader.js';
import { formatPurchaseLabel, formatRenewalTerms } from './planLabels.js';
import { PlanOption } from './PlanOption.js';
import { RestoreButton } from './RestoreButton.js';
import { useProductsQuery } from './useCheckout.js';

const CONTENT_HEIGHT = 540;

export function PlansView({ checkout }) {
  const localDate = useLocalDate();
  const { data: products, isError, isPending, refetch } = useProductsQuery();
  const [selectedIndex, setSelectedIndex] = useState(0);
  const selectedProduct = products?.[selectedIndex];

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
      action={
        isError ? (
          <Button label="Try again" onPress={() => refetch()} />
        ) : (
          <PurchaseButton product={selectedProduct} checkout={checkout} />
        )
      }
    >
      <ScrollContent contentStyle={styles.content}>
        <Heading align="center">Stillpaw Premium</Heading>
        <BenefitGrid />
        {isPending && <Skeleton count={3} height={68} style={styles.plans} />}
        {isError && (
          <Card style={styles.errorCard}>
            <EmptyState
              artwork={<IconTile icon="cloud-off" tone="purple" />}
              title="The store isn’t answering"
              message="We couldn’t load the plans. Check your connection and try again."
            />
          </Card>
        )}
        {products && (
          <View role="radiogroup" aria-label="Plan" style={styles.plans}>
            {products.map((product, index) => (
              <PlanOption
                key={product.id}
                product={product}
                isSelected={index === selectedIndex}
                isDisabled={checkout.isBusy}
                onPress={() => setSelectedIndex(index)}
              />
            ))}
          </View>
        )}
        <PaywallFooter
          renewalTerms={selectedProduct && formatRenewalTerms(selectedProduct, localDate)}
        />
      </ScrollContent>
      <CheckoutNotice status={checkout.status} />
    </Screen>
  );
}

function PurchaseButton({ product, checkout }) {
  if (checkout.isBusy) {
    return <Button isLoading label="Waiting for the store" />;
  }
  if (!product) {
    return <Button isDisabled label="Loading plans" />;
  }
  return (
    <Button
      label={formatPurchaseLabel(product)}
      onPress={() => checkout.purchaseProduct(product.id)}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: 12, paddingTop: 14, paddingBottom: 0 },
  plans: { gap: 10 },
  errorCard: { minHeight: 224 },
});
