const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

// Each directory of src/, with the directories that it may import.
const LAYER_DEPENDENCIES = {
  domain: [],
  theme: [],
  i18n: ['domain', 'mushaf'],
  api: ['domain'],
  mushaf: ['domain', 'api'],
  widgets: ['domain', 'i18n', 'mushaf', 'theme'],
  services: ['domain', 'widgets', 'components', 'i18n'],
  db: ['domain', 'mushaf', 'services'],
  sync: ['domain', 'mushaf', 'services', 'api', 'db'],
  store: ['domain', 'mushaf', 'services', 'api', 'db', 'sync', 'widgets', 'i18n', 'theme'],
  components: ['domain', 'mushaf', 'i18n', 'theme'],
};

const layerZones = Object.entries(LAYER_DEPENDENCIES).map(([layer, dependencies]) => ({
  target: `./src/${layer}`,
  from: './src',
  except: [layer, ...dependencies].map((name) => `./${name}`),
}));

module.exports = defineConfig([
  globalIgnores([
    '**/dist',
    '**/.expo',
    'android',
    'ios',
    'server',
    'test-results',
    'src/api/schema.d.ts',
  ]),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    languageOptions: { parserOptions: { project: './tsconfig.json', tsconfigRootDir: __dirname } },
    rules: {
      ...typescriptEslint.configs.recommended.at(-1).rules,
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.(json|png|ttf)$'] }],
      // The compiler checks these, and the rules are slow.
      'import/default': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
      'import/order': [
        'error',
        {
          groups: [
            ['builtin', 'external'],
            ['parent', 'sibling', 'index'],
          ],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['index.ts', 'src/**/*.{ts,tsx}'],
    ignores: ['**/*.test.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            { target: './src/screens', from: ['./src/db', './src/sync'] },
            { target: ['./src', './index.ts'], from: ['./dev', './test', './e2e'] },
          ],
        },
      ],
      'no-restricted-globals': ['error', 'document', 'localStorage', 'navigator', 'window'],
      'no-restricted-imports': [
        'error',
        {
          name: 'react',
          importNames: ['startTransition', 'useDeferredValue', 'useTransition'],
          message:
            'FlashList changes its state in a render, and throws if that render is discarded.',
        },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Property[key.name=/^(margin|padding|border(Top|Bottom)?)(Left|Right)/]',
          message: 'Use the Start or End variant, which follows the layout direction.',
        },
        {
          selector: 'JSXAttribute[name.name=/^(aria-live|accessibilityLiveRegion)$/]',
          message: 'Use LiveRegion or LiveText: a phone ignores aria-live.',
        },
      ],
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly', jest: 'readonly' } },
  },
  prettierConfig,
]);
