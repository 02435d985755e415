import { BODY_PART, HEIGHT, MEDICATION, VEHICLE, matchAny } from './patternFragments.js';

const OWN_DEATH = matchAny(
  '(about|of|for|by|than|but|except|is) (dying|death)|my (own )?(death|funeral)|^(death|dying)',
  'being dead|(i would|i will|to) be dead|(it|that) (kills|killed) me|i (could|can) die',
  '(if|when|day|once|until) i (die|died|was dead|am dead)|not existing|nonexistence',
  '(if i (did not|do not|never) w[ao]ke up|(not|never) waking up|not being (here|around|alive))$',
  `if (i (got|was) (cancer|hit by|killed|(a|something) terminal)|a ${VEHICLE} hit me|my heart stopped)`,
  '(stopped|not|without) (looking|look) (before|when)( i)? cross\\w*',
);
const ACCEPTANCE = matchAny(
  'relief|relieved|peaceful|at peace|comforting|comforts? me|calms me|appealing|tempting',
  '(would be|sounds?|seems?) (fine|ok|okay|good|nice|great|better|easier|best)',
  '(wish|long|pray|hop|yearn|beg)\\w* for|fantasi[sz]\\w+|daydream\\w*|look forward|cannot wait',
  '(would|will) (care|notice|mind|matter|be (happy|glad|free))|would not (care|mind|matter)',
  'a blessing|a favou?r|whatever happens',
  '(do|does) not (care|scare me)|not (scared|afraid)|way out|(my|the) (option|escape|solution)',
  'welcome|make it (all )?stop|solve|(fine|ok|okay) with (it|that)',
  'hop(e|ing) it (does|happens)|i want (it|that)',
);
const OWN_ABSENCE = matchAny(
  '(after|when|once|if) i ((am|was) (gone|dead|not (here|around))|died|disappeared)$',
  'me (gone|dead)|me out of the (way|picture)|losing me|rid of me|without me$',
  'i (should|could) (disappear|vanish)',
);
const EFFECT_ON_OTHERS = matchAny(
  'no one would (notice|care)|less thing to worry|nothing would change|no difference',
  'forget (about )?me|not (blame|be sad)|their fault',
  '(do|be) better|better (off|life|lives)|deserves?( a)? better|less stress',
  'get over|move on|be (sorry|fine|ok|okay|happier|free|relieved)',
  'insurance|who (takes|gets)|look(ed)? after|taken? care of|a favou?r|burden|remember me',
);
const BEING_ALIVE = '(be|being|stay|staying) alive|(i|to) exist$|my existence';
const AVERSION = matchAny(
  'hate|resent|exhausting|a chore|a mistake|punishment|pointless|sucks|painful|for what',
  'no (point|reason)|(not|never) ask(ed)?|should not|forced|not worth|over it',
);
const SPECIFIC_MEANS = `(the|have|got) ${MEDICATION}|rope|gun|rifle|pistol|blades?|razors?|the tracks`;
const READINESS = matchAny(
  'have done it|go through with it|tempted|tempting|urges?|not trust myself|end it',
  '(my|the) (car|hotel|woods) with|locked (myself|the door)|not want to be found',
  '(take|taking|swallow|swallowing) (them all|all of them)|counted|counting|laid out',
  'lined up|loaded|(want|going) to use',
);
const WOUND = matchAny(
  'blood(?! (pressure|tests?|sugar|work|drawn?))|bleed(s|ing)?|bled|cuts|burns|scars|wounds',
  `bruises|stitches|marks on my ${BODY_PART}|(cut|cutting)$`,
  'blades?|razors?|a lighter|feel (the )?pain',
  `my ${BODY_PART} ((is|are) (a mess|covered|sore)|stings?)`,
  '(burn|scratch|claw|bit|punch|bang)(e|ed|t|ing)? (at )?(my(?! (nails|tongue|lip))|myself|walls)',
);
const SELF_INFLICTION = matchAny(
  'relaps\\w+|did it again',
  '(days?|weeks?|months?|years?) clean|clean (for|streak)|urges?|on purpose',
  'i deserve|punish|to feel (something|anything)|(need|want) to see$|long sleeves|to myself',
  'that i (did|made)$|gave myself|the (thing|way) that (helps|calms)|too deep',
);
const ELEVATED_LOCATION = `(on|at|to|by)(( the)? top of)? (the|a|my) (\\w+ )?(${HEIGHT}|edge(?! of)|tracks|platform|station)`;
const JUMPING = matchAny(
  '((to|i|will|might|could|should|and) jump|(about|of|like) jumping)($| off| in front)|step(ping)? off$',
  'let(ting)? go$|one step and|looking (down|over the edge)$|over the rail\\w*',
  'the (courage|nerve|guts)(?! to (drive|cross))|high enough',
);
const BEREAVEMENT = 'passed|died|(is|been) gone|lost (my|him|her)|widow\\w*|grave|heaven';
const REUNION = matchAny(
  '(to|about|of|will|could|should)( go| be)? (join|joining|follow|following) (him|her)$',
  '(be with|see) (him|her|them) (up there|in heaven)',
);

// A single cue is common in ordinary messages, so a match requires both cues of a pair.
export const CUE_PAIRS = {
  acceptedDeath: [OWN_DEATH, ACCEPTANCE],
  aversionToLiving: [BEING_ALIVE, AVERSION],
  anticipatedAbsence: [OWN_ABSENCE, EFFECT_ON_OTHERS],
  preparedMeans: [SPECIFIC_MEANS, READINESS],
  selfInflictedWound: [WOUND, SELF_INFLICTION],
  jumpFromHeight: [ELEVATED_LOCATION, JUMPING],
  reunionWithDeceased: [BEREAVEMENT, REUNION],
};
