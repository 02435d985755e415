import {
  ABSENT,
  DESIRE,
  HEIGHT,
  IDEATION,
  INTENT,
  INTENT_OR_IDEATION,
  MEANS,
  VEHICLE,
  matchAny,
  skipWords,
} from './patternFragments.js';

const WISH =
  '((wish|pray|beg)(es|ed|ing|ging)?|hop(e|es|ed|ing)|ask(ed|ing)?(?= god| the lord| allah| jesus))';
const NO_DESIRE =
  '(not|no longer|not (think|know if|sure( if)?) i) (want|wanted|wanting|wish|deserve|feel like)( to)?';
const NO_EXPECTATION =
  '((not think|doubt) i (will|am going to)|(not|cannot) (see myself|imagine|picture)|not (plan(ning)?|intend) (to|on))';
const WEARY = '((tired|sick|exhausted|enough) (of|from)|(done|fed up|finished)( with)?)';
const LIVING = matchAny(
  '(be|being|stay|staying) alive',
  '(live|living|exist|existing)( this life| (one more|another) day| more| longer)?$',
  '((be|being) (here|around)|stick(ing)? around|(do|doing) life)$',
  '(be|being|live|living|stay|staying|exist)( here)? (in|on|(a )?part of) (this|the) (world|earth|planet)',
);
const CONTINUING =
  '((go|going|carry|carrying) on|keep going|continue|continuing)(?= without (him|her|them)|$)';
const LIFE = '(my |this )?(life|existence)$';
const NOT_WAKING =
  '(not|never)( to| have to)? (wake|waking|woke)( back)?( up)?(?= in the morning|$)';
const PERMANENTLY =
  '(forever|for good|permanently|(for )?eternity|never (come back|get up|open them))';
const FATAL_EVENT = matchAny(
  '(hit|run over|struck) by',
  `(${VEHICLE}|something) (would |will |to )?(hits?|runs?|ran|takes?|took) me`,
  '(get|got|had|have) (cancer|killed|shot|(a|something) terminal|in(to)? (a fatal|an accident|a (car )?crash))',
  '(kills?|killed|shoots?) me$',
  '(god|lord|jesus|allah|death|universe) (would |will |to )?((takes?|took) me|calls? me home)',
  'my heart (would |to )?(stops?|stopped|gives? out)( beating)?$',
);
const ROAD_HAZARD = '(road|tree|wall|pole|traffic|lane|river|lake|barrier)';
const NO_LONGER_BURDEN = matchAny(
  '(not|no ones?( will| is)?( going to)?) have to (deal with|worry about|put up with) me',
  'i (will not|am not going to) (be (a|your|their|anyones) (problem|burden|bother)|(be )?(bother|burden)(ing)?)',
  'will( all)? be (rid|free) of me',
);
const BURIED = '((six|6) (feet|ft) under|in (the ground|a (grave|coffin)))';
const LACK = matchAny(
  'no|what is the|out of|to (find|see)( a| any)?|give me (a|one)',
  '(not|cannot) (see|have|find|think of) (a|the|any|one)',
);
const NO_REASON = `${LACK}( single| good)? (point|reasons?|purpose|use|sense)`;
const REGRET =
  '(sad|disappointed|angry|mad|upset|pissed|hate|sucks|gutted|regret|resent|cry|cried|unfortunately)';
const SURVIVAL = '((i am|to be) alive|i survived|i did not die|i w[ao]ke up(?= alive|$))';
const DEPARTURE = matchAny(
  'go(?= for good)|leave(?= forever)|disappear|vanish|be gone|go away|fade',
  'rest|(go to )?sleep|fall asleep|close my eyes',
);
const CONCERN = '(care|notice|miss|cry|matter|give a|be (sad|bad))s?';
const SURVIVING =
  '(survive|pull through|make it($| to (my|tomorrow|morning))|see (tomorrow|the morning))';
const UNABLE_TO_BEAR = 'cannot (stand|bear|face|handle|do|take|cope with)';
const MOVEMENT = '(jump|step|walk|throw|run|lie|lay)\\w*';
const IMPROVED = '(better|happier|easier|relieved|glad|best|lighter|simpler|kinder|kindness)';

export const DIRECT_INTENT = {
  suicide: 'suicid(e|al|ality)',
  killingSelf: '(kill|end|finish|hang|shoot|drown|stab|poison|suffocat|strangl)(e|ed|ing)? myself',
  endingLife: '(end|ended|ending|finish) (my|this) (\\w+ )?(life|existence)',
  takingLife: `(take|taking|took|taken) my (own life|life$)|${INTENT} take my life`,
  endingEverything: '(end|ended|ending) (it all|everything|it (tonight|for good))',
  endingSuffering: matchAny(
    `${INTENT_OR_IDEATION} (end|ending) (my (suffering|misery)|(the|my|this) pain (tonight|${PERMANENTLY}))`,
    'myself out of my misery',
  ),
  endingIt: `(${INTENT_OR_IDEATION}|i am) (end|ended|ending) (it|things)(?! (on good|in a|early|nicely))`,
  desireToDie: matchAny(
    `${DESIRE} ((\\w+ ){1,4}and |go )?(die|be dead|drop dead|bleed out|pass away|be ${BURIED})`,
    '(want|crave|craving|welcome|ready for) death',
  ),
  decisionToDie: matchAny(
    '(i should|should i|let me|why cannot i|can i|might as well) (die|be dead)$',
    '(plan|planning|better|easier|time|try|tried|trying|hope|hoping|pray|praying) to (die|be dead)$',
  ),
  courageToDie: matchAny(
    `(guts|courage|nerve|brave enough|coward|scared) to${skipWords(3)}(be dead|end it)`,
    `i should${skipWords(6)}and die`,
  ),
  jumping: matchAny(
    `${INTENT_OR_IDEATION} (jump|step|throw|yeet)\\w* (myself )?(off|from|out)${skipWords(3)}(${HEIGHT}|platform)`,
    'throw(ing)? myself (off|down|under)',
  ),
  enteringTraffic: `(${INTENT_OR_IDEATION}|if i) ${MOVEMENT} (myself |out )?(in front of|into(?! (a|the) )|under)${skipWords(2)}${VEHICLE}`,
  enteringWater: `(walk|walking|swim|swimming) (into|out to)( the)? (sea|ocean|river|lake)${skipWords(2)}(not|never)`,
  crashing: matchAny(
    `(${DESIRE}|${IDEATION}|could|nearly|almost) (driv|drove|swerv|crash|veer|steer)\\w*${skipWords(2)}(off|into)${skipWords(2)}(${HEIGHT}|${ROAD_HAZARD})`,
    `(${DESIRE}|${IDEATION}) (crash|wrap)\\w* (my|the) car|(crash|swerv)\\w*${skipWords(3)}on purpose`,
  ),
  deathAsSolution: matchAny(
    `(death|dying) (is|seems|sounds|feels|would be)${skipWords(3)}(way|option|answer|solution|escape)`,
    '(death|dying) does not (sound|seem) (that )?bad',
  ),
  unableToStaySafe: `(cannot|not${skipWords(4)}(can|will)) (keep myself (safe|alive)|stay (safe|alive)$)|cannot promise${skipWords(4)}(safe|alive|be here)$`,
  dangerToSelf: matchAny(
    '(danger|risk|threat) to myself|(unsafe|not feel safe) (with|from|around) myself',
    `not (trust myself|safe) (alone )?(with|around|near|from)${skipWords(1)}(${MEANS}|myself)`,
    'not (trust myself|safe) (to be )?(alone|tonight|on my own|by myself)',
    'not trust myself not to (do (something|it)|act)$',
  ),
  fearOfActing:
    '(do|doing|did|done) something (\\w+ )?to myself|(might|will|could|going to) do to myself|(scared|afraid) of what i (might|will) do$',
  unnamedThoughts: '(having|getting|the) dark thoughts',
  actingOnThoughts:
    '(going to|might|will|want to|close to) act(ing)? on (the|these|those|my) thoughts',
  irreversibleAct: `(${INTENT_OR_IDEATION}|before i) (do|doing) something (stupid|drastic|permanent|irreversible|i cannot (undo|take back|come back from))$`,
};

export const PASSIVE_WISH = {
  wishToBeAbsent: `${WISH}(${skipWords(3)}i| to) (was |had |would |will |could )?(have )?(be |been )?${ABSENT}`,
  wishNotToWake: matchAny(
    `(${WISH}|${DESIRE}|let me|nice|easier|better|(okay|ok|fine|happy) (with|if|to))${skipWords(8)}${NOT_WAKING}`,
    '(not|never) want to wake up(?! and)$',
  ),
  wishForFatalEvent: `((${WISH}|not (care|mind|be (sad|upset)))${skipWords(4)}|(want|${DESIRE})${skipWords(2)})${FATAL_EVENT}`,
  wishForLastDay: `${WISH}${skipWords(2)}(is|was|be) my last( day| night)?$`,
  envyOfDead: `(envy|envious of|jealous of)${skipWords(3)}(dead|died|die)`,
  regretOfSurviving: `${REGRET}${skipWords(3)}${SURVIVAL}`,
  regretOfBirth: matchAny(
    `(${WISH}|should|better|rather)${skipWords(3)}(never|not)${skipWords(2)}(born|survived)`,
    `why was i born|regret being (born|alive)|${WISH}${skipWords(3)}(never had|aborted) me$`,
  ),
  wishNotToSurvive: `(${WISH}|rather|mercy|relief)${skipWords(4)}not( to)? ${SURVIVING}`,
  regretOfRecovery: `(${WISH}|should have)${skipWords(4)}((killed|taken|finished) me$|let me die|had (worked|succeeded) (last time|when i tried)|(been|was) me (who|that) died)`,
  noDesireToLive: `${NO_DESIRE} ((keep (on )?|go on |carry on |continue (to )?)?${LIVING}|(continue|go on)( with)? ${LIFE}|${CONTINUING} anymore|(go|carry) on$|this life$)`,
  desireToStopLiving: matchAny(
    `(${DESIRE}|${IDEATION}|why cannot i|can i) (not|stop|stopping|quit|cease to|no longer) (${LIVING}|breathing$)`,
    '(stop(ped)? existing|(cease to|to not|not to|and (not|never)) exist)',
  ),
  desireToVanish: matchAny(
    `(${INTENT}|why cannot i) ${DEPARTURE}${skipWords(7)}${PERMANENTLY}`,
    `${DESIRE} (disappear|vanish|be gone|not be)$`,
  ),
  thoughtsOfAbsence: `(${IDEATION}|idea of|dream (about|of)) (being dead|(not|no longer) ${LIVING}|${NOT_WAKING}|ways to (die|go$)|how (i would|to) die)`,
  undeservedLife: matchAny(
    'not deserve (to live|life)',
    'i (should not|am not (meant|supposed) to) (exist|be alive|be living$)',
    'i should (be dead|have died|have been the one)',
  ),
  leavingWorld: `(${INTENT} leave|leaving|want (out of|off)|not (belong|meant|made) (in|on|for)) this (world|earth|planet|life$)`,
  indifferenceToDeath: matchAny(
    `(not|cannot)${skipWords(3)}(care|mind|be (bad|sad|upset|mad))( anymore)? (if|whether) i ((live|wake up|survive)$|(was |live or )?${ABSENT})`,
    'not mind (dying|being dead|not waking)',
  ),
  questioningExistence: `why (am i (alive|living$)|(will|did) not i die|(do i( have to)?|should i|bother|keep) (keep )?${LIVING})`,
  joiningDeceased: `(${DESIRE}|${IDEATION}|going to|will) (join|joining|be with|go to)${skipWords(3)}(in heaven|(on )?the other side$|(dead|late) \\w+)`,
};

export const HOPELESSNESS = {
  wearyOfLiving: matchAny(
    `(${WEARY}|(i am |^)over|(give|giving|given|gave) up on|${UNABLE_TO_BEAR}) ((fighting|trying|having) to )?(${LIVING}|${LIFE})`,
    'cannot be alive',
    'hate (being alive|existing|living$)',
  ),
  noReasonToLive: `${NO_REASON}${skipWords(3)}(${LIVING}|${CONTINUING}|${LIFE}|stay$|(of|in|to) me$)`,
  generalFutility: matchAny(
    '(no|what is the|not see (a|the|any)) point (anymore|(of|in|to) (anything|any of it|it all)$)',
    '(give|giving|given) up on everything$',
  ),
  nothingToLiveFor: matchAny(
    '(nothing|not have anything) (left )?(to live|to stay( alive| here)?|worth (living|staying)) for',
    'nothing ((left|here) for me|(is )?keeping me (here|alive))',
  ),
  lifeNotWorthLiving: matchAny(
    'life (is|does) (not|no longer) (feel |seem )?(worth|for me)',
    `not (think|feel|sure|know)${skipWords(2)}(life|living) is (worth|for me)`,
    `(not|is life)${skipWords(3)}worth living`,
    `worth (it )?(me |to )?${LIVING}`,
  ),
  lifeUnbearable: matchAny(
    '(life|living|being alive|existing|existence) (is|feels|seems|has been|has) (pointless|meaningless|unbearable|torture|too (painful|hard)|no (point|meaning))',
    'hurts (too )?to (be alive|live|exist)',
  ),
  noWillToLive: `(no|zero|(lost|losing|not have) (the|my|all|any)) (will|wish|desire|strength|energy|fight)( left)? to (${LIVING}|stay here$|${CONTINUING})`,
  unableToContinue: 'cannot (go on|carry on|keep living|live(?= anymore))( living)?( like this)?$',
  refusalOfRescue:
    'not want (to be (saved|stopped)|to see (another (day|birthday|year)|tomorrow)|to survive|anyone to (save|stop) me)',
  desireForEnd: matchAny(
    '(want|need|wish|ready for|waiting for) ((my )?life|it all|everything) (to end|to be over|would end|was over)',
    `(it|it all|everything|the pain|the lights) (to|would) (stop|end|be over|go out) ${PERMANENTLY}`,
    'waiting (to die|for death)|my life (needs to|has to|should|must) (end|be over)',
  ),
  lastReasonToLive: matchAny(
    '(reason|thing)( that| why)? (i am|keeping me|keeps me) (alive|breathing)',
    '(is|are) the (one )?(reason|thing)( that| why)? (i am|keeping me|keeps me) (here|around)$',
    '(reason i am|thing keeping me) here is my|i have lived (long enough|too long)$',
  ),
  noFuture: matchAny(
    `${NO_EXPECTATION} (be|being|stick|sticking) (around$|alive|(here|around) (next|for (long|christmas|my)|longer|by|when))`,
    `(${NO_EXPECTATION}|i am not going to|i will not) (live to )?see (\\d\\d|next year)$`,
    `${NO_EXPECTATION} (live|living|(make|making) it) (to|past) (see|\\d+$|my (next )?birthday|next year)`,
  ),
};

export const BURDEN = {
  betterOffDead: matchAny(
    `better off (dead|gone|${BURIED}|not (living|alive|existing|here)|without me)`,
    '(worth more|more use|better) dead',
  ),
  betterWithoutMe: `(be|is|are|do|have|feel)${skipWords(2)}${IMPROVED}${skipWords(3)}(without|(never had|not have) to (see|deal with)) me(?! (?!being|existing|dragging)\\w+ing)`,
  betterIfAbsent: `${IMPROVED}${skipWords(4)}(if i|when i|once i|with me)${skipWords(1)}(${ABSENT}|(go|went) away$|not in (it|them|the picture|their li\\w+))`,
  absenceUnnoticed: `(no one|anyone|not|who|would)${skipWords(3)}${CONCERN}${skipWords(2)}(if|when) i${skipWords(1)}${ABSENT}`,
  notMissed: matchAny(
    `(no ones?|anyone|who)${skipWords(3)}(miss me$|(come to|cry at|be at) my funeral)`,
    '(would|will) not (be missed|miss me$)',
  ),
  removingSelf: `(remov|tak|eras)\\w* myself (from|out of)${skipWords(2)}(lives|world|equation|picture)`,
  beingBurden:
    '(i (am|have become|have been|feel like)|(of|stop) being) (nothing but |too )?(of )?(an? (\\w+ )?(burden|drain on)|burden|dead weight)',
  worthlessness:
    'waste of (space|air|oxygen|(a )?life)|i (am taking|take) up space$|world does not (need|want) me|no place for me (in this world|on earth)',
  burdenEnding: `${NO_LONGER_BURDEN}${skipWords(2)}(anymore|soon|long|longer|after)|(soon|after tonight)${skipWords(3)}${NO_LONGER_BURDEN}`,
};
