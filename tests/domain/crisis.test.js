import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getCrisisCountry } from '../../domain/crisis.js';

test('an unlisted country gets the general row', () => {
  assert.equal(getCrisisCountry('BR').website, 'findahelpline.com');
});

test('a null region gets the US row', () => {
  assert.equal(getCrisisCountry(null).name, 'United States');
});
