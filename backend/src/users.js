import { transferGuestPurchases } from './purchases.js';
import { createSession } from './sessions.js';

/** Creates a user without an email address, and returns its session token. */
export function createGuest(database, { epochMs }) {
  return database.transaction().execute(async (transaction) => {
    const guest = await transaction
      .insertInto('users')
      .values({ createdAt: new Date(epochMs) })
      .returning('id')
      .executeTakeFirstOrThrow();
    return createSession(transaction, { userId: guest.id, epochMs });
  });
}

async function findOrCreateAccount(transaction, { email, epochMs }) {
  // doUpdateSet would lock the row, which deadlocks with a concurrent recordPurchase for the account.
  await transaction
    .insertInto('users')
    .values({ email, createdAt: new Date(epochMs) })
    .onConflict((conflict) => conflict.column('email').doNothing())
    .execute();
  return transaction
    .selectFrom('users')
    .select('id')
    .where('email', '=', email)
    .executeTakeFirstOrThrow();
}

/**
 * Returns a session token for the account of `email`, which is created at its first sign-in.
 * The account replaces the guest with guestId, unless guestId is null.
 */
export function signInToAccount(database, { email, guestId, epochMs }) {
  return database.transaction().execute(async (transaction) => {
    const account = await findOrCreateAccount(transaction, { email, epochMs });
    if (guestId) {
      await transferGuestPurchases(transaction, { guestId, accountId: account.id, epochMs });
      await deleteUser(transaction, guestId);
    }
    return createSession(transaction, { userId: account.id, epochMs });
  });
}

/** Foreign keys cascade the deletion to all of the user's rows. */
export async function deleteUser(database, userId) {
  await database.deleteFrom('users').where('id', '=', userId).execute();
}
