import { sql } from 'kysely';
import { isCheckTrusted } from '../../domain/entitlement.js';
import { DAY_MS, MINUTE_MS } from '../../utils/dates.js';

const MAXIMUM_ACCOUNT_COUNT = 1;
const MAXIMUM_GUEST_COUNT = 5;
const MAXIMUM_CHECK_INTERVAL_MS = DAY_MS;
const RETRY_INTERVAL_MS = 5 * MINUTE_MS;

const matchPurchase =
  ({ store, purchaseId }) =>
  (builder) =>
    builder.and({ store, purchaseId });

function getCheckIntervalMs(expiresAt, epochMs) {
  if (expiresAt === null) {
    return MAXIMUM_CHECK_INTERVAL_MS;
  }
  // After the expiry, the store can still charge the renewal at any time.
  if (expiresAt <= epochMs) {
    return RETRY_INTERVAL_MS;
  }
  return Math.min(expiresAt - epochMs, MAXIMUM_CHECK_INTERVAL_MS);
}

/** Maps the result of a successful check that began at epochMs to columns. */
function createStateColumns({ productId, isActive, expiresAt }, epochMs) {
  return {
    productId,
    isActive,
    expiresAt: expiresAt === null ? null : new Date(expiresAt),
    checkedAt: new Date(epochMs),
    nextCheckAt: new Date(epochMs + getCheckIntervalMs(expiresAt, epochMs)),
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

/** Updates the row of every holder, unless it has the result of a check that began after epochMs. */
async function updatePurchase(transaction, { purchase, columns, epochMs }) {
  await lockPurchase(transaction, purchase);
  await transaction
    .updateTable('entitlements')
    .set(columns)
    .where(matchPurchase(purchase))
    .where('checkedAt', '<=', new Date(epochMs))
    .execute();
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
  await database
    .transaction()
    .execute((transaction) => updatePurchase(transaction, { purchase: row, columns, epochMs }));
}

async function getCheckedRows(database, context) {
  const rows = await selectUserRows(database, context.userId);
  const dueRows = rows.filter(({ nextCheckAt }) => nextCheckAt.getTime() <= context.epochMs);
  if (dueRows.length === 0) {
    return rows;
  }
  await Promise.all(dueRows.map((row) => checkPurchase(database, row, context)));
  return selectUserRows(database, context.userId);
}

/**
 * Returns { store, productId, expiresAt } or null, after verifying each purchase whose check is due.
 * `context` is { userId, purchaseVerifier, epochMs, log }.
 */
export async function getEntitlement(database, context) {
  const rows = await getCheckedRows(database, context);
  const activeRow = rows.find(
    ({ isActive, checkedAt }) => isActive && isCheckTrusted(checkedAt.getTime(), context.epochMs),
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
    .onConflict((conflict) =>
      conflict.constraint('entitlementsKey').doUpdateSet({ attachedAt: row.attachedAt }),
    )
    .execute();
  await deleteExcessHolders(transaction, row);
}

/** Records a verified `state` for all holders, and attaches the purchase to userId if it is active. */
export async function recordPurchase(database, { userId, store, purchaseId, state, epochMs }) {
  const columns = createStateColumns(state, epochMs);
  const purchase = { store, purchaseId };
  await database.transaction().execute(async (transaction) => {
    await updatePurchase(transaction, { purchase, columns, epochMs });
    if (state.isActive) {
      const attachedAt = new Date(epochMs);
      await insertHolder(transaction, { ...purchase, ...columns, userId, attachedAt });
    }
  });
}

/** Copies the guest's purchases to the account. The caller then deletes the guest. */
export async function transferGuestPurchases(transaction, { guestId, accountId, epochMs }) {
  for (const row of await selectUserRows(transaction, guestId)) {
    await insertHolder(transaction, { ...row, userId: accountId, attachedAt: new Date(epochMs) });
  }
}
