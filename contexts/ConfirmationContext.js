import { useNavigation } from '@react-navigation/native';
import { createContext, useCallback, useContext, useMemo, useState } from 'react';
import { Keyboard } from 'react-native';

const ConfirmationContext = createContext(null);

/** Holds the pending request, whose resolve function cannot be a serializable route parameter. */
export function ConfirmationProvider({ children }) {
  const [request, setRequest] = useState(null);
  const value = useMemo(() => ({ request, setRequest }), [request]);
  return <ConfirmationContext value={value}>{children}</ConfirmationContext>;
}

export function useConfirmationRequest() {
  return useContext(ConfirmationContext).request;
}

/**
 * Returns requestConfirmation({ title, message, confirmLabel, cancelLabel, isDestructive }), which
 * resolves to a boolean. It replaces Alert.alert, whose native dialog would cover the SOS button.
 * With hasTapGuard, the confirm button ignores the second half of a double tap on the caller.
 */
export function useConfirmation() {
  const navigation = useNavigation();
  const { setRequest } = useContext(ConfirmationContext);
  return useCallback(
    (options) =>
      new Promise((resolve) => {
        Keyboard.dismiss();
        setRequest({ ...options, resolve });
        navigation.navigate('Confirmation');
      }),
    [navigation, setRequest],
  );
}
