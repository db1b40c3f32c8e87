import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const APP_FILES = ['apps/tablet/**/*.{ts,tsx}', 'dev/app/**/*.{ts,tsx}'];
const TEST_FILES = ['test/**', '**/*.test.{ts,tsx}', '**/testing/**'];

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '**/.data', 'test-results', 'scratch', '**/ios', '**/android']),
  {
    files: APP_FILES,
    extends: [expo],
    rules: {
      // The type check and dependency-cruiser cover these, in a fraction of the time.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'react/jsx-no-literals': 'error',
      'no-restricted-imports': [
        'error',
        {
          name: 'lucide-react-native',
          message: 'Import lucide-react-native/icons/<name>.',
          allowTypeImports: true,
        },
        { name: 'date-fns', message: 'Import date-fns/<function>; Metro does not remove unused exports.' },
      ],
    },
  },
  {
    files: ['**/*.{js,ts,tsx}'],
    extends: [typescript.configs.strict],
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      'max-lines': ['error', { max: 300, skipBlankLines: true, skipComments: true }],
    },
  },
  {
    files: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': 'off',
      '@typescript-eslint/no-non-null-assertion': 'off',
      'max-lines': 'off',
      // Test fixtures must destructure their first parameter, even when they use none of it.
      'no-empty-pattern': 'off',
      'react/jsx-no-literals': 'off',
    },
  },
);
