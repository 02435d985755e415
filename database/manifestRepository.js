import { BUNDLED_CONTENT } from '../domain/bundledContent.js';
import { mergeContent } from '../domain/manifest.js';

const ROW_ID = 1;

/** Returns { lessons, sleepItems, insights }: the bundled items, then the manifest's additions. */
export async function getContent(database) {
  const row = await database.selectFrom('contentManifest').select('additions').executeTakeFirst();
  return row ? mergeContent(BUNDLED_CONTENT, JSON.parse(row.additions)) : BUNDLED_CONTENT;
}

export async function getManifestEtag(database) {
  const row = await database.selectFrom('contentManifest').select('etag').executeTakeFirst();
  return row?.etag ?? null;
}

export async function saveManifest(database, { etag, additions }) {
  await database
    .replaceInto('contentManifest')
    .values({ id: ROW_ID, etag, additions: JSON.stringify(additions) })
    .execute();
}
