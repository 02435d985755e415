import { useIsFetching, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useServices } from '../../contexts/ServicesContext.js';
import { saveEntitlement } from '../../database/entitlementRepository.js';
import { useLocalDate } from '../../hooks/useClockValue.js';
import { REGISTRATION_KEY, useEntitlementsQuery } from '../../hooks/usePremium.js';
import { fetchAccountEntitlement, registerPurchase } from '../../services/entitlementApi.js';
import { HOUR_MS, SECOND_MS } from '../../utils/dates.js';

const STORE_CHECK_KEY = ['storeCheck'];
const RETRY_INTERVAL_MS = 15 * SECOND_MS;

// A query that is always stale runs whenever it becomes enabled and whenever its key changes.
const CHECK_OPTIONS = {
  staleTime: 0,
  gcTime: 0,
  refetchInterval: (query) => (query.state.status === 'error' ? RETRY_INTERVAL_MS : HOUR_MS),
};

function useCacheWriter(source) {
  const { clock, databaseConnection } = useServices();
  const { refetch } = useEntitlementsQuery();
  return async function writeCache(entitlement) {
    const database = await databaseConnection.getDatabase();
    await saveEntitlement(database, { source, entitlement, timestamp: clock.getTimestamp() });
    await refetch();
  };
}

/** Caches the result of readEntitlement. A check that fails or is superseded changes nothing. */
function useEntitlementCheck({ source, queryKey, readEntitlement, isEnabled }) {
  const writeCache = useCacheWriter(source);
  const localDate = useLocalDate();
  return useQuery({
    ...CHECK_OPTIONS,
    // A clock change can expire the cache, so a new localDate repeats the check.
    queryKey: [...queryKey, localDate],
    enabled: isEnabled,
    async queryFn({ signal }) {
      const entitlement = await readEntitlement();
      if (!signal.aborted) {
        await writeCache(entitlement);
      }
      return entitlement;
    },
  });
}

export function useStoreCheck({ isEnabled }) {
  const { billing } = useServices();
  const { refetch } = useEntitlementCheck({
    source: 'store',
    queryKey: STORE_CHECK_KEY,
    readEntitlement: () => billing.getEntitlement(),
    isEnabled,
  });
  useEffect(() => billing.subscribeToUpdates(() => refetch()), [billing, refetch]);
}

export function useAccountCheck({ account, isEnabled }) {
  const { apiClient } = useServices();
  const isSignedOut = account?.email === null;
  useEntitlementCheck({
    source: 'account',
    queryKey: ['accountCheck', account?.revision],
    readEntitlement: () => (isSignedOut ? null : fetchAccountEntitlement(apiClient)),
    // A sign-out needs no request, so it applies offline too.
    isEnabled: isSignedOut || (isEnabled && account !== undefined),
  });
}

/** Sends the store's purchase to the server, again for each new identity. */
export function usePurchaseRegistration({ account, isEnabled }) {
  const { apiClient } = useServices();
  const purchase = useEntitlementsQuery().data?.find(({ source }) => source === 'store');
  useQuery({
    ...CHECK_OPTIONS,
    queryKey: [...REGISTRATION_KEY, account?.revision, purchase?.token],
    enabled: isEnabled && account !== undefined && purchase !== undefined,
    queryFn: () => registerPurchase(apiClient, purchase),
  });
}

export function useIsRegisteringPurchase() {
  return useIsFetching({ queryKey: REGISTRATION_KEY }) > 0;
}

/** Returns savePurchase(entitlement), for the result of billing.purchase or billing.restore. */
export function usePurchaseWriter() {
  const queryClient = useQueryClient();
  const writeCache = useCacheWriter('store');
  return async function savePurchase(entitlement) {
    // A check that began before the purchase would overwrite it.
    await queryClient.cancelQueries({ queryKey: STORE_CHECK_KEY });
    await writeCache(entitlement);
  };
}
