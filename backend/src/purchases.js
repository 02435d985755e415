import { sql } from 'kysely';

// The entitlements table has one row for each holder of a purchase, which is { store, purchaseId }.

const MAXIMUM_ACCOUNT_COUNT = 1;
const MAXIMUM_GUEST_COUNT = 5;

const matchPurchase =
  ({ store, purchaseId }) =>
  (builder) =>
    builder.and({ store, purchaseId });

export function selectUserPurchases(database, userId) {
  return database
    .selectFrom('entitlements')
    .selectAll()
    .where('userId', '=', userId)
    .orderBy('attachedAt', 'desc')
    .execute();
}

/** Serializes the writes to one purchase, which could otherwise miscount holders or deadlock. */
async function lockPurchase(transaction, { purchaseId }) {
  await sql`select pg_advisory_xact_lock(hashtext(${purchaseId}))`.execute(transaction);
}

/** Updates the row of every holder, unless it has the result of a check that began after epochMs. */
export async function updatePurchase(transaction, { purchase, columns, epochMs }) {
  await lockPurchase(transaction, purchase);
  await transaction
    .updateTable('entitlements')
    .set(columns)
    .where(matchPurchase(purchase))
    .where('checkedAt', '<=', new Date(epochMs))
    .execute();
}

/** Detaches the least recent holders above the limits. The user of newRow counts as the most recent. */
async function deleteExcessHolders(transaction, newRow) {
  const holders = await transaction
    .selectFrom('entitlements')
    .innerJoin('users', 'users.id', 'entitlements.userId')
    .select(['userId', 'email'])
    .where(matchPurchase(newRow))
    .orderBy((builder) => builder('userId', '=', newRow.userId), 'desc')
    .orderBy('attachedAt', 'desc')
    .execute();
  const excessUserIds = [
    ...holders.filter(({ email }) => email !== null).slice(MAXIMUM_ACCOUNT_COUNT),
    ...holders.filter(({ email }) => email === null).slice(MAXIMUM_GUEST_COUNT),
  ].map(({ userId }) => userId);
  if (excessUserIds.length > 0) {
    await transaction
      .deleteFrom('entitlements')
      .where(matchPurchase(newRow))
      .where('userId', 'in', excessUserIds)
      .execute();
  }
}

export async function insertHolder(transaction, row) {
  await lockPurchase(transaction, row);
  await transaction
    .insertInto('entitlements')
    .values(row)
    .onConflict((conflict) =>
      conflict.constraint('entitlementsKey').doUpdateSet({ attachedAt: row.attachedAt }),
    )
    .execute();
  await deleteExcessHolders(transaction, row);
}

/** Copies the guest's purchases to the account. The caller then deletes the guest. */
export async function transferGuestPurchases(transaction, { guestId, accountId, epochMs }) {
  for (const row of await selectUserPurchases(transaction, guestId)) {
    await insertHolder(transaction, { ...row, userId: accountId, attachedAt: new Date(epochMs) });
  }
}
