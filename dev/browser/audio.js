import { isPermissionGranted } from './overrides';
import { playAudioUri } from '../../client/src/adapters/audio-player';
import { encodeOgg } from '../../client/src/media/voice/ogg';

const LIBOPUS_PRE_SKIP = 312;

function measurePeakDb(frame) {
  const samples = new Float32Array(frame.numberOfFrames);
  frame.copyTo(samples, { planeIndex: 0, format: 'f32-planar' });
  return 20 * Math.log10(Math.max(...samples.map(Math.abs)));
}

/** Encodes the microphone with WebCodecs, because MediaRecorder writes Opus only into WebM. */
async function startRecording() {
  const stream = await navigator.mediaDevices.getUserMedia({ audio: { channelCount: 1 } });
  const [track] = stream.getAudioTracks();
  const packets = [];
  let durationMs = 0;
  let peakDb = -Infinity;

  const encoder = new window.AudioEncoder({
    error: (error) => window.reportError(error),
    output(chunk) {
      packets.push(new Uint8Array(chunk.byteLength));
      chunk.copyTo(packets.at(-1));
    },
  });

  function encodeFrame(frame) {
    if (encoder.state === 'unconfigured') {
      const { sampleRate, numberOfChannels } = frame;
      encoder.configure({ codec: 'opus', sampleRate, numberOfChannels, bitrate: 16_000 });
    }
    durationMs += frame.duration / 1000;
    peakDb = Math.max(peakDb, measurePeakDb(frame));
    encoder.encode(frame);
    frame.close();
  }

  const { readable } = new window.MediaStreamTrackProcessor({ track });
  const captureEnded = readable.pipeTo(new WritableStream({ write: encodeFrame }));

  return {
    getStatus() {
      const status = { isRecording: track.readyState === 'live', durationMs, levelDb: peakDb };
      peakDb = -Infinity;
      return status;
    },

    async stop() {
      track.stop();
      await captureEnded;
      if (encoder.state === 'configured') await encoder.flush();
      encoder.close();
      const bytes = encodeOgg({ channelCount: 1, preSkip: LIBOPUS_PRE_SKIP, packets });
      return { container: 'ogg', bytes };
    },
  };
}

function startPlayback({ bytes }, options) {
  const uri = URL.createObjectURL(new Blob([bytes]));
  const { setRate, stop } = playAudioUri(uri, options);
  return {
    setRate,
    stop() {
      stop();
      URL.revokeObjectURL(uri);
    },
  };
}

export const audio = {
  opusContainer: 'ogg',
  hasPermission: async () => isPermissionGranted('microphone'),
  requestPermission: async () => isPermissionGranted('microphone'),
  // A browser has no audio session.
  activateSession: async () => {},
  deactivateSession: async () => {},
  startRecording,
  startPlayback,
};
