import assert from 'node:assert/strict';
import { test } from 'node:test';
import { extractSignInCode } from '../../domain/account.js';

for (const [name, text, previousCode, expectedCode] of [
  ['appends a typed digit', '123', '12', '123'],
  ['ignores a seventh digit', '1234567', '123456', '123456'],
  ['reads a pasted subject', '123 456 is your Stillpaw sign-in code', '', '123456'],
  ['replaces an incorrect code with a pasted one', '000000123456', '000000', '123456'],
  ['replaces a partial code with a pasted one', '12123456', '12', '123456'],
]) {
  test(`extractSignInCode ${name}`, () => {
    assert.equal(extractSignInCode(text, previousCode), expectedCode);
  });
}
