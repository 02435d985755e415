/** Maps each canonical form to its contractions, abbreviations, synonyms and misspellings. */
export const VARIANTS_BY_CANONICAL_FORM = {
  'are not': ['arent'],
  'did not': ['didnt'],
  'do not': ['dont', 'dnt', 'dun', 'donr'],
  'does not': ['doesnt'],
  'going to': ['gonna', 'gunna', 'gna', 'finna', 'boutta'],
  'had not': ['hadnt'],
  'have not': ['havent'],
  'have to': ['gotta'],
  'i am': ['im', 'iam'],
  'i am going to': ['imma', 'ima'],
  'i do not know': ['idk'],
  'i do not care': ['idc'],
  'i do not think': ['idt'],
  'i do not want to': ['idw', 'idwt'],
  'i have': ['ive'],
  'i want to die': ['iwanttodie', 'iwannadie'],
  'i will': ['ill'],
  'i would': ['id'],
  'is not': ['isnt', 'aint'],
  'it is': ['its'],
  'it will': ['itll'],
  'it would': ['itd'],
  'kill myself': ['killmyself'],
  'life is': ['lifes'],
  'no ones': ['nobodys', 'noones'],
  'no one': ['nobody', 'noone', 'no1'],
  'self harm': ['selfharm', 'selfharming', 'selfharmed'],
  'should have': ['shouldve', 'shoulda'],
  'should not': ['shouldnt'],
  'that is': ['thats'],
  'that would': ['thatd'],
  'there is': ['theres'],
  'they will': ['theyll'],
  'they would': ['theyd'],
  'tonight is': ['tonights'],
  'trying to': ['tryna'],
  'want to die': ['wannadie', 'wanttodie'],
  'want to': ['wanna', 'wna', 'wanan', 'wanto'],
  'was not': ['wasnt', 'werent'],
  'what is': ['whats', 'wats'],
  'will not': ['wont'],
  'would not': ['wouldnt', 'wudnt', 'wldnt'],
  'would have': ['wouldve', 'woulda'],
  'you will': ['youll'],
  about: ['abt', 'bout'],
  alive: ['aliv'],
  and: ['n', 'nd', 'adn', '&'],
  anyone: ['anybody', 'any1'],
  be: ['b'],
  because: ['bc', 'cuz', 'cos', 'coz'],
  better: ['bettr', 'btr'],
  cannot: ['cant', 'cnt'],
  could: ['cld', 'cud', 'coud'],
  dead: ['ded'],
  die: ['diw'],
  dying: ['dieing'],
  everyone: ['everybody', 'every1', 'evry1'],
  disappointed: ['dissapointed', 'disapointed', 'dissappointed'],
  exist: ['exsist', 'excist', 'exisit'],
  for: ['4'],
  forever: ['4ever', '4eva'],
  kill: ['kll', 'kiil', 'kilk'],
  life: ['lyf'],
  live: ['liv'],
  myself: ['meself', 'mysef'],
  never: ['nvr', 'neva'],
  night: ['nite'],
  now: ['rn'],
  overdose: ['od'],
  overdosed: ['oded', 'oding'],
  people: ['ppl'],
  should: ['shld', 'shud', 'shoud'],
  suicide: ['sewerslide', 'sewercide', 'suiside', 'sucide', 'sui'],
  suicidal: ['sewerslidal', 'sewercidal', 'suicidle'],
  the: ['teh', 'da'],
  thoughts: ['thots', 'thougts', 'thoughs'],
  to: ['2'],
  tomorrow: ['tmrw', 'tmr', '2moro'],
  tonight: ['tonite', '2nite', '2night', 'tn'],
  want: ['wnt', 'wan'],
  was: ['were', 'wuz'],
  wish: ['wsh', 'whish'],
  with: ['w'],
  would: ['wd', 'wld', 'wud', 'woud'],
  you: ['u'],
};

/** Words restored from masked ("k*ll"), stretched ("kiiill") and transposed ("klil") spellings. */
export const KEYWORDS = splitWords(`
  about all alive better born burden cut cutting dead death die disappear dont dying end ending exist
  gone gonna goodbye hang harm harming here hurt hurting kill killed killing kms life live living myself
  never overdose pills point reason sleep suicidal suicide unalive wake wanna want wish would
`);

/** Words restored from any single typing error. None is one edit from an unrelated common word. */
export const FUZZY_KEYWORDS = splitWords(`
  anymore burden cutting disappear everyone everything forever funeral killing myself
  nobody overdosed permanently pointless purpose suicidal suicide swallowed tomorrow tonight without
`);

/** Intensifiers and hedges that can appear anywhere in a phrase without changing its meaning. */
export const FILLER_WORDS = splitWords(`
  absolutely actively actually already also always basically completely constantly currently damn
  deadass definitely desperately even ever finally fkn fking fuckin fucking genuinely highkey
  honestly jus just jst kinda legit literally lowkey maybe much often only prob probably prolly
  really rlly rly secretly seriously simply so sometimes sorta srsly still such totally truly very
`);

function splitWords(wordList) {
  return wordList.trim().split(/\s+/);
}
