import { getScenario } from '../../../dev/scenarios/index.js';
import { renderApp } from '../../support/app.js';
import { createTestServices } from '../../support/createTestServices.js';
import { recordActivities, setBalances } from '../../support/rewards.js';

/** Renders the app on 2027-03-10, after activityKinds were done, with the given coins and energy. */
export async function renderHome({ now, activityKinds = [], ...balances } = {}) {
  const services = createTestServices({ now });
  await getScenario('onboarded')(services);
  const database = await services.databaseConnection.getDatabase();
  await recordActivities(database, '2027-03-10', activityKinds);
  await setBalances(database, balances);
  await renderApp({ scenario: null, services });
  return { services, database };
}
