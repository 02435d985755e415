/** Called as hasPremium(database, { userId, purchaseVerifier, epochMs, log }) for every message. */
export async function hasPremium() {
  return false;
}

/**
 * Called as transferGuestPurchases(transaction, { guestId, accountId, epochMs }) at sign-in, before
 * the guest's row in `users` is deleted.
 */
export async function transferGuestPurchases() {}
