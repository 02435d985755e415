/** Returns the items that `ids` names, or all items when `ids` is empty. Throws for an unknown id. */
export function selectItemsByIds(items, ids) {
  const validIds = items.map(({ id }) => id);
  const invalidId = ids.find((id) => !validIds.includes(id));
  if (invalidId) {
    throw new Error(`ID must be one of ${validIds.join(', ')}, received ${invalidId}`);
  }
  return ids.length === 0 ? items : items.filter(({ id }) => ids.includes(id));
}
