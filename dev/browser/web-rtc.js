import { useEffect, useRef } from 'react';
import { View } from 'react-native';

import { attachMicrophoneMeter } from './microphone-meter';
import { isPermissionGranted } from './overrides';

const VIDEO_STYLE = { position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' };

function VideoView({ stream, isMirrored = false, style }) {
  const videoRef = useRef(null);
  useEffect(() => {
    videoRef.current.srcObject = stream;
  }, [stream]);
  const transform = isMirrored ? 'scaleX(-1)' : undefined;
  return (
    <View style={style}>
      <video ref={videoRef} autoPlay muted playsInline style={{ ...VIDEO_STYLE, transform }} />
    </View>
  );
}

export const webRtc = {
  VideoView,

  createPeerConnection(configuration) {
    const peerConnection = new RTCPeerConnection(configuration);
    attachMicrophoneMeter(peerConnection);
    // A phone plays a received audio track by itself.
    const speaker = Object.assign(new Audio(), { autoplay: true });
    peerConnection.addEventListener('track', ({ track }) => {
      if (track.kind === 'audio') speaker.srcObject = new MediaStream([track]);
    });
    return peerConnection;
  },

  createStream: (track) => new MediaStream([track]),

  async openStream(constraints) {
    if (!isPermissionGranted(constraints.video ? 'camera' : 'microphone')) return null;
    try {
      return await navigator.mediaDevices.getUserMedia(constraints);
    } catch (error) {
      if (error.name === 'NotAllowedError') return null;
      throw error;
    }
  },

  releaseStream: (stream) => stream.getTracks().forEach((track) => track.stop()),
};
