import * as QuickActions from 'expo-quick-actions';
import { Platform } from 'react-native';

const SOS_ACTION = {
  id: 'sos',
  title: 'SOS',
  subtitle: 'Start guided breathing',
  // An SF Symbol on iOS, and the name of the launcher icon's resource on Android.
  icon: Platform.select({ ios: 'symbol:lifepreserver', android: 'ic_launcher' }),
};

// QuickActions.initial is a constant, and Android can mount the app again in the same runtime.
let isLaunchActionPending = QuickActions.initial?.id === SOS_ACTION.id;

export const quickActions = {
  registerSosAction: () => QuickActions.setItems([SOS_ACTION]),

  /** Calls `listener` once for each use of the action, including the use that launched the app. */
  subscribeToSosAction(listener) {
    const subscription = QuickActions.addListener(({ id }) => {
      if (id === SOS_ACTION.id) {
        listener();
      }
    });
    if (isLaunchActionPending) {
      isLaunchActionPending = false;
      listener();
    }
    return () => subscription.remove();
  },
};
