import { requireNativeModule } from 'expo';
import * as QuickActions from 'expo-quick-actions';
import { Platform } from 'react-native';

const SOS_ACTION = {
  id: 'sos',
  title: 'SOS',
  subtitle: 'Start guided breathing',
  // An SF Symbol on iOS, and the name of the launcher icon's resource on Android.
  icon: Platform.select({ ios: 'symbol:lifepreserver', android: 'ic_launcher' }),
};

// Replaces QuickActions.initial, which is empty under the iOS scene life cycle, and is wrong on
// Android when the process has outlived its activity or the task has outlived its process.
const pendingActionModule = requireNativeModule('PendingQuickAction');

export const quickActions = {
  registerSosAction: () => QuickActions.setItems([SOS_ACTION]),

  /** Calls `listener` once for each use of the action, including the use that launched the app. */
  subscribeToSosAction(listener) {
    const subscription = QuickActions.addListener(() => {
      // Android can mount the app again in the same runtime, which must not repeat this action.
      pendingActionModule.consumePendingAction();
      listener();
    });
    if (pendingActionModule.consumePendingAction()) {
      listener();
    }
    return () => subscription.remove();
  },
};
