import { isGiftAvailable, selectGift } from '../domain/gifts.js';
import { getLocalDate } from '../utils/dates.js';
import { adjustCoins } from './profileRepository.js';
import { addDecor, getRoom } from './roomRepository.js';

export async function canClaimGift(database, localDate) {
  const { latestClaimDay } = await database
    .selectFrom('giftClaims')
    .select(({ fn }) => fn.max('day').as('latestClaimDay'))
    .executeTakeFirst();
  return isGiftAvailable({ localDate, latestClaimDay });
}

/** Returns { coins, decorId }, or null when there is no gift to claim on the timestamp's date. */
export function claimGift(database, { timestamp, getRandomFraction }) {
  const day = getLocalDate(timestamp);
  return database.transaction().execute(async (transaction) => {
    if (!(await canClaimGift(transaction, day))) {
      return null;
    }
    const { ownedDecorIds } = await getRoom(transaction);
    const gift = selectGift({ ownedDecorIds, getRandomFraction });
    await transaction
      .insertInto('giftClaims')
      .values({ day, ...gift })
      .execute();
    if (gift.decorId) {
      await addDecor(transaction, { decorId: gift.decorId, isPlaced: false, timestamp });
    } else {
      await adjustCoins(transaction, { coinDelta: gift.coins, timestamp });
    }
    return gift;
  });
}
