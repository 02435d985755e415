import { sumValues } from '../utils/math.js';
import { getLessonText, getTrack } from './lessons.js';

function splitWords(text) {
  return text
    .toLowerCase()
    .replace(/['’]/g, '')
    .split(/[^a-z0-9]+/)
    .filter(Boolean);
}

// Each word follows a space, so a search for ' ' + term matches only at the start of a word.
const createField = (text, weight) => ({ text: ` ${splitWords(text).join(' ')}`, weight });

export function createSearchIndex(lessons) {
  return lessons.map((lesson) => ({
    lesson,
    fields: [
      createField(lesson.title, 8),
      createField(`${lesson.summary} ${lesson.keyIdea}`, 3),
      createField(getTrack(lesson.trackId).title, 3),
      createField(getLessonText(lesson), 1),
    ],
  }));
}

function scoreTerm(fields, term) {
  return sumValues(fields.map(({ text, weight }) => (text.includes(` ${term}`) ? weight : 0)));
}

/** Returns the lessons in which every word of searchText starts a word, highest score first. */
export function searchLessons(searchIndex, searchText) {
  const terms = splitWords(searchText);
  if (terms.length === 0) {
    return [];
  }
  return searchIndex
    .map(({ lesson, fields }) => ({ lesson, scores: terms.map((term) => scoreTerm(fields, term)) }))
    .filter(({ scores }) => scores.every((score) => score > 0))
    .sort((first, second) => sumValues(second.scores) - sumValues(first.scores))
    .map(({ lesson }) => lesson);
}
