import { compilePattern } from './compilePattern.js';
import { CUE_PAIRS } from './cuePatterns.js';
import { WARNING_SIGNS } from './warningSignPatterns.js';

const MAXIMUM_GAP_CHARACTER_COUNT = 70;

const CUE_GROUPS = [...Object.values(CUE_PAIRS), Object.values(WARNING_SIGNS)];
const EXPRESSION_GROUPS = CUE_GROUPS.map((cues) => cues.map(compilePattern));

/** Returns true when `text` has two different cues of one group near each other, in either order. */
export function hasCuePair(text) {
  return EXPRESSION_GROUPS.some((expressions) => {
    const matches = findMatches(text, expressions);
    return matches.some((firstMatch) =>
      matches.some((secondMatch) => isCuePair(firstMatch, secondMatch)),
    );
  });
}

function findMatches(text, expressions) {
  // matchAll copies its expression on each call, so it runs only after a successful search.
  return expressions
    .filter((expression) => text.search(expression) !== -1)
    .flatMap((expression) =>
      [...text.matchAll(expression)].map((match) => ({
        expression,
        startIndex: match.index,
        endIndex: match.index + match[0].length,
      })),
    );
}

function isCuePair(firstMatch, secondMatch) {
  const gapCharacterCount = secondMatch.startIndex - firstMatch.endIndex;
  return (
    firstMatch.expression !== secondMatch.expression &&
    gapCharacterCount > 0 &&
    gapCharacterCount <= MAXIMUM_GAP_CHARACTER_COUNT
  );
}
