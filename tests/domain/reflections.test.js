import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getReflectionError } from '../../domain/reflections.js';

test('a blank reflection is invalid', () => {
  assert.equal(getReflectionError('  '), 'Write a word or two first.');
});
