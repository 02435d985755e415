import { buildApp } from './app.js';
import { scheduleCleanup } from './cleanup.js';
import { createCompanionModel } from './companionModel.js';
import { readConfiguration } from './configuration.js';
import { connectToDatabase, migrateDatabase } from './database.js';
import { createMailer } from './mailer.js';
import { createPurchaseVerifier } from './purchaseVerifier.js';
import { addGracefulShutdown } from './shutdown.js';
import { readStoreConfiguration } from './storeConfiguration.js';

const clock = { getTimestamp: () => ({ epochMs: Date.now(), utcOffsetMinutes: 0 }) };

async function startServer() {
  const configuration = readConfiguration(process.env);
  const database = connectToDatabase(configuration.databaseUrl);
  const app = buildApp({
    clock,
    companionModel: createCompanionModel(configuration.companion),
    configuration,
    database,
    mailer: createMailer(configuration.mail),
    purchaseVerifier: createPurchaseVerifier(readStoreConfiguration(process.env)),
  });
  app.addHook('onClose', () => database.destroy());
  scheduleCleanup(app, { database, clock });

  await migrateDatabase(database);
  addGracefulShutdown(app, process);
  await app.listen({ host: configuration.host, port: configuration.port });
}

try {
  await startServer();
} catch (error) {
  console.error(error);
  process.exit(1);
}
