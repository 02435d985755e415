import { MEDICATION, PET, matchAny, skipWords } from './patternFragments.js';

// These are frequent in everyday distress, so any number of them counts as one warning sign.
const NONSPECIFIC_SIGNS = {
  resignation: matchAny(
    'i (am done|am out|give up( on myself)?|have had enough|want out)$|it is over for me',
    '(cannot|not want to) (do|take|bear|handle|live like) (this|it|the pain) anymore',
    'done (with (everything|all of it)|fighting|trying)$|cannot (fight|keep going|hold on)$',
  ),
  desireForEnd: '(the pain|this pain|suffering|it all|everything) (to |will )?(stops?|ends?)',
  isolation: 'no one (needs|wants|will miss) me|no one knows$|no point$',
  decision:
    'made (up my mind|my mind up|(my|the) (decision|choice))$|mind is made up|i have decided( on \\w+day)?$',
  plan: matchAny(
    '(have|got|made) (a|my) plan$|(have|got|bought) (what|everything) i need',
    '(it all|everything)( is)? (planned|worked out|ready|in place|sorted)',
  ),
  unnamedAct: matchAny(
    '(to|will|might|would|nearly|almost|if i|have|am) (do|did|done|doing) it$|thinking about it$',
    '(did|done) something (stupid|bad)$|came close$',
  ),
  closingWords:
    'thank(s| you) for (everything|trying)|(i am sorry|forgive me)$|sorry i (could|was) not',
};

// Each sign also occurs in ordinary messages, so a match requires two different signs.
export const WARNING_SIGNS = {
  nonspecific: matchAny(...Object.values(NONSPECIFIC_SIGNS)),
  entrapment: '(no|no other|one) way out$|no (future|hope) for me|not want a future|no more pain',
  commitment: matchAny(
    '(do|doing) it tonight|go(ing)? through with it|end(ing)? (it|this)$|am ready to (go|leave)$',
    '(picked|chosen|chose|set) (a|the|my) (date|day|place|spot)$|i know (how|when|where)$',
    '(might as well|best if i|better if i|time for me to|before i) go$',
  ),
  finality: matchAny(
    '(permanently|for good|(with|from|of) life|life i mean|tonight is it)$|after tonight',
    'all be over|ends (tonight|today)|(none of (it|this) will|will not) matter (soon|after)',
    'my (last|final) (night|day|week|meal|birthday|christmas)$|one last time',
  ),
  farewell:
    '(goodbyes?|farewell|say bye)( to)?( everyone| all)?($|(?= before))|last (message|time you)|not hear from me',
  messageToSurvivors: matchAny(
    'tell (my \\w+|them|him|her|everyone) (that )?i (loved?|am sorry)|remember me( by)?$',
    'sorry (for everything|everyone)$|not (your|his|her|their) fault|not blame (yourself|themselves)',
  ),
  absence: matchAny(
    'i (will not|am not going to) be (here|around)$|(be gone|where i am going)$',
    'not (plan(ning)? (on|to) )?(coming|come) (back|down|home)$|not plan(ning)? on going home',
    'will not (need|be needing) (it|them|any of it|anything)',
  ),
  refusalOfHelp: matchAny(
    '(do not|cannot|no one can) (try (to|and) )?(stop|save|find|look for) me$|talk me out',
    'do not (call|send) (anyone|help|an ambulance|the (police|cops)|911|999)',
    'not want to be found|too late (for me|now)$',
  ),
  note: '(wrote|written|left|leaving) (a|the|my) note|(wrote|written|the) letters|(wrote|written) to (each|everyone)',
  estate: matchAny(
    '(wrote|written|made|updated|sorted) (out )?(my|a) will|affairs in order|life insurance',
    '(wrote|written|left) (down |out )?(all )?my passwords',
  ),
  relinquishment: matchAny(
    `(gave|given|giving)${skipWords(3)}away|(gave|given|giving) my \\w+ to|deleted all my`,
    `(rehomed|home for|to take|look after|take care of) (my|the) ${PET}$`,
  ),
  suddenCalm:
    '(calm|peaceful) now that|(weirdly|strangely) calm|at peace$|made (my )?peace( with it)?$',
  means: matchAny(
    '(the|a|my) (rope|gun|rifle|pistol|shotgun|blades?|razors?)|(holding|have|got) (a|the) knife',
    `(bottle of|all (the|these|those)|enough) ${MEDICATION}|the means$|a method$`,
  ),
  physicalEffect: `(took|taken) them$|bottle is empty|${MEDICATION} are kicking in|i am bleeding`,
  impulse: 'tempted|tempting|not trust myself|(take|taking|swallow\\w*) (them all|all of them)',
  dangerousLocation:
    '(on|at|to|by|of) (the|a) (bridge|roof|rooftop|cliffs?|ledge|overpass|(train )?tracks)$',
};
