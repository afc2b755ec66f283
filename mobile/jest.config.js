const sharedOptions = {
  roots: ['<rootDir>/test'],
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/support/setup.ts'],
  // React Native packages and these ES modules are published uncompiled.
  transformIgnorePatterns: [
    '/node_modules/(?!(@?react-native|@?expo|@react-navigation|standard-navigation|@formatjs|@shopify|fractional-indexing|p-limit|yocto-queue))',
    '/node_modules/(react-native-reanimated/plugin|@react-native/babel-preset)/',
  ],
};

// Each test runs for both platforms, unless it is named `*.test.ios.*` or `*.test.android.*`.
module.exports = {
  projects: [
    { ...sharedOptions, preset: 'jest-expo/ios' },
    { ...sharedOptions, preset: 'jest-expo/android' },
  ],
  testTimeout: 60_000,
};
