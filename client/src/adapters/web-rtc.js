import { mediaDevices, MediaStream, RTCPeerConnection, RTCView } from 'react-native-webrtc';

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
      return await mediaDevices.getUserMedia(constraints);
    } catch (error) {
      if (error.name === 'SecurityError') return null;
      throw error;
    }
  },

  // track.stop() would only disable the device.
  releaseStream: (stream) => stream.release(),
};
