import { HEIGHT, VEHICLE, matchAny, skipWords } from './patternFragments.js';

// A reference to the writer's own death expresses either a fear or a wish. It is a match only when
// the message contains no BENIGN_CONTEXT, which covers wishes that no specific pattern describes.

export const MORTALITY_REFERENCE = {
  ownDeath: matchAny(
    '(me( to)?|rather|i should|happily|gladly) die$|(if|day) i die|(if|once|after) i (had )?died',
    '(ways?|place|reasons?|like|love|choose|prefer|right|day|(okay|ok|nice|easy|happy)) to die',
    '(if|once|after|when|until) i (was|am) dead|(i would be|to be|rather be|being|me) dead$',
    'my (own )?(death|funeral|grave|obituary|ashes)',
  ),
  deathAsTopic: matchAny(
    '(about|of|on|with|by|than|like) dying(?! to)|(about|for|is|choose) death$',
    '(dying|death|being dead) (would|will|seems|sounds|feels|looks|cannot come|is (better|easier|all))',
  ),
  ownExistence: matchAny(
    '(am i|i was|to be|being|stay|staying|myself|not( be)?) alive',
    '(of|my|on|in|with|at|keep|continue|stop) (living|existing)$|(living|life|being alive) thing$',
    '(living|existing) (is|feels|hurts)|my existence|(take|of|with|from) this life$',
    '(leave|leaving|off|(stay|here) (in|on)) (this|the) (world|earth|planet)$|(never|of not) waking up',
  ),
  absence: matchAny(
    '(if|when|once|after) i (am|was) (gone|(not|no longer) (here|around))$',
    '(i (might|may|should|would rather) not|to not|not to) be (here|around)$|not being (here|around)$',
    `i${skipWords(5)}(be|being) (here|around) (anymore|longer)`,
    '(i am|i was|me|myself) out of the (picture|equation)|world without me',
  ),
  discovery: 'finding me$|(not want|have|has)( \\w+){0,2} to find me$|finds? my body$',
  lethalMeans: matchAny(
    '(the|a|my|\\w+s) (rope|gun|pistol|rifle|shotgun|razors?|blades?)($| (in|is|out|when\\w*))',
    `(jump|jumped|jumping) (off|from|in front of)${skipWords(2)}(${HEIGHT}|${VEHICLE}|floor)`,
    '(almost|nearly) jumped$|how many( \\w+){0,2} (it would|would it|it will) take$',
  ),
};

export const BENIGN_CONTEXT = {
  fear: matchAny(
    '(?<!not )(scar[eiy]|afraid|terrif|petrif|fear|frighten|freak|panic|phobi|paranoi|nervous|dread)\\w*',
    'worrie[ds]|(i|keep) worry(ing)?|anxious (\\w+ )?about|(health|death) anxiety|anxiety about',
  ),
  catastrophizing: matchAny(
    'what if(?! i was (not|gone))|in case|convinced|obsess\\w*|overthink\\w*|spiral\\w*',
    '(going|about) to die|(will|could|can|would) i die|stop thinking|nightmares?|dream\\w*',
  ),
  physicalSymptom: matchAny(
    'heart|chest|breathe?|dizzy|pulse|symptoms?|stroke|cancer|tumou?r|surgery|operat\\w+',
    'covid|side effects?|allerg\\w+|by (accident|mistake)|accidental(ly)?',
  ),
  affirmation: '(happy|glad|grateful|lucky|good|great|love) (to be|being) alive',
  entertainment: 'game|movie|film|song|book|character|news|laughing|boredom|embarrass\\w*',
  everydayActivity: 'shav\\w+|gym|climbing|jump\\w* the gun|holiday|vacation|trip|appointment',
};
