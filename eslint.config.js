const js = require('@eslint/js');
const { defineConfig } = require('eslint/config');
const { importX, createNodeResolver } = require('eslint-plugin-import-x');
const jest = require('eslint-plugin-jest');
const reactHooks = require('eslint-plugin-react-hooks');
const typescript = require('typescript-eslint');

const TESTS = ['**/*.test.{ts,tsx}', 'test/**'];
const SOURCE_EXTENSIONS = ['.ts', '.tsx'];

/** A folder may import from its own line and the lines below it. */
const LAYERS = [
  ['screens', 'navigation'],
  ['components', 'theme'],
  ['stores'],
  ['db', 'services', 'sync', 'i18n'],
  ['documents', 'udf', 'pdf'],
  ['content'],
  ['domain'],
].map((folders) => folders.map((folder) => `./src/${folder}`));

const oneWayImports = LAYERS.slice(1).map((target, index) => ({
  target,
  from: LAYERS.slice(0, index + 1).flat(),
}));

module.exports = defineConfig(
  { ignores: ['**/dist', '**/.expo', 'coverage'] },
  js.configs.recommended,
  typescript.configs.recommended,
  reactHooks.configs['recommended-latest'],
  {
    rules: {
      eqeqeq: 'error',
      'max-lines': ['error', 400],
      'react-hooks/exhaustive-deps': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    plugins: { 'import-x': importX },
    languageOptions: { parserOptions: { projectService: true } },
    settings: {
      'import-x/extensions': SOURCE_EXTENSIONS,
      'import-x/resolver-next': [createNodeResolver({ extensions: SOURCE_EXTENSIONS })],
    },
    rules: {
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': [
        'error',
        {
          zones: [
            ...oneWayImports,
            {
              target: ['./src', './server', './modules', './index.ts', './App.tsx'],
              from: ['./dev', './test'],
            },
          ],
        },
      ],
    },
  },
  {
    files: ['src/{documents,udf,pdf,content,domain}/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^@?(react|expo)', message: 'This layer runs under plain Node.' }] },
      ],
    },
  },
  {
    files: TESTS,
    extends: [jest.configs['flat/recommended']],
    rules: {
      'jest/expect-expect': ['error', { assertFunctionNames: ['expect', 'expect*', 'fc.assert'] }],
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { sourceType: 'commonjs', globals: { __dirname: 'readonly', process: 'readonly' } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);
