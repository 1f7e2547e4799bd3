jest.mock('expo-audio', () => ({
  ...jest.requireActual('expo-audio/build/RecordingConstants'),
  AudioModule: { AudioRecorder: jest.fn() },
  createAudioPlayer: jest.fn(),
  setAudioModeAsync: jest.fn(),
  setIsAudioActiveAsync: jest.fn(),
}));

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Circle: 'MapCircle',
  Marker: 'MapMarker',
}));

jest.mock('expo-location', () => {
  const getPermission = async () => ({ granted: true });
  return {
    Accuracy: {},
    getForegroundPermissionsAsync: getPermission,
    requestForegroundPermissionsAsync: getPermission,
    getLastKnownPositionAsync: async () => null,
    hasServicesEnabledAsync: async () => true,
    async watchPositionAsync(options, onPosition) {
      onPosition({ coords: { latitude: 38.8895, longitude: -77.0353, accuracy: 12 } });
      return { remove: jest.fn() };
    },
  };
});
