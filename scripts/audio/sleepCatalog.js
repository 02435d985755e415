import SLEEP_ITEMS from '../../content/sleepItems.json' with { type: 'json' };

/** Returns the items of `kinds` that `ids` names, or all items of `kinds` when `ids` is empty. */
export function selectSleepItems({ kinds, ids }) {
  const items = SLEEP_ITEMS.filter(({ kind }) => kinds.includes(kind));
  const validIds = items.map(({ id }) => id);
  const invalidId = ids.find((id) => !validIds.includes(id));
  if (invalidId) {
    throw new Error(`ID must be one of ${validIds.join(', ')}, received ${invalidId}`);
  }
  return ids.length === 0 ? items : items.filter(({ id }) => ids.includes(id));
}

/** Returns the path from the project root: the app bundles free items, the backend serves the rest. */
export function getSleepAudioPath({ id, free }) {
  return free ? `assets/audio/sleep/${id}.m4a` : `backend/media/${id}.m4a`;
}
