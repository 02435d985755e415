import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createCompanionModel } from '../src/companionModel.js';
import { createCompletion, startModelServer } from './support/modelServer.js';

const MESSAGES = [{ role: 'user', text: 'I can’t sleep' }];
const VALID_COMPLETION = createCompletion({ content: '{"flagged":true,"reply":" I’m here. "}' });

async function createModel(testContext, { status = 200, body = VALID_COMPLETION } = {}) {
  const { baseUrl, requests } = await startModelServer(testContext, (response) =>
    response.writeHead(status).end(body),
  );
  return {
    ...createCompanionModel({ baseUrl, apiKey: 'test-key', model: 'test-model' }),
    requests,
  };
}

test('generateReply returns the reply and the risk flag', async (testContext) => {
  const model = await createModel(testContext);

  const result = await model.generateReply(MESSAGES);

  assert.deepEqual(result, { reply: 'I’m here.', flagged: true });
});

test('the request uses the configured endpoint, key and model', async (testContext) => {
  const model = await createModel(testContext);

  await model.generateReply(MESSAGES);

  const [{ url, headers, body }] = model.requests;
  assert.deepEqual(
    [url, headers.authorization, body.model],
    ['/v1/chat/completions', 'Bearer test-key', 'test-model'],
  );
});

test('the system prompt precedes the conversation', async (testContext) => {
  const model = await createModel(testContext);

  await model.generateReply(MESSAGES);

  const [systemMessage, ...conversation] = model.requests[0].body.messages;
  assert.match(systemMessage.content, /supportive, non-clinical listener/);
  assert.deepEqual(conversation, [{ role: 'user', content: 'I can’t sleep' }]);
});

for (const [name, sendResponse] of [
  ['no response', () => {}],
  ['an unfinished body', (response) => response.write('{')],
]) {
  test(`generateReply times out on ${name}`, async (testContext) => {
    const { baseUrl } = await startModelServer(testContext, sendResponse);
    const model = createCompanionModel({ baseUrl, apiKey: 'key', model: 'model', timeoutMs: 200 });

    await assert.rejects(model.generateReply(MESSAGES), { name: 'TimeoutError' });
  });
}

for (const [name, response, expectedMessage] of [
  ['status 429', { status: 429 }, /status 429/],
  ['status 500', { status: 500 }, /status 500/],
  ['a body that is not JSON', { body: '<html>' }, /response body/],
  ['a completion without choices', { body: '{"choices":[]}' }, /response body/],
  ['plain text content', { body: createCompletion({ content: 'Hello' }) }, /message\.content/],
  ['a missing flag', { body: createCompletion({ content: '{"reply":"Hi"}' }) }, /message\.content/],
  ['null content', { body: createCompletion({ content: null }) }, /message\.content/],
  [
    'an empty reply',
    { body: createCompletion({ content: '{"flagged":false,"reply":" "}' }) },
    /message\.content/,
  ],
]) {
  test(`generateReply rejects on ${name}`, async (testContext) => {
    const model = await createModel(testContext, response);

    await assert.rejects(model.generateReply(MESSAGES), expectedMessage);
  });
}

for (const [name, body] of [
  ['a refusal', createCompletion({ content: null, refusal: 'I cannot assist.' })],
  ['filtered content', createCompletion({ content: '' }, 'content_filter')],
  ['a flag with an empty reply', createCompletion({ content: '{"flagged":true,"reply":""}' })],
]) {
  test(`${name} becomes a flagged reply that points to help`, async (testContext) => {
    const model = await createModel(testContext, { body });

    const { reply, flagged } = await model.generateReply(MESSAGES);

    assert.match(reply, /Get help now/);
    assert.equal(flagged, true);
  });
}
