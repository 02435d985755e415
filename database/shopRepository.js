import { getDecorItem, getMissingCoinCount } from '../domain/decor.js';
import { recordActivity } from './activityRepository.js';
import { adjustCoins, getProfile } from './profileRepository.js';
import { addDecor, getRoom } from './roomRepository.js';

/** Buys and places an item. Returns 'purchased', 'alreadyOwned' or 'insufficientCoins'. */
export function purchaseDecor(database, { decorId, timestamp }) {
  const item = getDecorItem(decorId);
  return database.transaction().execute(async (transaction) => {
    const { ownedDecorIds } = await getRoom(transaction);
    if (ownedDecorIds.includes(decorId)) {
      return 'alreadyOwned';
    }
    const { coins } = await getProfile(transaction);
    if (getMissingCoinCount(item, coins) > 0) {
      return 'insufficientCoins';
    }
    await adjustCoins(transaction, { coinDelta: -item.price, timestamp });
    await addDecor(transaction, { decorId, isPlaced: true, timestamp });
    await recordActivity(transaction, { kind: 'purchase', timestamp });
    return 'purchased';
  });
}
