import { getEntitlements } from '../database/entitlementRepository.js';
import { findTrustedEntitlement } from '../domain/entitlement.js';
import { useClockValue } from './useClockValue.js';
import { useDatabaseQuery } from './useDatabase.js';

/** The key prefix of the query that sends the store's purchase to the server. */
export const REGISTRATION_KEY = ['purchaseRegistration'];

export function useEntitlementsQuery() {
  return useDatabaseQuery(['entitlements'], getEntitlements);
}

/** Reads only the cache, which EntitlementSync refreshes. `entitlement` is null without premium. */
export function usePremium() {
  const { data: entitlements = [], isPending } = useEntitlementsQuery();
  const trustedSource = useClockValue(
    ({ epochMs }) => findTrustedEntitlement(entitlements, epochMs)?.source,
  );
  const entitlement = entitlements.find(({ source }) => source === trustedSource) ?? null;
  const hasPremium = entitlement !== null;
  const isCacheExpired = !hasPremium && entitlements.length > 0;
  return { hasPremium, isCacheExpired, isLoading: isPending, entitlement };
}
