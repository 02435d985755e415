import { useNavigation } from '@react-navigation/native';
import { ListRow } from '../ui/index.js';
import { GAD7_START_LABELS } from './gad7Labels.js';

export function MissedCheckpointLink({ checkpoint }) {
  const navigation = useNavigation();
  return (
    <ListRow
      icon="clock"
      tone="purple"
      title={GAD7_START_LABELS[checkpoint]}
      subtitle="Still open, and there’s no rush."
      onPress={() => navigation.navigate('Gad7Questionnaire', { checkpoint })}
    />
  );
}
