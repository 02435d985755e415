export async function getDraft(database, draftKey) {
  const row = await database
    .selectFrom('drafts')
    .select('json')
    .where('key', '=', draftKey)
    .executeTakeFirst();
  return row ? JSON.parse(row.json) : null;
}

export async function saveDraft(database, draftKey, draft) {
  await database
    .replaceInto('drafts')
    .values({ key: draftKey, json: JSON.stringify(draft) })
    .execute();
}

export async function deleteDraft(database, draftKey) {
  await database.deleteFrom('drafts').where('key', '=', draftKey).execute();
}
