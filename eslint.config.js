import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', '**/*.spec.ts', '**/testing/**', 'e2e/**'];
const forbidImports = (...patterns) => ({ 'no-restricted-imports': ['error', { patterns }] });

export default defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'data', 'test-results', 'mobile/android', 'mobile/ios']),
  {
    files: ['mobile/**'],
    extends: [expo],
    // tsc already resolves every import, and these rules parse all of node_modules to do it again.
    rules: Object.fromEntries(
      ['namespace', 'no-unresolved', 'named', 'export', 'no-named-as-default', 'no-named-as-default-member'].map(
        (rule) => [`import/${rule}`, 'off'],
      ),
    ),
  },
  {
    ignores: ['mobile/**'],
    extends: [typescript.configs.recommended],
    rules: { eqeqeq: 'error', '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }] },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  {
    files: ['mobile/**'],
    ignores: TESTS,
    rules: forbidImports({ group: ['zod', '@chicken-mutton/core/contract'], message: 'zod stays out of the app.' }),
  },
  {
    files: ['server/src/**'],
    ignores: [...TESTS, 'server/src/demo/**', 'server/src/cli/demo.ts'],
    rules: forbidImports({ group: ['**/demo/*'], message: 'Only the demo command may use demo code.' }),
  },
]);
