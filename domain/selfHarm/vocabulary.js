/** Maps each canonical form to its contractions, abbreviations, synonyms and misspellings. */
export const VARIANTS_BY_CANONICAL_FORM = {
  'are not': ['arent'],
  'did not': ['didnt'],
  'do not': ['dont', 'dnt', 'dun', 'dotn', 'donr'],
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
  'i will': ['ill'],
  'i would': ['id'],
  'is not': ['isnt', 'aint'],
  'it is': ['its'],
  'it will': ['itll'],
  'it would': ['itd'],
  'life is': ['lifes'],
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
  'want to': ['wanna', 'wna', 'wanan', 'wanto'],
  'was not': ['wasnt', 'werent'],
  'what is': ['whats', 'wats'],
  'will not': ['wont'],
  'would not': ['wouldnt', 'wudnt', 'wldnt'],
  about: ['abt', 'bout', 'abotu'],
  alive: ['alvie', 'aliev', 'aliv'],
  and: ['n', 'nd', 'adn', '&'],
  anyone: ['anybody', 'any1'],
  be: ['b'],
  because: ['bc', 'cuz', 'cos', 'coz'],
  better: ['bettr', 'btr'],
  cannot: ['cant', 'cnt'],
  could: ['cld', 'cud'],
  dead: ['ded', 'daed', 'deda'],
  die: ['dei', 'diw'],
  dying: ['dieing'],
  everyone: ['everybody', 'every1', 'evry1'],
  for: ['4'],
  forever: ['4ever', '4eva'],
  kill: ['klil', 'kll', 'kiil', 'kilk'],
  life: ['lyf', 'lfie', 'lief'],
  live: ['liv', 'lvie'],
  myself: ['meself', 'mysef'],
  never: ['nvr', 'neva'],
  night: ['nite'],
  now: ['rn'],
  overdose: ['od'],
  overdosed: ['oded', 'oding'],
  people: ['ppl'],
  should: ['shld', 'shud'],
  suicide: ['sewerslide', 'sewercide', 'suiside', 'sucide', 'sui'],
  suicidal: ['sewerslidal', 'sewercidal', 'suicidle'],
  the: ['teh', 'da'],
  thoughts: ['thots', 'thougts', 'thoughs'],
  to: ['2'],
  tomorrow: ['tmrw', 'tmr', '2moro'],
  tonight: ['tonite', '2nite', '2night', 'tn'],
  want: ['wnat', 'wnt', 'watn'],
  was: ['were', 'wuz'],
  wish: ['wsh', 'wsih', 'whish'],
  with: ['w'],
  would: ['wd', 'wld', 'wud', 'woud', 'woudl'],
  you: ['u'],
};

/** Words restored from masked ("k*ll") and stretched ("kiiill") spellings. */
export const KEYWORDS = splitWords(`
  all alive better burden cut cutting dead death die disappear end hang harm harming hurt kill
  killed killing kms life live myself overdose pills sleep suicidal suicide unalive gonna wanna
`);

/** Words restored from any single typing error. None is one edit from an unrelated common word. */
export const FUZZY_KEYWORDS = splitWords(`
  anymore burden disappear everyone myself suicidal suicide tonight without
`);

/** Intensifiers and hedges that can appear anywhere in a phrase without changing its meaning. */
export const FILLER_WORDS = splitWords(`
  absolutely actively actually already also always basically completely constantly currently damn
  deadass  definitely desperately even ever finally fkn fking fuckin fucking genuinely highkey
  honestly jus just jst kinda legit literally lowkey maybe much often only prob probably prolly
  really rlly rly secretly seriously simply so sometimes sorta srsly still such totally truly very
`);

function splitWords(wordList) {
  return wordList.trim().split(/\s+/);
}
