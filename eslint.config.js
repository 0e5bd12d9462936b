const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const typescript = require('typescript-eslint');

const TESTS = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**', 'bench/**'];
const SEEN = ['src/screens', 'src/components', 'src/hooks'];
const FOR_SCREENS = [...SEEN, 'src/store', 'src/logbook', 'src/styles', 'src/localization', 'core'];

/** Each folder, and the others that it may import. */
const MAY_IMPORT = {
  core: [],
  server: ['core'],
  'src/app': ['src/screens', 'src/startup'],
  'src/startup': ['src/logbook', 'src/services', 'src/store', 'src/widgets', 'core'],
  ...Object.fromEntries(SEEN.map((folder) => [folder, FOR_SCREENS])),
  'src/styles': ['core'],
  'src/localization': ['core'],
  'src/store': ['src/services', 'core'],
  'src/logbook': ['src/services', 'core'],
  'src/services': ['core'],
  'src/widgets': ['src/styles', 'core'],
};
const FOLDERS = [...Object.keys(MAY_IMPORT), 'dev', 'test', 'e2e', 'bench', 'scripts', 'config'];

const zones = Object.entries(MAY_IMPORT).map(([target, allowed]) => ({
  target,
  from: FOLDERS.filter((folder) => folder !== target && !allowed.includes(folder)),
  message: `${target} may import ${allowed.join(', ') || 'nothing'}.`,
}));

const missingFromHermes = [
  'Segmenter',
  'RelativeTimeFormat',
  'PluralRules',
  'ListFormat',
  'DisplayNames',
].map((property) => ({ object: 'Intl', property, message: 'Hermes lacks it.' }));

const staleAfterTravel = [
  'getTimezoneOffset',
  'getFullYear',
  'getMonth',
  'getDate',
  'getDay',
  'getHours',
].map((property) => ({ property, message: 'Hermes keeps the zone it started in. Use the Clock.' }));

module.exports = defineConfig([
  globalIgnores(['**/dist', '.cache', '.data', '.expo', 'ios', 'android', 'test-results']),
  expo,
  {
    settings: { 'import/resolver': { typescript: { project: `${__dirname}/tsconfig.json` } } },
    rules: {
      'import/no-unresolved': ['error', { ignore: ['^@skykept/billing$'] }],
      // The compiler checks these, and they are slow.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      ...typescript.configs.recommended.at(-1).rules,
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['{core,server,src}/**'],
    ignores: TESTS,
    rules: { 'import/no-restricted-paths': ['error', { basePath: __dirname, zones }] },
  },
  {
    files: ['{core,src}/**'],
    ignores: TESTS,
    rules: { 'no-restricted-properties': ['error', ...missingFromHermes, ...staleAfterTravel] },
  },
  {
    files: ['core/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^[^.]', message: 'core has no dependencies.' }] },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now']",
          message: 'core has no clock.',
        },
      ],
    },
  },
  {
    files: ['src/logbook/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^(react|expo)', message: 'The logbook is given its services.' }] },
      ],
    },
  },
]);
