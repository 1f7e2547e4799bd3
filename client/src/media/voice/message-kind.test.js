import { MAX_VOICE_NOTE_MS, VOICE_MESSAGE_KIND } from './message-kind';
import { MalformedItemError } from '../../messaging/item-codec';

test.each([
  ['a zero duration', [0, new Uint8Array(18)]],
  ['a duration over the limit', [MAX_VOICE_NOTE_MS + 1, new Uint8Array(18)]],
  ['a long waveform', [1000, new Uint8Array(19)]],
  ['a waveform that is a string', [1000, '0'.repeat(18)]],
])('%s is refused', (description, fields) => {
  expect(() => VOICE_MESSAGE_KIND.decodeDetails(fields)).toThrow(MalformedItemError);
});
