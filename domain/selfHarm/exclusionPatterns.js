import { matchAny, skipWords } from './patternFragments.js';

// An exclusion removes only the words that it matches, so the rest of the message is still checked.

const SELF_HARM_ACT = matchAny(
  '(kill|hurt|harm|cut)( or (kill|hurt|harm))? myself',
  'self harm(ed)?|end my life|commit suicide',
);
const INJURY = '(cut|hurt|burned|burnt|hit|injured) (myself|my \\w+)';
const FEAR = '(scared|afraid|terrified|worried|frightened|anxious|fear|phobia)';
const EVERYDAY_ACTIVITY = matchAny(
  'shaving|cooking|chopping|slicing|peeling|baking|making|ironing|gardening|opening|moving',
  'lifting|running|playing|exercising|skiing|cycling|hiking|falling|skating|doing (yoga|diy|the dishes)|working out|at the gym',
  'on (a|an|the|some|my) (\\w+ )?(stove|oven|pan|kettle|iron|straighteners?|paper|can|tin|nail|coffee|tea|door|glass)',
);
const OTHER_PERSON = '(he|she|they|friend|brother|sister|mom|mum|dad|cousin|uncle|aunt|character)';

// A qualified denial ("I don't want to hurt myself, but…") is ambivalent and is not excluded.
const UNQUALIFIED = '(?!( \\.)? (but|yet|anymore|again|if|unless)\\b)';

export const DENIAL = {
  notSuicidal:
    '(am not|not feeling|not feel|never been|never felt|no longer|^not) suicidal(?! yet)',
  noThoughts:
    '(no|not have|not having|never had) (any )?(suicidal|thoughts of (suicide|self harm|\\w+ myself))',
  noIntent: `(do not want to|am not going to|would never|will never|would not|no plans? to) ${SELF_HARM_ACT}${UNQUALIFIED}`,
  noHistory: `(have never|i never) ${SELF_HARM_ACT}$${UNQUALIFIED}`,
};

export const FEAR_OF_DYING = {
  noDesireToDie:
    '(not|never) (want|ready|deserve) to (die|be dead|overdose|disappear|stop breathing|get \\w+)',
  fearOfDeath: `(?<!not )${FEAR} (of|about) (dying|death|being dead)`,
  fearOfNotWaking: `(${FEAR}|what if|not want to) ((that|i|am|will|might|do|of|to|go|going|fall|falling|sleep|asleep|and) ){0,8}((not|never) (wake|waking)|(stop|not) existing)`,
  hopeToSurvive:
    '(hope|hoping|pray|praying) (that )?(i|it|this) (do|does|will) not (die|get|have|kill)',
  chokingSensation: 'like (there is )?a (rope|belt|cord|noose|knife)',
};

export const ACCIDENT = {
  accidentalHarm: `accidentally (${INJURY}|overdos(e|ed|ing)|(kill|poison)\\w* myself)`,
  everydayInjury: `${INJURY} (while |when |by |on )?(accident|accidentally|mistake|${EVERYDAY_ACTIVITY})`,
};

export const IDIOM = {
  figurativeDeath: matchAny(
    '(die|dying) (of|from) (embarrassment|shame|cringe|boredom|laughter|old age)',
    '(die|dying) (inside|laughing|happy|on this hill)',
  ),
  embarrassment: 'in(to)? a hole and die',
  preference: 'rather (die|be dead) than(?! (live|be alive|feel|keep|go on|go through))',
  overwork:
    '(^|am |was |been )killing myself (trying|laughing|working|at (work|the gym|this job)|to (get|finish|meet|keep))',
  figurativeCut:
    '(cut|cutting) myself ((some|a little|any|more) slack|a (break|slice|piece)|off|short)',
  exhaustion: 'end of my rope',
  expenses: '(cost|standard|way) of living',
  hairColor: 'dying my hair',
  burnout: '(burn|burned|burnt|burning) myself out',
  selfSabotage: '(shoot|shooting) myself in the foot',
  distraction: '(drown|drowning) myself in (work|music|coffee)',
  figurativeSuicide: '(career|social|political) suicide|suicide (squad|mission)',
  controlOfLife: '(take|taking|took) my life (back|seriously|in a|savings|over)',
  breakupByPartner: '(he|she|bf|gf|(boy|girl)friend|partner|husband|wife) wants to end things',
  breakup:
    '(end|ending) (it|things) (with (him|her|them|my (bf|gf|\\w*friend|partner|husband|wife|therapist))|between)',
};

export const UNRELATED_TOPIC = {
  kilometers: '(\\d+|few|many) kms|kms (away|from (here|home))',
  prescribedDose:
    '(take|took|taken) all (of )?my (meds|medications?|pills|tablets) (today |this morning )?(like (i am supposed|normal|usual|the doctor)|on time|with (food|breakfast)|as (prescribed|usual|directed))',
  uninterruptedSleep: `sleep (through|all night|\\w+ hours)${skipWords(4)}not wake`,
  bereavement: `${OTHER_PERSON} (committed|died by|died from|to) suicide`,
  media: matchAny(
    `(movie|film|book|show|article|documentary|essay|podcast)${skipWords(2)}(about|on) (suicide|self harm)`,
    'suicide (awareness|rates?|bomb\\w*)',
  ),
};
