import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import { configs as typescriptConfigs } from 'typescript-eslint';

const TEST_FILES = ['**/test/**', 'playwright.config.ts'];
const PACKAGES = ['dev', 'test', 'mobile', 'server', 'display'];

/** Imports run one way: dev and test → mobile, server and display → shared. */
function restrictImports(packageName, paths = []) {
  const otherPackages = PACKAGES.filter((name) => name !== packageName);
  const patterns = [{ group: otherPackages.map((name) => `@alcove/${name}*`) }];
  const zones = [{ target: packageName, from: [...otherPackages, `${packageName}/test`] }];
  return {
    files: [`${packageName}/**`],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns, paths }],
      'import/no-restricted-paths': ['error', { zones }],
    },
  };
}

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '.data/', 'test-results/']),
  expo,
  {
    settings: { 'import/resolver': { typescript: true }, 'import/ignore': ['node_modules'] },
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      // TypeScript already checks this.
      'import/namespace': 'off',
      'import/no-unresolved': ['error', { ignore: ['^virtual:'] }],
    },
  },
  { files: ['**/*.{ts,tsx}'], extends: [typescriptConfigs.recommended] },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescriptConfigs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-misused-promises': [
        'error',
        { checksVoidReturn: { attributes: false } },
      ],
    },
  },
  // Playwright reads a fixture's dependencies from its destructuring pattern.
  {
    files: TEST_FILES,
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
  restrictImports('shared'),
  restrictImports('server'),
  restrictImports('display'),
  restrictImports('mobile', [
    {
      name: 'react-native',
      importNames: ['Text', 'TextInput'],
      message: 'Use the wrappers in components/, which apply the font and cap its scaling.',
    },
  ]),
  {
    files: ['mobile/src/components/{Text,TextInput}.tsx'],
    rules: { 'no-restricted-imports': 'off' },
  },
);
