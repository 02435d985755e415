import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getContent, getManifestEtag, saveManifest } from '../../database/manifestRepository.js';
import { createLesson, createManifest, getIds } from '../support/content.js';
import { createTestDatabase } from '../support/database.js';

function saveAddedLesson(database, { etag, lessonId }) {
  const additions = createManifest({ lessons: [createLesson({ id: lessonId })] });
  return saveManifest(database, { etag, additions });
}

test('getManifestEtag returns the ETag of the stored manifest', async () => {
  const database = await createTestDatabase();
  await saveAddedLesson(database, { etag: '"1"', lessonId: 'panic-13' });

  assert.equal(await getManifestEtag(database), '"1"');
});

test('saveManifest replaces the previous additions', async () => {
  const database = await createTestDatabase();
  await saveAddedLesson(database, { etag: '"1"', lessonId: 'panic-13' });

  await saveAddedLesson(database, { etag: '"2"', lessonId: 'panic-14' });

  const { lessons } = await getContent(database);
  assert.deepEqual(getIds(lessons.slice(120)), ['panic-14']);
});
