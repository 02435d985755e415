import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createCallUrl, createSmsUrl } from '../../utils/phoneUrls.js';

test('createCallUrl keeps leading zeros', () => {
  assert.equal(createCallUrl('0800 111 0 111'), 'tel:08001110111');
});

for (const [platform, expectedUrl] of [
  ['ios', 'sms:85258&body=SHOUT'],
  ['android', 'sms:85258?body=SHOUT'],
]) {
  test(`createSmsUrl uses the body separator of ${platform}`, () => {
    assert.equal(createSmsUrl({ phoneNumber: '85258', body: 'SHOUT', platform }), expectedUrl);
  });
}
