/** storeNames lists the stores that still hold data. */
class DeletionError extends Error {
  constructor(storeNames) {
    super(`Deletion failed for storeNames ${storeNames.join(', ')}`);
    this.storeNames = storeNames;
  }
}

/** Runs every function of deletersByStoreName, and returns the names of those that failed. */
async function runDeleters(deletersByStoreName) {
  const results = await Promise.allSettled(
    Object.values(deletersByStoreName).map(async (deleteStore) => deleteStore()),
  );
  return Object.keys(deletersByStoreName).filter(
    (_, index) => results[index].status === 'rejected',
  );
}

/**
 * Needs no network. A failure of the database leaves every other store unchanged. A failure of any
 * other store does not stop the rest. Both throw a DeletionError.
 */
export async function deleteAllData(services, clearQueryCache) {
  const { apiClient, databaseConnection, documents, mediaCache, notifier, settingsStore } =
    services;
  try {
    await databaseConnection.deleteDatabase();
  } catch {
    throw new DeletionError(['database']);
  }
  const failedStoreNames = await runDeleters({
    settings: () => settingsStore.deleteSettings(),
    media: () => mediaCache.removeAllFiles(),
    documents: () => documents.removeTemporaryFiles(),
  });

  // Cached data would reschedule notifications, and register a purchase under a new guest token.
  await clearQueryCache();
  failedStoreNames.push(
    ...(await runDeleters({
      notifications: () => notifier.cancelAll(),
      credentials: () => apiClient.signOut(),
    })),
  );
  if (failedStoreNames.length > 0) {
    throw new DeletionError(failedStoreNames);
  }
}
