import { getProfile } from '../database/profileRepository.js';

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

async function writeDeletionFlag(settingsStore, isPending) {
  try {
    await settingsStore.setIsDeletionPending(isPending);
  } catch {
    // Full storage must not prevent a deletion, and resumeDeletion tolerates a stale flag.
  }
}

/** Deletes every store except the database. */
async function deleteRemainingData(services, clearQueryCache) {
  const { apiClient, documents, mediaCache, notifier, settingsStore } = services;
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
  await writeDeletionFlag(settingsStore, false);
}

/**
 * Needs no network. A failure of the database leaves every other store unchanged. A failure of any
 * other store does not stop the rest. Both throw a DeletionError.
 */
export async function deleteAllData(services, clearQueryCache) {
  await writeDeletionFlag(services.settingsStore, true);
  try {
    await services.databaseConnection.deleteDatabase();
  } catch {
    throw new DeletionError(['database']);
  }
  await deleteRemainingData(services, clearQueryCache);
}

/**
 * Completes a deletion that was interrupted after the database. A profile means that nothing was
 * deleted or that the user has onboarded again, and in both cases all data stays.
 */
export async function resumeDeletion(services, clearQueryCache) {
  const { databaseConnection, settingsStore } = services;
  if (!(await settingsStore.getIsDeletionPending())) {
    return;
  }
  const profile = await getProfile(await databaseConnection.getDatabase());
  if (!profile) {
    await deleteRemainingData(services, clearQueryCache);
  }
}
