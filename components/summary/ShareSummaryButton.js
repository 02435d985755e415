import { useNavigation } from '@react-navigation/native';
import { IconButton } from '../ui/index.js';

export function ShareSummaryButton() {
  const navigation = useNavigation();
  return (
    <IconButton
      icon="share"
      label="Share a summary"
      onPress={() => navigation.navigate('Summary')}
    />
  );
}
