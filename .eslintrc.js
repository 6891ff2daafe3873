const DEV_DIRECTORY = ['**/dev', '**/dev/**'];
const NATIVE_ADAPTERS = ['**/platform/native', '**/platform/native/**'];
const APP_ONLY_DIRECTORIES = [
  'components',
  'hooks',
  'i18n',
  'navigation',
  'platform',
  'screens',
  'services',
  'stores',
];

/** Builds an override that forbids `files` to import from `directories`. */
function forbidImports(files, directories, packageNames = []) {
  const patterns = directories.flatMap(name => [`**/${name}`, `**/${name}/**`]);
  return {
    files,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: packageNames,
          patterns: [...DEV_DIRECTORY, ...NATIVE_ADAPTERS, ...patterns],
        },
      ],
    },
  };
}

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: [
    'android/',
    'ios/',
    'server/',
    'build/',
    'dist/',
    'playwright-report/',
    'src/types/openapi.d.ts',
  ],
  rules: {
    'no-console': 'error',
    'no-void': ['error', { allowAsStatement: true }],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      rules: { '@typescript-eslint/no-explicit-any': 'error' },
    },
    forbidImports(['App.tsx', 'src/**'], []),
    forbidImports(['src/components/**'], ['screens', 'services']),
    forbidImports(['src/hooks/**'], ['screens', 'components', 'navigation']),
    forbidImports(
      ['src/services/**'],
      ['screens', 'components', 'navigation', 'hooks'],
      ['react'],
    ),
    forbidImports(
      ['src/stores/**', 'src/utils/**', 'src/platform/*'],
      ['screens', 'components', 'navigation', 'hooks', 'services'],
    ),
    {
      // The website takes only types, color tokens and utilities from the app.
      files: ['web/src/**'],
      env: { browser: true },
      rules: {
        'no-restricted-imports': [
          'error',
          {
            patterns: [
              ...DEV_DIRECTORY,
              ...APP_ONLY_DIRECTORIES.map(name => `**/src/${name}/**`),
            ],
          },
        ],
      },
    },
    { files: ['dev/**', 'e2e/**'], env: { browser: true, node: true } },
    { files: ['*.mts'], parser: '@typescript-eslint/parser' },
    {
      files: ['*.mjs'],
      env: { node: true, es2022: true },
      parser: '@typescript-eslint/parser',
      rules: { 'no-console': 'off' },
    },
  ],
};
