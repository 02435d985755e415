import * as v from 'valibot';
import { createTextSchema } from './validation.js';

export const THOUGHT_TEXT_LIMIT = 5000;
export const EMOTION_LIMIT = 60;
export const MAXIMUM_INTENSITY = 100;

const intensitySchema = v.pipe(
  v.number(),
  v.integer(),
  v.minValue(0),
  v.maxValue(MAXIMUM_INTENSITY),
);

export const thoughtRecordSchema = v.object({
  situation: createTextSchema(THOUGHT_TEXT_LIMIT, 'A few words about what happened are enough.'),
  thought: createTextSchema(THOUGHT_TEXT_LIMIT, 'Write the thought down, even roughly.'),
  emotion: createTextSchema(EMOTION_LIMIT, 'Pick a feeling, or use your own word.'),
  intensityBefore: intensitySchema,
  evidenceFor: createTextSchema(THOUGHT_TEXT_LIMIT),
  evidenceAgainst: createTextSchema(THOUGHT_TEXT_LIMIT),
  balancedThought: createTextSchema(THOUGHT_TEXT_LIMIT, 'Try one sentence. It can be a rough one.'),
  intensityAfter: intensitySchema,
});
