import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addMoodTag } from '../../domain/mood.js';

test('addMoodTag appends trimmed text', () => {
  assert.deepEqual(addMoodTag(['Work'], ' choir ', []), ['Work', 'choir']);
});

test('addMoodTag ignores blank text', () => {
  assert.deepEqual(addMoodTag(['Work'], '  ', []), ['Work']);
});

test('addMoodTag ignores a duplicate in another case', () => {
  assert.deepEqual(addMoodTag(['Work'], 'WORK', []), ['Work']);
});

test('addMoodTag uses the casing of a known tag', () => {
  assert.deepEqual(addMoodTag([], 'sleep', ['Sleep']), ['Sleep']);
});
