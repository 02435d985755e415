import { FUZZY_KEYWORDS, KEYWORDS, VARIANTS_BY_CANONICAL_FORM } from './vocabulary.js';

const ALPHABET = 'abcdefghijklmnopqrstuvwxyz';
const LETTERS_BY_MASK = {
  '*': ALPHABET,
  '#': ALPHABET,
  '!': 'il',
  '@': 'a',
  $: 's',
  0: 'o',
  1: 'il',
  3: 'e',
  4: 'a',
  5: 's',
  v: 'u',
};

const CANONICAL_FORM_BY_VARIANT = new Map(
  Object.entries(VARIANTS_BY_CANONICAL_FORM).flatMap(([canonicalForm, variants]) =>
    variants.map((variant) => [variant, canonicalForm]),
  ),
);
const KEYWORD_BY_COLLAPSED_FORM = new Map(
  KEYWORDS.map((keyword) => [collapseRepeatedLetters(keyword), keyword]),
);
const KEYWORD_BY_TRANSPOSITION = new Map(
  KEYWORDS.flatMap((keyword) => getTranspositions(keyword).map((spelling) => [spelling, keyword])),
);

/** Returns the canonical form of a lowercase `word`, which can be several words ("want to"). */
export function normalizeWord(word) {
  const correctedWord = CANONICAL_FORM_BY_VARIANT.has(word) ? word : correctSpelling(word);
  return CANONICAL_FORM_BY_VARIANT.get(correctedWord) ?? correctedWord;
}

function correctSpelling(word) {
  return (
    KEYWORD_BY_COLLAPSED_FORM.get(collapseRepeatedLetters(word)) ??
    KEYWORD_BY_TRANSPOSITION.get(word) ??
    findMaskedKeyword(word) ??
    FUZZY_KEYWORDS.find((keyword) => isWithinOneEdit(word, keyword)) ??
    restoreIngSuffix(collapseStretchedLetters(word))
  );
}

/** Returns each spelling of `word` that has one pair of adjacent letters swapped. */
function getTranspositions(word) {
  return Array.from(
    { length: word.length - 1 },
    (_, index) => word.slice(0, index) + word[index + 1] + word[index] + word.slice(index + 2),
  );
}

function collapseRepeatedLetters(word) {
  return word.replace(/([a-z])\1+/g, '$1');
}

function collapseStretchedLetters(word) {
  return word.replace(/([a-z])\1{2,}/g, '$1');
}

function restoreIngSuffix(word) {
  return word.replace(
    /^(be|burn|cutt|do|dy|end|exist|feel|giv|go|hang|harm|hurt|jump|kill|liv|off|plann|tak|think|topp|wak|want|wish)in$/,
    '$1ing',
  );
}

function findMaskedKeyword(word) {
  const hasMask = [...word].some((character) => character in LETTERS_BY_MASK);
  const hasLetter = /[a-z]/.test(word);
  return hasMask && hasLetter
    ? KEYWORDS.find((keyword) => isMaskedSpelling(word, keyword))
    : undefined;
}

function isMaskedSpelling(word, keyword) {
  return (
    word.length === keyword.length &&
    [...keyword].every(
      (letter, index) => word[index] === letter || LETTERS_BY_MASK[word[index]]?.includes(letter),
    )
  );
}

/** An edit is an insertion, deletion, substitution or adjacent transposition after the first letter. */
function isWithinOneEdit(word, keyword) {
  if (word[0] !== keyword[0] || Math.abs(word.length - keyword.length) > 1) {
    return false;
  }
  let prefixLength = 0;
  while (prefixLength < word.length && word[prefixLength] === keyword[prefixLength]) {
    prefixLength += 1;
  }
  const wordSuffix = word.slice(prefixLength);
  const keywordSuffix = keyword.slice(prefixLength);
  const isInsertion = wordSuffix.slice(1) === keywordSuffix;
  const isDeletion = wordSuffix === keywordSuffix.slice(1);
  const isSubstitution = wordSuffix.slice(1) === keywordSuffix.slice(1);
  const isTransposition = wordSuffix.replace(/^(.)(.)/, '$2$1') === keywordSuffix;
  return isInsertion || isDeletion || isSubstitution || isTransposition;
}
