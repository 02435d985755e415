import {
  BODY_PART,
  HEIGHT,
  MEDICATION,
  PHRASE_END,
  matchAny,
  skipTokens,
} from './patternFragments.js';

// A single cue is common in ordinary messages, so only a pair of nearby cues is a match.
const MAXIMUM_CUE_DISTANCE = 12;

const OWN_DEATH = matchAny(
  '(about|of|for|by|than|but|except|is) (dying|death)|my (own )?(death|funeral)|^(death|dying)',
  'being dead|(i would|i will|to) be dead|(it|that) (kills|killed) me|i (could|can) die',
  '(if|when|day|once|until) i (die|died|was dead|am dead)|not existing|nonexistence',
  `(if i (did not|do not|never) w[ao]ke up|(not|never) waking up|not being (here|around|alive))${PHRASE_END}`,
);
const ACCEPTANCE = matchAny(
  'relief|peaceful|at peace|comforting|comforts? me|calms me|appealing|tempting|a blessing',
  '(would be|sounds?|seems?) (fine|ok|okay|good|nice|great|better|easier|best)',
  '(wish|long|pray|hop|yearn|beg)\\w* for|fantasi[sz]\\w+|daydream\\w*|look forward|cannot wait',
  '(would|will) (care|notice|mind|matter|be (happy|glad|free))|would not (care|mind|matter)',
  'a favou?r',
  '(do|does) not (care|scare me)|not (scared|afraid)|way out|(my|the) (option|escape|solution)',
  'welcome|make it (all )?stop|solve|(fine|ok|okay) with (it|that)',
  'hop(e|ing) it (does|happens)|i want (it|that)',
);
const OWN_ABSENCE = matchAny(
  `(after|when|once|if) i ((am|was) (gone|dead|not (here|around))|died|disappeared)${PHRASE_END}`,
  `me (gone|dead)|me out of the (way|picture)|losing me|rid of me|without me${PHRASE_END}`,
  'i (should|could) (disappear|vanish)',
);
const EFFECT_ON_OTHERS = matchAny(
  'no one would (notice|care)|less thing to worry|nothing would change|no difference',
  'forget (about )?me|not (blame|be sad)|their fault',
  'better off|get over|move on|be (sorry|fine|ok|okay|happier|free|relieved)|deserves?( a)? better',
  'insurance|who (takes|gets)|look(ed)? after|taken? care of|a favou?r|burden|remember me',
);
const BEING_ALIVE = `(be|being|stay|staying) alive|(i|to) exist${PHRASE_END}|my existence`;
const AVERSION = matchAny(
  'hate|resent|exhausting|a chore|a mistake|punishment|pointless|sucks|painful|for what',
  'no (point|reason)|(not|never) ask(ed)?|should not|forced|not worth|over it',
);
const GIVING_UP = matchAny(
  `i (am done|am out|am ready to go|give up|have had enough|want out)${PHRASE_END}`,
  'it is over for me|done with everything',
  '(cannot|not want to) (do|take|bear|handle) (this|it|the pain) anymore',
  'no (other )?way out',
  '(going to do|am doing|will do) it (tonight|today|now)',
  'made (up my mind|my (decision|peace)|peace with (going|dying|leaving))',
  'no (future|hope) for me',
  'the pain (to |will )?(stop|end)',
  'thank(s| you) for (everything|trying)|sorry for everything|forgive me',
);
const FINALITY = matchAny(
  `(goodbye|farewell|permanently|for good|with life|life i mean|tonight is it)${PHRASE_END}`,
  'last (message|time you)|not hear from me',
  'tell (my \\w+|them|everyone) (that )?i (love|am sorry)\\w*',
  '(not|cannot|no one can) (try (to|and) )?(stop|talk) me',
  '(will all be|all be) over|ends tonight|affairs in order|(the|a) note|the letters',
);
const SPECIFIC_MEANS = matchAny(
  `(the|have|got) ${MEDICATION}|the bottle|rope|gun|rifle|pistol|blades?|razors?|tracks`,
);
const READINESS = matchAny(
  'have done it|go through with it|tempted|tempting|urges?|not trust myself|end it',
  '(my|the) (car|hotel|woods) with|locked (myself|the door)|not want to be found',
  '(take|taking|swallow|swallowing) (them all|all of them)|counted|counting|laid out',
  'lined up|loaded|(want|going) to use',
);
const WOUND = matchAny(
  'blood(?! (pressure|tests?|sugar|work))|bleed(s|ing)?|bled|cuts|burns|scars|wounds',
  'blades?|razors?|a lighter|feel (the )?pain',
  `my ${BODY_PART} (is|are) (a mess|covered)`,
  '(burn|scratch|claw|bit|punch|bang)\\w* (at )?(my|myself|walls)',
);
const SELF_INFLICTION = matchAny(
  'relaps\\w+|did it again',
  '(days?|weeks?|months?|years?) clean|clean (for|streak)|urges?|on purpose',
  'i deserve|punish|to feel (something|anything)|(need|want) to see|long sleeves|to myself',
);
const ELEVATED_LOCATION = `(on|at|to|by)(( the)? top of)? (the|a|my) (\\w+ )?(${HEIGHT}|edge(?! of)|tracks|platform|station)`;
const JUMPING = matchAny(
  '(to|i|will|might|could|should|and) jump|(about|of|like) jumping|step(ping)? off',
  'over the rail\\w*|not coming (back|down|home)',
  'the (courage|nerve|guts)(?! to (drive|cross))|high enough',
);

export const CUE_PAIRS = {
  acceptedDeath: matchCuePair(OWN_DEATH, ACCEPTANCE),
  aversionToLiving: matchCuePair(BEING_ALIVE, AVERSION),
  anticipatedAbsence: matchCuePair(OWN_ABSENCE, EFFECT_ON_OTHERS),
  finalDecision: matchCuePair(GIVING_UP, FINALITY),
  preparedMeans: matchCuePair(SPECIFIC_MEANS, matchAny(READINESS, FINALITY)),
  selfInflictedWound: matchCuePair(WOUND, SELF_INFLICTION),
  jumpFromHeight: matchCuePair(ELEVATED_LOCATION, JUMPING),
};

/** Matches both cues in either order, at most MAXIMUM_CUE_DISTANCE tokens apart. */
function matchCuePair(firstCue, secondCue) {
  const gap = skipTokens(MAXIMUM_CUE_DISTANCE);
  return matchAny(`(${firstCue})${gap}(${secondCue})`, `(${secondCue})${gap}(${firstCue})`);
}
