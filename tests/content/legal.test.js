import assert from 'node:assert/strict';
import { test } from 'node:test';
import CREDITS from '../../content/legal/credits.json' with { type: 'json' };
import LICENSES from '../../content/legal/licenses.json' with { type: 'json' };
import PRIVACY_PAGE from '../../content/legal/privacy.json' with { type: 'json' };
import TERMS_PAGE from '../../content/legal/terms.json' with { type: 'json' };
import { SIGN_IN_CODE_LIFETIME_MINUTES } from '../../domain/account.js';
import { CONTEXT_MESSAGE_COUNT, DAILY_MESSAGE_LIMIT } from '../../domain/companion.js';

test('the privacy page states CONTEXT_MESSAGE_COUNT', () => {
  assert.ok(JSON.stringify(PRIVACY_PAGE).includes(`the last ${CONTEXT_MESSAGE_COUNT} messages`));
});

test('the privacy page states SIGN_IN_CODE_LIFETIME_MINUTES', () => {
  assert.ok(JSON.stringify(PRIVACY_PAGE).includes(`for ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes`));
});

test('the terms state DAILY_MESSAGE_LIMIT', () => {
  assert.ok(JSON.stringify(TERMS_PAGE).includes(`includes ${DAILY_MESSAGE_LIMIT} messages a day`));
});

test('every licenseId in the credits has a license text', () => {
  const notices = CREDITS.licensedWorks.flatMap((work) => work.notices);

  assert.deepEqual(
    notices.filter(({ licenseId }) => !LICENSES[licenseId]),
    [],
  );
});
