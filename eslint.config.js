const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const TEST_FILES = ['**/*.test.js', 'client/tests/**', 'client/e2e/**'];

// A directory may import from its own layer and from later ones.
const LAYERS = [
  ['adapters'],
  ['components', 'hooks', 'redux', 'lang'],
  ['account', 'contacts', 'messaging', 'media', 'calls', 'credit', 'usage', 'background'],
  ['crypto', 'db', 'api', 'sockets'],
  ['utils', 'constants'],
];
const PORTABLE_DIRECTORIES = LAYERS.slice(2).flat();

const getSourcePaths = (directories) => directories.map((name) => `./client/src/${name}`);

const ICON_BARREL = {
  name: 'lucide-react-native',
  message: 'The barrel adds 2 MB. Import lucide-react-native/icons/<name>.',
};
const NATIVE_ONLY_PACKAGES = {
  group: [
    '@react-native-community/netinfo',
    '@react-native-firebase/*',
    'expo-background-task',
    'expo-contacts',
    'expo-file-system',
    'expo-media-library',
    'expo-notifications',
    'expo-secure-store',
    'expo-sqlite',
    'react-native-compressor',
    'react-native-incall-manager',
    'react-native-maps',
    'react-native-notify-kit',
    'react-native-webrtc',
  ],
  message: 'Only client/src/adapters imports native-only packages.',
};
const UI_PACKAGES = {
  regex: '^(@?react(?!-native-uuid)|@?expo)',
  message: 'This directory also runs under Node. Take the dependency as a parameter.',
};

// Node and Chromium have these, so no test would fail. Hermes and React Native do not.
const MISSING_ON_PHONE = 'It does not exist on a phone.';
const MISSING_GLOBALS = [
  'Buffer',
  'document',
  'FinalizationRegistry',
  'Iterator',
  'localStorage',
  'location',
  'navigator',
  'WebAssembly',
  'window',
];
const MISSING_PROPERTIES = [
  'Array.fromAsync',
  'crypto.randomUUID',
  'crypto.subtle',
  'Intl.DisplayNames',
  'Intl.DurationFormat',
  'Intl.ListFormat',
  'Intl.Locale',
  'Intl.RelativeTimeFormat',
  'Intl.Segmenter',
  'Intl.supportedValuesOf',
  'Map.groupBy',
  'Object.groupBy',
  'Uint8Array.fromBase64',
  'Uint8Array.fromHex',
  'throwIfAborted',
  'toBase64',
  'toHex',
  'toSorted',
].map((name) => {
  const [property, object] = name.split('.').reverse();
  return { object, property, message: MISSING_ON_PHONE };
});

const THIRD_PARTY_COMPONENT =
  '/^(Animated|CameraView|FlashList|GestureHandlerRootView|Image|KeyboardAvoidingView|Svg|VideoView)$/';
const THIRD_PARTY_CLASS_NAME = {
  selector: `JSXOpeningElement:matches([name.name=${THIRD_PARTY_COMPONENT}], [name.object.name=${THIRD_PARTY_COMPONENT}]) > JSXAttribute[name.name=/[cC]lassName$/]`,
  message: 'On a phone, className works only on core components. Use style.',
};

module.exports = defineConfig([
  {
    ignores: ['server', '**/dist', '**/.expo', '*/android', '*/ios', 'test-results', '**/*.d.ts'],
  },
  expoConfig,
  {
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', ['external', 'internal'], ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc' },
        },
      ],
      // CommonJS packages such as tweetnacl and eventemitter3 are used through their default export.
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['client/index.js', 'client/app/**', 'client/src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { paths: [ICON_BARREL], patterns: [NATIVE_ONLY_PACKAGES] },
      ],
      'no-restricted-globals': [
        'error',
        ...MISSING_GLOBALS.map((name) => ({ name, message: MISSING_ON_PHONE })),
      ],
      'no-restricted-properties': ['error', ...MISSING_PROPERTIES],
      'no-restricted-syntax': ['error', THIRD_PARTY_CLASS_NAME],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: './client', from: ['./dev', './node_modules/dev', './bench'] },
            { target: './client/app', from: './client/src/adapters' },
            ...LAYERS.slice(1).map((layer, index) => ({
              target: getSourcePaths(layer),
              from: ['./client/app', ...getSourcePaths(LAYERS.slice(0, index + 1).flat())],
            })),
          ],
        },
      ],
    },
  },
  {
    files: ['client/src/adapters/**'],
    rules: { 'no-restricted-imports': ['error', { paths: [ICON_BARREL] }] },
  },
  {
    files: PORTABLE_DIRECTORIES.map((name) => `client/src/${name}/**`),
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [UI_PACKAGES] }] },
  },
  {
    files: [...TEST_FILES, '**/*.config.js', 'client/plugins/**', 'dev/**', 'bench/**'],
    languageOptions: { globals: globals.node },
  },
  { files: ['**/*.test.js', 'client/tests/**'], languageOptions: { globals: globals.jest } },
]);
