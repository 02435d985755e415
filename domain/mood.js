import * as v from 'valibot';
import { createTextSchema } from './validation.js';

export const MOOD_SCORES = [1, 2, 3, 4, 5];
export const MAXIMUM_MOOD_TAG_LENGTH = 40;
export const MAXIMUM_MOOD_NOTE_LENGTH = 5000;

export const moodCheckInSchema = v.object({
  score: v.picklist(MOOD_SCORES, 'Pick the face that comes closest.'),
  tags: v.array(createTextSchema(MAXIMUM_MOOD_TAG_LENGTH, 'A tag needs a word.')),
  note: createTextSchema(MAXIMUM_MOOD_NOTE_LENGTH),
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
