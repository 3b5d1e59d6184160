import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const forbid = (message, ...group) => ({
  'no-restricted-imports': ['error', { patterns: [{ group, message }] }],
});
const tests = ['**/*.test.*', '**/testing/**'];

export default defineConfig(
  globalIgnores(['**/dist/', 'data/', '**/.expo/', 'test-results/', 'playwright-report/']),
  { files: ['mobile/**/*.{ts,tsx,js}'], extends: [expo], rules: { 'import/no-unresolved': 'off' } },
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
  { files: ['server/**'], rules: forbid('The server does not depend on the app.', '**/mobile/**') },
);
