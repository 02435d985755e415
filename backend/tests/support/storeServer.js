import { generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { createPurchaseVerifier } from '../../src/purchaseVerifier.js';
import { readStoreConfiguration } from '../../src/storeConfiguration.js';
import { createTestBackend } from './backend.js';
import { createSigningAuthority } from './certificates.js';

export const appleAuthority = createSigningAuthority();

function createEncodedKey(type, options) {
  const { privateKey } = generateKeyPairSync(type, options);
  return Buffer.from(privateKey.export({ type: 'pkcs8', format: 'pem' })).toString('base64');
}

export const STORE_ENVIRONMENT = {
  APPLE_BUNDLE_ID: 'app.stillpaw',
  APPLE_APP_ID: '1234',
  APPLE_ISSUER_ID: 'issuer',
  APPLE_KEY_ID: 'key',
  APPLE_PRIVATE_KEY: createEncodedKey('ec', { namedCurve: 'P-256' }),
  APPLE_ROOT_CERTIFICATE: appleAuthority.rootCertificate,
  APPLE_ACCEPT_SANDBOX: 'true',
  GOOGLE_PACKAGE_NAME: 'app.stillpaw',
  GOOGLE_CLIENT_EMAIL: 'verifier@example.com',
  GOOGLE_PRIVATE_KEY: createEncodedKey('rsa', { modulusLength: 2048 }),
};

/**
 * Sends POST /entitlement to a backend whose real verifier has every request redirected to a
 * loopback server. responsesByUrl maps a store's URL to { status = 200, body }; any other is a 501.
 */
export async function verifyAgainstStore(proof, responsesByUrl, environmentOverrides) {
  const server = createServer((request, response) => {
    const { status = 200, body = {} } = responsesByUrl[`https:/${request.url}`] ?? { status: 501 };
    response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');

  function fetchFromLoopback(url, options) {
    const { host, pathname } = new URL(url);
    return fetch(`http://127.0.0.1:${server.address().port}/${host}${pathname}`, options);
  }

  try {
    const configuration = readStoreConfiguration({ ...STORE_ENVIRONMENT, ...environmentOverrides });
    const purchaseVerifier = createPurchaseVerifier(configuration, fetchFromLoopback);
    const backend = createTestBackend({ purchaseVerifier });
    const token = await backend.createGuestToken();
    return await backend.sendRequest('POST', '/entitlement', { token, body: proof });
  } finally {
    server.close().closeAllConnections();
  }
}
