import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import {defineConfig, globalIgnores} from 'eslint/config';
import tseslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'src/testing/**', 'e2e/**'];
const HERMES_MESSAGE = 'Hermes does not implement this API.';

/** Builds the import rule for one layer from the layers that it must not import. */
function restrictImports(files, forbiddenPatterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: [{name: 'react-i18next', message: 'Use i18n/useTranslation.'}],
          patterns: [
            {regex: '(^|/)dev/', message: 'src/ must not import dev/.'},
            {regex: '^(\\.\\./){2}', message: 'Import from the src/ root.'},
            ...forbiddenPatterns.map(regex => ({
              regex,
              message: 'Imports point from scenes toward domain.',
            })),
          ],
        },
      ],
    },
  };
}

export default defineConfig(
  globalIgnores([
    'android',
    'ios',
    'server',
    '**/build',
    '**/dist',
    'test-results',
    'src/services/api/schema.ts',
  ]),
  js.configs.recommended,
  tseslint.configs.recommended,
  {
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        {ignoreRestSiblings: true},
      ],
    },
  },
  {
    files: ['*.config.js'],
    languageOptions: {
      sourceType: 'commonjs',
      globals: {__dirname: 'readonly', process: 'readonly'},
    },
    rules: {'@typescript-eslint/no-require-imports': 'off'},
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        {allowExpressions: true},
      ],
    },
  },
  {
    files: ['{src,dev}/**/*.{ts,tsx}'],
    plugins: {'react-hooks': reactHooks},
    rules: {
      ...reactHooks.configs.flat.recommended.rules,
      // Reports a component or hook that React Compiler would skip.
      'react-hooks/todo': 'error',
      'react-hooks/invariant': 'error',
    },
  },
  {
    files: ['src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        {name: 'structuredClone', message: HERMES_MESSAGE},
        {name: 'Iterator', message: HERMES_MESSAGE},
        'window',
        'document',
        'localStorage',
      ],
      'no-restricted-properties': [
        'error',
        {property: 'toSorted', message: HERMES_MESSAGE},
        {property: 'groupBy', message: HERMES_MESSAGE},
        {property: 'RelativeTimeFormat', message: HERMES_MESSAGE},
        {property: 'ListFormat', message: HERMES_MESSAGE},
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'CallExpression[callee.object.callee.property.name=/^(keys|values|entries)$/][callee.object.arguments.length=0][callee.property.name!="next"]',
          message: 'Hermes does not implement iterator helpers.',
        },
      ],
    },
  },
  restrictImports(['src/**'], []),
  restrictImports(['src/components/**'], ['^scenes/']),
  restrictImports(
    ['src/{data,services,i18n,theme}/**'],
    ['^(scenes|components|navigation)/'],
  ),
  restrictImports(
    ['src/domain/**'],
    [
      '^(scenes|components|navigation|data|services|i18n|theme)(/|$)',
      '^(react|@react|@reduxjs|node:)',
    ],
  ),
);
