import assert from 'node:assert/strict';
import { test } from 'node:test';
import { deleteDraft, getDraft, saveDraft } from '../../database/draftRepository.js';
import { createTestDatabase, selectAllRows } from '../support/database.js';

test('getDraft returns null for an unknown key', async () => {
  assert.equal(await getDraft(await createTestDatabase(), 'form'), null);
});

test('saveDraft replaces the stored draft', async () => {
  const database = await createTestDatabase();
  await saveDraft(database, 'form', { text: 'first' });

  await saveDraft(database, 'form', { text: 'second' });

  assert.deepEqual(await getDraft(database, 'form'), { text: 'second' });
});

test('deleteDraft deletes only its key', async () => {
  const database = await createTestDatabase();
  await saveDraft(database, 'first', {});
  await saveDraft(database, 'second', {});

  await deleteDraft(database, 'first');

  assert.deepEqual(await selectAllRows(database, 'drafts'), [{ key: 'second', json: '{}' }]);
});
