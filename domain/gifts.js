import { addCalendarDays } from '../utils/dates.js';
import { DECOR_ITEMS } from './decor.js';
import { selectInteger, selectItem } from './randomSelection.js';

const GIFT_COIN_RANGE = { minimum: 8, maximum: 15 };
const DECOR_GIFT_PROBABILITY = 0.08;

/** The next gift follows latestClaimDay, so moving the clock back never yields a second one. */
export function calculateNextGiftDate({ localDate, latestClaimDay }) {
  const isAvailable = latestClaimDay === null || localDate > latestClaimDay;
  return isAvailable ? localDate : addCalendarDays(latestClaimDay, 1);
}

/** Returns { coins, decorId }: either coins, or an item that is not in ownedDecorIds. */
export function selectGift({ ownedDecorIds, getRandomFraction }) {
  const unownedItems = DECOR_ITEMS.filter((item) => !ownedDecorIds.includes(item.id));
  if (unownedItems.length > 0 && getRandomFraction() < DECOR_GIFT_PROBABILITY) {
    return { coins: 0, decorId: selectItem(unownedItems, getRandomFraction()).id };
  }
  return { coins: selectInteger(GIFT_COIN_RANGE, getRandomFraction()), decorId: null };
}
