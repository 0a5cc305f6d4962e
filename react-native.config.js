const unlinked = { platforms: { ios: null, android: null } };

// A development build has no Firebase project, so it leaves out Firebase's native code.
module.exports = {
  dependencies:
    process.env.APP_VARIANT === 'development'
      ? { '@react-native-firebase/app': unlinked, '@react-native-firebase/crashlytics': unlinked }
      : {},
};
