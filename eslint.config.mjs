import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import jest from 'eslint-plugin-jest';
import reactHooks from 'eslint-plugin-react-hooks';
import importSort from 'eslint-plugin-simple-import-sort';
import globals from 'globals';
import typescript from 'typescript-eslint';

const JEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

/** Forbids the files of `directory` to import from dev/, from test/ and from `higherLayers`. */
function restrictImports(directory, higherLayers) {
  const forbidden = ['dev', 'test', 'e2e', 'platform/native', ...higherLayers];
  return {
    files: [`${directory}/**`],
    ignores: JEST_FILES,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: 'lucide-react-native',
              allowTypeImports: true,
              message:
                'Import icons singly: the root module loads all of them.',
            },
          ],
          patterns: [
            {
              regex: `^(\\.\\./)+(${forbidden.join('|')})(/|$)`,
              message: 'Imports point one way. See docs/architecture.md.',
            },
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
    '.data',
    'src/services/api/schema.ts',
  ]),
  js.configs.recommended,
  typescript.configs.recommended,
  reactHooks.configs.flat.recommended,
  {
    plugins: { 'import-sort': importSort },
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'import-sort/imports': 'error',
      '@typescript-eslint/no-namespace': ['error', { allowDeclarations: true }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['App.tsx', '{src,pdf-viewer,dev,scripts,benchmarks}/**/*.{ts,tsx}'],
    ignores: JEST_FILES,
    extends: [typescript.configs.recommendedTypeCheckedOnly],
    languageOptions: {
      parserOptions: { project: ['tsconfig.json', 'dev/tsconfig.json'] },
    },
    rules: {
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
      '@typescript-eslint/no-misused-promises': [
        'error',
        { checksVoidReturn: { attributes: false } },
      ],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/only-throw-error': [
        'error',
        { allowThrowingUnknown: true },
      ],
    },
  },
  restrictImports('src', []),
  restrictImports('src/components', ['screens', 'navigation']),
  restrictImports('src/hooks', ['screens', 'navigation', 'components']),
  restrictImports('src/{services,store,utils}', [
    'screens',
    'navigation',
    'components',
    'hooks',
  ]),
  restrictImports('src/platform', [
    'screens',
    'navigation',
    'components',
    'hooks',
    'services',
    'store',
  ]),
  {
    files: ['src/**'],
    ignores: ['src/hooks/queries/{useScreenQuery,useAllPages}.ts'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          name: '@tanstack/react-query',
          importNames: ['useQuery', 'useInfiniteQuery'],
          message: 'Use useScreenQuery.ts: only the focused screen fetches.',
        },
      ],
    },
  },
  {
    files: ['*.config.js', '.prettierrc.js', ...JEST_FILES],
    languageOptions: { globals: globals.node },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  { files: JEST_FILES, extends: [jest.configs['flat/recommended']] },
);
