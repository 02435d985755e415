import { isCheckTrusted } from '../../domain/entitlement.js';
import { DAY_MS, MINUTE_MS } from '../../utils/dates.js';
import { insertHolder, selectUserPurchases, updatePurchase } from './purchases.js';

const MAXIMUM_CHECK_INTERVAL_MS = DAY_MS;
const RETRY_INTERVAL_MS = 5 * MINUTE_MS;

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
  const rows = await selectUserPurchases(database, context.userId);
  const dueRows = rows.filter(({ nextCheckAt }) => nextCheckAt.getTime() <= context.epochMs);
  if (dueRows.length === 0) {
    return rows;
  }
  await Promise.all(dueRows.map((row) => checkPurchase(database, row, context)));
  return selectUserPurchases(database, context.userId);
}

/**
 * Returns { store, productId, expiresAt } or null for the user of a request, after verifying each
 * purchase whose check is due.
 */
export async function getEntitlement({ user, log }, { database, clock, purchaseVerifier }) {
  const { epochMs } = clock.getTimestamp();
  const rows = await getCheckedRows(database, { userId: user.id, purchaseVerifier, epochMs, log });
  const activeRow = rows.find(
    ({ isActive, checkedAt }) => isActive && isCheckTrusted(checkedAt.getTime(), epochMs),
  );
  if (!activeRow) {
    return null;
  }
  const { store, productId, expiresAt } = activeRow;
  return { store, productId, expiresAt: expiresAt?.getTime() ?? null };
}

export async function hasPremium(request, dependencies) {
  return request.user !== null && (await getEntitlement(request, dependencies)) !== null;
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
