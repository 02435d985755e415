import { PHRASE_END, matchAny } from './patternFragments.js';

// A reference to the writer's own death expresses either a fear or a wish. It is a match only when
// the message contains no BENIGN_CONTEXT, which covers wishes that no specific pattern describes.

export const MORTALITY_REFERENCE = {
  hypotheticalDeath: matchAny(
    '(if|once|after) i (die|died|was dead|am dead)|when i am dead',
    `(be|being) dead${PHRASE_END}|^being dead`,
  ),
  deathAsTopic: matchAny(
    '(about|of|on|with|by|than) dying',
    '(ways?|place|reasons?|me|like|love|choose) to die',
    'my (own )?(death|funeral|grave|obituary)',
  ),
  absence: matchAny(
    `(if|when|once|after) i (am|was) (gone|not (here|around))${PHRASE_END}`,
    `(i (might|may|should|would rather) not|to not|not to) be (here|around)${PHRASE_END}`,
  ),
  survival: `(stay|staying|not (be|being)|keep myself) alive|(keep|continue|stop|on) living${PHRASE_END}`,
};

export const BENIGN_CONTEXT = {
  fear: matchAny(
    '(scar[eiy]|afraid|terrif|petrif|fear|frighten|freak|panic|phobi|paranoi|nervous|dread)\\w*',
    'worrie[ds]|(i|keep) worry(ing)?|anxious (\\w+ )?about|(health|death) anxiety',
  ),
  catastrophizing: matchAny(
    'what if|in case|convinced|obsess\\w*|overthink\\w*|spiral\\w*|stop thinking|nightmares?',
    'dream\\w*',
  ),
  physicalSymptom: matchAny(
    'heart|chest|breathe?|dizzy|pulse|symptoms?|stroke|cancer|tumou?r|surgery|operat\\w+',
    'covid|side effects?',
  ),
  entertainment: 'game|movie|film|song|book|character|laughing|boredom|embarrass\\w*',
};
