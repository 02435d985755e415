import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { render } from '@testing-library/react-native';
import { Providers } from '../../App.js';
import { EntitlementSync } from '../../components/paywall/EntitlementSync.js';
import { SosHost } from '../../components/sos/SosHost.js';
import { DatabaseGate } from '../../components/startup/DatabaseGate.js';
import { SplashGate } from '../../components/startup/SplashGate.js';
import { ConfirmationProvider } from '../../contexts/ConfirmationContext.js';
import { PlaybackProvider } from '../../contexts/PlaybackContext.js';
import { getScenario } from '../../dev/scenarios/index.js';
import { ROUTES_BY_MODE } from '../../navigation/routes.js';
import { advanceTimers } from './app.js';
import { createTestServices } from './createTestServices.js';

const Stack = createStackNavigator();

function TestNavigator({ initialRoute }) {
  return (
    <NavigationContainer initialState={{ routes: [initialRoute] }}>
      <ConfirmationProvider>
        <PlaybackProvider>
          <Stack.Navigator screenOptions={{ headerShown: false, animation: 'none' }}>
            {ROUTES_BY_MODE.main.map(({ name, getComponent }) => (
              <Stack.Screen key={name} name={name} getComponent={getComponent} />
            ))}
          </Stack.Navigator>
        </PlaybackProvider>
      </ConfirmationProvider>
      <EntitlementSync />
    </NavigationContainer>
  );
}

/**
 * Like renderApp, but the stack starts at `route`, { name, params }. Rendering Home and the screens
 * that lead to a route is most of the cost of a test.
 */
export async function renderRoute(
  route,
  { scenario = 'onboarded', services = createTestServices() } = {},
) {
  if (scenario) {
    await getScenario(scenario)(services);
  }
  render(
    <Providers services={services}>
      <SplashGate>
        <SosHost>
          <DatabaseGate>
            <TestNavigator initialRoute={route} />
          </DatabaseGate>
        </SosHost>
      </SplashGate>
    </Providers>,
  );
  await advanceTimers(0);
  return services;
}
