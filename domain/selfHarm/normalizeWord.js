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

/** Returns the canonical form of a lowercase `word`, which can be several words ("want to"). */
export function normalizeWord(word) {
  const correctedWord = CANONICAL_FORM_BY_VARIANT.has(word) ? word : correctSpelling(word);
  return CANONICAL_FORM_BY_VARIANT.get(correctedWord) ?? correctedWord;
}

function correctSpelling(word) {
  return (
    KEYWORD_BY_COLLAPSED_FORM.get(collapseRepeatedLetters(word)) ??
    KEYWORDS.find((keyword) => isMaskedSpelling(word, keyword)) ??
    FUZZY_KEYWORDS.find((keyword) => isWithinOneEdit(word, keyword)) ??
    restoreIngSuffix(collapseStretchedLetters(word))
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
    /^(be|burn|cutt|dy|end|feel|go|hurt|jump|kill|liv|off|exist|plann|tak|think|wak|wish)in$/,
    '$1ing',
  );
}

function isMaskedSpelling(word, keyword) {
  return (
    word.length === keyword.length &&
    /[a-z]/.test(word) &&
    [...keyword].every(
      (letter, index) => word[index] === letter || LETTERS_BY_MASK[word[index]]?.includes(letter),
    )
  );
}

/** An edit is the insertion, deletion or substitution of a letter, or an adjacent transposition. */
function isWithinOneEdit(word, keyword) {
  if (Math.abs(word.length - keyword.length) > 1) {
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
