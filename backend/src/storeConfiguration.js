import { X509Certificate, createPrivateKey } from 'node:crypto';
import * as v from 'valibot';
import { parseEnvironment, textSchema } from './configuration.js';

function createParseCheck(parseValue) {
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

// Keys and certificates are the base64 encoding of a whole file, which fits on one line.
const privateKeySchema = v.pipe(
  textSchema,
  v.transform((text) => Buffer.from(text, 'base64').toString()),
  v.check(createParseCheck(createPrivateKey)),
);
const certificateSchema = v.pipe(
  textSchema,
  v.transform((text) => Buffer.from(text, 'base64')),
  v.check(createParseCheck((bytes) => new X509Certificate(bytes))),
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

export function readStoreConfiguration(environment) {
  const variables = parseEnvironment(environmentSchema, environment);
  return {
    apple: {
      bundleId: variables.APPLE_BUNDLE_ID,
      appId: variables.APPLE_APP_ID,
      issuerId: variables.APPLE_ISSUER_ID,
      keyId: variables.APPLE_KEY_ID,
      privateKey: variables.APPLE_PRIVATE_KEY,
      rootCertificate: variables.APPLE_ROOT_CERTIFICATE,
      isSandboxAccepted: variables.APPLE_ACCEPT_SANDBOX === 'true',
    },
    google: {
      packageName: variables.GOOGLE_PACKAGE_NAME,
      clientEmail: variables.GOOGLE_CLIENT_EMAIL,
      privateKey: variables.GOOGLE_PRIVATE_KEY,
    },
  };
}
