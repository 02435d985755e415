import {
  APIError,
  AppStoreServerAPIClient,
  Environment,
  SignedDataVerifier,
  Status,
} from '@apple/app-store-server-library';
import { isPremiumProduct, isSubscription } from '../../domain/entitlement.js';

const API_URLS = {
  [Environment.PRODUCTION]: 'https://api.storekit.apple.com',
  [Environment.SANDBOX]: 'https://api.storekit-sandbox.apple.com',
};
const ACTIVE_STATUSES = [Status.ACTIVE, Status.BILLING_GRACE_PERIOD];
const NOT_FOUND_ERRORS = [
  APIError.TRANSACTION_ID_NOT_FOUND,
  APIError.ORIGINAL_TRANSACTION_ID_NOT_FOUND,
];

// Online checks (OCSP) reject a transaction that a device has kept beyond its certificate's expiry.
// The signature only identifies the purchase, and its state always comes from the API.
const ARE_ONLINE_CHECKS_ENABLED = false;

function createEnvironmentClient(environment, options) {
  const { bundleId, appId, issuerId, keyId, privateKey, rootCertificate, sendRequest } = options;

  // makeFetchRequest is the library's extension point for the transport. Its own has no timeout.
  class ApiClient extends AppStoreServerAPIClient {
    makeFetchRequest(path, query, method, body, headers) {
      return sendRequest(`${API_URLS[environment]}${path}?${query}`, { method, body, headers });
    }
  }

  const verifier = new SignedDataVerifier(
    [rootCertificate],
    ARE_ONLINE_CHECKS_ENABLED,
    environment,
    bundleId,
    appId,
  );
  return {
    environment,
    api: new ApiClient(privateKey, keyId, issuerId, bundleId, environment),
    /** Checks the certificate chain, the signature, bundleId and the environment. */
    decodeTransaction: (signedTransaction) =>
      verifier.verifyAndDecodeTransaction(signedTransaction),
  };
}

async function getSubscriptionState({ api, decodeTransaction }, originalTransactionId) {
  const { data: groups } = await api.getAllSubscriptionStatuses(originalTransactionId);
  const latestItem = groups
    .flatMap((group) => group.lastTransactions)
    .find((item) => item.originalTransactionId === originalTransactionId);
  if (!latestItem) {
    return null;
  }
  const { productId, expiresDate } = await decodeTransaction(latestItem.signedTransactionInfo);
  return {
    productId,
    isActive: ACTIVE_STATUSES.includes(latestItem.status),
    expiresAt: expiresDate,
  };
}

async function getTransactionState(client, originalTransactionId) {
  const { signedTransactionInfo } = await client.api.getTransactionInfo(originalTransactionId);
  const { productId, revocationDate } = await client.decodeTransaction(signedTransactionInfo);
  if (!isPremiumProduct(productId)) {
    return null;
  }
  return isSubscription(productId)
    ? getSubscriptionState(client, originalTransactionId)
    : { productId, isActive: revocationDate === undefined, expiresAt: null };
}

/** A purchaseId has the form 'environment:originalTransactionId'. */
export function createAppStoreVerifier({ isSandboxAccepted, ...options }) {
  const environments = isSandboxAccepted
    ? [Environment.PRODUCTION, Environment.SANDBOX]
    : [Environment.PRODUCTION];
  const clients = environments.map((environment) => createEnvironmentClient(environment, options));

  return {
    async identifyPurchase(token) {
      const results = await Promise.allSettled(
        clients.map((client) => client.decodeTransaction(token)),
      );
      const transaction = results.find(({ status }) => status === 'fulfilled')?.value;
      return transaction ? `${transaction.environment}:${transaction.originalTransactionId}` : null;
    },

    async getPurchaseState({ purchaseId }) {
      const [environment, originalTransactionId] = purchaseId.split(':');
      const client = clients.find((candidate) => candidate.environment === environment);
      try {
        return client ? await getTransactionState(client, originalTransactionId) : null;
      } catch (error) {
        if (NOT_FOUND_ERRORS.includes(error.apiError)) {
          return null;
        }
        // The library's APIException has an empty message.
        throw new Error(`App Store request failed with status ${error.httpStatusCode ?? 'none'}`, {
          cause: error,
        });
      }
    },
  };
}
