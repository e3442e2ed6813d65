const untranspiledPackages = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@shopify',
  '@noble',
  '@scure',
];
const transformIgnorePatterns = [`/node_modules/(?!${untranspiledPackages.join('|')})`];

/** `.test.ts` runs under plain Node; `.test.tsx` renders screens and needs React Native's environment. */
module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'node',
      testMatch: ['<rootDir>/**/*.test.ts'],
      testEnvironment: 'node',
      transformIgnorePatterns,
    },
    {
      displayName: 'screens',
      testMatch: ['<rootDir>/**/*.test.tsx'],
      preset: 'jest-expo',
      resolver: 'react-native-worklets/jest/resolver',
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: ['<rootDir>/test/support/setUpScreens.ts'],
      transformIgnorePatterns,
    },
  ],
};
