const NEEDS_COMPILING = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@sentry/react-native',
  'standard-navigation',
  'normalize-url',
];

module.exports = {
  // The first test of a cold run compiles the whole app.
  testTimeout: 120_000,
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/**/*.test.{ts,tsx}'],
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/native-mocks.ts'],
    setupFilesAfterEnv: ['<rootDir>/test/each-test.ts'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
    transformIgnorePatterns: [`/node_modules/(?!${NEEDS_COMPILING.join('|')})`],
  })),
};
