import * as v from 'valibot';
import { countCodePoints } from '../utils/text.js';

export const MAXIMUM_REFLECTION_LENGTH = 280;

const reflectionTextSchema = v.pipe(
  v.string(),
  v.trim(),
  v.nonEmpty('Write a word or two first.'),
  v.check(
    (text) => countCodePoints(text) <= MAXIMUM_REFLECTION_LENGTH,
    `A reflection can have up to ${MAXIMUM_REFLECTION_LENGTH} characters.`,
  ),
);

/** Returns the trimmed text. Throws a ValiError when `text` is invalid. */
export function parseReflectionText(text) {
  return v.parse(reflectionTextSchema, text);
}

/** Returns the message for a form field, or null when `text` is valid. */
export function getReflectionError(text) {
  const { success, issues } = v.safeParse(reflectionTextSchema, text);
  return success ? null : issues[0].message;
}
