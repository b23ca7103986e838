import { join } from 'node:path';

import js from '@eslint/js';
import importPlugin from 'eslint-plugin-import';
import lingui from 'eslint-plugin-lingui';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const forbid = (files, group, message) => ({
  files,
  rules: {
    '@typescript-eslint/no-restricted-imports': ['error', { patterns: [{ group, message, allowTypeImports: true }] }],
  },
});
const source = ['{apps,packages}/*/src/**/*.{ts,tsx}'];
const interfaceParts = ['apps/mobile/src/{screens,navigation,components,hooks,sheets}/**'];
const platform = ['react', 'react-*', 'expo', 'expo-*', 'node:*'];

export default tseslint.config(
  { ignores: ['**/dist', '**/.expo', '.cache', 'data', '**/test-results', 'apps/mobile/{android,ios}'] },
  js.configs.recommended,
  tseslint.configs.strict,
  {
    plugins: { import: importPlugin },
    languageOptions: { globals: { ...globals.node, ...globals.browser } },
    rules: {
      eqeqeq: 'error',
      'sort-imports': ['error', { ignoreCase: true, ignoreDeclarationSort: true }],
      'import/no-duplicates': ['error', { 'prefer-inline': true }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', 'parent', ['sibling', 'index']],
          pathGroups: [{ pattern: '@parchi/**', group: 'internal' }],
          pathGroupsExcludedImportTypes: [],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-invalid-void-type': 'off',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
    },
  },
  {
    files: source,
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: join(import.meta.dirname, '..') } },
    rules: { '@typescript-eslint/no-floating-promises': 'error' },
  },
  {
    files: [...interfaceParts, 'apps/mobile/src/*.tsx', 'packages/widgets/src/**/*.tsx'],
    plugins: { lingui },
    rules: {
      'lingui/no-unlocalized-strings': [
        'error',
        {
          // Ids, styles and addresses have no capital and no space between words.
          ignore: ['^(?![A-Z])\\S+$', '^[A-Z0-9_]+$'],
          ignoreFunctions: [
            't',
            'msg',
            'Error',
            'StyleSheet.create',
            '*.navigate',
            '*.replace',
            '*.reset',
            'StackActions.*',
          ],
          // These hold a route's id, or the make of an example device.
          ignoreNames: ['to', 'initialRouteName', 'brand', 'model'],
          useTsTypes: true,
        },
      ],
    },
  },
  {
    files: ['{apps/mobile,packages/widgets}/src/**'],
    plugins: { 'react-hooks': reactHooks },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/purity': 'error',
    },
  },
  {
    files: ['**/test/**', '**/*.js', '**/*.cjs'],
    languageOptions: { globals: globals.jest },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  forbid(['packages/rules/src/**'], ['@parchi/*', ...platform], 'Rules are pure: no React, no I/O, nothing of ours.'),
  forbid(['packages/records/src/**'], ['@parchi/widgets', '@parchi/backend', ...platform], 'Records use only rules.'),
  forbid(
    ['packages/records/src/backup/**'],
    ['@parchi/widgets', ...platform],
    'A backup also uses the backend, and no more.',
  ),
  forbid(['packages/widgets/src/**'], ['@parchi/records', '@parchi/backend'], 'Widgets know nothing of storage.'),
  forbid(
    interfaceParts,
    ['@parchi/records', 'expo-sqlite'],
    'Data runs screen → store → records: go through the store.',
  ),
  {
    files: ['apps/mobile/src/{screens,components,hooks,sheets,store,device}/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          // Only the screens' folders have a capital.
          patterns: [
            {
              regex: '^\\.\\./(.*/)?[A-Z]\\w*/',
              caseSensitive: true,
              message: 'What a screen shares belongs outside its folder.',
            },
          ],
        },
      ],
    },
  },
  {
    files: interfaceParts,
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'BinaryExpression[operator=/^[-+*\\u002F]$/] > MemberExpression[property.name=/^(estimatedCost|amount|paid)$/]',
          message: 'Arithmetic on money belongs in @parchi/rules.',
        },
      ],
    },
  },
);
