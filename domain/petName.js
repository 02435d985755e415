import * as v from 'valibot';
import { countCodePoints } from '../utils/text.js';
import { getErrorMessage } from './validation.js';

export const MAXIMUM_PET_NAME_LENGTH = 20;

/** A trimmed name in any script. Its length is counted in code points. Users see the messages. */
const petNameSchema = v.pipe(
  v.string(),
  v.trim(),
  v.nonEmpty('She needs a name first.'),
  v.check(
    (petName) => countCodePoints(petName) <= MAXIMUM_PET_NAME_LENGTH,
    `Her name can have up to ${MAXIMUM_PET_NAME_LENGTH} characters.`,
  ),
);

/** Returns the trimmed name. Throws a ValiError when `text` is invalid. */
export function parsePetName(text) {
  return v.parse(petNameSchema, text);
}

/** Returns the message for a form field, or null when `text` is valid. */
export function getPetNameError(text) {
  return getErrorMessage(petNameSchema, text);
}
