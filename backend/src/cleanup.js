import { HOUR_MS, addCalendarDays, getLocalDate } from '../../utils/dates.js';

const EXPIRING_TABLE_NAMES = ['rateLimits', 'sessions', 'signInCodes'];

export async function deleteExpiredRows(database, { epochMs }) {
  for (const tableName of EXPIRING_TABLE_NAMES) {
    await database.deleteFrom(tableName).where('expiresAt', '<=', new Date(epochMs)).execute();
  }

  // No time zone is more than one calendar day behind UTC.
  const earliestLocalDate = addCalendarDays(getLocalDate({ epochMs, utcOffsetMinutes: 0 }), -1);
  await database.deleteFrom('messageCounts').where('localDate', '<', earliestLocalDate).execute();

  // A guest without a session can never authenticate again.
  await database
    .deleteFrom('users')
    .where('email', 'is', null)
    .where(({ not, exists, selectFrom }) =>
      not(exists(selectFrom('sessions').select('userId').whereRef('userId', '=', 'users.id'))),
    )
    .execute();
}

/** Deletes expired rows once the app listens, and then hourly. Instances may do so concurrently. */
export function scheduleCleanup(app, { database, clock }) {
  let intervalId;

  async function runCleanup() {
    try {
      await deleteExpiredRows(database, clock.getTimestamp());
    } catch (error) {
      app.log.error(error, 'deleteExpiredRows failed, and runs again at the next interval');
    }
  }

  app.addHook('onListen', async () => {
    intervalId = setInterval(runCleanup, HOUR_MS);
    await runCleanup();
  });
  app.addHook('onClose', async () => clearInterval(intervalId));
}
