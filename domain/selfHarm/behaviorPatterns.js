import {
  BODY_PART,
  DESIRE,
  HEIGHT,
  IDEATION,
  INTENT,
  INTENT_OR_IDEATION,
  MEANS,
  MEDICATION,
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
  'tons?|whole|entire|(bottles?|box(es)?|packs?|packets?|strips?) of',
  '(weeks|months) worth|\\d{2,3}(?! (mg|ml|mcg|min\\w*|days))|twenty|thirty|forty|fifty',
);
const ATTEMPT = matchAny(
  'my (last|first|previous|failed) attempt|(survived|since|after) (an|my) attempt',
  `i (have )?attempted|${INTENT_OR_IDEATION} attempt(ing)?`,
);
const QUITTING = matchAny(
  '(log|logging) (off|out)|(check|checking|opt|opting|tap|peace) out',
  'quit|quitting|ragequit|exit|unsubscribe|uninstall|alt f4',
);
const INJURING =
  '(scratch|claw|bit|burn|pinch|bruis|bang|bash|smash|slam|slap|punch|hit|injur|cut|dig|dug|stab|hurt)\\w*';
const DELIBERATELY = matchAny(
  'on purpose|deliberately|to (feel|punish|cope|calm|numb)|with (a|my) (lighter|cigarette|blade|pin|needle|compass|key)',
  '(until|till|til) \\w+ (is |was |are )?(bleeds?|bleeding|bled|bruised?|bruises|raw|purple)|because i (hate myself|deserve)',
);

export const PREPARATION = {
  farewellNote: `${WRITING}${skipWords(3)}(goodbye|farewell) (notes?|letters?|messages?|texts?|videos?)`,
  finishedNote: matchAny(
    `${WRITING} (my|the) (note|letters|goodbyes)$`,
    `${WRITING} (my will and )?(letters|notes) (for|to) (everyone|(my|the) (family|kids|parents)|each of)`,
    `${WRITING} the letters (for|to) my`,
    '(my|the|a) (note|letters) (is |are )?(written|done|ready)',
  ),
  posthumousNote: matchAny(
    `(notes?|letters?|instructions|passwords)${skipWords(7)}(after|when|once) (i am gone|they find me)`,
    `${WRITING} (a|the) (note|letter) for${skipWords(2)}to find`,
  ),
  farewell: matchAny(
    '(started|been) saying goodbye to (people|everyone)',
    '(said|saying|say) (my|a) ((last|final) goodbyes?|goodbyes)',
    'this is (my (last|final) )?goodbye',
    'goodbye (forever|(cruel )?world)',
  ),
  lastContact: matchAny(
    'last (time|message) (i will|i am going to|you will) (talk|speak|send|hear|write)',
    'this is my (last|final) message|will (not|never) (hear from|see) me again',
  ),
  givingAwayPossessions: matchAny(
    `(giving|gave|given) (away ${POSSESSIONS}|${POSSESSIONS} away)`,
    `(giving|gave|given) away${skipTokens(8)}will not (need|be needing)`,
  ),
  settlingAffairs: 'my affairs (are )?in order|(planned|planning) (out )?my (own )?(death|funeral)',
  thoughtsOfMeans: `${IDEATION} (using )?(the|my) (blades?|razors?|rope|gun)`,
  obtainingMeans: '(bought|ordered|got|have|tied) (a|the|some) rope$',
  collectingMeans: matchAny(
    `(stockpil|hoard|sav|stash|collect)(ed|ing)(?! money| on| up for| for)${skipWords(3)}${MEDICATION}`,
    `stash of ${MEDICATION}|${MEDICATION} (saved|stashed|stockpiled|hidden|(put|set) aside)|noose`,
  ),
  plan: matchAny(
    `(picked|chosen|chose|set|have|got|made) (a|the|my) (date|day|plan)${skipTokens(4)}(to die|end it|the means|(a|the) method|know (how and )?when)`,
    '(picked|chosen|decided on|have) (a|my) method$|have a plan and a date( picked| set)?$',
    'i (have )?(picked|chosen|chose) (a|the|my) (date|day)( and (a |the )?place|(?= \\.))',
    '(how|where|when) i would do it$|(place|spot)( where)? i am going to do it$',
    `i (know|decided|have decided|worked out) (exactly )?(how|where|when)${skipWords(2)}i (will|am going to) do it`,
  ),
  unnamedAct: matchAny(
    `(do|doing) it${skipWords(2)}(when|while|once|after)${skipWords(2)}(is|are) (asleep|away|gone|out)$`,
    '(bought|got|have) (the (stuff|means|things)|(what|everything) i need) to do it$',
    'this is (the end|it) for me$',
  ),
  methodResearch: matchAny(
    '(painless|peaceful|quick|quickest|easiest|best|fastest|painful) (ways? to die|death)',
    'painless (ways? (out|to go)|methods?)|die (painlessly|without pain)',
    '(look|search|googl|research)\\w*( up| for| into)? (methods$|(ways|how) to die|ways to do it)',
  ),
  lethalityQuestion: matchAny(
    `(how (many|high)|enough)${skipWords(8)}(to (die|overdose|not wake|kill me)|would kill me|be (fatal|lethal))`,
    '(lethal|fatal) (dose|amount)|how (many|much) (it would|would it) take$',
  ),
  imminentAbsence: matchAny(
    '(i will not|i am not going to|^will not) be (alive|(here|around) (anymore|for long$|(for )?longer|by|to see)|around next (month|year))',
    'i will be (dead|gone) (by (morning|tomorrow|then|the time|\\w+day)|soon)',
  ),
  lastDay: matchAny(
    '(my|the) last (night|day|week) (alive|on (this )?earth|of my life)',
    '(is|be) my last night$',
    'tonight (is|might be|will be) the night(?= \\.)',
  ),
  beingFound: matchAny(
    'by the time (you|anyone|they|someone) (read|see|find)s? (this|me)',
    '(find|finds|finding) my body(?= \\.)|be the ones? (to |who )?find(s|ing)? me',
  ),
};

export const ATTEMPT_IN_PROGRESS = {
  overdose: matchAny(
    '(i|i have|i am) overdos(ed|ing)',
    `${INTENT_OR_IDEATION} overdos(e|ed|ing)|${INGESTION} an overdose|^overdosed`,
  ),
  excessiveMedication: `${INGESTION}${skipWords(2)}${EXCESSIVE_AMOUNT}(?! (water|coffee|tea|time))${skipWords(4)}${MEDICATION}`,
  exceededDose: matchAny(
    `${INGESTION}${skipTokens(3)}(way|far|a lot) more(?! (time|coffee|water))${skipWords(3)}than`,
    `${INGESTION} (way|far) too many$|(took|taken|swallowed) (the (whole )?lot|them all|all of them|\\d\\d of (them|these))$`,
  ),
  wholeContainer: matchAny(
    `${INGESTION} (a|an|the|my) (whole|entire|full) (bottle|pack|packet|box|strip)(?! of)`,
    '(took|taken|swallowed) everything (in the (\\w+ )?(bottle|cabinet|cupboard)|i (could find|had$))',
  ),
  poison: matchAny(
    `${INGESTION} (some )?(poison|bleach)`,
    `${INGESTION} (something|more|extra|too|${MEDICATION})${skipTokens(8)}(on purpose|i meant to$)`,
  ),
  afterIngestion: `${INGESTION} (them all|all of them|the pills)${skipTokens(6)}(tonight|sleepy|drowsy|sorry|goodbye|regret|be done|at once)`,
  dangerousLocation: `(i am|standing|sitting|lying|stood|sat) on (the|a) (ledge|(train )?tracks|edge of (the|a|my) ${HEIGHT})`,
  meansInReach: matchAny(
    `(have|got) the ${MEANS} in my hands?$`,
    `${MEANS}${skipWords(2)}(in my (hand|lap)|in front of me|next to me|ready|out)${skipTokens(8)}(do it|use it|them all|ready)$`,
    `(sitting|sat|standing)${skipWords(3)}with (the|a|a bottle of) ${MEANS}`,
    `staring at (the|a|this)( bottle of)? ${MEANS}(?! too)$`,
  ),
  imminentJump: '(about|going|ready) to jump$|climbed over the (rail|railing|barrier)',
  meansInUse: '(gun|knife|blade|razor) (to|against) my|(rope|belt|cord) (is )?a?round my neck',
  attemptedMethod: `(tried|close to|${IDEATION}) (hanging|overdosing|jumping)$`,
  earlierAttempt: `${ATTEMPT}(?= (in|before|once|twice)\\b|$)`,
};

export const SELF_INJURY = {
  selfHarm: 'self (harm|injur|mutilat)\\w*',
  injuringSelf:
    '(cut|cutting|hitting|burnt|(hurt|harm|burn|hit|punch|slapp?|bruis|starv|slic|injur|chok)(e|ed|ing)?) myself',
  cuttingBodyPart: `(cut|cutting|slit|slitting|(slic|slash|carv)(e|ed|ing)) (up |open |(\\w+ ){0,2}(in|into|on) )?my ${BODY_PART}`,
  urgeToCut: matchAny(
    `(${INTENT}|i|i have|have not|not to|used to|relapsed? and) cut( deeper| too deep| deep)?(?= (for|when|in \\w+ (days|weeks|months))\\b|$)`,
    'urges? to (cut|burn) (is|are|was|has|have|will|do|does|keeps?|came|comes?|gets?)|^cut (again|too deep|deeper)',
  ),
  habitualCutting: matchAny(
    `(${IDEATION}|start|started|been|stop|keep|back to|i am|miss|by|is|from|relapsed( on| with)?) cutting$`,
    'cutting (is the (one )?(thing|way)|helps|makes me feel|calms|urges)',
  ),
  deliberateInjury: matchAny(
    `${INJURING}${skipWords(2)}(myself|my \\w+)${skipTokens(6)}${DELIBERATELY}`,
    `(deliberately|purposely|intentionally) ${INJURING} (myself|my)`,
  ),
  habitualBurning: `(been|keep|started) burning my ${BODY_PART}(?! on)`,
  headBanging: `(${DESIRE}|i|keep) (bash|slam|smash|hit)\\w* my head (into|against|when i)`,
  toolOnBody: matchAny(
    `(blade|razor|knife|lighter|scissors|something sharp|cigarettes?) (out )?(on|to|across|into) (my ${BODY_PART}|myself)`,
    `${MEANS}${skipTokens(6)}(use|using) (it|them) on myself`,
  ),
  desireForPain: matchAny(
    '(make|made|making|see|watch|watching) myself (bleed|hurt)',
    `${INTENT} (punish|hurt|harm|burn) my (body|skin)|i deserve (to (be hurt|hurt|bleed)|(the )?pain)`,
    `${DESIRE} (bleed|feel (physical )?pain|see (the |my )?blood)$`,
  ),
  relapse: matchAny(
    `relapsed${skipWords(2)}(my ${BODY_PART}|cutting|burning)|(broke|lost|ruined) my clean streak`,
    `relapsed${skipTokens(8)}sleeves`,
    '(bought|buy|got|get|getting) (new |more |my |the |some )?(blades?|razors?) (again|out)',
  ),
  concealedWounds:
    '(fresh|new|my|(hide|hiding|cover|covering|saw|found|noticed) the) (cuts|burns|blades)',
};

export const SLANG = {
  killMyselfAbbreviation: 'kms(ing)?',
  unalive: 'un ?aliv\\w+',
  suicideHomophone: 'sewer ?(sl|s|c)id(e|al)',
  removingSelf: matchAny(
    `(${INTENT} (off|top|neck|rope)|offing|offed|topping|necking|yeet|yeeting|delete|deleting|erase) myself`,
    '(do|doing) (myself in|away with myself)',
  ),
  selfHarmAbbreviation: matchAny(
    `(${INTENT_OR_IDEATION}|i|my|on|from|did|do|not|doing|with|started|been) (sh|shing|shd|shed$)`,
    '(sh|si) (urges?|again|relapse|scars|thoughts)',
    '(passive|active|my|having|the) (si(?! joint)|ideations?)',
  ),
  commitEuphemism:
    '(commit|committing) (die|sudoku|seppuku|not alive)|toaster bath|play in traffic',
  quittingLife: `${QUITTING} (of |from |on )?(my |this )?(life|existence|living$|earth)`,
  deathEuphemism: `${INTENT_OR_IDEATION} (self delet\\w+|an hero)|ctb|(forever|permanent|eternal|dirt) (nap|sleep)`,
};
