const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const PRODUCT_DIRECTORIES = ['app', 'ui', 'state', 'theme', 'core', 'platform'];

const ALLOWED_IMPORTS_BY_DIRECTORY = {
  app: ['ui'],
  ui: ['ui', 'state', 'theme', 'core'],
  state: ['state', 'theme', 'core'],
  theme: ['theme'],
  platform: ['platform', 'core'],
};

function restrictImports(files, allowedDirectories, extraPatterns = []) {
  const forbiddenDirectories = [...PRODUCT_DIRECTORIES, 'dev', 'tests'].filter(
    (directory) => !allowedDirectories.includes(directory),
  );
  const patterns = [
    { regex: `^@/(${forbiddenDirectories.join('|')})(/|$)`, message: `Import only ${allowedDirectories.join(', ')}.` },
    { regex: '^\\.\\./', message: 'Use the @/ prefix.' },
    { regex: '^phosphor-react-native$', allowTypeImports: true, message: 'The index bundles 3,000 icon modules.' },
    ...extraPatterns,
  ];
  if (!allowedDirectories.includes('platform')) {
    patterns.push({ regex: '^@maplibre/', allowTypeImports: true, message: 'Use useMapComponents().' });
  }
  return { files, rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] } };
}

module.exports = defineConfig([
  globalIgnores([
    'core/api/generated',
    'server',
    'ios',
    'android',
    '**/dist',
    '**/.expo',
    '.cache',
    'test-results',
    'expo-env.d.ts',
  ]),
  expoConfig,
  {
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      // tsc checks these without parsing every imported package again.
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
    settings: { 'import/internal-regex': '^@/' },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-import-type-side-effects': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['tests/**'],
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  ...Object.entries(ALLOWED_IMPORTS_BY_DIRECTORY).map(([directory, allowedDirectories]) =>
    restrictImports([`${directory}/**/*.{ts,tsx}`], allowedDirectories),
  ),
  restrictImports(['core/**/*.ts'], ['core'], [{ regex: '^@?(react|expo)', message: 'core/ runs in plain Node.' }]),
  restrictImports(['index.ts'], PRODUCT_DIRECTORIES),
]);
