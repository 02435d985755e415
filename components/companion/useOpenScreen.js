import { useNavigation } from '@react-navigation/native';
import { Keyboard } from 'react-native';

/** Returns openScreen(routeName, params), which first dismisses the composer's keyboard. */
export function useOpenScreen() {
  const navigation = useNavigation();
  return function openScreen(routeName, params) {
    Keyboard.dismiss();
    navigation.navigate(routeName, params);
  };
}
