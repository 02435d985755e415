import { randomUUID } from 'node:crypto';
import { createDatabaseConnection } from '../../database/connection.js';
import { createFakeApiClient } from '../../dev/fakeApiClient.js';
import { createFakeAudioDriver } from '../../dev/fakeAudioDriver.js';
import { createFakeBackupExclusion } from '../../dev/fakeBackupExclusion.js';
import { createFakeBilling } from '../../dev/fakeBilling.js';
import { createFakeClock } from '../../dev/fakeClock.js';
import { createFakeDocuments } from '../../dev/fakeDocuments.js';
import { createFakeHaptics } from '../../dev/fakeHaptics.js';
import { createFakeKeepAwake } from '../../dev/fakeKeepAwake.js';
import { createFakeLinks } from '../../dev/fakeLinks.js';
import { createFakeMediaCache } from '../../dev/fakeMediaCache.js';
import { createFakeNetwork } from '../../dev/fakeNetwork.js';
import { createFakeNotifier } from '../../dev/fakeNotifier.js';
import { createFakeQuickActions } from '../../dev/fakeQuickActions.js';
import { createFakeStorage } from '../../dev/fakeStorage.js';
import { createAudio } from '../../services/audio.js';
import { createSettingsStore } from '../../services/settingsStore.js';
import { createMemorySqliteFile } from './sqliteFile.js';

/** Real SQLite and a stand-in for everything else. `overrides` replaces whole services. */
export function createTestServices({
  now = '2027-03-10T10:00:00-05:00',
  timeZone = 'America/New_York',
  ...overrides
} = {}) {
  const audioDriver = createFakeAudioDriver();
  const clock = createFakeClock({ now, timeZone });
  const network = createFakeNetwork();
  const storage = createFakeStorage();

  return {
    apiClient: createFakeApiClient({ clock, network }),
    audio: createAudio(audioDriver),
    audioDriver,
    backupExclusion: createFakeBackupExclusion(),
    billing: createFakeBilling({ storage, clock }),
    clock,
    databaseConnection: createDatabaseConnection(createMemorySqliteFile()),
    documents: createFakeDocuments(),
    haptics: createFakeHaptics(),
    keepAwake: createFakeKeepAwake(),
    links: createFakeLinks(),
    locale: { getRegionCode: () => 'US' },
    mediaCache: createFakeMediaCache({ network }),
    network,
    notifier: createFakeNotifier({ storage }),
    quickActions: createFakeQuickActions(),
    random: { createId: randomUUID, getFraction: () => 0.5 },
    settingsStore: createSettingsStore(storage),
    ...overrides,
  };
}
