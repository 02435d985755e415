import { startPause } from '../../database/profileRepository.js';
import { getScenario } from '../../dev/scenarios/index.js';
import { renderApp } from './app.js';
import { createTestServices } from './createTestServices.js';

/** Unlike the 'paused' scenario, this seeds no history. */
export async function renderPausedApp() {
  const services = createTestServices();
  await getScenario('onboarded')(services);
  await startPause(await services.databaseConnection.getDatabase(), {
    timestamp: services.clock.getTimestamp(),
  });
  return renderApp({ scenario: null, services });
}
