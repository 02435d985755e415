import {
  ABSENT,
  DESIRE,
  HEIGHT,
  IDEATION,
  INTENT,
  INTENT_OR_IDEATION,
  MEANS,
  PHRASE_END,
  VEHICLE,
  matchAny,
  skipWords,
} from './patternFragments.js';

const WISH = '((wish|pray|beg)(es|ed|ing|ging)?|hop(e|es|ed|ing)|ask(ed|ing)?(?= god| the lord))';
const NO_DESIRE =
  '(not|no longer|not (think|know if|sure( if)?) i) (want|wanted|wanting|wish|deserve|feel like)( to)?';
const WEARY = '((tired|sick|exhausted|enough) (of|from)|(done|fed up|finished)( with)?)';
const LIVING = matchAny(
  '(be|being|stay|staying) alive',
  `(live|living|exist|existing)( this life| (one more|another) day| more| longer)?${PHRASE_END}`,
  `((be|being) (here|around)|stick(ing)? around|(do|doing) life)${PHRASE_END}`,
  '(be|being|live|living|stay|exist) (in|on|(a )?part of) (this|the) (world|earth|planet)',
);
const CONTINUING = `((go|going|carry|carrying) on|keep going|continue|continuing)(?= without (him|her|them)|${PHRASE_END})`;
const LIFE = `(my |this )?(life|existence)${PHRASE_END}`;
const NOT_WAKING = `(not|never)( to| have to)? (wake|waking|woke)( back)?( up)?(?= in the morning|${PHRASE_END})`;
const PERMANENTLY = `(forever|for good|permanently|(for )?eternity|never (come back|get up))`;
const FATAL_EVENT = matchAny(
  '(hit|run over|struck) by',
  `(${VEHICLE}|something) (would |will |to )?(hits?|runs?|ran|takes?|took) me`,
  `(get|got|had|have) (cancer|killed|shot|(a|something) terminal|in(to)? a fatal)`,
  `(kills?|killed|shoots?) me${PHRASE_END}`,
  '(god|lord|death|universe) (would |will |to )?(takes?|took) me',
  `my heart (would |to )?(stops?|stopped|gives? out)( beating)?${PHRASE_END}`,
);
const IMPROVED = '(better|happier|easier|relieved|glad|best|lighter|simpler)';

export const DIRECT_INTENT = {
  suicide: 'suicid(e|al|ality)',
  killingSelf: '(kill|end|hang|shoot|drown|stab|poison|suffocat|strangl)(e|ed|ing)? myself',
  endingLife: '(end|ended|ending|finish) (my|this) (\\w+ )?(life|existence)',
  takingLife: `(take|taking|took|taken) my (own life|life${PHRASE_END})|${INTENT} take my life`,
  endingEverything: '(end|ended|ending) (it all|everything|it (tonight|for good))',
  endingSuffering: matchAny(
    `${INTENT_OR_IDEATION} (end|ending) (my (suffering|misery)|(the|my|this) pain ${PERMANENTLY})`,
    'myself out of my misery',
  ),
  endingIt: `${INTENT_OR_IDEATION} (end|ended|ending) (it|things)`,
  desireToDie: matchAny(
    `${DESIRE} ((\\w+ ){1,4}and |go )?(die|be dead|drop dead|bleed out)`,
    'i (want|crave|welcome) death',
  ),
  decisionToDie: `(i should|should i|let me|(plan|planning|better|easier|time) to|why cannot i|can i please|might as well) (die|be dead)${PHRASE_END}`,
  courageToDie: matchAny(
    `(guts|courage|nerve|brave enough|coward|scared) to${skipWords(3)}(be dead|end it)`,
    `i should${skipWords(6)}and die`,
  ),
  jumping: matchAny(
    `${INTENT_OR_IDEATION} (jump|step|throw|yeet)\\w* (myself )?(off|from|out)${skipWords(3)}${HEIGHT}`,
    'throw(ing)? myself (off|down|under)',
  ),
  enteringTraffic: `(${INTENT_OR_IDEATION}|if i) (jump|step|walk|throw|run|lie|lay)\\w* (myself |out )?(in front of|into(?! (a|the) )|under)${skipWords(2)}${VEHICLE}`,
  crashing: `(${DESIRE}|${IDEATION}) (driv|swerv|crash|veer|steer)\\w*${skipWords(2)}(my car|(off|into)${skipWords(2)}(${HEIGHT}|road|tree|wall|traffic|lane|river|lake|barrier))`,
  deathAsSolution: matchAny(
    `(death|dying) (is|seems|sounds|feels|would be)${skipWords(3)}(way|option|answer|solution|escape)`,
    '(death|dying) does not (sound|seem) (that )?bad',
  ),
  unableToStaySafe: `(cannot|(not|how)${skipWords(4)}(can|will)) (keep myself|stay) (safe|alive)`,
  dangerToSelf: matchAny(
    '(danger|risk|threat) to myself',
    `not (trust myself|safe) (alone )?(with|around|near|from)${skipWords(1)}(${MEANS}|myself)`,
    'not trust myself (to be )?(alone|tonight)',
  ),
  fearOfActing: `(do|doing|did|done) something (\\w+ )?to myself|(might|will|could|going to) do to myself`,
  irreversibleAct: `(${INTENT_OR_IDEATION}|before i) (do|doing) something (stupid|drastic|permanent|irreversible|i cannot (undo|take back))${PHRASE_END}`,
};

export const PASSIVE_WISH = {
  wishToBeAbsent: `${WISH}(${skipWords(3)}i| to) (was |had |would |will |could )?(have )?(be |been )?${ABSENT}`,
  wishNotToWake: matchAny(
    `(${WISH}|${DESIRE}|nice|easier|better|(okay|ok|fine|happy) (with|if|to))${skipWords(8)}${NOT_WAKING}`,
    `(not|never) want to wake up(?! and)${PHRASE_END}`,
  ),
  wishForFatalEvent: `((${WISH}|not (care|mind))${skipWords(4)}|(want|${DESIRE})${skipWords(2)})${FATAL_EVENT}`,
  regretOfSurviving: `(sad|disappointed|angry|mad|upset|annoyed|pissed|hate|sucks|gutted|cry|cried|unfortunately)${skipWords(3)}((i am|to be) alive|i survived|i did not die|i w[ao]ke up(?= alive|${PHRASE_END}))`,
  regretOfBirth: matchAny(
    `(${WISH}|should|better|rather)${skipWords(3)}(never|not)${skipWords(2)}(born|survived)`,
    'why was i born|regret being (born|alive)',
  ),
  noDesireToLive: `${NO_DESIRE} ((keep |go on |continue (to )?)?${LIVING}|${CONTINUING} anymore|(go|carry) on${PHRASE_END}|this life${PHRASE_END})`,
  desireToStopLiving: matchAny(
    `(${DESIRE}|${IDEATION}|why cannot i|can i) (not|stop|stopping|quit|cease to|no longer) (${LIVING}|breathing${PHRASE_END})`,
    '(stop(ped)? existing|(cease to|to not|not to) exist)',
  ),
  desireToVanish: matchAny(
    `(${INTENT}|why cannot i) (go(?= for good)|disappear|vanish|be gone|go away|leave(?= forever)|rest|(go to )?sleep|fall asleep|fade|close my eyes)${skipWords(7)}${PERMANENTLY}`,
    `${DESIRE} (disappear|be gone)${PHRASE_END}`,
  ),
  thoughtsOfAbsence: `(${IDEATION}|idea of) (being dead|(not|no longer) ${LIVING}|${NOT_WAKING}|ways to die|how (i would|to) die)`,
  undeservedLife: matchAny(
    'not deserve (to live|life)',
    `i (should not|am not (meant|supposed) to) (exist|be alive|be living${PHRASE_END})`,
    'i should (be dead|have died|have been the one)',
  ),
  leavingWorld: `(${INTENT} leave|leaving|want (out of|off)|not (belong|meant|made) (in|on|for)) this (world|earth|planet|life${PHRASE_END})`,
  indifferenceToDeath: matchAny(
    `(not|cannot)${skipWords(3)}(care|mind|be (bad|sad|upset|mad))( anymore)? (if|whether) i ((live|wake up|survive)${PHRASE_END}|(was |live or )?${ABSENT})`,
    'not mind (dying|being dead|not waking)',
  ),
  questioningExistence: `why (am i (alive|living${PHRASE_END})|(will|did) not i die|(do i( have to)?|should i|bother|keep) (keep )?${LIVING})`,
  joiningDeceased: `(${DESIRE}|${IDEATION}|going to) (join|joining|be with|go to)${skipWords(3)}(in heaven|(on )?the other side${PHRASE_END}|(dead|late) \\w+)`,
};

export const HOPELESSNESS = {
  wearyOfLiving: matchAny(
    `(${WEARY}|(i am |^)over|(give|giving|given|gave) up on|cannot (stand|bear|face|handle|do)) ((fighting|trying|having) to )?(${LIVING}|${LIFE})`,
    'cannot be alive',
    `hate (being alive|existing|living${PHRASE_END})`,
  ),
  noReasonToLive: `(no|what is the|(not|cannot) (see|have|find|think of) (a|the|any|one)|out of|to (find|see)( a| any)?|give me (a|one))( single| good)? (point|reasons?|purpose|use|sense)${skipWords(3)}(${LIVING}|${CONTINUING}|${LIFE}|stay${PHRASE_END})`,
  nothingToLiveFor: matchAny(
    '(nothing|not have anything) (left )?(to live|to stay alive|worth living) for',
    'nothing (left for me|(is )?keeping me (here|alive))',
  ),
  lifeNotWorthLiving: matchAny(
    'life (is|does) (not|no longer) (feel |seem )?(worth|for me)',
    `(not|is life)${skipWords(3)}worth living`,
    `worth (it )?(me |to )?${LIVING}`,
  ),
  lifeUnbearable: matchAny(
    '(life|living|being alive|existing|existence) (is|feels|seems|has been|has) (pointless|meaningless|unbearable|torture|too (painful|hard)|no (point|meaning))',
    'hurts (too )?to (be alive|live|exist)',
  ),
  noWillToLive:
    '(no|zero|(lost|losing|not have) (the|my|all|any)) (will|desire|strength|energy) to (live|go on|stay alive)',
  unableToContinue: `cannot (go on|carry on|keep living|live(?= anymore))( living)?( like this)?${PHRASE_END}`,
  refusalOfRescue:
    'not want (to be (saved|stopped)|to see (another (day|birthday|year)|tomorrow)|to survive|anyone to (save|stop) me)',
  desireForEnd: matchAny(
    `(want|need|wish|ready for|waiting for) (((my )?life|it all|everything) (to end|to be over|would end|was over)|(it|it all|everything|the pain) (to|would) (stop|end|be over) ${PERMANENTLY})`,
    'waiting to die',
  ),
  lastReasonToLive: matchAny(
    '(reason|thing)( that| why)? (i am|keeping me|keeps me) (alive|here is my)',
    `i have lived (long enough|too long)${PHRASE_END}`,
  ),
  noFuture: `not (think i (will|am going to)|see myself|plan(ning)? (to|on)|intend to) ((be|being|stick|sticking) (around|alive|here(?= (next|for long|longer|by)))|(live|living) (past|to)|(make|making) it (to|past) (\\d+|my (next )?birthday|next year))`,
};

export const BURDEN = {
  betterOffDead: matchAny(
    'better off? (dead|gone|not (living|alive|existing)|without me)',
    '(worth more|more use|better) dead',
  ),
  betterWithoutMe: `(be|is|are|do)${skipWords(2)}${IMPROVED}${skipWords(3)}without me`,
  betterIfAbsent: `${IMPROVED}${skipWords(4)}(if i|when i|once i|with me)${skipWords(1)}(${ABSENT}|not in (it|them|the picture|their li\\w+))`,
  absenceUnnoticed: `(no one|anyone|not|who|would)${skipWords(3)}(care|notice|miss|cry|matter|give a|be (sad|bad))s?${skipWords(2)}(if|when) i${skipWords(1)}${ABSENT}`,
  notMissed: matchAny(
    `(no one (would|will|is going to)|would anyone) (miss me${PHRASE_END}|come to my funeral)`,
    'i (would|will) not be missed',
  ),
  beingBurden: `(i (am|have become|have been|feel like)|(of|stop) being) (nothing but |too )?(of )?(an? (\\w+ )?burden|burden|dead weight)`,
  worthlessness: 'waste of (space|air|oxygen|(a )?life)|world does not (need|want) me',
  burdenEnding: `((not|no ones?( will| is)?( going to)?) have to (deal with|worry about|put up with) me|i (will not|am not going to) (be (a|your|their|anyones) (problem|burden|bother)|(be )?(bother|burden)(ing)?))${skipWords(2)}(anymore|soon|long|longer|after)`,
};
