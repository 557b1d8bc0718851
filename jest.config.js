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
  testTimeout: 60000,
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  moduleNameMapper: {'\\.svg$': '<rootDir>/test/support/svg.js'},
  transform: {'\\.mjs$': 'babel-jest'},
  transformIgnorePatterns: [`node_modules/(?!(${UNCOMPILED.join('|')}))`],
};
