module.exports = {
  root: true,
  extends: '@react-native',
  env: {es2021: true},
  ignorePatterns: ['build', 'coverage', 'test-results', 'ios', 'vendor'],
  rules: {'react/react-in-jsx-scope': 'off'},
  overrides: [
    {files: ['src/**'], rules: {'no-console': 'error'}},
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
