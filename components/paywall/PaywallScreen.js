import { useState } from 'react';
import { usePremium } from '../../hooks/usePremium.js';
import { CurrentPlanView } from './CurrentPlanView.js';
import { PlansView } from './PlansView.js';
import { SuccessView } from './SuccessView.js';
import { useCheckout } from './useCheckout.js';

/** route.params.nextRoute, { name, params }, replaces this screen once premium is unlocked. */
export function PaywallScreen({ navigation, route }) {
  const nextRoute = route.params?.nextRoute;
  const { hasPremium, isCacheExpired, entitlement } = usePremium();
  const [hadPremiumOnMount] = useState(hasPremium);
  const [wasCacheExpiredOnMount] = useState(isCacheExpired);
  const checkout = useCheckout();

  function leavePaywall() {
    if (nextRoute) {
      navigation.replace(nextRoute.name, nextRoute.params);
    } else {
      navigation.goBack();
    }
  }

  if (hasPremium && hadPremiumOnMount && checkout.status !== 'restored') {
    return (
      <CurrentPlanView entitlement={entitlement} checkout={checkout} onContinue={leavePaywall} />
    );
  }
  if (hasPremium && !checkout.isBusy) {
    const isCacheRefreshed = wasCacheExpiredOnMount && checkout.status !== 'purchased';
    return (
      <SuccessView
        isRestored={
          isCacheRefreshed || checkout.status === 'restored' || entitlement.source === 'account'
        }
        hasNextRoute={Boolean(nextRoute)}
        onContinue={leavePaywall}
      />
    );
  }
  return <PlansView checkout={checkout} />;
}
