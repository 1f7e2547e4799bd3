const { version } = require('./package.json');
const { light, dark } = require('./src/constants/colors.json');

const APPLICATION_ID = 'app.pipit.messenger';
const ANDROID_MAPS_API_KEY = process.env.ANDROID_MAPS_API_KEY;

const locales = {
  ar: { ios: require('./src/lang/ar.json').iosPermissions },
  en: { ios: require('./src/lang/en.json').iosPermissions },
  es: { ios: require('./src/lang/es.json').iosPermissions },
  fr: { ios: require('./src/lang/fr.json').iosPermissions },
};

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
  locales,
  ios: {
    bundleIdentifier: APPLICATION_ID,
    infoPlist: { ...locales.en.ios, UIBackgroundModes: ['audio'] },
  },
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
      'android.permission.ACCESS_NOTIFICATION_POLICY',
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_CONTACTS',
    ],
  },
  extra: { hasAndroidMapsKey: Boolean(ANDROID_MAPS_API_KEY) },
  plugins: [
    ['expo-router', { sitemap: false }],
    ['expo-audio', { enableBackgroundPlayback: false }],
    [
      'expo-location',
      {
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: ANDROID_MAPS_API_KEY }],
    'expo-localization',
    'expo-background-task',
    require.resolve('./plugins/without-push-entitlement'),
    [
      'expo-notifications',
      { icon: require.resolve('./assets/notification-icon.png'), color: light.primary },
    ],
    '@config-plugins/react-native-webrtc',
    // 425 Hz for 1 s, then silence for 4 s. react-native-incall-manager requires this file name.
    ['expo-asset', { assets: [require.resolve('./assets/incallmanager_ringback.mp3')] }],
    [
      'react-native-notify-kit',
      { android: { foregroundService: { types: ['remoteMessaging', 'microphone'] } } },
    ],
    ['expo-sqlite', { useSQLCipher: true, enableFTS: false }],
    ['expo-secure-store', { faceIDPermission: false }],
    'expo-contacts',
    'expo-image-picker',
    'expo-camera',
    require.resolve('./plugins/without-scanner-download'),
    ['expo-media-library', { granularPermissions: [] }],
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
    require.resolve('./plugins/with-websocket-timeouts'),
    require.resolve('./plugins/without-dev-client'),
  ],
};
