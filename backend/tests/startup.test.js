import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { EventEmitter, once } from 'node:events';
import { createServer } from 'node:net';
import path from 'node:path';
import { test } from 'node:test';
import { setTimeout } from 'node:timers/promises';
import { createTemporaryDatabase } from '../../dev/postgres.js';
import { readConfiguration } from '../src/configuration.js';
import { connectToDatabase, migrateDatabase } from '../src/database.js';
import { addGracefulShutdown } from '../src/shutdown.js';
import { createTestBackend } from './support/backend.js';

function runEntryPoint(relativePath, env) {
  const filePath = path.join(import.meta.dirname, relativePath);
  return spawnSync(process.execPath, [filePath], { env, encoding: 'utf8' });
}

async function getUnreachableDatabaseUrl() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return `postgres://postgres@127.0.0.1:${port}/stillpaw`;
}

test('six instances can migrate an empty database at once', async (testContext) => {
  const { databaseUrl, dropDatabase } = await createTemporaryDatabase();
  const databases = Array.from({ length: 6 }, () => connectToDatabase(databaseUrl));
  testContext.after(() => Promise.all(databases.map((database) => database.destroy())));
  testContext.after(dropDatabase);

  await assert.doesNotReject(Promise.all(databases.map(migrateDatabase)));
});

test('the server exits with the name of a missing variable', () => {
  const { status, stderr } = runEntryPoint('../src/index.js', {});

  assert.equal(status, 1);
  assert.match(stderr, /COMPANION_API_KEY is not set/);
});

test('a configuration error names an invalid variable without its value', () => {
  assert.throws(
    () => readConfiguration({ HASH_SECRET: 'short' }),
    /HASH_SECRET must satisfy min_length >=32;/,
  );
});

test('without PostgreSQL, the dev backend prints one line that names DATABASE_URL', async () => {
  const environment = { DATABASE_URL: await getUnreachableDatabaseUrl() };

  const { stderr } = runEntryPoint('../../dev/backend.js', environment);

  assert.match(stderr, /^[^\n]*DATABASE_URL[^\n]*\n$/);
});

test(
  'on SIGTERM, the server closes after the request in progress',
  { timeout: 30_000 },
  async () => {
    const signalEmitter = new EventEmitter();
    async function generateReply() {
      signalEmitter.emit('SIGTERM');
      await setTimeout(100);
      return { reply: 'I’m here.', flagged: false };
    }
    const { app, createGuestToken } = createTestBackend({ companionModel: { generateReply } });
    addGracefulShutdown(app, signalEmitter);
    const baseUrl = await app.listen({ host: '127.0.0.1', port: 0 });
    const request = new Request(`${baseUrl}/companion/messages`, {
      method: 'POST',
      headers: {
        authorization: `Bearer ${await createGuestToken()}`,
        'content-type': 'application/json',
      },
      body: JSON.stringify({ messages: [{ role: 'user', text: 'Hello' }] }),
    });

    const [response] = await Promise.all([fetch(request), once(app.server, 'close')]);

    assert.equal(response.status, 200);
  },
);

test('GET /health replies 200 when the database responds', async () => {
  const response = await createTestBackend().sendRequest('GET', '/health');

  assert.equal(response.statusCode, 200);
});

test('GET /health replies 503 when the database is unreachable', async () => {
  const database = connectToDatabase(await getUnreachableDatabaseUrl());

  const response = await createTestBackend({ database }).sendRequest('GET', '/health');

  assert.equal(response.statusCode, 503);
});

test('an unexpected error is not disclosed to the client', async () => {
  const database = connectToDatabase(await getUnreachableDatabaseUrl());

  const response = await createTestBackend({ database }).sendMessage('token');

  assert.deepEqual(response.json(), { code: 'internal_error', message: 'Internal server error' });
});
