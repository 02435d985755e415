import AsyncStorage from '@react-native-async-storage/async-storage';
import { createDevServices } from './createDevServices.js';
import { IS_BROWSER, LAUNCH_PARAMETERS } from './platform.js';
import { getScenario } from './scenarios/index.js';

const CLOCK_OFFSET_KEY = 'dev.clockOffsetMs';

async function restoreClock(clock) {
  clock.advanceTime(Number(await AsyncStorage.getItem(CLOCK_OFFSET_KEY)));
  clock.subscribeToAdjustments(() =>
    AsyncStorage.setItem(CLOCK_OFFSET_KEY, String(clock.getOffsetMs())),
  );
  if (LAUNCH_PARAMETERS.has('now')) {
    clock.setTime(LAUNCH_PARAMETERS.get('now'));
  }
}

async function resetStorage({ databaseConnection }) {
  await databaseConnection.deleteDatabase();
  await AsyncStorage.multiRemove(await AsyncStorage.getAllKeys());
}

let services = null;

/** Creates the services. With scenarioName, it first deletes all data, then seeds the scenario. */
export async function launchServices(scenarioName) {
  const seedScenario = scenarioName ? getScenario(scenarioName) : null;
  if (seedScenario) {
    await resetStorage(services ?? createDevServices());
  }
  services = createDevServices();
  await restoreClock(services.clock);
  await seedScenario?.(services);

  if (IS_BROWSER) {
    // A reload keeps the data, and browser tests reach the stand-ins through this global.
    const url = new URL(window.location.href);
    url.searchParams.delete('scenario');
    url.searchParams.delete('now');
    window.history.replaceState(null, '', url);
    window.services = services;
  }
  return services;
}
