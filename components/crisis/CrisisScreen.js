import { useProfileQuery } from '../../hooks/useProfile.js';
import { CrisisView } from './CrisisView.js';

export function CrisisScreen({ navigation }) {
  // The SafetyPlan route does not exist during onboarding.
  const isOnboarded = Boolean(useProfileQuery().data);
  return (
    <CrisisView
      onClose={navigation.goBack}
      onCountryPress={() => navigation.navigate('CrisisCountry')}
      onSafetyPlanPress={isOnboarded ? () => navigation.navigate('SafetyPlan') : undefined}
    />
  );
}
