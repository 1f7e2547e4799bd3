import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';

import { WAVEFORM_BAR_COUNT } from './waveform';
import { MINUTE_MS } from '../../constants/time';
import { assertField, isUnsignedInteger } from '../../messaging/item-codec';
import { hasByteLength } from '../../utils/bytes';

export const MAX_VOICE_NOTE_MS = 15 * MINUTE_MS;

export const VOICE_MESSAGE_KIND = {
  code: 4,
  hasAttachment: true,
  encodeDetails: ({ durationMs, waveform }) => [durationMs, hexToBytes(waveform)],
  decodeDetails([durationMs, waveform]) {
    assertField(
      isUnsignedInteger(durationMs) && durationMs > 0 && durationMs <= MAX_VOICE_NOTE_MS,
      'durationMs',
    );
    assertField(hasByteLength(waveform, WAVEFORM_BAR_COUNT / 2), 'waveform');
    return { durationMs, waveform: bytesToHex(waveform) };
  },
};
