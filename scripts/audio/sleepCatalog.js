import SLEEP_ITEMS from '../../content/sleepItems.json' with { type: 'json' };
import { selectItemsByIds } from './selection.js';

/** Returns the items of `kinds` that `ids` names, or all items of `kinds` when `ids` is empty. */
export function selectSleepItems({ kinds, ids }) {
  const items = SLEEP_ITEMS.filter(({ kind }) => kinds.includes(kind));
  return selectItemsByIds(items, ids);
}

/** Returns the path from the project root: the app bundles free items, the backend serves the rest. */
export function getSleepAudioPath({ id, free }) {
  return free ? `assets/audio/sleep/${id}.m4a` : `backend/media/${id}.m4a`;
}
