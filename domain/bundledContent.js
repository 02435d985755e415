import INSIGHTS from '../content/insights.json' with { type: 'json' };
import CONFIDENCE from '../content/lessons/confidence-boundaries.json' with { type: 'json' };
import DISTRESS_TOLERANCE from '../content/lessons/distress-tolerance.json' with { type: 'json' };
import EMOTION_REGULATION from '../content/lessons/emotion-regulation.json' with { type: 'json' };
import INTERPERSONAL from '../content/lessons/interpersonal-effectiveness.json' with { type: 'json' };
import MINDFULNESS from '../content/lessons/mindfulness.json' with { type: 'json' };
import OVERTHINKING from '../content/lessons/overthinking.json' with { type: 'json' };
import PANIC from '../content/lessons/panic.json' with { type: 'json' };
import SELF_COMPASSION from '../content/lessons/self-compassion.json' with { type: 'json' };
import SLEEP from '../content/lessons/sleep.json' with { type: 'json' };
import SOCIAL_ANXIETY from '../content/lessons/social-anxiety.json' with { type: 'json' };
import NARRATION_DURATIONS_SEC from '../content/narrationDurations.json' with { type: 'json' };
import SLEEP_ITEMS from '../content/sleepItems.json' with { type: 'json' };
import { getMediaPath } from './media.js';

function addNarrationFields(lesson) {
  const audioDurationSec = NARRATION_DURATIONS_SEC[lesson.id];
  return audioDurationSec
    ? { ...lesson, audioUrl: getMediaPath(lesson.id), audioDurationSec }
    : lesson;
}

const LESSONS = [
  ...PANIC,
  ...OVERTHINKING,
  ...SLEEP,
  ...SOCIAL_ANXIETY,
  ...MINDFULNESS,
  ...DISTRESS_TOLERANCE,
  ...EMOTION_REGULATION,
  ...INTERPERSONAL,
  ...SELF_COMPASSION,
  ...CONFIDENCE,
].map(addNarrationFields);

/** The content of this revision. The app bundles it, and the backend serves it as the manifest. */
export const BUNDLED_CONTENT = { lessons: LESSONS, sleepItems: SLEEP_ITEMS, insights: INSIGHTS };
