import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';

export function createCompletion(message, finishReason = 'stop') {
  return JSON.stringify({ choices: [{ message, finish_reason: finishReason }] });
}

/** Starts a loopback chat completions endpoint, which closes when the test ends. */
export async function startModelServer(testContext, sendResponse) {
  const requests = [];
  const server = createServer(async (request, response) => {
    requests.push({ url: request.url, headers: request.headers, body: await json(request) });
    sendResponse(response);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  testContext.after(() => server.close().closeAllConnections());
  return { baseUrl: `http://127.0.0.1:${server.address().port}/v1/`, requests };
}
