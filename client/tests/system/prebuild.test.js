// Generates the native projects in a temporary copy of the workspace, and checks what they request.
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import plist from '@expo/plist';
import { AndroidConfig, XML } from 'expo/config-plugins';

const ROOT_DIRECTORY = path.join(__dirname, '../../..');
const PREBUILD_INPUTS = [
  'app.config.js',
  'assets',
  'package.json',
  'plugins',
  'react-native.config.js',
  'src',
];

const PERMISSIONS_BY_FEATURE = {
  connection: ['ACCESS_NETWORK_STATE', 'INTERNET'],
  contacts: ['READ_CONTACTS'],
  capture: ['CAMERA', 'RECORD_AUDIO'],
  // The write permission implies the read permission.
  saveToGallery: ['READ_EXTERNAL_STORAGE up to API 32', 'WRITE_EXTERNAL_STORAGE up to API 32'],
  location: ['ACCESS_COARSE_LOCATION', 'ACCESS_FINE_LOCATION'],
  notifications: ['POST_NOTIFICATIONS', 'VIBRATE'],
  calls: [
    'BLUETOOTH',
    'BLUETOOTH_CONNECT',
    'FOREGROUND_SERVICE_MICROPHONE',
    'MODIFY_AUDIO_SETTINGS',
    'USE_FULL_SCREEN_INTENT',
  ],
  backgroundDelivery: [
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_REMOTE_MESSAGING',
    'RECEIVE_BOOT_COMPLETED',
    'WAKE_LOCK',
  ],
};

let workspaceDirectory;
let application;
let infoPlist;

const getProjectPath = (relativePath) => path.join(workspaceDirectory, 'client', relativePath);
const readProjectFile = (relativePath) => readFileSync(getProjectPath(relativePath), 'utf8');
const getManifestPath = (sourceDirectory) => `${sourceDirectory}/src/main/AndroidManifest.xml`;

function runCommand(command, args) {
  return execFileSync(path.join(ROOT_DIRECTORY, 'node_modules/.bin', command), args, {
    cwd: getProjectPath('.'),
    env: { ...process.env, EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' },
    stdio: 'pipe',
  });
}

function runAutolinking(command, platform) {
  const args = [command, '--platform', platform, '--json'];
  return JSON.parse(runCommand('expo-modules-autolinking', args));
}

function listAndroidLibraryDirectories() {
  const { modules } = runAutolinking('resolve', 'android');
  const { dependencies } = runAutolinking('react-native-config', 'android');
  return [
    ...modules.flatMap(({ projects }) => projects),
    ...Object.values(dependencies).map(({ platforms }) => platforms.android),
  ].map(({ sourceDir }) => sourceDir);
}

async function readPermissions(sourceDirectory) {
  const manifestPath = getManifestPath(sourceDirectory);
  if (!existsSync(manifestPath)) return [];
  const { manifest } = await XML.readXMLAsync({ path: manifestPath });
  return (manifest['uses-permission'] ?? []).map(({ $: attributes }) => ({
    name: attributes['android:name'].replace('android.permission.', ''),
    maxApiLevel: attributes['android:maxSdkVersion'],
    isRemoved: attributes['tools:node'] === 'remove',
  }));
}

/** Merges like Gradle, where the app's manifest wins. Maven dependencies are not included. */
async function listMergedPermissions() {
  const directories = [...listAndroidLibraryDirectories(), getProjectPath('android/app')];
  const permissions = (await Promise.all(directories.map(readPermissions))).flat();
  return [...new Map(permissions.map((permission) => [permission.name, permission])).values()]
    .filter(({ isRemoved }) => !isRemoved)
    .map(({ name, maxApiLevel }) => (maxApiLevel ? `${name} up to API ${maxApiLevel}` : name));
}

beforeAll(async () => {
  workspaceDirectory = mkdtempSync(path.join(tmpdir(), 'pipit-prebuild-'));
  symlinkSync(`${ROOT_DIRECTORY}/node_modules`, `${workspaceDirectory}/node_modules`);
  for (const name of PREBUILD_INPUTS) {
    cpSync(path.join(ROOT_DIRECTORY, 'client', name), getProjectPath(name), { recursive: true });
  }
  runCommand('expo', ['prebuild', '--no-install']);
  const manifest = await XML.readXMLAsync({ path: getManifestPath(getProjectPath('android/app')) });
  application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
  infoPlist = plist.parse(readProjectFile('ios/Pipit/Info.plist'));
});

afterAll(() => rmSync(workspaceDirectory, { recursive: true }));

describe('Android', () => {
  test('the app and its libraries request only the permissions that a feature needs', async () => {
    const expectedPermissions = Object.values(PERMISSIONS_BY_FEATURE).flat();
    expect((await listMergedPermissions()).sort()).toEqual(expectedPermissions.sort());
  });

  test('the one foreground service is private, and serves messaging and calls', () => {
    expect(application.service.map((service) => service.$)).toEqual([
      {
        'android:name': 'app.notifee.core.ForegroundService',
        'android:exported': 'false',
        'android:foregroundServiceType': 'remoteMessaging|microphone',
      },
    ]);
  });

  test('Google Play is not asked to download the scanner screen', () => {
    expect(application['meta-data']).toContainEqual({
      $: { 'android:name': 'com.google.mlkit.vision.DEPENDENCIES', 'tools:node': 'remove' },
    });
  });

  test('the WebSocket write timeout is removed before React Native starts', () => {
    const sourcePath = 'android/app/src/main/java/app/pipit/messenger/MainApplication.kt';
    expect(readProjectFile(sourcePath)).toMatch(
      /super\.onCreate\(\).*setCustomClientBuilder.*writeTimeout\(0,.*loadReactNative\(/s,
    );
  });

  test('right-to-left layout is allowed', () => {
    expect(application.$['android:supportsRtl']).toBe('true');
  });

  test('cloud backup is disabled', () => {
    expect(application.$['android:allowBackup']).toBe('false');
  });

  test('a device transfer, which ignores allowBackup, copies no file or database', async () => {
    const rulesName = application.$['android:dataExtractionRules'].replace('@', '');
    const rules = await XML.readXMLAsync({
      path: `${ROOT_DIRECTORY}/node_modules/expo-secure-store/android/src/main/res/${rulesName}.xml`,
    });
    expect(rules['data-extraction-rules']['device-transfer']).toEqual([
      {
        include: [{ $: { domain: 'sharedpref', path: '.' } }],
        exclude: [{ $: { domain: 'sharedpref', path: 'SecureStore' } }],
      },
    ]);
  });

  test('SQLite is built with SQLCipher', () => {
    expect(readProjectFile('android/gradle.properties')).toContain('expo.sqlite.useSQLCipher=true');
  });

  test('expo-audio is built from its patched source', () => {
    const { configuration } = runAutolinking('resolve', 'android');
    expect(configuration.buildFromSource).toEqual(['expo-audio']);
  });
});

describe('iOS', () => {
  test('only the needed usage strings exist, and none is a library’s default', () => {
    const entries = Object.entries(infoPlist).filter(([key]) => key.endsWith('UsageDescription'));
    const ownText = expect.stringMatching(/^Pipit /);
    expect(Object.fromEntries(entries)).toEqual({
      NSCameraUsageDescription: ownText,
      NSContactsUsageDescription: ownText,
      NSLocalNetworkUsageDescription: ownText,
      NSLocationWhenInUseUsageDescription: ownText,
      NSMicrophoneUsageDescription: ownText,
      NSPhotoLibraryAddUsageDescription: ownText,
      NSPhotoLibraryUsageDescription: ownText,
    });
  });

  test.each(['ar', 'es', 'fr'])('the usage strings are translated to %s', (language) => {
    const strings = readProjectFile(`ios/Pipit/Supporting/${language}.lproj/InfoPlist.strings`);
    const translatedKeys = strings
      .split('\n')
      .map((line) => /^"?(\w+)"? = "[^"]+";$/.exec(line)?.[1]);
    const usageKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));
    expect(translatedKeys.sort()).toEqual(usageKeys.sort());
  });

  test('the background modes are those of calls and of the periodic task', () => {
    expect([...infoPlist.UIBackgroundModes].sort()).toEqual(['audio', 'fetch', 'processing']);
  });

  test('the ringback tone is a resource of the app', () => {
    expect(readProjectFile('ios/Pipit.xcodeproj/project.pbxproj')).toContain(
      'incallmanager_ringback.mp3 in Resources',
    );
  });

  test('no entitlement is requested', () => {
    expect(Object.keys(plist.parse(readProjectFile('ios/Pipit/Pipit.entitlements')))).toEqual([]);
  });

  test('the Documents directory is excluded from backups before React Native starts', () => {
    expect(readProjectFile('ios/Pipit/AppDelegate.swift')).toMatch(
      /\.documentDirectory.*isExcludedFromBackup = true.*setResourceValues.*startReactNative/s,
    );
  });

  test('SQLite is built with SQLCipher', () => {
    const properties = JSON.parse(readProjectFile('ios/Podfile.properties.json'));
    expect(properties['expo.sqlite.useSQLCipher']).toBe('true');
  });

  test('react-native-notify-kit is not linked', () => {
    const { dependencies } = runAutolinking('react-native-config', 'ios');
    expect(dependencies).toHaveProperty('react-native-webrtc');
    expect(dependencies).not.toHaveProperty('react-native-notify-kit');
  });
});

test('neither project configures the development client', () => {
  expect(JSON.stringify([application, infoPlist])).not.toMatch(/exp\+pipit|_expo\._tcp/);
});
