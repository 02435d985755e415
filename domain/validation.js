import * as v from 'valibot';
import { countCodePoints } from '../utils/text.js';

/** Trimmed text of at most characterLimit code points. With requiredMessage, it cannot be empty. */
export function createTextSchema(characterLimit, requiredMessage) {
  const schema = v.pipe(
    v.string(),
    v.trim(),
    v.check(
      (text) => countCodePoints(text) <= characterLimit,
      `There’s room for ${characterLimit.toLocaleString()} characters here. Shorten it a little to save.`,
    ),
  );
  return requiredMessage ? v.pipe(schema, v.nonEmpty(requiredMessage)) : schema;
}

/** Returns the first error message of each invalid top-level field, keyed by field name. */
export function getFieldErrors(schema, values) {
  const fieldErrors = {};
  for (const issue of v.safeParse(schema, values).issues ?? []) {
    fieldErrors[issue.path[0].key] ??= issue.message;
  }
  return fieldErrors;
}

/** Returns the first error message, or null when `value` satisfies `schema`. */
export function getErrorMessage(schema, value) {
  const { success, issues } = v.safeParse(schema, value);
  return success ? null : issues[0].message;
}
