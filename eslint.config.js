import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';
import { layeredFeatures } from './eslint-layers.js';

const forbid = (message, ...group) => ({
  'no-restricted-imports': ['error', { patterns: [{ group, message }] }],
});
const tests = ['**/*.test.*', '**/testing/**'];

// A browser forgives each of these, so only a phone would show the fault.
const notInHermes = { message: 'Hermes, which runs the app on a phone, lacks this.' };
const absentIntl = [
  'DisplayNames',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
  'supportedValuesOf',
];
const phoneRules = {
  'no-restricted-properties': [
    'error',
    ...['toSorted', 'formatToParts', 'formatRange'].map((property) => ({ property, ...notInHermes })),
    ...absentIntl.map((property) => ({ object: 'Intl', property, ...notInHermes })),
  ],
  'no-restricted-globals': [
    'error',
    'crypto',
    'document',
    'localStorage',
    'location',
    'FinalizationRegistry',
  ],
  'no-restricted-syntax': [
    'error',
    {
      selector:
        'JSXOpeningElement[name.name=/^(ScrollView|FlatList|SectionList)$/]:not(:has(JSXSpreadAttribute, JSXAttribute[name.name=keyboardShouldPersistTaps]))',
      message:
        'Set keyboardShouldPersistTaps="handled". Otherwise, with the keyboard open, this swallows the first tap, even in a sheet that it holds.',
    },
  ],
};

// The React Compiler leaves alone, without a word, any component or hook that one of these reports.
const compilerRules = Object.fromEntries(
  [
    'todo',
    'invariant',
    'syntax',
    'unsupported-syntax',
    'incompatible-library',
    'rule-suppression',
    'hooks',
  ].map((rule) => [`react-hooks/${rule}`, 'error']),
);

// Each of these parses every module that is imported, to learn what tsc already knows.
const leftToTypeScript = {
  'import/export': 'off',
  'import/namespace': 'off',
  'import/no-named-as-default': 'off',
  'import/no-named-as-default-member': 'off',
  'import/no-unresolved': 'off',
};

export default defineConfig(
  globalIgnores(['**/dist/', 'data/', '**/.expo/', 'test-results/', 'playwright-report/']),
  { files: ['mobile/**/*.{ts,tsx,js}'], extends: [expo], rules: leftToTypeScript },
  { files: ['mobile/**/*.{ts,tsx}'], ignores: tests, rules: compilerRules },
  { files: ['**/*.{ts,tsx,js,mjs}'], ignores: ['mobile/**'], extends: [typescript.configs.strict] },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
    },
  },
  {
    files: ['core/**'],
    ignores: tests,
    rules: forbid(
      'core is pure rules: no I/O, no React.',
      'node:*',
      'react*',
      '**/server/**',
      '**/mobile/**',
    ),
  },
  {
    files: ['mobile/**'],
    ignores: tests,
    rules: forbid('The app reaches the server over HTTP.', '**/server/**'),
  },
  {
    files: ['mobile/{components,contexts,services,styles}/**'],
    ignores: tests,
    rules: forbid(
      "What the app's features share may import none of them, nor the server.",
      '**/features/**',
      '**/server/**',
    ),
  },
  {
    files: ['core/**', 'mobile/**'],
    ignores: [...tests, '**/*.web.*', 'mobile/public/**'],
    rules: phoneRules,
  },
  { files: ['server/**'], rules: forbid('The server does not depend on the app.', '**/mobile/**') },
  layeredFeatures(tests),
);
