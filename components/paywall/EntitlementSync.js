import { useEffect, useState } from 'react';
import { useServices } from '../../contexts/ServicesContext.js';
import { useAccount } from '../../hooks/useAccount.js';
import { useIsInForeground } from '../../hooks/useAppState.js';
import { useProfileQuery } from '../../hooks/useProfile.js';
import { useAccountCheck, usePurchaseRegistration, useStoreCheck } from './useEntitlementChecks.js';

/** Refreshes the cached entitlements at launch, in the foreground and when connectivity returns. */
export function EntitlementSync() {
  const { network } = useServices();
  const account = useAccount().data;
  const isOnboarded = Boolean(useProfileQuery().data);
  const isInForeground = useIsInForeground();

  // Unlike useIsOnline, this starts as false: offline, a store omits a renewal that it has not seen.
  const [isOnline, setIsOnline] = useState(false);
  useEffect(() => network.subscribeToConnectivity(setIsOnline), [network]);

  const isEnabled = isOnboarded && isInForeground && isOnline;
  useStoreCheck({ isEnabled });
  useAccountCheck({ account, isEnabled });
  usePurchaseRegistration({ account, isEnabled });
  return null;
}
