const path = require('node:path');

const ESM_PACKAGES = ['@noble', '@scure', 'thumbhash'];
const REACT_NATIVE_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  '@reduxjs',
  '@shopify/flash-list',
  'geolib',
  'immer',
  'lucide-react-native',
  'nativewind',
  'react-redux',
  'standard-navigation',
];

// Global lookups are slow in Jest's sandbox, and the cryptography makes millions.
const CRYPTOGRAPHY_GLOBALS = ['Math', 'Float64Array', 'Uint8Array'];

const createIgnorePatterns = (packages) => [`/node_modules/(?!${packages.join('|')})`];

function createNodeProject(displayName, testMatch) {
  return {
    displayName,
    testMatch,
    sandboxInjectedGlobals: CRYPTOGRAPHY_GLOBALS,
    roots: ['<rootDir>/client'],
    transform: {
      '\\.js$': [
        'babel-jest',
        { configFile: false, plugins: ['@babel/plugin-transform-modules-commonjs'] },
      ],
    },
    transformIgnorePatterns: createIgnorePatterns(ESM_PACKAGES),
  };
}

function createNativeProject(platform) {
  const babelOptions = {
    configFile: path.join(__dirname, 'client/babel.config.js'),
    caller: { name: 'metro', bundler: 'metro', platform },
  };
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    sandboxInjectedGlobals: CRYPTOGRAPHY_GLOBALS,
    roots: ['<rootDir>/client'],
    testMatch: ['<rootDir>/client/tests/native/**/*.test.js'],
    setupFilesAfterEnv: ['<rootDir>/client/tests/native/setup.js'],
    transform: {
      '\\.[jt]sx?$': ['babel-jest', babelOptions],
      '\\.mjs$': ['babel-jest', babelOptions],
    },
    transformIgnorePatterns: createIgnorePatterns([...ESM_PACKAGES, ...REACT_NATIVE_PACKAGES]),
  };
}

module.exports = {
  // The first native test also transforms every route.
  testTimeout: 300_000,
  // Workers retain each file's modules, and Jest kills one that needs over 0.5 s to free its heap.
  workerIdleMemoryLimit: '300MB',
  projects: [
    {
      ...createNodeProject('unit', [
        '<rootDir>/client/src/**/*.test.js',
        '<rootDir>/client/tests/simulation/**/*.test.js',
      ]),
      setupFilesAfterEnv: ['<rootDir>/client/tests/simulation/setup.js'],
    },
    createNodeProject('integration', ['<rootDir>/client/tests/integration/**/*.test.js']),
    createNodeProject('system', ['<rootDir>/client/tests/system/**/*.test.js']),
    createNativeProject('android'),
    createNativeProject('ios'),
  ],
};
