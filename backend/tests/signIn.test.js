import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR_MS, MINUTE_MS } from '../../utils/dates.js';
import { countStatusCodes, createTestBackend } from './support/backend.js';

const EMAIL = 'sam@example.com';

const getIncorrectCode = (code) => (code === '000000' ? '000001' : '000000');

function verifyCode(backend, code, email = EMAIL) {
  return backend.sendRequest('POST', '/auth/verify', { body: { email, code } });
}

async function submitIncorrectCodes(backend, attemptCount) {
  const code = await backend.requestCode(EMAIL);
  await countStatusCodes(attemptCount, () => verifyCode(backend, getIncorrectCode(code)));
  return code;
}

test('the emailed code returns a token that authenticates', async () => {
  const backend = createTestBackend();
  const code = await backend.requestCode(EMAIL);

  const { token } = (await verifyCode(backend, code)).json();

  assert.equal((await backend.sendMessage(token)).statusCode, 200);
});

test('an address is trimmed and lower-cased', async () => {
  const backend = createTestBackend();
  await backend.sendCodeRequest('  Sam@Example.COM ');

  await verifyCode(backend, backend.mailer.getLatestCode(EMAIL), 'SAM@example.com\n');

  assert.equal((await backend.readTable('users'))[0].email, 'sam@example.com');
});

test('a second sign-in uses the same account', async () => {
  const backend = createTestBackend();
  await backend.createAccountToken(EMAIL);

  await backend.createAccountToken(EMAIL);

  assert.equal((await backend.readTable('users')).length, 1);
});

test('a malformed address gets 400', async () => {
  const response = await createTestBackend().sendCodeRequest('sam@example.com, eve@example.com');

  assert.equal(response.statusCode, 400);
});

test('an incorrect code is rejected', async () => {
  const backend = createTestBackend();
  const code = await backend.requestCode(EMAIL);

  const response = await verifyCode(backend, getIncorrectCode(code));

  assert.deepEqual([response.statusCode, response.json().code], [400, 'code_incorrect']);
});

test('a code does not sign in another address', async () => {
  const backend = createTestBackend();
  const code = await backend.requestCode(EMAIL);

  const response = await verifyCode(backend, code, 'alex@example.com');

  assert.equal(response.statusCode, 400);
});

test('a code is valid after 9 minutes', async () => {
  const backend = createTestBackend();
  const code = await backend.requestCode(EMAIL);
  backend.clock.advanceTime(9 * MINUTE_MS);

  const response = await verifyCode(backend, code);

  assert.equal(response.statusCode, 200);
});

test('a code expires after 10 minutes', async () => {
  const backend = createTestBackend();
  const code = await backend.requestCode(EMAIL);
  backend.clock.advanceTime(10 * MINUTE_MS);

  const response = await verifyCode(backend, code);

  assert.deepEqual([response.statusCode, response.json().code], [400, 'code_expired']);
});

test('a code is accepted once under concurrent use', async () => {
  const backend = createTestBackend();
  const code = await backend.requestCode(EMAIL);

  const counts = await countStatusCodes(4, () => verifyCode(backend, code));

  assert.deepEqual(counts, { 200: 1, 400: 3 });
});

test('the correct code is accepted after 4 incorrect codes', async () => {
  const backend = createTestBackend();
  const code = await submitIncorrectCodes(backend, 4);

  const response = await verifyCode(backend, code);

  assert.equal(response.statusCode, 200);
});

test('the correct code gets 429 after 5 incorrect codes', async () => {
  const backend = createTestBackend();
  const code = await submitIncorrectCodes(backend, 5);

  const response = await verifyCode(backend, code);

  assert.deepEqual([response.statusCode, response.json().code], [429, 'code_locked']);
});

test('only 5 of 30 concurrent attempts are compared', async () => {
  const backend = createTestBackend();
  const code = await backend.requestCode(EMAIL);

  const counts = await countStatusCodes(30, () => verifyCode(backend, getIncorrectCode(code)));

  assert.deepEqual(counts, { 400: 5, 429: 25 });
});

test('a new code ends the lock', async () => {
  const backend = createTestBackend();
  await submitIncorrectCodes(backend, 6);

  const response = await verifyCode(backend, await backend.requestCode(EMAIL));

  assert.equal(response.statusCode, 200);
});

test('a code is not accepted by an instance with another hashSecret', async () => {
  const code = await createTestBackend().requestCode(EMAIL);
  const otherBackend = createTestBackend({ configuration: { hashSecret: 'other' } });

  const response = await verifyCode(otherBackend, code);

  assert.equal(response.statusCode, 400);
});

test('a code request stores neither the code nor the address', async () => {
  const backend = createTestBackend();

  const code = await backend.requestCode(EMAIL);

  assert.doesNotMatch(await backend.dumpDatabase(), new RegExp(`${code}|${EMAIL}|127\\.0\\.0\\.1`));
});

test('a code request gets the same reply with and without an account', async () => {
  const backend = createTestBackend();
  await backend.createAccountToken(EMAIL);
  const emails = [EMAIL, 'unknown@example.com'];

  const counts = await countStatusCodes(2, (index) => backend.sendCodeRequest(emails[index]));

  assert.deepEqual(counts, { 204: 2 });
});

test('an address gets 5 codes an hour across IP addresses', async () => {
  const backend = createTestBackend();

  const counts = await countStatusCodes(8, (index) =>
    backend.sendCodeRequest(EMAIL, { remoteAddress: `192.0.2.${index}` }),
  );

  assert.deepEqual(counts, { 204: 5, 429: 3 });
});

test('the limit per address resets after an hour', async () => {
  const backend = createTestBackend();
  await countStatusCodes(6, () => backend.sendCodeRequest(EMAIL));
  backend.clock.advanceTime(HOUR_MS);

  const counts = await countStatusCodes(6, () => backend.sendCodeRequest(EMAIL));

  assert.deepEqual(counts, { 204: 5, 429: 1 });
});

test('an IP address gets 30 codes an hour across email addresses', async () => {
  const backend = createTestBackend();

  const counts = await countStatusCodes(32, (index) =>
    backend.sendCodeRequest(`user${index}@example.com`),
  );

  assert.deepEqual(counts, { 204: 30, 429: 2 });
});
