import { calculateNextGiftDate, selectGift } from '../domain/gifts.js';
import { getLocalDate } from '../utils/dates.js';
import { adjustCoins } from './profileRepository.js';
import { addDecor, getRoom } from './roomRepository.js';

/** Returns the first date with a gift to claim, which is localDate or later. */
export async function getNextGiftDate(database, localDate) {
  const { latestClaimDay } = await database
    .selectFrom('giftClaims')
    .select(({ fn }) => fn.max('day').as('latestClaimDay'))
    .executeTakeFirst();
  return calculateNextGiftDate({ localDate, latestClaimDay });
}

/** Returns { coins, decorId }, or null when there is no gift to claim on the timestamp's date. */
export function claimGift(database, { timestamp, getRandomFraction }) {
  const day = getLocalDate(timestamp);
  return database.transaction().execute(async (transaction) => {
    if ((await getNextGiftDate(transaction, day)) > day) {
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
