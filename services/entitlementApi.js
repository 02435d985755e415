const INVALID_PURCHASE_STATUS = 422;

/**
 * Attaches a store purchase to the current identity, and creates a guest if there is none. Resolves
 * to false if the server rejects the purchase, which a retry would not change.
 */
export async function registerPurchase(apiClient, { store, productId, token }) {
  const response = await apiClient.sendRequest({
    method: 'POST',
    path: '/entitlement',
    identity: 'required',
    data: { store, productId, token },
    validateStatus: (status) => status === 200 || status === INVALID_PURCHASE_STATUS,
  });
  return response.status === 200;
}

/** Resolves to { store, productId, expiresAt } or null. */
export async function fetchAccountEntitlement(apiClient) {
  const response = await apiClient.sendRequest({ path: '/entitlement', identity: 'optional' });
  return response.data.entitlement;
}
