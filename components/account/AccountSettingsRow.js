import { useNavigation } from '@react-navigation/native';
import { useAccount } from '../../hooks/useAccount.js';
import { ListRow } from '../ui/index.js';

export function AccountSettingsRow() {
  const navigation = useNavigation();
  const account = useAccount().data;
  return (
    <ListRow
      icon="user"
      tone="purple"
      title="Account"
      subtitle={account?.email ?? 'Optional. Sign in to use Premium on another phone.'}
      onPress={() => navigation.navigate('Account')}
    />
  );
}
