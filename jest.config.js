const untranspiled = [
  '(@|jest-)?react-native',
  '@react-navigation',
  '@maplibre',
  '@notifee',
  '@reduxjs',
  'standard-navigation',
  'react-redux',
  'immer',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/test'],
  testMatch: ['**/*.test.ts?(x)'],
  setupFiles: ['react-native-gesture-handler/jestSetup.js', './test/support/native/setup.js'],
  transformIgnorePatterns: [`node_modules/(?!${untranspiled.join('|')})`],
  moduleNameMapper: { '\\.ttf$': '<rootDir>/test/support/native/font.js' },
  testTimeout: 60_000,
};
