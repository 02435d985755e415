import { X509Certificate, createPrivateKey } from 'node:crypto';
import * as v from 'valibot';
import { createAppStoreVerifier } from './appStoreVerifier.js';
import { parseEnvironment } from './configuration.js';
import { createGooglePlayVerifier } from './googlePlayVerifier.js';

const REQUEST_TIMEOUT_MS = 8000;

function canParse(parseValue) {
  return (value) => {
    try {
      parseValue(value);
      return true;
    } catch {
      // parseEnvironment reports the name of the variable.
      return false;
    }
  };
}

const textSchema = v.pipe(v.string(), v.nonEmpty());

// Keys and certificates are the base64 encoding of a whole file, which fits on one line.
const privateKeySchema = v.pipe(
  textSchema,
  v.transform((text) => Buffer.from(text, 'base64').toString()),
  v.check(canParse(createPrivateKey)),
);
const certificateSchema = v.pipe(
  textSchema,
  v.transform((text) => Buffer.from(text, 'base64')),
  v.check(canParse((bytes) => new X509Certificate(bytes))),
);

const environmentSchema = v.object({
  APPLE_BUNDLE_ID: textSchema,
  APPLE_APP_ID: v.pipe(v.string(), v.digits(), v.toNumber()),
  APPLE_ISSUER_ID: textSchema,
  APPLE_KEY_ID: textSchema,
  APPLE_PRIVATE_KEY: privateKeySchema,
  APPLE_ROOT_CERTIFICATE: certificateSchema,
  APPLE_ACCEPT_SANDBOX: v.picklist(['true', 'false']),
  GOOGLE_PACKAGE_NAME: textSchema,
  GOOGLE_CLIENT_EMAIL: textSchema,
  GOOGLE_PRIVATE_KEY: privateKeySchema,
});

/** Every request to a store, including the one for an access token, goes through fetchResource. */
export function createPurchaseVerifier(environment, fetchResource = fetch) {
  const variables = parseEnvironment(environmentSchema, environment);
  const sendRequest = (url, options) =>
    fetchResource(url, { ...options, signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS) });

  const verifiersByStore = {
    apple: createAppStoreVerifier({
      bundleId: variables.APPLE_BUNDLE_ID,
      appId: variables.APPLE_APP_ID,
      issuerId: variables.APPLE_ISSUER_ID,
      keyId: variables.APPLE_KEY_ID,
      privateKey: variables.APPLE_PRIVATE_KEY,
      rootCertificate: variables.APPLE_ROOT_CERTIFICATE,
      isSandboxAccepted: variables.APPLE_ACCEPT_SANDBOX === 'true',
      sendRequest,
    }),
    google: createGooglePlayVerifier({
      packageName: variables.GOOGLE_PACKAGE_NAME,
      clientEmail: variables.GOOGLE_CLIENT_EMAIL,
      privateKey: variables.GOOGLE_PRIVATE_KEY,
      sendRequest,
    }),
  };

  return {
    /** Returns a purchaseId that is constant across renewals, or null for an invalid token. */
    identifyPurchase: ({ store, token }) => verifiersByStore[store].identifyPurchase(token),

    /**
     * Returns { productId, isActive, expiresAt }, or null if the store has no such purchase of a
     * premium product. Rejects if the request fails.
     */
    getPurchaseState: ({ store, purchaseId, productId }, epochMs) =>
      verifiersByStore[store].getPurchaseState({ purchaseId, productId }, epochMs),
  };
}
