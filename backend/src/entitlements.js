import { sql } from 'kysely';
import { isCheckTrusted } from '../../domain/entitlement.js';
import { HOUR_MS, MINUTE_MS } from '../../utils/dates.js';

const MAXIMUM_ACCOUNT_COUNT = 1;
const MAXIMUM_GUEST_COUNT = 5;
const MAXIMUM_CHECK_INTERVAL_MS = 24 * HOUR_MS;
const RETRY_INTERVAL_MS = 5 * MINUTE_MS;

const matchPurchase =
  ({ store, purchaseId }) =>
  (builder) =>
    builder.and({ store, purchaseId });

/** Maps the result of a successful check to columns. The next check is due at expiry or in a day. */
function createStateColumns({ productId, isActive, expiresAt }, epochMs) {
  const upcomingExpiry = expiresAt !== null && expiresAt > epochMs ? expiresAt : Infinity;
  return {
    productId,
    isActive,
    expiresAt: expiresAt === null ? null : new Date(expiresAt),
    checkedAt: new Date(epochMs),
    nextCheckAt: new Date(Math.min(upcomingExpiry, epochMs + MAXIMUM_CHECK_INTERVAL_MS)),
  };
}

function selectUserRows(database, userId) {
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

/** Updates the row of every user who holds the purchase. */
function updatePurchase(database, purchase, columns) {
  return database.transaction().execute(async (transaction) => {
    await lockPurchase(transaction, purchase);
    await transaction
      .updateTable('entitlements')
      .set(columns)
      .where(matchPurchase(purchase))
      .execute();
  });
}

async function checkPurchase(database, row, { purchaseVerifier, epochMs, log }) {
  let columns;
  try {
    const state = await purchaseVerifier.getPurchaseState(row, epochMs);
    const inactiveState = { productId: row.productId, isActive: false, expiresAt: null };
    columns = createStateColumns(state ?? inactiveState, epochMs);
  } catch (error) {
    log.warn(error, `getPurchaseState failed for store ${row.store}, so the stored state applies`);
    columns = { nextCheckAt: new Date(epochMs + RETRY_INTERVAL_MS) };
  }
  await updatePurchase(database, row, columns);
  return { ...row, ...columns };
}

/**
 * Returns { store, productId, expiresAt } or null, after verifying each purchase whose check is due.
 * `context` is { userId, purchaseVerifier, epochMs, log }.
 */
export async function getEntitlement(database, context) {
  const { userId, epochMs } = context;
  const storedRows = await selectUserRows(database, userId);
  const rows = await Promise.all(
    storedRows.map((row) =>
      row.nextCheckAt.getTime() <= epochMs ? checkPurchase(database, row, context) : row,
    ),
  );
  const activeRow = rows.find(
    ({ isActive, checkedAt }) => isActive && isCheckTrusted(checkedAt.getTime(), epochMs),
  );
  if (!activeRow) {
    return null;
  }
  const { store, productId, expiresAt } = activeRow;
  return { store, productId, expiresAt: expiresAt?.getTime() ?? null };
}

/** Takes the parameters of getEntitlement. */
export async function hasPremium(database, context) {
  return (await getEntitlement(database, context)) !== null;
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

async function insertHolder(transaction, row) {
  await lockPurchase(transaction, row);
  await transaction
    .insertInto('entitlements')
    .values(row)
    .onConflict((conflict) => conflict.constraint('entitlementsKey').doUpdateSet(row))
    .execute();
  await deleteExcessHolders(transaction, row);
}

/** Records a verified `state` for all holders, and attaches the purchase to userId if it is active. */
export async function recordPurchase(database, { userId, store, purchaseId, state, epochMs }) {
  const columns = createStateColumns(state, epochMs);
  await updatePurchase(database, { store, purchaseId }, columns);
  if (state.isActive) {
    const row = { store, purchaseId, userId, attachedAt: new Date(epochMs), ...columns };
    await database.transaction().execute((transaction) => insertHolder(transaction, row));
  }
}

/** Copies the guest's purchases to the account. The caller then deletes the guest. */
export async function transferGuestPurchases(transaction, { guestId, accountId, epochMs }) {
  for (const row of await selectUserRows(transaction, guestId)) {
    await insertHolder(transaction, { ...row, userId: accountId, attachedAt: new Date(epochMs) });
  }
}
