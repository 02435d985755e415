import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getAvailability, selectFeaturedStory } from '../../domain/sleepLibrary.js';

const BUNDLED_STORY = { id: 'bundled', kind: 'story', free: true, audioUrl: null };
const PREMIUM_STORY = { id: 'premium', kind: 'story', free: false, audioUrl: '/media/premium' };
const SOUNDSCAPE = { id: 'soundscape', kind: 'soundscape', free: true, audioUrl: null };

const AVAILABILITY_CASES = [
  [
    'a bundled item without premium or a connection',
    BUNDLED_STORY,
    { hasPremium: false, isOnline: false },
    'free',
  ],
  ['a bundled item with premium', BUNDLED_STORY, {}, 'bundled'],
  ['a premium item without premium', PREMIUM_STORY, { hasPremium: false }, 'locked'],
  [
    'a downloaded item after premium expired',
    PREMIUM_STORY,
    { hasPremium: false, fileStatus: 'downloaded' },
    'locked',
  ],
  ['an item without a file', PREMIUM_STORY, {}, 'notDownloaded'],
  ['a download in progress', PREMIUM_STORY, { fileStatus: 'downloading' }, 'downloading'],
  ['a failed download', PREMIUM_STORY, { fileStatus: 'failed' }, 'unavailable'],
  ['an item without a file while offline', PREMIUM_STORY, { isOnline: false }, 'unavailable'],
  [
    'a downloaded item while offline',
    PREMIUM_STORY,
    { isOnline: false, fileStatus: 'downloaded' },
    'downloaded',
  ],
];

for (const [description, item, overrides, expectedAvailability] of AVAILABILITY_CASES) {
  test(`getAvailability returns ${expectedAvailability} for ${description}`, () => {
    const conditions = {
      hasPremium: true,
      isOnline: true,
      fileStatus: 'notDownloaded',
      ...overrides,
    };

    assert.equal(getAvailability(item, conditions), expectedAvailability);
  });
}

function selectIdsForThreeDays(conditions) {
  const items = [SOUNDSCAPE, BUNDLED_STORY, PREMIUM_STORY];
  return ['2027-03-11', '2027-03-12', '2027-03-13'].map(
    (localDate) => selectFeaturedStory(items, { localDate, ...conditions }).id,
  );
}

test('selectFeaturedStory rotates daily with premium', () => {
  const ids = selectIdsForThreeDays({ hasPremium: true, isOnline: true });

  assert.deepEqual(ids, ['bundled', 'premium', 'bundled']);
});

test('selectFeaturedStory never returns a locked story', () => {
  const ids = selectIdsForThreeDays({ hasPremium: false, isOnline: true });

  assert.deepEqual(ids, ['bundled', 'bundled', 'bundled']);
});

test('selectFeaturedStory returns a bundled story while offline', () => {
  const ids = selectIdsForThreeDays({ hasPremium: true, isOnline: false });

  assert.deepEqual(ids, ['bundled', 'bundled', 'bundled']);
});
