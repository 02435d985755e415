import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocalDate } from '../../hooks/useClockValue.js';
import { Button, Card, EmptyState, IconTile, Skeleton } from '../ui/index.js';
import { CheckoutLayout } from './CheckoutLayout.js';
import { formatPurchaseLabel, formatRenewalTerms } from './planLabels.js';
import { PlanOption } from './PlanOption.js';
import { useProductsQuery } from './useCheckout.js';

export function PlansView({ checkout }) {
  const localDate = useLocalDate();
  const { data: products, isError, isPending, refetch } = useProductsQuery();
  const [selectedIndex, setSelectedIndex] = useState(0);
  const selectedProduct = products?.[selectedIndex];

  return (
    <CheckoutLayout
      title="Stillpaw Premium"
      renewalTerms={selectedProduct && formatRenewalTerms(selectedProduct, localDate)}
      checkout={checkout}
      action={
        isError ? (
          <Button label="Try again" onPress={() => refetch()} />
        ) : (
          <PurchaseButton product={selectedProduct} checkout={checkout} />
        )
      }
    >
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
    </CheckoutLayout>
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
  plans: { gap: 10 },
  errorCard: { minHeight: 224 },
});
