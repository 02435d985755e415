const ROW_ID = 1;

/** Returns { etag, additions }, or null before the first successful fetch. */
export async function getStoredManifest(database) {
  const row = await database.selectFrom('contentManifest').selectAll().executeTakeFirst();
  return row ? { etag: row.etag, additions: JSON.parse(row.additions) } : null;
}

export async function saveManifest(database, { etag, additions }) {
  await database
    .replaceInto('contentManifest')
    .values({ id: ROW_ID, etag, additions: JSON.stringify(additions) })
    .execute();
}
