import {
  createContext,
  useContext,
  useEffect,
  useLayoutEffect,
  useState,
  useSyncExternalStore,
} from 'react';
import { useProfileQuery } from '../hooks/useProfile.js';
import { createPlaybackController } from '../services/playbackController.js';
import { SECOND_MS } from '../utils/dates.js';
import { useServices } from './ServicesContext.js';
import { useSosState } from './SosContext.js';

const PlaybackContext = createContext(null);

export function PlaybackProvider({ children }) {
  const services = useServices();
  const [controller] = useState(() => createPlaybackController(services));
  const { isSosOpen } = useSosState();
  const profile = useProfileQuery().data;
  const isPlaybackAllowed = Boolean(profile) && !profile.isPaused;

  // A layout effect runs before any passive effect of a screen can start an item.
  useLayoutEffect(() => controller.setIsSuspended(isSosOpen), [controller, isSosOpen]);

  // The cleanup runs when pause mode starts, when all data is deleted and on unmount.
  useEffect(
    () => (isPlaybackAllowed ? controller.actions.stopPlayback : undefined),
    [controller, isPlaybackAllowed],
  );

  return <PlaybackContext value={controller}>{children}</PlaybackContext>;
}

/**
 * Returns stable functions: playItem(item), pausePlayback(), resumePlayback(), stopPlayback(),
 * seekToPosition(positionMs), seekByOffset(offsetMs) and setSleepTimer(durationMinutes or null).
 *
 * `item` is { id, title, subtitle, uri or asset, durationMs, route: { name, params } }, optionally
 * with isLooping and isSleepItem. The mini player opens `route`. playItem starts at position
 * 0; while SOS is open it leaves the item paused. resumePlayback also replays a finished item and
 * retries a failed one.
 */
export function usePlaybackActions() {
  return useContext(PlaybackContext).actions;
}

/**
 * Returns { item, status, isPlaying, sleepTimer }. `status` is 'idle' (item is null), 'loading',
 * 'playing', 'paused', 'finished' or 'failed'. isPlaying is true for 'loading' and 'playing'.
 */
export function usePlaybackState() {
  const controller = useContext(PlaybackContext);
  return useSyncExternalStore(controller.subscribeToChanges, controller.getState);
}

/** Returns the position rounded down to a second, so the caller renders once a second. */
export function usePlaybackPositionMs() {
  const controller = useContext(PlaybackContext);
  return useSyncExternalStore(
    controller.subscribeToChanges,
    () => Math.floor(controller.getPositionMs() / SECOND_MS) * SECOND_MS,
  );
}
