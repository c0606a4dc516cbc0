const OUTSIDE = [
  'speech',
  'phone',
  'server',
  'dev',
  'test',
  'scripts',
  'bench',
];
const INTERFACE = ['screens', 'components', 'navigation', 'hooks', 'contexts'];

/** Imports point one way: screens → stores and services → model and ports. */
const layer = (files, folders, packages = []) => ({
  files,
  rules: {
    'no-restricted-imports': [
      'error',
      {
        paths: packages,
        patterns: folders.flatMap(name => [
          `../**/${name}`,
          `../**/${name}/**`,
        ]),
      },
    ],
  },
});

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: [
    'build/',
    'android/',
    'ios/',
    'training/',
    'src/assets/',
    'playwright-report/',
  ],
  env: {es2022: true},
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      excludedFiles: ['test/**'],
      rules: {
        '@typescript-eslint/explicit-module-boundary-types': 'error',
        '@typescript-eslint/no-explicit-any': 'error',
      },
    },
    {
      files: ['src/**', 'speech/**', 'phone/**'],
      rules: {'no-console': 'error'},
    },
    layer(['src/**'], OUTSIDE),
    layer(['src/services/**', 'src/stores/**'], [...OUTSIDE, ...INTERFACE]),
    layer(
      ['src/model/**', 'src/ports/**'],
      [
        ...OUTSIDE,
        ...INTERFACE,
        'services',
        'stores',
        'ports',
        'i18n',
        'theme',
      ],
      ['react', 'react-native'],
    ),
  ],
};
