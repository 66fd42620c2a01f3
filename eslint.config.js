const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier');
const globals = require('globals');

/** A module imports from its own layer and the layers after it. */
const LAYERS = [
  ['app'],
  ['src/components'],
  ['src/hooks'],
  ['src/contexts', 'src/stores'],
  ['src/sync'],
  ['src/db', 'src/services'],
  ['src/i18n'],
  ['src/domain'],
  ['src/constants'],
];
const TOOLING_DIRECTORIES = ['dev', 'tests', 'bench', 'scripts'];
const TEST_FILES = ['**/*.test.{ts,tsx}', 'tests/**'];

const importZones = LAYERS.map((directories, index) => ({
  target: directories,
  from: [...LAYERS.slice(0, index).flat(), ...TOOLING_DIRECTORIES],
}));

const MISSING_ON_HERMES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'RegExp', property: 'escape' },
  ...[
    'PluralRules',
    'RelativeTimeFormat',
    'DisplayNames',
    'Segmenter',
    'ListFormat',
    'supportedValuesOf',
  ].map((property) => ({ object: 'Intl', property })),
  { property: 'formatToParts' },
].map((rule) => ({ ...rule, message: 'Hermes does not provide it.' }));

const BARREL_IMPORTS = [
  { name: 'lucide-react-native', allowTypeImports: true },
  { name: 'date-fns', allowTypeImports: true },
  { name: '@expo/vector-icons' },
  { name: '@expo-google-fonts/inter' },
].map((rule) => ({ ...rule, message: 'Import the single module; the barrel bloats the bundle.' }));

const RAW_PRIMITIVES = {
  name: 'react-native',
  importNames: ['Text', 'Alert'],
  message: 'Use the themed Text or dialog from components/ui.',
};

module.exports = defineConfig([
  { ignores: ['**/dist', '**/.expo', 'server', 'src/services/api/generated.ts'] },
  expoConfig,
  prettierConfig,
  {
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      // tsc checks these, and ESLint's own versions parse every imported package.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['index.ts', 'app/**/*.{ts,tsx}', 'src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { zones: importZones }],
      'no-console': 'error',
      'no-restricted-globals': ['error', '__DEV__'],
      'no-restricted-properties': ['error', ...MISSING_ON_HERMES],
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { paths: [...BARREL_IMPORTS, RAW_PRIMITIVES] },
      ],
    },
  },
  {
    files: ['src/domain/**/*.ts'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^@?(react|expo)', message: 'domain is pure TypeScript.' }] },
      ],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  { files: TEST_FILES, languageOptions: { globals: globals.jest } },
]);
