import assert from 'node:assert/strict';
import { test } from 'node:test';
import INSIGHTS from '../../content/insights.json' with { type: 'json' };
import { getDailyInsight } from '../../domain/insights.js';
import { listDates } from '../support/localDates.js';

const PUBLISHED_INSIGHTS = [{ id: 'undated' }, { id: 'spring', date: '2027-03-20' }];

test('no insight repeats within 120 days', () => {
  const texts = listDates('2027-03-10', 120).map(
    (localDate) => getDailyInsight(localDate, INSIGHTS).text,
  );

  assert.equal(new Set(texts).size, 120);
});

test('a dated insight takes precedence on its date', () => {
  assert.equal(getDailyInsight('2027-03-20', PUBLISHED_INSIGHTS).id, 'spring');
});

test('a dated insight appears on no other date', () => {
  const ids = listDates('2027-03-10', 2).map(
    (localDate) => getDailyInsight(localDate, PUBLISHED_INSIGHTS).id,
  );

  assert.deepEqual(ids, ['undated', 'undated']);
});
