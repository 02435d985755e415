import { getScenario } from '../../../dev/scenarios/index.js';
import { seedPremium } from '../../../dev/scenarios/premium.js';
import { createTestServices } from '../../support/createTestServices.js';
import { renderRoute } from '../../support/renderRoute.js';

async function renderAtNight(route, { hasPremium = false } = {}) {
  const services = createTestServices({ now: '2027-03-10T23:50:00-05:00' });
  await getScenario('onboarded')(services);
  if (hasPremium) {
    const database = await services.databaseConnection.getDatabase();
    await seedPremium({ services, database, timestamp: services.clock.getTimestamp() });
  }
  return renderRoute(route, { scenario: null, services });
}

export function renderSleepTab(options) {
  return renderAtNight({ name: 'Tabs', params: { screen: 'BreatheAndSleep' } }, options);
}

export function renderSoundscapes(options) {
  return renderAtNight({ name: 'SleepLibrary', params: { kind: 'soundscape' } }, options);
}

export function renderPlayer(itemId) {
  return renderAtNight({ name: 'SleepPlayer', params: { itemId } });
}

export function getPlayingUris({ audioDriver }) {
  return audioDriver.players.filter(({ playing }) => playing).map(({ uri }) => uri);
}
