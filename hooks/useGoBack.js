import { useNavigation } from '@react-navigation/native';

/**
 * Returns a function that closes the calling screen. After the screen has closed, as it can during
 * a save, navigation.goBack would close the screen underneath.
 */
export function useGoBack() {
  const navigation = useNavigation();
  return function goBack() {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };
}
