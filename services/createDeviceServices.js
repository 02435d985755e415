import AsyncStorage from '@react-native-async-storage/async-storage';
import { createDatabaseConnection } from '../database/connection.js';
import { createAudio } from './audio.js';
import { audioDriver } from './audioDriver.js';
import { createClock } from './clock.js';
import { haptics } from './haptics.js';
import { keepAwake } from './keepAwake.js';
import { links } from './links.js';
import { locale } from './locale.js';
import { network } from './network.js';
import { random } from './random.js';
import { createSettingsStore } from './settingsStore.js';
import { sqliteFile } from './sqliteFile.js';

/** The adapters that need no server, store account or local native module. */
export function createDeviceServices() {
  return {
    audio: createAudio(audioDriver),
    clock: createClock(),
    databaseConnection: createDatabaseConnection(sqliteFile),
    haptics,
    keepAwake,
    links,
    locale,
    network,
    random,
    settingsStore: createSettingsStore(AsyncStorage),
  };
}
