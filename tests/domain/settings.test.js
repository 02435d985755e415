import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseSettings } from '../../domain/settings.js';

test('parseSettings replaces only the invalid field', () => {
  const { theme, breed } = parseSettings({ theme: 'dark', breed: 'poodle' });

  assert.deepEqual({ theme, breed }, { theme: 'dark', breed: 'golden' });
});
