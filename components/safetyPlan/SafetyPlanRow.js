import { useNavigation } from '@react-navigation/native';
import { ListRow } from '../ui/index.js';

export function SafetyPlanRow() {
  const navigation = useNavigation();
  return (
    <ListRow
      icon="shield"
      tone="red"
      title="My safety plan"
      subtitle="For the hardest moments"
      onPress={() => navigation.navigate('SafetyPlan')}
    />
  );
}
