import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createCompanionModel } from '../src/companionModel.js';
import { createTestBackend } from './support/backend.js';
import { createCompletion, startModelServer } from './support/modelServer.js';

// Short enough to fit in the excerpt that a JSON.parse error quotes.
const MARKER = 'zq7secret';

const VALID_BODY = JSON.stringify({ messages: [{ role: 'user', text: MARKER }] });
const VALID_CONTENT = JSON.stringify({ reply: MARKER, flagged: true });

const CASES = [
  { name: 'a reply', modelBody: createCompletion({ content: VALID_CONTENT }), expectedStatus: 200 },
  {
    name: 'a model error that quotes it',
    modelStatus: 400,
    modelBody: MARKER,
    expectedStatus: 502,
  },
  { name: 'a malformed completion', modelBody: MARKER, expectedStatus: 502 },
  {
    name: 'malformed content',
    modelBody: createCompletion({ content: MARKER }),
    expectedStatus: 502,
  },
  { name: 'an invalid request', body: JSON.stringify({ messages: [MARKER] }), expectedStatus: 400 },
  { name: 'a request that is not JSON', body: MARKER, expectedStatus: 400 },
];

for (const { name, body = VALID_BODY, modelStatus = 200, modelBody, expectedStatus } of CASES) {
  test(`no message text reaches the logs or the database after ${name}`, async (testContext) => {
    const { baseUrl } = await startModelServer(testContext, (response) =>
      response.writeHead(modelStatus).end(modelBody),
    );
    const logLines = [];
    const backend = createTestBackend({
      companionModel: createCompanionModel({ baseUrl, apiKey: 'key', model: 'model' }),
      configuration: {
        logger: { level: 'trace', stream: { write: (line) => logLines.push(line) } },
      },
    });
    const token = await backend.createGuestToken();
    const headers = { 'content-type': 'application/json' };

    const response = await backend.sendRequest('POST', '/companion/messages', {
      token,
      headers,
      body,
    });

    assert.equal(response.statusCode, expectedStatus);
    assert.match(logLines.join(''), /companion\/messages/);
    assert.doesNotMatch(logLines.join('') + (await backend.dumpDatabase()), new RegExp(MARKER));
  });
}

test('a response with a token is not cacheable', async () => {
  const response = await createTestBackend().sendRequest('POST', '/auth/guest');

  assert.equal(response.headers['cache-control'], 'no-store');
});

test('a companion reply is not cacheable', async () => {
  const backend = createTestBackend();

  const response = await backend.sendMessage(await backend.createGuestToken());

  assert.equal(response.headers['cache-control'], 'no-store');
});

test('an error response is not cacheable', async () => {
  const response = await createTestBackend().sendRequest('GET', '/media/slow-waves');

  assert.equal(response.headers['cache-control'], 'no-store');
});
