import { matchAny } from './patternFragments.js';

// None of these can be the object of the preceding verb.
const PHRASE_TERMINATOR = matchAny(
  'i|and|but|because|if|or|since|then|than|it (is|will|would|does)|that is',
  'no one|(everyone|everything) (is|hates|hurts|would)',
  '(like )?at all|again|anymore|no more|anyway|either|though|too|a lot|alot|forever|for good|permanently',
  '(right )?now|today|tonight|tomorrow|soon|lately|earlier|yesterday|everyday|daily|recently',
  '(this|last|next|every( single)?) (morning|night|day|week|weekend|month|year|time)',
  'all (day|night|week|the time)|at (night|this point)|(these|most|some) (days|nights)',
  'for (\\w+ ){0,2}(while|ages|days|weeks|months?|years?|real)|one of these days',
  'to be honest|istg|ugh|help|tbh|ngl|fr|lol|lmao|haha|man|bro|dude|mate|please|pls|bad|badly',
);
const PHRASE_SEPARATOR = new RegExp(` (?=\\.|${PHRASE_TERMINATOR}\\b)`, 'g');

/**
 * Replaces the space after each phrase with a line break, so that `$` in a pattern asserts that no
 * object follows: "cannot go on$" matches "cannot go on anymore" but not "cannot go on the train".
 */
export function markPhraseEnds(normalizedText) {
  return normalizedText.replace(PHRASE_SEPARATOR, '\n');
}

/** Compiles `pattern` to match whole words in the output of markPhraseEnds. */
export function compilePattern(pattern) {
  return new RegExp(`\\b(?:${pattern.replace(/ /g, '\\s')})\\b`, 'gm');
}
