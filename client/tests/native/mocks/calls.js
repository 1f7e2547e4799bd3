jest.mock('react-native-webrtc', () => ({
  mediaDevices: { getUserMedia: jest.fn() },
  MediaStream: jest.fn(),
  RTCPeerConnection: jest.fn(),
  RTCView: 'RTCView',
}));

jest.mock('react-native-incall-manager');

jest.mock('react-native-notify-kit', () => require('react-native-notify-kit/jest-mock'));
