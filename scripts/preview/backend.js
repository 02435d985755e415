import { buildApp } from '../../backend/src/app.js';
import { migrateDatabase } from '../../backend/src/database.js';
import { allowCrossOriginRequests } from '../../dev/cors.js';
import { createBackendDependencies } from '../../dev/createBackendDependencies.js';
import { createTemporaryDatabase } from '../../dev/postgres.js';

/**
 * Runs the dev backend on a free loopback port and a temporary database for the duration of
 * callback({ apiPort, mailer, companionModel, ... }). Pass apiPort to launchApp.
 */
export async function runWithBackend(callback) {
  const { database, dropDatabase } = await createTemporaryDatabase();
  const dependencies = createBackendDependencies({ database });
  const app = buildApp(dependencies);
  allowCrossOriginRequests(app);
  try {
    await migrateDatabase(database);
    await app.listen({ host: '127.0.0.1', port: 0 });
    return await callback({ ...dependencies, apiPort: app.server.address().port });
  } finally {
    app.server.closeAllConnections();
    await app.close();
    await dropDatabase();
  }
}
