import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getPetNameError, parsePetName } from '../../domain/petName.js';

test('parsePetName trims the name', () => {
  assert.equal(parsePetName('  Miss Maple '), 'Miss Maple');
});

for (const [description, text] of [
  ['one character', 'M'],
  ['20 characters between spaces', ` ${'a'.repeat(20)} `],
  ['20 code points that take 40 UTF-16 units', '𠮷'.repeat(20)],
  ['a right-to-left script', 'لولو'],
]) {
  test(`getPetNameError accepts ${description}`, () => {
    assert.equal(getPetNameError(text), null);
  });
}

test('getPetNameError rejects whitespace', () => {
  assert.equal(getPetNameError(' \u3000'), 'She needs a name first.');
});

test('getPetNameError rejects 21 characters', () => {
  assert.equal(getPetNameError('a'.repeat(21)), 'Her name can have up to 20 characters.');
});
