module.exports = {
  preset: 'jest-expo',
  roots: ['<rootDir>/test'],
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/support/setup.ts'],
  // React Native packages and these ES modules are published uncompiled.
  transformIgnorePatterns: [
    '/node_modules/(?!(@?react-native|@?expo|@react-navigation|standard-navigation|@formatjs|@shopify|fractional-indexing|p-limit|yocto-queue))',
    '/node_modules/(react-native-reanimated/plugin|@react-native/babel-preset)/',
  ],
  testTimeout: 60_000,
};
