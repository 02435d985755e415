import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as v from 'valibot';
import { safetyPlanItemSchema } from '../../domain/safetyPlan.js';

const isValidContact = (phoneNumber) =>
  v.is(safetyPlanItemSchema, { section: 'contacts', text: 'Maya', phoneNumber });

for (const phoneNumber of ['988', '+44 20 7946 0018', '\u202a(202) 555\u20110142\u202c']) {
  test(`a contact accepts phoneNumber "${phoneNumber}"`, () => {
    assert.equal(isValidContact(phoneNumber), true);
  });
}

for (const phoneNumber of ['', '12', 'ask Sam', '555+0142']) {
  test(`a contact rejects phoneNumber "${phoneNumber}"`, () => {
    assert.equal(isValidContact(phoneNumber), false);
  });
}

test('an item outside contacts has no phoneNumber', () => {
  const item = v.parse(safetyPlanItemSchema, {
    section: 'reasons',
    text: 'My dog',
    phoneNumber: '',
  });

  assert.deepEqual(item, { section: 'reasons', text: 'My dog' });
});
