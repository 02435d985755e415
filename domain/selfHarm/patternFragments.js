// Patterns are regular expression sources over the output of normalizeText. Each gap has a maximum
// word count, which keeps matching linear in the length of the text.

export function matchAny(...alternatives) {
  return `(?:${alternatives.join('|')})`;
}

/** Matches a space and then up to `maximumWordCount` words of the same clause. */
export function skipWords(maximumWordCount) {
  return ` (?:\\w+ ){0,${maximumWordCount}}`;
}

/** Matches a space and then up to `maximumTokenCount` words or clause boundaries. */
export function skipTokens(maximumTokenCount) {
  return ` (?:[\\w.]+ ){0,${maximumTokenCount}}`;
}

const TRAILING_WORD = matchAny(
  'i|and|but|because|if|or|it is|at all|again|anymore|no more|anyway|either|though|too|than',
  'now|today|tonight|tomorrow|soon|lately|earlier|yesterday|forever|for good|permanently',
  '(this|last|next|every) (morning|night|day|week|weekend|month|year|time)|a lot|all (day|the time)',
  'right now|at (night|this point)|(these|most|some) (days|nights)|everyday|daily|recently|alot',
  'for (\\w+ ){0,2}(while|ages|days|weeks|months?|years?|real)|one of these days',
  'since|then|that is|no one|(everyone|everything) (is|hates|hurts|would)',
  'to be honest|istg|ugh|help|tbh|ngl|fr|lol|lmao|haha|man|bro|dude|please|pls|bad|badly',
);

/** Asserts that no object follows, which separates "cannot go on" from "cannot go on the train". */
export const PHRASE_END = `(?=$| \\.| ${TRAILING_WORD}\\b)`;

export const DESIRE = matchAny(
  '(want|wants|wanted|wanting|wish|need|ready|deserve|decided|tempted|urges?|longing) to',
  'would (rather|sooner|like to|love to|prefer to)|i rather|(easy it would be|would be easy) to',
  '(wish|wished|wishing) (that )?(i )?(could|would)',
);
export const INTENT = matchAny(
  DESIRE,
  '(going|about|plan|plans|planned|planning|tried|try|trying|attempted|how|ways?|time( for me)?|close) to',
  'i (will|should|could|may)|should i|might|might as well|(telling|tells) me to|keeps saying|nearly|almost',
);
export const IDEATION = matchAny(
  '(think|thinking|thought|thoughts|fantasi[sz](e|ing)|daydream(ing)?)( \\w+){0,2} (about|of)',
  'considering|considered|contemplating|planning( on)?|(feel|feels|feeling|felt) like|(imagin|pictur)(e|ing)( myself)?',
);
export const INTENT_OR_IDEATION = matchAny(INTENT, IDEATION);
export const ABSENT = matchAny(
  'died|die|dead|passed away|disappeared|vanished|stopped existing|(did not|never) (exist|existed|wake up|woke up)',
  `(gone|(not|no longer|never) (here|around|alive|born))${PHRASE_END}`,
);
export const MEDICATION = matchAny(
  'pills?|tablets|meds|medications?|medicine|prescription|painkillers|antidepressants',
  'paracetamol|tylenol|ibuprofen|aspirin|benadryl|advil|ambien|xanax|benzos|sertraline',
);
export const HEIGHT =
  '(bridge|roof|rooftop|ledge|cliff|balcony|building|overpass|window|car park|parking garage|something (tall|high))';
export const VEHICLE = '(car|bus|truck|lorry|train|traffic)';
export const MEANS = `(${MEDICATION}|rope|gun|blades?|razors?|knife|knives|sharp things)`;
export const BODY_PART = '(wrists?|arms?|thighs?|legs?|skin|hips?|stomach|throat)';
