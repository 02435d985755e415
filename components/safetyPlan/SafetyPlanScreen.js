import { SafetyPlanView } from './SafetyPlanView.js';

export function SafetyPlanScreen({ navigation }) {
  return (
    <SafetyPlanView
      onClose={navigation.goBack}
      onEdit={() => navigation.navigate('SafetyPlanEditor')}
    />
  );
}
