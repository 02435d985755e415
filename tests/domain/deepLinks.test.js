import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isSosUrl } from '../../domain/deepLinks.js';

for (const url of [
  'stillpaw://sos',
  'stillpaw:///sos',
  'Stillpaw://SOS/',
  'stillpaw://sos?from=shortcut',
]) {
  test(`isSosUrl accepts ${url}`, () => {
    assert.equal(isSosUrl(url), true);
  });
}

for (const url of [
  'stillpaw://',
  'stillpaw://settings',
  'stillpaw://sos-history',
  'stillpaw://sos/history',
  'other://sos',
]) {
  test(`isSosUrl rejects ${url}`, () => {
    assert.equal(isSosUrl(url), false);
  });
}
