import * as v from 'valibot';
import { createTextSchema, getErrorMessage } from './validation.js';

export const MAXIMUM_REFLECTION_LENGTH = 280;

const reflectionTextSchema = createTextSchema(
  MAXIMUM_REFLECTION_LENGTH,
  'Write a word or two first.',
);

/** Returns the trimmed text. Throws a ValiError when `text` is invalid. */
export function parseReflectionText(text) {
  return v.parse(reflectionTextSchema, text);
}

/** Returns the message for a form field, or null when `text` is valid. */
export function getReflectionError(text) {
  return getErrorMessage(reflectionTextSchema, text);
}
