// Sample photos and camera pictures, from the square drawings in artwork/.
import { readFileSync } from 'node:fs';
import path from 'node:path';

const CAMERA_SIZE = { width: 480, height: 640 };
const FRAME_INTERVAL_MS = 100;

/** Resolves to a handle of a canvas of `size` that the drawing `name` covers. */
function drawArtwork(page, name, size) {
  const svg = readFileSync(path.join(__dirname, 'artwork', `${name}.svg`), 'base64');
  return page.evaluateHandle(
    async ({ source, width, height }) => {
      const image = Object.assign(new Image(), { src: source });
      await image.decode();
      const canvas = Object.assign(document.createElement('canvas'), { width, height });
      const side = Math.max(width, height);
      canvas.getContext('2d').drawImage(image, (width - side) / 2, (height - side) / 2, side, side);
      return canvas;
    },
    { source: `data:image/svg+xml;base64,${svg}`, ...size },
  );
}

/** Resolves to the drawing `name` as a JPEG file for a file chooser. */
export async function createPhotoFile({ page }, name, size = { width: 2000, height: 1300 }) {
  const canvasHandle = await drawArtwork(page, name, size);
  const dataUrl = await canvasHandle.evaluate((canvas) => canvas.toDataURL('image/jpeg'));
  const buffer = Buffer.from(dataUrl.split(',')[1], 'base64');
  return { name: `${name}.jpg`, mimeType: 'image/jpeg', buffer };
}

/** Replaces Chromium's camera test pattern with the drawing `name`. The microphone is unchanged. */
export async function setCameraArtwork({ page }, name) {
  const canvasHandle = await drawArtwork(page, name, CAMERA_SIZE);
  await canvasHandle.evaluate((canvas, frameIntervalMs) => {
    // A canvas emits a frame only when it is drawn on.
    setInterval(() => canvas.getContext('2d').drawImage(canvas, 0, 0), frameIntervalMs);
    const getUserMedia = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
    navigator.mediaDevices.getUserMedia = async ({ audio, video }) =>
      new MediaStream([
        ...(audio ? (await getUserMedia({ audio })).getTracks() : []),
        ...(video ? canvas.captureStream().getTracks() : []),
      ]);
  }, FRAME_INTERVAL_MS);
}

/** Makes getUserMedia reject each request for `kind`, 'audio' or 'video'. */
export function rejectMediaRequests({ page }, kind) {
  return page.evaluate((deniedKind) => {
    const getUserMedia = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
    navigator.mediaDevices.getUserMedia = async (constraints) => {
      if (constraints[deniedKind]) throw new Error('Permission denied');
      return getUserMedia(constraints);
    };
  }, kind);
}
