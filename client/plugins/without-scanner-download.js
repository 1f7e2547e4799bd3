const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const ENTRY_NAME = 'com.google.mlkit.vision.DEPENDENCIES';

/**
 * Removes the expo-camera entry that makes Google Play download a scanner screen on installation.
 * Only `launchScanner` uses that screen. CameraView scans with a library inside the APK.
 */
module.exports = function withoutScannerDownload(config) {
  return withAndroidManifest(config, (manifest) => {
    AndroidConfig.Manifest.ensureToolsAvailable(manifest.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest.modResults);
    application['meta-data'] = [
      ...(application['meta-data'] ?? []).filter(({ $ }) => $['android:name'] !== ENTRY_NAME),
      { $: { 'android:name': ENTRY_NAME, 'tools:node': 'remove' } },
    ];
    return manifest;
  });
};
