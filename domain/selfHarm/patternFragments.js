// Patterns are regular expression sources over the output of normalizeText, in which `$` is the end
// of a phrase (see markPhraseEnds). Each gap has a maximum word count, which limits backtracking.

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

export const DESIRE = matchAny(
  '(want|wants|wanted|wanting|wish|need|ready|deserve|decided|tempted|urges?|longing|desire|itching) to',
  'would (rather|sooner|like to|love to|prefer to)|i rather|(easy it would be|would be easy) to',
  '(wish|wished|wishing) (that )?(i )?(could|would)',
);
export const INTENT = matchAny(
  DESIRE,
  '(going|about|plan( is)?|plans|planned|planning|tried|try|trying|attempted|how|ways?|time( for me)?|close) to',
  'i (will|should|could|may)|should i|might|might as well|nearly|almost|let me',
  '(telling|tells) me to|keeps saying|(head|brain|voices?) says?( to)?',
);
export const IDEATION = matchAny(
  '(think|thinking|thought|thoughts|fantasi[sz](e|ing)|daydream(ing)?)( \\w+){0,2} (about|of)|thoughts to',
  'considering|considered|contemplating|planning( on)?|(feel|feels|feeling|felt) like|(imagin|pictur)(e|ing)( myself)?',
);
export const INTENT_OR_IDEATION = matchAny(INTENT, IDEATION);
export const ABSENT = matchAny(
  'died|die|dead|passed away|disappeared|vanished|stopped existing|(did not|never) (exist|existed|wake up|woke up)',
  '(gone|(not|no longer|never) (here|around|alive|born))$',
);
export const MEDICATION = matchAny(
  'pills?|tablets|meds|medications?|medicine|prescription|painkillers|antidepressants',
  'paracetamol|tylenol|ibuprofen|aspirin|benadryl|advil|ambien|xanax|benzos|sertraline',
  'insulin|lithium|zoloft|lexapro|prozac|valium|klonopin|propranolol|sleepers',
);
export const HEIGHT =
  '(bridge|roof|rooftop|ledge|cliff|balcony|tower|building|overpass|window|car park|parking garage|something (tall|high))';
export const VEHICLE = '(car|bus|truck|lorry|train|traffic)';
export const MEANS = `(${MEDICATION}|rope|gun|blades?|razors?|knife|knives|sharp things)`;
export const PET = '(cats?|dogs?|pets?)';
export const BODY_PART = '(wrists?|(fore)?arms?|thighs?|legs?|skin|hips?|stomach|throat)';
