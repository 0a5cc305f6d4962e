const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const PLAIN_FOLDERS = '/test/(api|catalogue|data|rules|server|store)/';

/** Packages that give React Native untranspiled modules, beyond those the preset knows. */
const UNTRANSPILED = 'immer|react-redux|@reduxjs|@shopify/flash-list|react-error-boundary';

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'plain',
      testRegex: `${PLAIN_FOLDERS}.*\\.test\\.ts$`,
      testEnvironment: '<rootDir>/test/support/zonedEnvironment.js',
    },
    {
      displayName: 'phone',
      preset: 'jest-expo',
      testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
      testPathIgnorePatterns: [PLAIN_FOLDERS],
      resolver: 'react-native-worklets/jest/resolver.js',
      // Metro loads the source, whose gesture callbacks Babel can turn into worklets.
      moduleNameMapper: {
        'gesture-handler/ReanimatedSwipeable$':
          'react-native-gesture-handler/src/components/ReanimatedSwipeable',
      },
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: ['<rootDir>/test/support/nativeViews.ts'],
      transformIgnorePatterns: transformIgnorePatterns.map(pattern =>
        pattern.replace('.pnpm', UNTRANSPILED),
      ),
    },
  ],
};
