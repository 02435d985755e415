import { useNavigation } from '@react-navigation/native';
import { useHomeQuery } from '../../hooks/useHomeQuery.js';
import { Button, QueryView, Sheet } from '../ui/index.js';

/** For a sheet route: renders children(homeState), or a sheet with the loading or error state. */
export function HomeStateGate({ children }) {
  const navigation = useNavigation();
  const homeQuery = useHomeQuery();
  if (homeQuery.data) {
    return children(homeQuery.data);
  }
  return (
    <Sheet
      onClose={navigation.goBack}
      action={<Button variant="secondary" label="Not now" onPress={() => navigation.goBack()} />}
    >
      <QueryView query={homeQuery}>{() => null}</QueryView>
    </Sheet>
  );
}
