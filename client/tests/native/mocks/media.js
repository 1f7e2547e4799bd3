let mockFileCount = 0;

/** Writes an encoder's output, and returns its URI. */
function mockWriteOutputFile() {
  const { File, Paths } = require('expo-file-system');
  mockFileCount += 1;
  const file = new File(Paths.cache, `output-${mockFileCount}`);
  file.create();
  file.write(new Uint8Array(100));
  return file.uri;
}

jest.mock('react-native-compressor', () => ({
  createVideoThumbnail: async () => ({ path: mockWriteOutputFile() }),
  Video: { compress: jest.fn() },
}));

jest.mock('expo-media-library', () => ({}));

jest.mock('expo-video', () => {
  const player = { addListener: () => ({ remove: jest.fn() }) };
  return { useVideoPlayer: () => player, VideoView: 'VideoView' };
});

jest.mock('expo-camera', () => {
  const getPermission = async () => ({ granted: true });
  return {
    Camera: {
      getCameraPermissionsAsync: getPermission,
      requestCameraPermissionsAsync: getPermission,
      requestMicrophonePermissionsAsync: getPermission,
    },
    CameraView: 'CameraView',
  };
});

jest.mock('expo-crypto', () => {
  const { fileCrypto } = require('../../../../dev/headless/file-crypto');
  return {
    AESEncryptionKey: { import: async (keyBytes) => keyBytes },
    AESSealedData: { fromParts: (nonce, bytes) => ({ nonce, bytes, release: jest.fn() }) },
    CryptoDigestAlgorithm: {},
    aesDecryptAsync: ({ nonce, bytes }, key) => fileCrypto.decryptBytes(key, nonce, bytes),
    aesEncryptAsync: async (plaintext, key, { nonce }) => ({
      ciphertext: () => fileCrypto.encryptBytes(key, nonce.bytes, plaintext),
      release: jest.fn(),
    }),
    digest: (algorithm, bytes) => fileCrypto.hashBytes(bytes),
  };
});

jest.mock('expo-image-manipulator', () => {
  const size = { width: 300, height: 200 };
  const saveAsync = async () => ({ ...size, uri: mockWriteOutputFile() });
  const context = {
    release: jest.fn(),
    renderAsync: async () => ({ ...size, release: jest.fn(), saveAsync }),
    resize: () => context,
  };
  return { ImageManipulator: { manipulate: () => context }, SaveFormat: {} };
});
