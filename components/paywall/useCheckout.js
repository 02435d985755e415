import { useMutation, useQuery } from '@tanstack/react-query';
import { useServices } from '../../contexts/ServicesContext.js';
import { usePurchaseWriter } from './useEntitlementChecks.js';

export function useProductsQuery() {
  const { billing } = useServices();
  // Prices and offer eligibility can change, so the result is not cached after unmount.
  return useQuery({ queryKey: ['products'], queryFn: () => billing.getProducts(), gcTime: 0 });
}

/**
 * `status` describes the latest action: 'idle', 'purchasing', 'purchased', 'pending', 'canceled',
 * 'refused', 'restoring', 'restored', 'nothingToRestore', 'restoreFailed' or 'saveFailed'.
 */
export function useCheckout() {
  const { billing } = useServices();
  const savePurchase = usePurchaseWriter();
  const mutation = useMutation({
    async mutationFn({ callStore, failureStatus }) {
      const { status, entitlement } = await callStore().catch(() => ({ status: failureStatus }));
      if (entitlement) {
        await savePurchase(entitlement);
      }
      return status;
    },
  });

  function purchaseProduct(productId) {
    mutation.mutate({
      callStore: () => billing.purchase(productId),
      busyStatus: 'purchasing',
      failureStatus: 'refused',
    });
  }

  function restorePurchase() {
    mutation.mutate({
      async callStore() {
        const entitlement = await billing.restore();
        return { status: entitlement ? 'restored' : 'nothingToRestore', entitlement };
      },
      busyStatus: 'restoring',
      failureStatus: 'restoreFailed',
    });
  }

  const statusesByMutationStatus = {
    idle: 'idle',
    pending: mutation.variables?.busyStatus,
    success: mutation.data,
    error: 'saveFailed',
  };
  return {
    status: statusesByMutationStatus[mutation.status],
    isBusy: mutation.isPending,
    purchaseProduct,
    restorePurchase,
  };
}
