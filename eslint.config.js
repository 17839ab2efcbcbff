const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const tseslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];

/** Forbids `files` to import from `directories`, and from development and test code. */
function restrictImports(files, directories) {
  const patterns = ['dev', 'test', ...directories].map((directory) => ({
    regex: `^[./]+(src/)?${directory}(/|$)`,
    message: 'Imports point one way; see docs/architecture.md.',
  }));
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

// Only the entry points import native adapters, and only one module imports from the server.
const ENTRY_ONLY = ['adapters/native', 'server'];
const HTTP_MODULES = 'services/(?!schema\\.generated|ApiError|types).+';

module.exports = defineConfig(
  globalIgnores(['server', '**/dist', '**/.expo', 'android', 'ios', '**/*.generated.ts']),
  expoConfig,
  {
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      // The compiler checks these faster.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  // The browser preview renders a stray string or number, whereas a phone throws.
  {
    files: ['**/*.tsx'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: "JSXExpressionContainer > Literal[value=' ']",
          message: 'Put the space in a string inside a Text element.',
        },
        {
          selector:
            ":matches(JSXFragment, JSXElement[openingElement.name.name!='Text']) > JSXText[value=/\\S|^ +$/]",
          message: 'Put raw text inside a Text element.',
        },
        {
          selector:
            "JSXExpressionContainer > LogicalExpression[operator='&&'][left.property.name='length']",
          message: 'Compare the length, because && renders a 0.',
        },
      ],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [tseslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { project: './tsconfig.json', tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/no-non-null-assertion': 'error',
      // React Navigation takes its route types by declaration merging.
      '@typescript-eslint/no-namespace': ['error', { allowDeclarations: true }],
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      // React Native ignores the value that an event handler returns.
      '@typescript-eslint/no-misused-promises': [
        'error',
        { checksVoidReturn: { attributes: false } },
      ],
      'no-restricted-globals': [
        'error',
        ...['Buffer', 'crypto'].map((name) => ({ name, message: 'Hermes lacks this global.' })),
      ],
      'no-restricted-properties': [
        'error',
        ...[
          'PluralRules',
          'RelativeTimeFormat',
          'ListFormat',
          'Locale',
          'DisplayNames',
          'Segmenter',
          'supportedValuesOf',
        ].map((property) => ({ object: 'Intl', property, message: 'Hermes lacks this API.' })),
      ],
    },
  },
  // jest.mock factories are hoisted above the imports, so they load modules with require.
  { files: TEST_FILES, rules: { '@typescript-eslint/no-require-imports': 'off' } },
  // Playwright requires an object pattern as the first parameter of a fixture.
  {
    files: ['e2e/**'],
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
  restrictImports(['index.ts'], []),
  restrictImports(['App.tsx', 'src/**'], ENTRY_ONLY),
  restrictImports(['src/{screens,navigation}/**'], [...ENTRY_ONLY, HTTP_MODULES]),
  restrictImports(['src/components/**'], [...ENTRY_ONLY, HTTP_MODULES, 'screens']),
  restrictImports(['src/hooks/**'], [...ENTRY_ONLY, 'screens', 'components']),
  restrictImports(
    ['src/{services,store,bluetooth,utils}/**'],
    [...ENTRY_ONLY, 'screens', 'components', 'hooks'],
  ),
  restrictImports(['src/utils/readingRules.ts'], []),
);
