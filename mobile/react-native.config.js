module.exports = {
  dependencies: {
    // In version 26, this build phase looks for GoogleService-Info.plist in a directory that Expo
    // does not use, and so fails every iOS build. docs/phone.md says how to upload symbols instead.
    '@react-native-firebase/crashlytics': { platforms: { ios: { scriptPhases: [] } } },
  },
};
