const { withPlugins } = require('expo/config-plugins');

const { FIREBASE_FILES, hasFirebaseFiles } = require('./firebase-files');

/** Adds Crashlytics if the Firebase files exist. Without them, its plugins would fail prebuild. */
module.exports = function withCrashlytics(config) {
  if (!hasFirebaseFiles()) return config;
  config.android.googleServicesFile = FIREBASE_FILES.android;
  config.ios.googleServicesFile = FIREBASE_FILES.ios;
  config.extra = { ...config.extra, hasCrashlytics: true };
  return withPlugins(config, [
    // Swift Package Manager would require dynamic frameworks for every pod.
    ['@react-native-firebase/app', { ios: { disableSPM: true } }],
    '@react-native-firebase/crashlytics',
    ['expo-build-properties', { ios: { useFrameworks: 'static' } }],
  ]);
};
