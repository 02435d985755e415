import DECOR_CATALOG from '../content/decor.json' with { type: 'json' };

/** The catalog, cheapest first. */
export const DECOR_ITEMS = [...DECOR_CATALOG].sort((first, second) => first.price - second.price);

export function getDecorItem(decorId) {
  return DECOR_ITEMS.find((item) => item.id === decorId);
}

/** Returns 'placed', 'owned' or 'forSale'. */
export function getDecorStatus(item, { ownedDecorIds, decorIdsBySlot }) {
  if (decorIdsBySlot[item.slot] === item.id) {
    return 'placed';
  }
  return ownedDecorIds.includes(item.id) ? 'owned' : 'forSale';
}

/** Returns the catalog with the items for sale before the owned ones. */
export function getShopItems({ ownedDecorIds }) {
  const isOwned = (item) => ownedDecorIds.includes(item.id);
  return [...DECOR_ITEMS.filter((item) => !isOwned(item)), ...DECOR_ITEMS.filter(isOwned)];
}

export function getMissingCoinCount(item, coinCount) {
  return Math.max(0, item.price - coinCount);
}
