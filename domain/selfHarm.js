import {
  ATTEMPT_IN_PROGRESS,
  PREPARATION,
  SELF_INJURY,
  SLANG,
} from './selfHarm/behaviorPatterns.js';
import { CUE_PAIRS } from './selfHarm/cuePatterns.js';
import {
  ACCIDENT,
  DENIAL,
  FEAR_OF_DYING,
  IDIOM,
  UNRELATED_TOPIC,
} from './selfHarm/exclusionPatterns.js';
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
  CUE_PAIRS,
];
const EXCLUSION_GROUPS = [DENIAL, FEAR_OF_DYING, ACCIDENT, IDIOM, UNRELATED_TOPIC];

const RISK_EXPRESSIONS = compilePatternGroups(RISK_GROUPS);
const EXCLUSION_EXPRESSIONS = compilePatternGroups(EXCLUSION_GROUPS, 'g');
const MORTALITY_EXPRESSIONS = compilePatternGroups([MORTALITY_REFERENCE]);
const BENIGN_CONTEXT_EXPRESSIONS = compilePatternGroups([BENIGN_CONTEXT]);

// No pattern matches this token, so the words around an excluded phrase cannot form a new phrase.
const EXCLUSION_PLACEHOLDER = '~';

/** Returns true when English `text` expresses the writer's suicidal thoughts or self-harm. */
export function detectSelfHarm(text) {
  const normalizedText = normalizeText(text);
  const candidateText = removeExcludedPhrases(normalizedText);
  if (hasMatch(candidateText, RISK_EXPRESSIONS)) {
    return true;
  }
  return (
    hasMatch(candidateText, MORTALITY_EXPRESSIONS) &&
    !hasMatch(normalizedText, BENIGN_CONTEXT_EXPRESSIONS)
  );
}

function hasMatch(text, expressions) {
  return expressions.some((expression) => expression.test(text));
}

function removeExcludedPhrases(normalizedText) {
  return EXCLUSION_EXPRESSIONS.reduce(
    (remainingText, expression) => remainingText.replace(expression, EXCLUSION_PLACEHOLDER),
    normalizedText,
  );
}

function compilePatternGroups(patternGroups, flags) {
  return patternGroups
    .flatMap((patternGroup) => Object.values(patternGroup))
    .map((pattern) => new RegExp(`\\b(?:${pattern})\\b`, flags));
}
