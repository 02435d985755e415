import { useNavigation } from '@react-navigation/native';
import { isSubscription } from '../../domain/entitlement.js';
import { usePremium } from '../../hooks/usePremium.js';
import { ListRow } from '../ui/index.js';
import { PLAN_NAMES } from './planLabels.js';

function formatSubtitle(entitlement) {
  if (!entitlement) {
    return 'You’re on the free plan.';
  }
  const planText = `${PLAN_NAMES[entitlement.productId]} plan`;
  return isSubscription(entitlement.productId) ? `${planText} · Manage or cancel` : planText;
}

export function PlanSettingsRow() {
  const navigation = useNavigation();
  const { entitlement } = usePremium();
  return (
    <ListRow
      icon="star"
      tone="gold"
      title="Stillpaw Premium"
      subtitle={formatSubtitle(entitlement)}
      onPress={() => navigation.navigate('Paywall')}
    />
  );
}
