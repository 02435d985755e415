import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getCrisisCountry } from '../../domain/crisis.js';
import { createCallUrl, createSmsUrl } from '../../utils/phoneUrls.js';

test('an unlisted country gets the general row', () => {
  assert.equal(getCrisisCountry('BR').website, 'findahelpline.com');
});

test('a null region gets the US row', () => {
  assert.equal(getCrisisCountry(null).name, 'United States');
});

test('createCallUrl keeps leading zeros', () => {
  assert.equal(createCallUrl(getCrisisCountry('DE').callNumber), 'tel:08001110111');
});

for (const [platform, expectedUrl] of [
  ['ios', 'sms:85258&body=SHOUT'],
  ['android', 'sms:85258?body=SHOUT'],
]) {
  test(`createSmsUrl uses the body separator of ${platform}`, () => {
    assert.equal(createSmsUrl({ phoneNumber: '85258', body: 'SHOUT', platform }), expectedUrl);
  });
}
