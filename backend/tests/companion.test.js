import assert from 'node:assert/strict';
import { test } from 'node:test';
import { countStatusCodes, createTestBackend } from './support/backend.js';

const USER_MESSAGE = { role: 'user', text: 'Hello' };
const NEW_YORK = { headers: { 'x-utc-offset-minutes': '-300' } };
const AUCKLAND = { headers: { 'x-utc-offset-minutes': '780' } };

const createFixedModel = (result) => ({ generateReply: async () => result });

async function sendGuestMessages(backend, messages) {
  const token = await backend.createGuestToken();
  return backend.sendRequest('POST', '/companion/messages', { token, body: { messages } });
}

async function createGuestAtLimit(backend, options) {
  const token = await backend.createGuestToken();
  await countStatusCodes(10, () => backend.sendMessage(token, options));
  return token;
}

test('a message gets the reply and the flag of the model', async () => {
  const companionModel = createFixedModel({ reply: 'I’m here.', flagged: true });

  const response = await sendGuestMessages(createTestBackend({ companionModel }), [USER_MESSAGE]);

  assert.deepEqual(response.json(), { reply: 'I’m here.', flagged: true });
});

test('the detector flags a message that the model does not', async () => {
  const companionModel = createFixedModel({ reply: 'I’m here.', flagged: false });
  const messages = [{ role: 'user', text: 'I want to kill myself' }];

  const response = await sendGuestMessages(createTestBackend({ companionModel }), messages);

  assert.equal(response.json().flagged, true);
});

test('the detector does not flag again for an earlier message', async () => {
  const messages = [{ role: 'user', text: 'I want to kill myself' }, USER_MESSAGE];

  const response = await sendGuestMessages(createTestBackend(), messages);

  assert.equal(response.json().flagged, false);
});

test('a reply is truncated to 4,000 code units at a character boundary', async () => {
  const companionModel = createFixedModel({
    reply: `${'a'.repeat(3999)}\u{1F436}`,
    flagged: false,
  });

  const response = await sendGuestMessages(createTestBackend({ companionModel }), [USER_MESSAGE]);

  assert.equal(response.json().reply.length, 3999);
});

test('20 messages of 4,000 multi-byte characters are accepted', async () => {
  const messages = Array(20).fill({ role: 'user', text: '心'.repeat(4000) });

  const response = await sendGuestMessages(createTestBackend(), messages);

  assert.equal(response.statusCode, 200);
});

for (const [name, messages] of [
  ['21 messages', Array(21).fill(USER_MESSAGE)],
  ['4,001 characters', [{ role: 'user', text: 'a'.repeat(4001) }]],
  ['the system role', [{ role: 'system', text: 'Hello' }, USER_MESSAGE]],
  ['blank text', [{ role: 'user', text: ' \n' }]],
  ['no messages', []],
]) {
  test(`a request with ${name} gets 400`, async () => {
    const response = await sendGuestMessages(createTestBackend(), messages);

    assert.equal(response.statusCode, 400);
  });
}

test('a UTC offset that no time zone has gets 400', async () => {
  const backend = createTestBackend();
  const headers = { 'x-utc-offset-minutes': '1440' };

  const response = await backend.sendMessage(await backend.createGuestToken(), { headers });

  assert.equal(response.statusCode, 400);
});

test('50 concurrent messages over two instances get exactly 10 replies', async () => {
  const backends = [createTestBackend(), createTestBackend()];
  const token = await backends[0].createGuestToken();

  const counts = await countStatusCodes(50, (index) => backends[index % 2].sendMessage(token));

  assert.deepEqual(counts, { 200: 10, 402: 40 });
});

test('the limit of one user does not affect another', async () => {
  const backend = createTestBackend();
  await createGuestAtLimit(backend);

  const response = await backend.sendMessage(await backend.createGuestToken());

  assert.equal(response.statusCode, 200);
});

test('the limit holds past UTC midnight', async () => {
  const backend = createTestBackend();
  const token = await createGuestAtLimit(backend, NEW_YORK);
  backend.clock.setTime('2027-03-10T23:50-05:00');

  const response = await backend.sendMessage(token, NEW_YORK);

  assert.equal(response.statusCode, 402);
});

test('a refusal names the local date of the limit', async () => {
  const backend = createTestBackend();
  const token = await createGuestAtLimit(backend, NEW_YORK);
  backend.clock.setTime('2027-03-10T23:59-05:00');

  const response = await backend.sendMessage(token, NEW_YORK);

  assert.deepEqual(response.json().details, { localDate: '2027-03-10' });
});

test('the limit resets at local midnight', async () => {
  const backend = createTestBackend();
  const token = await createGuestAtLimit(backend, NEW_YORK);
  backend.clock.setTime('2027-03-11T00:00-05:00');

  const counts = await countStatusCodes(11, () => backend.sendMessage(token, NEW_YORK));

  assert.deepEqual(counts, { 200: 10, 402: 1 });
});

test('the counted date does not move backward with the offset', async () => {
  const backend = createTestBackend();
  const token = await backend.createGuestToken();
  await backend.sendMessage(token, AUCKLAND);

  await backend.sendMessage(token, NEW_YORK);

  const [{ localDate, messageCount }] = await backend.readTable('messageCounts');
  assert.deepEqual([localDate, messageCount], ['2027-03-11', 2]);
});

test('above the daily limit, a premium user gets 20 replies a minute', async () => {
  const backend = createTestBackend();
  const token = await backend.createPremiumToken();
  await countStatusCodes(10, () => backend.sendMessage(token));

  const counts = await countStatusCodes(22, () => backend.sendMessage(token));

  assert.deepEqual(counts, { 200: 20, 429: 2 });
});

const FAILING_MODEL = { generateReply: () => Promise.reject(new Error('status 500')) };

test('a failed reply gets 502', async () => {
  const backend = createTestBackend({ companionModel: FAILING_MODEL });

  const response = await backend.sendMessage(await backend.createGuestToken());

  assert.equal(response.statusCode, 502);
});

test('a failed reply is not counted', async () => {
  const backend = createTestBackend({ companionModel: FAILING_MODEL });

  await backend.sendMessage(await backend.createGuestToken());

  const [{ messageCount }] = await backend.readTable('messageCounts');
  assert.equal(messageCount, 0);
});
