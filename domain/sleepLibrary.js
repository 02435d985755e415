import { SECOND_MS } from '../utils/dates.js';
import { isLocked } from './access.js';
import { getCyclicItem, getDayNumber } from './rotation.js';

export const SKIP_INTERVAL_MS = 15 * SECOND_MS;

export const isBundled = (item) => item.audioUrl === null;

export const isLooping = (item) => item.kind === 'soundscape';

/**
 * Returns 'locked', 'free', 'bundled', 'downloaded', 'downloading', 'notDownloaded' or
 * 'unavailable'. fileStatus is 'notDownloaded', 'downloading', 'downloaded' or 'failed'.
 */
export function getAvailability(item, { hasPremium, isOnline, fileStatus }) {
  if (isLocked(item, { hasPremium })) {
    return 'locked';
  }
  if (isBundled(item)) {
    return hasPremium ? 'bundled' : 'free';
  }
  if (fileStatus === 'downloaded') {
    return 'downloaded';
  }
  return !isOnline || fileStatus === 'failed' ? 'unavailable' : fileStatus;
}

/** Rotates daily through the unlocked stories, or through the bundled ones while offline. */
export function selectFeaturedStory(items, { localDate, hasPremium, isOnline }) {
  const stories = items.filter(
    (item) =>
      item.kind === 'story' && !isLocked(item, { hasPremium }) && (isOnline || isBundled(item)),
  );
  return getCyclicItem(stories, getDayNumber(localDate));
}

export function findBundledItem(items, kind) {
  return items.find((item) => item.kind === kind && isBundled(item));
}
