const NOT_ON_HERMES = [
  'Buffer',
  'Intl',
  'TextDecoder',
  'crypto',
  'document',
  'structuredClone',
];
const NETWORK = ['fetch', 'WebSocket', 'XMLHttpRequest'];

module.exports = {
  root: true,
  extends: '@react-native',
  env: {es2021: true},
  ignorePatterns: ['build', 'coverage', 'test-results', 'ios', 'vendor'],
  rules: {'react/react-in-jsx-scope': 'off'},
  overrides: [
    {
      files: ['src/**'],
      rules: {
        'no-console': 'error',
        'no-restricted-globals': ['error', ...NOT_ON_HERMES, ...NETWORK],
      },
    },
    {
      files: ['dev/**', 'scripts/**', 'test/**'],
      env: {browser: true, node: true},
    },
    {files: ['test/**'], excludedFiles: ['test/e2e/**'], env: {jest: true}},
    {
      files: ['*.mjs'],
      parserOptions: {ecmaVersion: 'latest', sourceType: 'module'},
    },
  ],
};
