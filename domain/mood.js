import * as v from 'valibot';
import { createTextSchema } from './validation.js';

export const MOOD_SCORES = [1, 2, 3, 4, 5];
export const MOOD_TAG_LIMIT = 40;
export const MOOD_NOTE_LIMIT = 5000;

export const moodCheckInSchema = v.object({
  score: v.picklist(MOOD_SCORES, 'Pick the face that comes closest.'),
  tags: v.array(createTextSchema(MOOD_TAG_LIMIT, 'A tag needs a word.')),
  note: createTextSchema(MOOD_NOTE_LIMIT),
});

/** Appends `text` to `tags` unless it is blank or present. A match in knownTags keeps its casing. */
export function addMoodTag(tags, text, knownTags) {
  const trimmedText = text.trim();
  const isSameTag = (tag) => tag.toLowerCase() === trimmedText.toLowerCase();
  if (trimmedText === '' || tags.some(isSameTag)) {
    return tags;
  }
  return [...tags, knownTags.find(isSameTag) ?? trimmedText];
}
