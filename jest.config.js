const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@reduxjs',
  '@formatjs',
  '@sentry',
  '@shopify',
  'immer',
  'react-redux',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  modulePathIgnorePatterns: ['<rootDir>/server'],
  resolver: 'react-native-reanimated/jest/resolver',
  testMatch: ['**/*.test.ts', '**/*.test.tsx'],
  // The first test of a file also waits for Babel when the cache is cold.
  testTimeout: 300_000,
  transformIgnorePatterns: [
    `node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`,
  ],
};
