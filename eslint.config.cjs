const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

// A layer may import only the layers after it.
const LAYERS = [
  ['navigation'],
  ['components'],
  ['hooks', 'contexts'],
  ['database', 'services'],
  ['domain'],
  ['utils'],
];
const APP_DIRECTORIES = LAYERS.flat();
const APP_FILES = [
  'App.js',
  'index.js',
  ...APP_DIRECTORIES.map((directory) => `${directory}/**/*.js`),
];

const importZones = [
  ...LAYERS.slice(1).map((target, index) => ({ target, from: LAYERS.slice(0, index + 1).flat() })),
  {
    target: [...APP_DIRECTORIES, 'App.js', 'index.js', 'backend/src'],
    from: ['dev', 'tests', 'scripts'],
  },
  { target: APP_DIRECTORIES, from: 'backend' },
  {
    target: 'backend/src',
    from: APP_DIRECTORIES.filter((directory) => !['domain', 'utils'].includes(directory)),
  },
];

const PROPERTIES_MISSING_ON_PHONES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'StyleSheet', property: 'absoluteFillObject' },
  ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter', 'DisplayNames'].map(
    (property) => ({ object: 'Intl', property }),
  ),
];

const SYNTAX_MISSING_ON_PHONES = [
  { selector: 'Literal[regex.flags=/v/]', message: 'Hermes does not support the v flag.' },
  {
    selector:
      'MemberExpression[property.name=/^(map|filter|find|some|every|reduce|forEach|flatMap|take|drop|toArray)$/][object.callee.property.name=/^(keys|values|entries|matchAll)$/][object.callee.object.name!="Object"]',
    message: 'Hermes does not support iterator helpers.',
  },
];

const COLOR_LITERAL = {
  selector: 'Literal[value=/^(#[0-9a-f]{3,8}|rgba?\\(.*)$/i]',
  message: 'Use a color token from theme.js.',
};

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'screenshots', 'test-results']),
  expoConfig,
  {
    languageOptions: { ecmaVersion: 'latest', parserOptions: { ecmaVersion: 'latest' } },
    // Parsing dependencies for their exports is slow, and the bundler reports the same faults.
    settings: { 'import/ignore': ['node_modules', '\\.(json|cjs|m4a)$'] },
    rules: {
      curly: 'error',
      eqeqeq: ['error', 'always'],
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: importZones }],
      'max-lines': ['error', 300],
      'no-nested-ternary': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
    },
  },
  {
    files: APP_FILES,
    rules: {
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        '__DEV__',
        'crypto',
        'document',
        'localStorage',
        'location',
        'navigator',
        'window',
      ],
      'no-restricted-imports': [
        'error',
        {
          name: 'react-native',
          importNames: ['Alert', 'Modal'],
          message: 'It would cover the SOS button.',
        },
        { name: 'kysely', message: 'Import database/kysely.cjs.' },
        { name: 'date-fns', message: 'Import each function by its subpath.' },
        { name: '@expo/vector-icons', message: 'Use Icon, which bundles one font.' },
      ],
      'no-restricted-properties': ['error', ...PROPERTIES_MISSING_ON_PHONES],
      'no-restricted-syntax': ['error', ...SYNTAX_MISSING_ON_PHONES],
    },
  },
  {
    files: ['components/**/*.js', 'navigation/**/*.js'],
    ignores: ['components/illustrations/**', 'components/ui/theme.js'],
    rules: { 'no-restricted-syntax': ['error', ...SYNTAX_MISSING_ON_PHONES, COLOR_LITERAL] },
  },
  {
    files: ['**/*.cjs', 'backend/**', 'dev/**', 'scripts/**', 'tests/**'],
    languageOptions: { globals: globals.node },
  },
  { files: ['tests/screens/**', 'tests/support/**'], languageOptions: { globals: globals.jest } },
  { files: ['tests/e2e/**'], rules: { 'no-empty-pattern': 'off' } },
]);
