import { readFileSync } from 'node:fs';
import path from 'node:path';

import { sendAttachment } from '../../client/src/media/send-attachment';
import { convertToWireFormat } from '../../client/src/media/voice/remux';

const FIXTURE_DIRECTORY = path.join(__dirname, '../../client/tests/fixtures/voice');
const TONE_DETAILS = { durationMs: 8000, waveform: '38cfa569db7428beb6359ca743ade9647b84' };

/**
 * Returns 8 s of a synthetic tone as `{ container, bytes }`. ffmpeg encoded it as Opus at 16 kbps,
 * and wrote the 'ogg' file with one page per packet, as Android does.
 */
export function readToneRecording(container) {
  const bytes = new Uint8Array(readFileSync(path.join(FIXTURE_DIRECTORY, `tone.${container}`)));
  return { container, bytes };
}

/** Sends the tone from the HeadlessClient `client`. `overrides` can replace `bytes` or `mime`. */
export function sendVoiceNote(client, conversationId, overrides) {
  return sendAttachment(client.context, conversationId, {
    kind: 'voice',
    details: TONE_DETAILS,
    ...convertToWireFormat(readToneRecording('ogg')),
    ...overrides,
  });
}
