import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '../../utils/dates.js';
import { deleteExpiredRows } from '../src/cleanup.js';
import { countStatusCodes, createTestBackend } from './support/backend.js';

const EMAIL = 'sam@example.com';
const EMPTY_DATABASE_PATTERN = /^[[\],]+$/;

function createForwardedGuest(backend, index) {
  const headers = { 'x-forwarded-for': `192.0.2.${index}` };
  return backend.sendRequest('POST', '/auth/guest', { headers });
}

test('a request without a token gets 401', async () => {
  const response = await createTestBackend().sendMessage(undefined);

  assert.equal(response.statusCode, 401);
});

test('an unknown token gets 401', async () => {
  const response = await createTestBackend().sendMessage('unknown');

  assert.equal(response.statusCode, 401);
});

test('a token is not stored', async () => {
  const backend = createTestBackend();

  const token = await backend.createGuestToken();

  assert.equal((await backend.dumpDatabase()).includes(token), false);
});

test('an IP address creates 30 guests an hour, regardless of X-Forwarded-For', async () => {
  const backend = createTestBackend();

  const counts = await countStatusCodes(32, (index) => createForwardedGuest(backend, index));

  assert.deepEqual(counts, { 200: 30, 429: 2 });
});

test('behind a trusted proxy, guests are limited by the forwarded address', async () => {
  const backend = createTestBackend({ configuration: { trustProxy: '127.0.0.1' } });

  const counts = await countStatusCodes(32, (index) => createForwardedGuest(backend, index));

  assert.deepEqual(counts, { 200: 32 });
});

test('a session expires after a year without use', async () => {
  const backend = createTestBackend();
  const token = await backend.createAccountToken(EMAIL);
  backend.clock.advanceTime(365 * DAY_MS);

  const response = await backend.sendMessage(token);

  assert.equal(response.statusCode, 401);
});

test('a session in use is renewed', async () => {
  const backend = createTestBackend();
  const token = await backend.createAccountToken(EMAIL);
  backend.clock.advanceTime(300 * DAY_MS);
  await backend.sendMessage(token);
  backend.clock.advanceTime(300 * DAY_MS);

  const response = await backend.sendMessage(token);

  assert.equal(response.statusCode, 200);
});

test('signing in replaces the guest with the account', async () => {
  const backend = createTestBackend();
  const guestToken = await backend.createGuestToken();

  await backend.createAccountToken(EMAIL, { guestToken });

  const emails = (await backend.readTable('users')).map(({ email }) => email);
  assert.deepEqual(emails, ['sam@example.com']);
});

test('signing in with the token of another account keeps that account', async () => {
  const backend = createTestBackend();
  const otherToken = await backend.createAccountToken('alex@example.com');

  await backend.createAccountToken(EMAIL, { guestToken: otherToken });

  assert.equal((await backend.readTable('users')).length, 2);
});

test('logout revokes the session that sent it', async () => {
  const backend = createTestBackend();
  const token = await backend.createAccountToken(EMAIL);

  await backend.sendRequest('POST', '/auth/logout', { token });

  assert.equal((await backend.sendMessage(token)).statusCode, 401);
});

test('logout keeps the other sessions of the account', async () => {
  const backend = createTestBackend();
  const token = await backend.createAccountToken(EMAIL);
  const otherToken = await backend.createAccountToken(EMAIL);

  await backend.sendRequest('POST', '/auth/logout', { token });

  assert.equal((await backend.sendMessage(otherToken)).statusCode, 200);
});

test('deleting the account deletes all of its rows', async () => {
  const backend = createTestBackend();
  const token = await backend.createAccountToken(EMAIL);
  await backend.sendMessage(token);
  const [{ id }] = await backend.readTable('users');

  await backend.sendRequest('DELETE', '/auth/account', { token });

  assert.doesNotMatch(await backend.dumpDatabase(), new RegExp(`${id}|${EMAIL}`));
});

test('deleteExpiredRows deletes expired guests, sessions, codes and counters', async () => {
  const backend = createTestBackend();
  await backend.sendMessage(await backend.createGuestToken());
  await backend.requestCode(EMAIL);
  backend.clock.advanceTime(365 * DAY_MS);

  await deleteExpiredRows(backend.database, backend.clock.getTimestamp());

  assert.match(await backend.dumpDatabase(), EMPTY_DATABASE_PATTERN);
});

test('deleteExpiredRows keeps unexpired rows', async () => {
  const backend = createTestBackend();
  await backend.sendMessage(await backend.createGuestToken());
  await backend.requestCode(EMAIL);
  const expectedDump = await backend.dumpDatabase();

  await deleteExpiredRows(backend.database, backend.clock.getTimestamp());

  assert.equal(await backend.dumpDatabase(), expectedDump);
});

test('deleteExpiredRows keeps an account whose sessions have expired', async () => {
  const backend = createTestBackend();
  await backend.createAccountToken(EMAIL);
  backend.clock.advanceTime(365 * DAY_MS);

  await deleteExpiredRows(backend.database, backend.clock.getTimestamp());

  assert.equal((await backend.readTable('users')).length, 1);
});
