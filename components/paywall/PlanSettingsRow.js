import { useNavigation } from '@react-navigation/native';
import { isSubscription } from '../../domain/entitlement.js';
import { usePremium } from '../../hooks/usePremium.js';
import { ListRow } from '../ui/index.js';
import { PLAN_NAMES } from './planLabels.js';

function formatSubtitle({ entitlement, isCacheExpired }) {
  if (isCacheExpired) {
    return 'Go online to confirm your plan.';
  }
  if (!entitlement) {
    return 'You’re on the free plan.';
  }
  const planText = `${PLAN_NAMES[entitlement.productId]} plan`;
  return isSubscription(entitlement.productId) ? `${planText} · Manage or cancel` : planText;
}

export function PlanSettingsRow() {
  const navigation = useNavigation();
  const premium = usePremium();
  return (
    <ListRow
      icon="star"
      tone="gold"
      title="Stillpaw Premium"
      subtitle={formatSubtitle(premium)}
      onPress={() => navigation.navigate('Paywall')}
    />
  );
}
