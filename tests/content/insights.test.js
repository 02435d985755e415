import assert from 'node:assert/strict';
import { test } from 'node:test';

import INSIGHTS from '../../content/insights.json' with { type: 'json' };

// Insights appear on the lock screen, where other people can read them.
const CLINICAL_TERM_PATTERN =
  /\b(anxi|panic|disorder|diagnos|symptom|therap|medicat|treatment|cure)/i;

/** An insight id is its topic followed by a sequence number. */
function getTopic({ id }) {
  return id.replace(/\d+$/, '');
}

test('there are 120 insights', () => {
  assert.equal(INSIGHTS.length, 120);
});

for (const field of ['id', 'text']) {
  test(`each insight has a unique ${field}`, () => {
    const uniqueValues = new Set(INSIGHTS.map((insight) => insight[field]));

    assert.equal(uniqueValues.size, 120);
  });
}

test('each insight has at most 160 characters', () => {
  const invalidInsights = INSIGHTS.filter(({ text }) => text.length > 160);

  assert.deepEqual(invalidInsights, []);
});

test('each insight has at most 2 sentences', () => {
  const invalidInsights = INSIGHTS.filter(({ text }) => text.split(/[.?!]”? /).length > 2);

  assert.deepEqual(invalidInsights, []);
});

test('no insight contains a clinical term', () => {
  const invalidInsights = INSIGHTS.filter(({ text }) => CLINICAL_TERM_PATTERN.test(text));

  assert.deepEqual(invalidInsights, []);
});

test('consecutive insights differ in topic', () => {
  const invalidInsights = INSIGHTS.filter(
    (insight, index) => getTopic(insight) === getTopic(INSIGHTS.at(index - 1)),
  );

  assert.deepEqual(invalidInsights, []);
});
