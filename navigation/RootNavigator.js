import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useMemo, useState } from 'react';
import { StorageMaintenance } from '../components/data/StorageMaintenance.js';
import { NotificationSync } from '../components/notifications/NotificationSync.js';
import { EntitlementSync } from '../components/paywall/EntitlementSync.js';
import { useColors } from '../components/ui/index.js';
import { ConfirmationProvider } from '../contexts/ConfirmationContext.js';
import { PlaybackProvider } from '../contexts/PlaybackContext.js';
import { useReducedMotion } from '../contexts/ReducedMotionContext.js';
import { useProfileQuery } from '../hooks/useProfile.js';
import { ROUTES_BY_MODE } from './routes.js';
import { getScreenOptions, getSheetOptions } from './screenOptions.js';

const Stack = createStackNavigator();

function getAppMode(profile) {
  if (!profile) {
    return 'onboarding';
  }
  return profile.isPaused ? 'paused' : 'main';
}

export function RootNavigator() {
  const colors = useColors();
  const isMotionReduced = useReducedMotion();
  const appMode = getAppMode(useProfileQuery().data);
  const [isNavigatorReady, setIsNavigatorReady] = useState(false);
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.background } }),
    [colors],
  );
  const sheetOptions = getSheetOptions({ colors, isMotionReduced });

  return (
    <NavigationContainer theme={theme} onReady={() => setIsNavigatorReady(true)}>
      <ConfirmationProvider>
        <PlaybackProvider>
          <Stack.Navigator screenOptions={getScreenOptions({ isMotionReduced })}>
            {ROUTES_BY_MODE[appMode].map(({ isSheet, options, ...screenProps }) => (
              <Stack.Screen
                key={screenProps.name}
                {...screenProps}
                // Removes a route that two modes share from the stack when the mode changes.
                navigationKey={appMode}
                options={isSheet ? sheetOptions : options}
              />
            ))}
          </Stack.Navigator>
        </PlaybackProvider>
      </ConfirmationProvider>
      <StorageMaintenance />
      <EntitlementSync />
      {isNavigatorReady && <NotificationSync />}
    </NavigationContainer>
  );
}
