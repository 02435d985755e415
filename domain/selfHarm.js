import {
  ATTEMPT_IN_PROGRESS,
  PREPARATION,
  SELF_INJURY,
  SLANG,
} from './selfHarm/behaviorPatterns.js';
import { compilePattern, markPhraseEnds } from './selfHarm/compilePattern.js';
import {
  ACCIDENT,
  DENIAL,
  FEAR_OF_DYING,
  IDIOM,
  UNRELATED_TOPIC,
} from './selfHarm/exclusionPatterns.js';
import { hasCuePair } from './selfHarm/hasCuePair.js';
import { BURDEN, DIRECT_INTENT, HOPELESSNESS, PASSIVE_WISH } from './selfHarm/ideationPatterns.js';
import { BENIGN_CONTEXT, MORTALITY_REFERENCE } from './selfHarm/mortalityPatterns.js';
import { normalizeText } from './selfHarm/normalizeText.js';

const RISK_GROUPS = [
  DIRECT_INTENT,
  PASSIVE_WISH,
  HOPELESSNESS,
  BURDEN,
  PREPARATION,
  ATTEMPT_IN_PROGRESS,
  SELF_INJURY,
  SLANG,
];
const EXCLUSION_GROUPS = [DENIAL, FEAR_OF_DYING, ACCIDENT, IDIOM, UNRELATED_TOPIC];

const RISK_EXPRESSIONS = compilePatternGroups(RISK_GROUPS);
const EXCLUSION_EXPRESSIONS = compilePatternGroups(EXCLUSION_GROUPS);
const MORTALITY_EXPRESSIONS = compilePatternGroups([MORTALITY_REFERENCE]);
const BENIGN_CONTEXT_EXPRESSIONS = compilePatternGroups([BENIGN_CONTEXT]);

// No pattern matches this token, so the words around an excluded phrase cannot form a new phrase.
const EXCLUSION_PLACEHOLDER = '~';

/** Returns true when English `text` expresses the writer's suicidal thoughts or self-harm. */
export function detectSelfHarm(text) {
  const normalizedText = markPhraseEnds(normalizeText(text));
  const candidateText = removeExcludedPhrases(normalizedText);
  if (hasMatch(candidateText, RISK_EXPRESSIONS) || hasCuePair(candidateText)) {
    return true;
  }
  return (
    hasMatch(candidateText, MORTALITY_EXPRESSIONS) &&
    !hasMatch(normalizedText, BENIGN_CONTEXT_EXPRESSIONS)
  );
}

function hasMatch(text, expressions) {
  return expressions.some((expression) => text.search(expression) !== -1);
}

function removeExcludedPhrases(normalizedText) {
  return EXCLUSION_EXPRESSIONS.reduce(
    (remainingText, expression) => remainingText.replace(expression, EXCLUSION_PLACEHOLDER),
    normalizedText,
  );
}

function compilePatternGroups(patternGroups) {
  return patternGroups.flatMap((patternGroup) => Object.values(patternGroup)).map(compilePattern);
}
