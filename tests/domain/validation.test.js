import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as v from 'valibot';
import { createTextSchema, getFieldErrors } from '../../domain/validation.js';

const schema = v.object({ name: createTextSchema(3, 'Required'), note: createTextSchema(3) });

test('a required text rejects whitespace', () => {
  assert.deepEqual(getFieldErrors(schema, { name: ' \n', note: '' }), { name: 'Required' });
});

test('characterLimit counts a surrogate pair as one character', () => {
  assert.deepEqual(getFieldErrors(schema, { name: '🐶🐶🐶', note: '' }), {});
});

test('the error of a text over characterLimit states the limit', () => {
  const errors = getFieldErrors(schema, { name: 'abcd', note: '' });

  assert.equal(errors.name, 'There’s room for 3 characters here. Shorten it a little to save.');
});
