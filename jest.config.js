const UNCOMPILED = [
  '@react-native',
  'react-native',
  '@react-navigation',
  'react-redux',
  '@bam.tech',
  '@kayahr',
  'image-meta',
  'pretty-bytes',
  'unpdf',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  testMatch: ['<rootDir>/test/**/*.test.js'],
  testEnvironment: '<rootDir>/test/support/environment.js',
  // With a cold cache, the first test that opens a PDF waits for Babel to compile PDF.js.
  testTimeout: 300000,
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  moduleNameMapper: {'\\.svg$': '<rootDir>/test/support/svg.js'},
  transform: {'\\.mjs$': 'babel-jest'},
  transformIgnorePatterns: [`node_modules/(?!(${UNCOMPILED.join('|')}))`],
};
