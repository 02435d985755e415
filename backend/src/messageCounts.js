import { sql } from 'kysely';
import { DAILY_MESSAGE_LIMIT } from '../../domain/companion.js';

/**
 * Counts one message atomically. Returns the date on which it was counted, or null at the limit.
 * A localDate before the stored date counts on the stored date, so a changed offset resets nothing.
 */
export async function reserveMessage(database, { userId, localDate }) {
  const isLaterDate = sql`excluded."localDate" > "messageCounts"."localDate"`;
  const storedCount = sql.ref('messageCounts.messageCount');
  const row = await database
    .insertInto('messageCounts')
    .values({ userId, localDate, messageCount: 1 })
    .onConflict((conflict) =>
      conflict
        .column('userId')
        .doUpdateSet({
          localDate: sql`greatest(excluded."localDate", "messageCounts"."localDate")`,
          messageCount: sql`case when ${isLaterDate} then 1 else ${storedCount} + 1 end`,
        })
        .where(sql`${isLaterDate} or ${storedCount} < ${DAILY_MESSAGE_LIMIT}`),
    )
    .returning('localDate')
    .executeTakeFirst();
  return row?.localDate ?? null;
}

/** Reverses reserveMessage, unless the count has since moved past countedDate. */
export async function releaseMessage(database, { userId, countedDate }) {
  await database
    .updateTable('messageCounts')
    .set((eb) => ({ messageCount: eb('messageCount', '-', 1) }))
    .where('userId', '=', userId)
    .where('localDate', '=', countedDate)
    .execute();
}
