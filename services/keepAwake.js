import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

// Android rejects both calls when no activity is attached, and then there is no screen to keep on.
const ignoreRejection = () => {};

export const keepAwake = {
  acquireLock: (tag) => activateKeepAwakeAsync(tag).catch(ignoreRejection),
  releaseLock: (tag) => deactivateKeepAwake(tag).catch(ignoreRejection),
};
