import { spawnSync } from 'node:child_process';

import { readToneRecording } from '../../../dev/testing/voice-notes';
import { convertToPlayableFormat, convertToWireFormat } from '../../src/media/voice/remux';

/** Returns the PCM of `bytes`. ffmpeg verifies Ogg's checksums, and logs any fault of the file. */
function decodeWithFfmpeg(bytes) {
  const options = ['-v', 'error', '-i', 'pipe:', '-f', 's16le', 'pipe:'];
  const { stdout, stderr } = spawnSync('ffmpeg', options, { input: bytes });
  expect(stderr.toString()).toBe('');
  return stdout;
}

test.each([
  ['ogg', 'ogg'],
  ['ogg', 'caf'],
  ['caf', 'ogg'],
  ['caf', 'caf'],
])('ffmpeg decodes every sample of a note recorded as %s and played as %s', (source, target) => {
  const { bytes } = convertToPlayableFormat(convertToWireFormat(readToneRecording(source)), target);
  const expectedSamples = decodeWithFfmpeg(readToneRecording('ogg').bytes);
  expect(expectedSamples).toHaveLength(8 * 48_000 * 2);
  expect(decodeWithFfmpeg(bytes).includes(expectedSamples)).toBe(true);
});
