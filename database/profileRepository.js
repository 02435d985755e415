/** Returns the single profile row, or null before onboarding completes. */
export async function getProfile(database) {
  const row = await database.selectFrom('profile').selectAll().executeTakeFirst();
  return row ? { ...row, isPaused: row.pausedAt !== null } : null;
}

/** Inserts the profile and the pet. Does nothing when a profile exists. */
export async function createProfile(transaction, { id, breed, petName, timestamp }) {
  if (await getProfile(transaction)) {
    return;
  }
  await transaction
    .insertInto('profile')
    .values({ id, onboardedAt: timestamp.epochMs, utcOffsetMinutes: timestamp.utcOffsetMinutes })
    .execute();
  await transaction.insertInto('pet').values({ id, breed, name: petName }).execute();
}
