import assert from 'node:assert/strict';
import { test } from 'node:test';
import { saveDraft } from '../../database/draftRepository.js';
import { getScenario } from '../../dev/scenarios/index.js';
import { deleteAllData, resumeDeletion } from '../../services/dataDeletion.js';
import { createTestServices } from '../support/createTestServices.js';
import { selectAllRows } from '../support/database.js';

const STORE_NAMES = ['database', 'settings', 'media', 'documents', 'notifications', 'credentials'];

const clearQueryCache = async () => {};

const rejectCall = () => Promise.reject(new Error('EPERM'));

async function createPopulatedServices() {
  const services = createTestServices();
  await saveDraft(await services.databaseConnection.getDatabase(), 'worry', { text: 'The rent' });
  await services.settingsStore.writeSettings({ theme: 'dark' });
  await services.mediaCache.downloadFile({ mediaId: 'rain', onProgress() {} });
  await services.documents.shareJson({ fileName: 'export.json', text: '{}' });
  await services.notifier.requestPermission();
  await services.notifier.schedule('insight:2027-03-11', Date.parse('2027-03-11T13:00Z'), 'Hello');
  await services.apiClient.verifySignInCode({ email: 'sam@example.com', code: '123456' });
  return services;
}

async function getPopulatedStoreNames(services) {
  const database = await services.databaseConnection.getDatabase();
  const hasDataByStoreName = {
    database: (await selectAllRows(database, 'drafts')).length > 0,
    settings: (await services.settingsStore.readSettings()).theme === 'dark',
    media: (await services.mediaCache.listFiles()).length > 0,
    documents: services.documents.temporaryFiles.length > 0,
    notifications: (await services.notifier.getScheduledNotifications()).length > 0,
    credentials: (await services.apiClient.getAccount()).hasIdentity,
  };
  return Object.keys(hasDataByStoreName).filter((storeName) => hasDataByStoreName[storeName]);
}

test('deleteAllData empties every store while offline', async () => {
  const services = await createPopulatedServices();
  services.network.setIsOnline(false);

  await deleteAllData(services, clearQueryCache);

  assert.deepEqual(await getPopulatedStoreNames(services), []);
});

test('a failure to delete the database leaves every store unchanged', async () => {
  const services = await createPopulatedServices();
  services.databaseConnection.deleteDatabase = rejectCall;

  await assert.rejects(deleteAllData(services, clearQueryCache), { storeNames: ['database'] });

  assert.deepEqual(await getPopulatedStoreNames(services), STORE_NAMES);
});

for (const [serviceName, methodName, storeName] of [
  ['settingsStore', 'deleteSettings', 'settings'],
  ['mediaCache', 'removeAllFiles', 'media'],
  ['documents', 'removeTemporaryFiles', 'documents'],
  ['notifier', 'cancelAll', 'notifications'],
  ['apiClient', 'signOut', 'credentials'],
]) {
  test(`a failure of ${serviceName}.${methodName} leaves only ${storeName}`, async () => {
    const services = await createPopulatedServices();
    services[serviceName][methodName] = rejectCall;

    await assert.rejects(deleteAllData(services, clearQueryCache), { storeNames: [storeName] });

    assert.deepEqual(await getPopulatedStoreNames(services), [storeName]);
  });
}

test('deleteAllData succeeds when the pending flag cannot be written', async () => {
  const services = await createPopulatedServices();
  services.settingsStore.setIsDeletionPending = rejectCall;

  await deleteAllData(services, clearQueryCache);

  assert.deepEqual(await getPopulatedStoreNames(services), []);
});

test('resumeDeletion empties the stores that an interruption left', async () => {
  const services = await createPopulatedServices();
  await assert.rejects(deleteAllData(services, rejectCall));

  await resumeDeletion(services, clearQueryCache);

  assert.deepEqual(await getPopulatedStoreNames(services), []);
});

test('resumeDeletion keeps a setting that was changed after a complete deletion', async () => {
  const services = await createPopulatedServices();
  await deleteAllData(services, clearQueryCache);
  await services.settingsStore.writeSettings({ theme: 'dark' });

  await resumeDeletion(services, clearQueryCache);

  assert.deepEqual(await getPopulatedStoreNames(services), ['settings']);
});

test('resumeDeletion deletes nothing while a profile exists', async () => {
  const services = await createPopulatedServices();
  await getScenario('onboarded')(services);
  await services.settingsStore.setIsDeletionPending(true);

  await resumeDeletion(services, clearQueryCache);

  assert.deepEqual(await getPopulatedStoreNames(services), STORE_NAMES);
});
