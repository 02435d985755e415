import { normalizeWord } from './normalizeWord.js';
import { FILLER_WORDS } from './vocabulary.js';

const FILLER_WORD_SET = new Set(FILLER_WORDS);

const APOSTROPHES = /['`´‘’ʼ]/g;
// Without its apostrophe, this abbreviation would be the word "odd".
const OVERDOSED_ABBREVIATION = /\bod['’]d\b/gi;
const DIACRITICS = /[\u0300-\u036f]/g;
const ZERO_WIDTH_CHARACTERS = /[\u200b-\u200d\ufeff]/g;
const SEPARATED_LETTERS = /\b[a-z]([ ./-])[a-z](?:\1[a-z]){1,10}\b/g;
const EMPHASIZED_PHRASE = /(^|\s)\*+([a-z ]{1,40})\*+(?![a-z])/g;
// An exclamation mark inside a word is a mask ("k!ll"), not punctuation.
const CLAUSE_PUNCTUATION = /[.,;:?\n…—]|!(?![a-z])/g;
const TOKEN = /[a-z0-9*#@$!]+|[.&]/g;

const PHRASE_REPLACEMENTS = [
  [/\b(w\/o(ut)?|with out)\b/g, 'without'],
  [/\bs[/.]h\b/g, 'sh'],
  [/\bmy[ -]sel[fv]\b(?![ -](harm|injur))/g, 'myself'],
  [/\bany (more|longer)\b/g, 'anymore'],
  [/\bfor ever\b/g, 'forever'],
  [/\bgood[ -]bye/g, 'goodbye'],
  [/\bbetter of\b/g, 'better off'],
  [/\bcan not\b/g, 'cannot'],
  [/\b(kind|sort) of\b/g, 'kinda'],
  [/\b(want|going) too\b/g, '$1 to'],
];

/**
 * Returns `text` as lowercase canonical words separated by single spaces, without filler words,
 * and with a "." token in place of each clause punctuation mark and at the end.
 */
export function normalizeText(text) {
  const tokens =
    replacePhrases(normalizeCharacters(text)).replace(CLAUSE_PUNCTUATION, '.').match(TOKEN) ?? [];
  return [...tokens, '.']
    .map(normalizeWord)
    .filter((word) => !FILLER_WORD_SET.has(word))
    .join(' ');
}

function normalizeCharacters(text) {
  return text
    .replace(OVERDOSED_ABBREVIATION, 'overdosed')
    .replace(APOSTROPHES, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(DIACRITICS, '')
    .replace(ZERO_WIDTH_CHARACTERS, '')
    .replace(EMPHASIZED_PHRASE, '$1$2')
    .replace(SEPARATED_LETTERS, (letters, separator) => letters.split(separator).join(''));
}

function replacePhrases(text) {
  return PHRASE_REPLACEMENTS.reduce(
    (replacedText, [expression, replacement]) => replacedText.replace(expression, replacement),
    text,
  );
}
