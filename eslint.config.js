const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

/** For each shipped directory, the other top-level directories that it may import. */
const ALLOWED_IMPORTS = {
  navigation: ['screens', 'components', 'hooks', 'domain', 'utils', 'assets'],
  screens: ['components', 'hooks', 'services', 'domain', 'utils', 'assets'],
  components: ['domain', 'utils', 'assets'],
  hooks: ['services', 'domain', 'utils', 'assets'],
  services: ['database', 'domain', 'utils'],
  database: ['domain'],
  adapters: ['domain', 'utils', 'assets'],
  utils: ['domain', 'locales', 'assets'],
  assets: [],
  domain: [],
};

const SHIPPED_DIRECTORIES = Object.keys(ALLOWED_IMPORTS);
const UNSHIPPED_DIRECTORIES = ['dev', 'tests', 'scripts'];
const ALL_DIRECTORIES = [...SHIPPED_DIRECTORIES, ...UNSHIPPED_DIRECTORIES, 'locales'];

const restrictedZones = [
  ...SHIPPED_DIRECTORIES.map((target) => ({
    target,
    from: ALL_DIRECTORIES.filter(
      (directory) => directory !== target && !ALLOWED_IMPORTS[target].includes(directory),
    ),
  })),
  { target: 'App.jsx', from: ['adapters', ...UNSHIPPED_DIRECTORIES] },
  { target: 'index.js', from: UNSHIPPED_DIRECTORIES },
];

const MISSING_HERMES_APIS = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'crypto', property: 'randomUUID' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'Locale' },
  { object: 'Intl', property: 'Segmenter' },
].map((api) => ({ ...api, message: 'Hermes does not implement this API.' }));

const BARREL_MODULES = [
  '@fortawesome/free-solid-svg-icons',
  '@expo-google-fonts/barlow-condensed',
  '@expo-google-fonts/manrope',
  'date-fns',
].map((name) => ({ name, message: 'Import the submodule: Metro bundles the whole index.' }));

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'android/', 'ios/', 'coverage/', 'test-results/'] },
  expoConfig,
  {
    rules: {
      eqeqeq: 'error',
      'no-empty': 'error',
      'no-nested-ternary': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'no-restricted-imports': ['error', { paths: BARREL_MODULES }],
      'no-restricted-properties': ['error', ...MISSING_HERMES_APIS],
      'import/named': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: restrictedZones }],
    },
  },
  {
    files: ['App.jsx', 'index.js', ...SHIPPED_DIRECTORIES.map((name) => `${name}/**/*.{js,jsx}`)],
    ignores: ['assets/theme/tokens.js'],
    rules: {
      'no-restricted-globals': ['error', '__DEV__', 'process'],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
          message: 'Define colours in assets/theme/tokens.js.',
        },
      ],
    },
  },
  {
    files: ['tests/**/*.{js,jsx}', 'scripts/**/*.{js,mjs}', '**/*.config.js'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
]);
