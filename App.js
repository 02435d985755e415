import * as SplashScreen from 'expo-splash-screen';
import { SafeAreaProvider, initialWindowMetrics } from 'react-native-safe-area-context';
import { CrashBoundary } from './components/startup/CrashBoundary.js';
import { DatabaseGate } from './components/startup/DatabaseGate.js';
import { SplashGate } from './components/startup/SplashGate.js';
import { SosHost } from './components/sos/SosHost.js';
import { QueryProvider } from './contexts/QueryProvider.js';
import { ReducedMotionProvider } from './contexts/ReducedMotionContext.js';
import { ServicesContext } from './contexts/ServicesContext.js';
import { SettingsProvider } from './contexts/SettingsContext.js';
import { SosProvider } from './contexts/SosContext.js';
import { ColorSchemeProvider } from './contexts/ColorSchemeContext.js';
import { ViewportProvider } from './contexts/ViewportContext.js';
import { RootNavigator } from './navigation/RootNavigator.js';

SplashScreen.preventAutoHideAsync();

/** `services` holds everything that touches the device or the network. */
export function App({ services }) {
  return (
    <Providers services={services}>
      <SplashGate>
        {/* SosHost is outside both failure boundaries, so SOS opens whatever fails inside them. */}
        <SosHost>
          <CrashBoundary>
            <DatabaseGate>
              <DeferredNavigator />
            </DatabaseGate>
          </CrashBoundary>
        </SosHost>
      </SplashGate>
    </Providers>
  );
}

// Modules load on first use, so the navigator's load only after the SOS button has appeared.
function DeferredNavigator() {
  return <RootNavigator />;
}

export function Providers({ services, children }) {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <ServicesContext value={services}>
        <QueryProvider>
          <SettingsProvider>
            <ColorSchemeProvider>
              <ReducedMotionProvider>
                <ViewportProvider>
                  <SosProvider>{children}</SosProvider>
                </ViewportProvider>
              </ReducedMotionProvider>
            </ColorSchemeProvider>
          </SettingsProvider>
        </QueryProvider>
      </ServicesContext>
    </SafeAreaProvider>
  );
}
