const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const prettier = require('eslint-config-prettier/flat');

/** Each layer may import only from those after it. */
const LAYERS = [
  ['screens'],
  ['components', 'hooks', 'context'],
  ['store'],
  ['data'],
  ['rules'],
  ['types', 'utils'],
];
const inSrc = folders => folders.map(folder => `./src/${folder}`);

const zones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: inSrc(layer),
    from: inSrc(LAYERS.slice(0, index + 1).flat()),
    message: 'Imports run one way: see docs/architecture.md.',
  })),
  {
    target: ['./App.tsx', ...inSrc([...LAYERS.flat(), 'navigation', 'constants'])],
    from: inSrc(['device', 'api']),
    message: 'Only entry points build services.',
  },
  {
    target: ['./src', './server', './App.tsx', './index.ts'],
    from: ['./dev', './test', './bench'],
    message: 'Nothing shipped imports development code.',
  },
];

const notInHermes = [
  { property: 'toSorted' },
  { property: 'formatToParts' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Intl', property: 'DisplayNames' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'PluralRules' },
];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'android', 'ios', 'test-results']),
  expo,
  prettier,
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      'import/no-restricted-paths': ['error', { zones }],
      'import/order': [
        'error',
        { alphabetize: { order: 'asc', caseInsensitive: true }, 'newlines-between': 'never' },
      ],
      'no-nested-ternary': 'error',
    },
  },
  {
    files: ['src/**', 'App.tsx'],
    rules: {
      'no-restricted-properties': [
        'error',
        ...notInHermes.map(entry => ({ ...entry, message: 'Hermes lacks it.' })),
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: "Property[key.name='notation']",
          message: 'Hermes on iOS has no compact notation.',
        },
        {
          selector: 'NewExpression[callee.name=/Error$/] > .arguments:not(Literal)',
          message: 'Crash reports carry error messages, so a message must be fixed text.',
        },
      ],
    },
  },
  {
    files: ['src/**', 'App.tsx'],
    ignores: ['src/components/ui/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          name: 'react-native',
          importNames: ['Text', 'TextInput', 'Pressable', 'Modal', 'Alert'],
          message: 'Use the kit in components/ui.',
        },
        { name: 'date-fns', message: 'Import single functions: Metro keeps unused code.' },
        { name: '@expo/vector-icons', message: 'Use Icon from the kit.' },
      ],
    },
  },
  {
    files: ['src/{rules,data}/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^@?(react|redux|expo)|^date-fns$',
              message: 'Rules and data are plain functions, with single date-fns imports.',
            },
          ],
        },
      ],
    },
  },
]);
