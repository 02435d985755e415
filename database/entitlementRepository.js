export function getEntitlements(database) {
  return database.selectFrom('entitlements').selectAll().execute();
}

/** Records a successful check of `source`, 'store' or 'account'. `entitlement` is null without a purchase. */
export async function saveEntitlement(database, { source, entitlement, timestamp }) {
  if (entitlement === null) {
    await database.deleteFrom('entitlements').where('source', '=', source).execute();
    return;
  }
  const { store, productId, token = null, expiresAt } = entitlement;
  await database
    .replaceInto('entitlements')
    .values({ source, store, productId, token, expiresAt, checkedAt: timestamp.epochMs })
    .execute();
}
