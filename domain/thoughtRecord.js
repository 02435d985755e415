import * as v from 'valibot';
import { createTextSchema } from './validation.js';

export const MAXIMUM_THOUGHT_TEXT_LENGTH = 5000;
export const MAXIMUM_EMOTION_LENGTH = 60;
export const MAXIMUM_INTENSITY = 100;

const intensitySchema = v.pipe(
  v.number(),
  v.integer(),
  v.minValue(0),
  v.maxValue(MAXIMUM_INTENSITY),
);

export const thoughtRecordSchema = v.object({
  situation: createTextSchema(
    MAXIMUM_THOUGHT_TEXT_LENGTH,
    'A few words about what happened are enough.',
  ),
  thought: createTextSchema(MAXIMUM_THOUGHT_TEXT_LENGTH, 'Write the thought down, even roughly.'),
  emotion: createTextSchema(MAXIMUM_EMOTION_LENGTH, 'Pick a feeling, or use your own word.'),
  intensityBefore: intensitySchema,
  evidenceFor: createTextSchema(MAXIMUM_THOUGHT_TEXT_LENGTH),
  evidenceAgainst: createTextSchema(MAXIMUM_THOUGHT_TEXT_LENGTH),
  balancedThought: createTextSchema(
    MAXIMUM_THOUGHT_TEXT_LENGTH,
    'Try one sentence. It can be a rough one.',
  ),
  intensityAfter: intensitySchema,
});
