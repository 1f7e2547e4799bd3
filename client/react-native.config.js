const { hasFirebaseFiles } = require('./plugins/firebase-files');

const firebaseLinking = hasFirebaseFiles() ? {} : { platforms: { android: null, ios: null } };

module.exports = {
  dependencies: {
    '@react-native-firebase/app': firebaseLinking,
    '@react-native-firebase/crashlytics': firebaseLinking,
    // On iOS it would replace the notification delegate that expo-notifications installs.
    'react-native-notify-kit': { platforms: { ios: null } },
  },
};
