import { buildApp } from '../backend/src/app.js';
import { connectToDatabase, migrateDatabase } from '../backend/src/database.js';
import { allowCrossOriginRequests } from './cors.js';
import { createBackendDependencies } from './createBackendDependencies.js';
import { createFakeCompanionModel } from './fakeCompanionModel.js';
import { createFakeMailer } from './fakeMailer.js';
import { DATABASE_URL, ensureDatabaseExists } from './postgres.js';

const PORT = Number(process.env.PORT ?? 8787);
const REPLY_DELAY_MS = Number(process.env.REPLY_DELAY_MS ?? 0);

function printSignInCode({ email, code }) {
  console.log(`Sign-in code for ${email}: ${code}`);
}

async function startBackend() {
  await ensureDatabaseExists();
  const database = connectToDatabase(DATABASE_URL);
  await migrateDatabase(database);

  const app = buildApp(
    createBackendDependencies({
      database,
      companionModel: createFakeCompanionModel({ delayMs: REPLY_DELAY_MS }),
      configuration: { logger: { level: 'warn' } },
      mailer: createFakeMailer({ onSend: printSignInCode }),
    }),
  );
  allowCrossOriginRequests(app);
  // A phone connects over the local network.
  await app.listen({ host: '0.0.0.0', port: PORT });
  console.log(`Dev backend listening on port ${app.server.address().port}`);
}

try {
  await startBackend();
} catch (error) {
  console.error(`Dev backend not started. ${error.message}`);
  process.exit(1);
}
