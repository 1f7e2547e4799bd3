// Transcodes by recording a canvas, so it takes as long as the video plays.
import { base64 } from '@scure/base';
import { rgbaToThumbHash } from 'thumbhash';

function waitForEvent(target, eventName) {
  return new Promise((resolve, reject) => {
    target.addEventListener(eventName, resolve);
    target.addEventListener('error', () => reject(new Error(`An error preceded ${eventName}`)));
  });
}

async function loadVideo(uri) {
  const video = Object.assign(document.createElement('video'), { src: uri, muted: true });
  await waitForEvent(video, 'loadeddata');
  // A frame can be drawn only after a seek or playback.
  video.currentTime = 0;
  await waitForEvent(video, 'seeked');
  return video;
}

function drawOnCanvas(source, width, height) {
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const context = canvas.getContext('2d');
  context.drawImage(source, 0, 0, width, height);
  return context;
}

async function recordStream(stream, endPromise, options) {
  const recorder = new MediaRecorder(stream, { mimeType: 'video/mp4', ...options });
  const dataPromise = waitForEvent(recorder, 'dataavailable');
  recorder.start();
  await endPromise;
  recorder.stop();
  return URL.createObjectURL((await dataPromise).data);
}

export const mediaCodec = {
  async createThumbHash(uri) {
    const image = Object.assign(new Image(), { src: uri });
    await image.decode();
    const { width, height } = image;
    const { data } = drawOnCanvas(image, width, height).getImageData(0, 0, width, height);
    return base64.encode(rgbaToThumbHash(width, height, data));
  },

  async readVideoMetadata(uri) {
    const { videoWidth, videoHeight, duration } = await loadVideo(uri);
    return { width: videoWidth, height: videoHeight, durationSec: duration };
  },

  async createVideoPoster(uri) {
    const video = await loadVideo(uri);
    return drawOnCanvas(video, video.videoWidth, video.videoHeight).canvas.toDataURL('image/jpeg');
  },

  async transcodeVideo(uri, { longSide, videoBitsPerSecond, signal, onProgress }) {
    const video = await loadVideo(uri);
    const sourceSides = [video.videoWidth, video.videoHeight];
    const scale = longSide / Math.max(...sourceSides);
    const [width, height] = sourceSides.map((side) => 2 * Math.floor(Math.round(side * scale) / 2));
    const context = drawOnCanvas(video, width, height);
    const stream = context.canvas.captureStream();
    for (const track of video.captureStream().getAudioTracks()) stream.addTrack(track);
    const timer = setInterval(() => context.drawImage(video, 0, 0, width, height), 1000 / 30);
    video.addEventListener('timeupdate', () => onProgress(video.currentTime / video.duration));
    try {
      await video.play();
      const endPromise = Promise.race([
        waitForEvent(video, 'ended'),
        waitForEvent(signal, 'abort'),
      ]);
      return await recordStream(stream, endPromise, { videoBitsPerSecond });
    } finally {
      clearInterval(timer);
      video.pause();
    }
  },

  recordVideo(camera, { maxSeconds, signal }) {
    const endSignal = AbortSignal.any([signal, AbortSignal.timeout(maxSeconds * 1000)]);
    const { srcObject } = [...document.querySelectorAll('video')].find((video) => video.srcObject);
    return recordStream(srcObject, waitForEvent(endSignal, 'abort'));
  },
};
