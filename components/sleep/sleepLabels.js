import { isLooping } from '../../domain/sleepLibrary.js';

/** The keys are in display order. */
export const SLEEP_KIND_LABELS = {
  soundscape: {
    singular: 'Soundscape',
    plural: 'Soundscapes',
    summary: 'Steady sounds, for as long as you like.',
  },
  bodyscan: {
    singular: 'Body scan',
    plural: 'Body scans',
    summary: 'Let go slowly, one part at a time.',
  },
  story: {
    singular: 'Sleep story',
    plural: 'Sleep stories',
    summary: 'Slow tales where nothing goes wrong.',
  },
};

export function formatItemDuration(item) {
  return `${Math.round(item.durationSec / 60)} min`;
}

/** Returns, for example, 'Sleep story · 10 min'. A looping item has no duration. */
export function formatKindAndDuration(item) {
  const kindLabel = SLEEP_KIND_LABELS[item.kind].singular;
  return isLooping(item) ? kindLabel : `${kindLabel} · ${formatItemDuration(item)}`;
}

export const AVAILABILITY_LABELS = {
  loading: 'Loading',
  locked: 'Premium',
  free: 'Free',
  bundled: 'Works offline',
  notDownloaded: 'Not downloaded',
  downloading: 'Downloading',
  downloaded: 'Downloaded',
  unavailable: 'Not available offline',
};

export function formatItemHint(item, availability) {
  return `${formatKindAndDuration(item)}. ${AVAILABILITY_LABELS[availability]}. ${item.description}`;
}

/** An item that does not loop can end before the timer does. */
export function formatSleepTimer({ endTimeText }, isItemLooping) {
  return `${isItemLooping ? 'Fades out at' : 'Stops by'} ${endTimeText}`;
}
