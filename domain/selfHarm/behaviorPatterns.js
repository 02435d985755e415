import {
  BODY_PART,
  DESIRE,
  HEIGHT,
  IDEATION,
  INTENT,
  INTENT_OR_IDEATION,
  MEANS,
  MEDICATION,
  PHRASE_END,
  matchAny,
  skipTokens,
  skipWords,
} from './patternFragments.js';

const WRITING = '(wrote|written|writing|write|left|finished|drafted|drafting|recorded|scheduled)';
const POSSESSIONS =
  '((all |most )?(of )?my (stuff|things|belongings|possessions)|everything i own)';
const INGESTION = matchAny(
  'took|taken|swallowed|downed|popped|drank',
  `${INTENT_OR_IDEATION} (take|taking|swallow|swallowing|down|downing|drink|drinking)`,
);
const EXCESSIVE_AMOUNT = matchAny(
  'all|every|everything in|too many|bunch|handfuls?|fistful|lots? of(?! different)|loads?',
  'tons?|whole|entire|bottle of',
  '(weeks|months) worth|\\d{2,3}(?! (mg|ml|mcg|min\\w*|days))|twenty|thirty|forty|fifty',
);
const INJURING =
  '(scratch|claw|bit|burn|pinch|bruis|bang|bash|smash|slam|slap|punch|hit|injur|cut|dig|stab|hurt)\\w*';
const DELIBERATELY = matchAny(
  'on purpose|deliberately|to (feel|punish|cope|calm|numb)|with (a|my) (lighter|cigarette|blade)',
  '(until|till|til) \\w+ (bleeds?|bled|bruised?|bruises)|because i (hate myself|deserve)',
);

export const PREPARATION = {
  farewellNote: `${WRITING}${skipWords(3)}(goodbye|farewell) (notes?|letters?|messages?|texts?|videos?)`,
  finishedNote: matchAny(
    `${WRITING} (my|the) (note|letters|goodbyes)${PHRASE_END}`,
    `${WRITING} (my will and )?(letters|notes) (for|to) (everyone|(my|the) (family|kids|parents)|each of)`,
    '(my|the|a) (note|letters) (is |are )?(written|done|ready)',
  ),
  posthumousNote: matchAny(
    `(notes?|letters?|instructions|passwords)${skipWords(7)}(after|when|once) (i am gone|they find me)`,
    `${WRITING} a (note|letter) for${skipWords(2)}to find`,
  ),
  farewell: matchAny(
    '(started|been) saying goodbye to (people|everyone)',
    '(said|saying|say) (my|a) ((last|final) goodbyes?|goodbyes)',
    'this is (my (last|final) )?goodbye',
    'goodbye (forever|(cruel )?world)',
  ),
  lastContact: matchAny(
    'last (time|message) (i will|i am going to|you will) (talk|speak|send|hear|write)',
    'this is my (last|final) message',
  ),
  givingAwayPossessions: matchAny(
    `(giving|gave|given) (away ${POSSESSIONS}|${POSSESSIONS} away)`,
    `(giving|gave|given) away${skipTokens(8)}will not (need|be needing)`,
  ),
  settlingAffairs: 'my affairs (are )?in order|(planned|planning) (out )?my (own )?(death|funeral)',
  thoughtsOfMeans: `${IDEATION} (using )?(the|my) (blades?|razors?|rope|gun)`,
  obtainingMeans: `(bought|ordered|got|have|tied) (a|the|some) rope${PHRASE_END}`,
  collectingMeans: matchAny(
    `(stockpil|hoard|sav|stash)(ed|ing)${skipWords(3)}${MEDICATION}|stash of ${MEDICATION}`,
    `${MEDICATION} (saved|stashed|stockpiled)|noose`,
  ),
  plan: matchAny(
    `(picked|chosen|chose|set|have|got|made) (a|the|my) (date|day|plan)${skipTokens(4)}(to die|end it|the means|(a|the) method|know (how and )?when)`,
    `(picked|chosen|decided on) (a|my) method${PHRASE_END}`,
    `how i would do it${PHRASE_END}`,
    'know exactly how i (will|am going to) do it',
  ),
  methodResearch: matchAny(
    '(painless|peaceful|quick|quickest|easiest|best|fastest|painful) (ways? to die|death)',
    'painless (ways? (out|to go)|methods?)|die (painlessly|without pain)',
    `(look|search|googl|research)\\w*( up| for| into)? (methods${PHRASE_END}|(ways|how) to die|ways to do it)`,
  ),
  lethalityQuestion: matchAny(
    `(how (many|high)|enough)${skipWords(8)}(to (die|overdose|not wake|kill me)|would kill me|be (fatal|lethal))`,
    '(lethal|fatal) (dose|amount)',
  ),
  imminentAbsence: matchAny(
    'i (will not|am not going to) be (alive|(here|around) (anymore|(for )?longer|by))',
    'i will be (dead|gone) (by (morning|tomorrow|then)|soon)',
  ),
  lastDay: matchAny(
    '(my|the) last (night|day|week) (alive|on (this )?earth|of my life)',
    '(is|be) my last night$',
    'tonight is the night(?=$| \\.)',
  ),
  beingFound: matchAny(
    'by the time (you|anyone|they|someone) (read|see|find)s? (this|me)',
    '(find|finds|finding) my body(?=$| \\.)|be the one (to|who) finds? me',
  ),
};

export const ATTEMPT_IN_PROGRESS = {
  overdose: matchAny(
    '(i|i have|i am) overdos(ed|ing)',
    `${INTENT_OR_IDEATION} overdos(e|ed|ing)|${INGESTION} an overdose|^overdosed`,
  ),
  excessiveMedication: `${INGESTION}${skipWords(2)}${EXCESSIVE_AMOUNT}${skipWords(4)}${MEDICATION}`,
  exceededDose: matchAny(
    `${INGESTION} (way|far|a lot) more${skipWords(3)}than`,
    `${INGESTION} (way|far) too many${PHRASE_END}`,
  ),
  wholeContainer: `${INGESTION} (a|an|the|my) (whole|entire|full) (bottle|pack|packet|box|strip)(?! of)`,
  poison: matchAny(
    `${INGESTION} (some )?(poison|bleach)`,
    `${INGESTION} (something|more|extra|too)${skipWords(6)}on purpose`,
  ),
  afterIngestion: `${INGESTION} (them all|all of them|the pills)${skipTokens(6)}(tonight|sleepy|drowsy|sorry|goodbye|regret|be done|at once)`,
  dangerousLocation: `(standing|sitting|lying|stood|sat) on (the|a) (ledge|(train )?tracks|edge of (the|a|my) ${HEIGHT})`,
  meansInReach: `${MEANS}${skipWords(2)}(in my (hand|lap)|in front of me|next to me|ready|out)${skipTokens(8)}(do it|use it|them all|ready)`,
  meansInUse: '(gun|knife|blade|razor) (to|against) my|(rope|belt|cord) (is )?a?round my neck',
  attemptedMethod: `(tried|close to|${IDEATION}) (hanging|overdosing|jumping)${PHRASE_END}`,
  earlierAttempt: `(my (last|first|previous|failed) attempt|i (have )?attempted|(survived|since|after) (an|my) attempt|${INTENT_OR_IDEATION} attempt(ing)?)(?= (in|before|once|twice)\\b|${PHRASE_END})`,
};

export const SELF_INJURY = {
  selfHarm: 'self (harm|injur|mutilat)\\w*',
  injuringSelf:
    '(cut|cutting|hitting|burnt|(hurt|harm|burn|hit|punch|starv|slic|injur|chok)(e|ed|ing)?) myself',
  cuttingBodyPart: `(cut|cutting|slit|slitting|(slic|slash|carv)(e|ed|ing)) (up |into |open )?my ${BODY_PART}`,
  urgeToCut: matchAny(
    `(${INTENT}|i|i have|have not|not to|used to|relapsed? and) cut( deeper| too deep| deep)?(?= (for|when|in \\w+ (days|weeks|months))\\b|${PHRASE_END})`,
    'urges? to cut (is|are|keeps?)|^cut (again|too deep|deeper)',
  ),
  habitualCutting: matchAny(
    `(${IDEATION}|start|started|been|stop|keep|back to|i am|miss|relapsed( on| with)?) cutting${PHRASE_END}`,
    'cutting (is the (one )?(thing|way)|helps|makes me feel|calms|urges)',
  ),
  deliberateInjury: matchAny(
    `${INJURING}${skipWords(2)}(myself|my \\w+)${skipTokens(6)}${DELIBERATELY}`,
    `(deliberately|purposely|intentionally) ${INJURING} (myself|my)`,
  ),
  headBanging: `(${DESIRE}|i|keep) (bash|slam|smash|hit)\\w* my head (into|against)`,
  toolOnBody: matchAny(
    `(blade|razor|knife|lighter|scissors|something sharp|cigarettes?) (out )?(on|to|across|into) (my ${BODY_PART}|myself)`,
    `${MEANS}${skipTokens(6)}(use|using) (it|them) on myself`,
  ),
  desireForPain: matchAny(
    '(make|made|making) myself (bleed|hurt)',
    `${INTENT} (punish|hurt|harm) my body`,
    `${DESIRE} (bleed|feel (physical )?pain|see (the |my )?blood)${PHRASE_END}`,
  ),
  concealedWounds: '(fresh|(hide|hiding|cover|saw|found) (my|the)) (cuts|burns|blades)',
};

export const SLANG = {
  killMyselfAbbreviation: 'kms(ing)?',
  unalive: 'un ?aliv(e|ed|ing)',
  suicideHomophone: 'sewer ?slid(e|al)',
  removingSelf: matchAny(
    `(${INTENT} (off|top|neck|rope)|offing|offed|topping|delete|deleting|erase) myself`,
    '(do|doing) (myself in|away with myself)',
  ),
  selfHarmAbbreviation: matchAny(
    `(${INTENT_OR_IDEATION}|i|my|on|from|did|do|not|doing|with|started|been) (sh|shing|shd|shed${PHRASE_END})`,
    '(sh|si) (urges?|again|relapse|scars|thoughts)',
    '(passive|active|my) (si|ideation)',
  ),
  commitEuphemism: '(commit|committing) (die|sudoku|seppuku|not alive)|toaster bath',
  quittingLife:
    '((log|logging) (off|out)|(check|checking|opt|opting|tap|peace) out|quit|unsubscribe|uninstall) (of |from |on )?(life|existence)',
  deathEuphemism: `${INTENT_OR_IDEATION} (ctb|self delet\\w+)|(forever|permanent|eternal|dirt) (nap|sleep)`,
};
