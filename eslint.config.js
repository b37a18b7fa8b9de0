import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import importX from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

const LAYER_ZONES = [
  { target: './packages', from: './apps' },
  { target: './apps/server', from: './apps/mobile' },
  { target: './apps/mobile', from: './apps/server' },
  { target: './apps/server/src/features', from: ['mqtt', 'websocket', 'admin'].map(getServerPath) },
  { target: './apps/server/src/database', from: ['features', 'http', 'mqtt'].map(getServerPath) },
  { target: './apps/mobile/src/ui', from: ['features', 'api', 'app'].map(getMobilePath) },
  { target: './apps/mobile/src/api', from: ['features', 'ui', 'app'].map(getMobilePath) },
  { target: './apps/mobile/src/device', from: ['features', 'api', 'app'].map(getMobilePath) },
];

const PRODUCT_ZONES = [
  { target: ['./apps', './packages'], from: ['./dev', './test', './bench'] },
  { target: './dev', from: ['./test', './bench'] },
];

function getServerPath(directory) {
  return `./apps/server/src/${directory}`;
}

function getMobilePath(directory) {
  return `./apps/mobile/src/${directory}`;
}

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '.data', 'screenshots', 'apps/mobile/{android,ios}']),
  js.configs.recommended,
  typescript.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    plugins: { 'import-x': importX },
    settings: {
      'import-x/resolver-next': [createTypeScriptImportResolver()],
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
      'import-x/ignore': ['node_modules'],
    },
    rules: {
      eqeqeq: 'error',
      'import-x/no-duplicates': 'error',
      'import-x/order': [
        'error',
        {
          groups: ['builtin', ['external', 'internal'], 'parent', 'sibling'],
          alphabetize: { order: 'asc' },
          'newlines-between': 'never',
        },
      ],
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescript.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      // Kysely's expression builder is meant to be destructured.
      '@typescript-eslint/unbound-method': 'off',
      'import-x/no-restricted-paths': ['error', { zones: [...LAYER_ZONES, ...PRODUCT_ZONES] }],
    },
  },
  { files: ['{apps/mobile,dev/preview}/**/*.{ts,tsx}'], extends: [reactHooks.configs.flat.recommended] },
  { files: ['**/*.cjs'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  { files: ['test/app/**'], languageOptions: { globals: globals.jest } },
);
