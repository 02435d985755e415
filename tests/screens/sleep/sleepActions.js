import { getScenario } from '../../../dev/scenarios/index.js';
import { seedPremium } from '../../../dev/scenarios/premium.js';
import { pressTab, renderApp } from '../../support/app.js';
import { createTestServices } from '../../support/createTestServices.js';

export async function renderSleepTab({ hasPremium = false } = {}) {
  const services = createTestServices({ now: '2027-03-10T23:50:00-05:00' });
  await getScenario('onboarded')(services);
  if (hasPremium) {
    const database = await services.databaseConnection.getDatabase();
    await seedPremium({ services, database, timestamp: services.clock.getTimestamp() });
  }
  await renderApp({ scenario: null, services });
  await pressTab('Breathe & Sleep');
  return services;
}

export function getPlayingUris({ audioDriver }) {
  return audioDriver.players.filter(({ playing }) => playing).map(({ uri }) => uri);
}
