/** The one rule for what premium unlocks. `item` is a lesson, a sleep item or a feature with a `free` flag. */
export function isLocked(item, { hasPremium }) {
  return !item.free && !hasPremium;
}
