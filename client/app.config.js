const { version } = require('./package.json');
const { light, dark } = require('./src/constants/colors.json');

const APPLICATION_ID = 'app.pipit.messenger';
const { ANDROID_MAPS_API_KEY } = process.env;

// Paths are absolute, because dev/ builds the same app from another directory.
module.exports = {
  name: 'Pipit',
  slug: 'pipit',
  scheme: 'pipit',
  version,
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: require.resolve('./assets/icon.png'),
  ios: { bundleIdentifier: APPLICATION_ID, infoPlist: { UIBackgroundModes: ['audio'] } },
  android: {
    package: APPLICATION_ID,
    // Restoring a backup would roll the key chains back, and a cloud copy would expose content.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: require.resolve('./assets/adaptive-icon.png'),
      backgroundColor: light['primary-container'],
    },
    permissions: [
      'android.permission.BLUETOOTH_CONNECT',
      'android.permission.USE_FULL_SCREEN_INTENT',
      'android.permission.VIBRATE',
    ],
    blockedPermissions: [
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_CONTACTS',
    ],
  },
  extra: { hasAndroidMapsKey: Boolean(ANDROID_MAPS_API_KEY) },
  plugins: [
    'expo-router',
    [
      'expo-audio',
      {
        microphonePermission: 'Pipit uses the microphone for voice messages, videos and calls.',
        enableBackgroundPlayback: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Pipit shares your location only when you send it.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: ANDROID_MAPS_API_KEY }],
    'expo-localization',
    'expo-background-task',
    [
      'expo-notifications',
      { icon: require.resolve('./assets/notification-icon.png'), color: light.primary },
    ],
    '@config-plugins/react-native-webrtc',
    [
      'react-native-notify-kit',
      { android: { foregroundService: { types: ['remoteMessaging', 'microphone'] } } },
    ],
    ['expo-sqlite', { useSQLCipher: true, enableFTS: false }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-contacts',
      {
        contactsPermission: 'Pipit checks which of your contacts use it. Names stay on your phone.',
      },
    ],
    ['expo-image-picker', { photosPermission: 'Pipit uses only the photos that you choose.' }],
    [
      'expo-camera',
      {
        cameraPermission: 'Pipit uses the camera for photos, videos, video calls and safety codes.',
      },
    ],
    [
      'expo-media-library',
      {
        savePhotosPermission: 'Pipit saves only the photos and videos that you choose.',
        granularPermissions: [],
      },
    ],
    [
      'expo-splash-screen',
      {
        image: require.resolve('./assets/splash-icon.png'),
        imageWidth: 128,
        backgroundColor: light['background-list'],
        dark: { backgroundColor: dark['background-list'] },
      },
    ],
    require.resolve('./plugins/with-crashlytics'),
    require.resolve('./plugins/with-ios-backup-exclusion'),
  ],
};
