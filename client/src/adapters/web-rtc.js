import { PermissionsAndroid, Platform } from 'react-native';
import { mediaDevices, MediaStream, RTCPeerConnection, RTCView } from 'react-native-webrtc';

const ANDROID_12_API_LEVEL = 31;

/** Without this permission a call still works, but not through a Bluetooth headset. */
async function requestHeadsetPermission() {
  if (Platform.OS === 'android' && Platform.Version >= ANDROID_12_API_LEVEL) {
    await PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.BLUETOOTH_CONNECT);
  }
}

function VideoView({ stream, isMirrored = false, isOnTop = false, style }) {
  return (
    <RTCView
      streamURL={stream.toURL()}
      mirror={isMirrored}
      objectFit="cover"
      zOrder={isOnTop ? 1 : 0}
      style={style}
    />
  );
}

export const webRtc = {
  VideoView,
  createPeerConnection: (configuration) => new RTCPeerConnection(configuration),
  createStream: (track) => new MediaStream([track]),

  /** Opens the microphone or a camera, asking for its permission. Returns null if that is denied. */
  async openStream(constraints) {
    try {
      const stream = await mediaDevices.getUserMedia(constraints);
      if (constraints.audio) await requestHeadsetPermission();
      return stream;
    } catch (error) {
      if (error.name === 'SecurityError') return null;
      throw error;
    }
  },

  // track.stop() would only disable the device.
  releaseStream: (stream) => stream.release(),
};
