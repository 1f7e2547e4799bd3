import { encode } from '@msgpack/msgpack';
import fc from 'fast-check';

import { decodeSignal, encodeSignal } from './signal-codec';
import { SAMPLE_DESCRIPTION } from '../../../dev/headless/web-rtc';

const CANDIDATE = { type: 'host', priority: 2_122_260_223, address: '198.51.100.7', port: 50_000 };

function createOffer(changes) {
  const candidates = [CANDIDATE, { ...CANDIDATE, type: 'relay', address: '2001:db8::1' }];
  return {
    kind: 'offer',
    callId: '0123456789abcdef',
    flags: { isCameraOn: true, acceptsVideo: false, isCameraSuspended: true },
    generation: 2,
    description: { ...SAMPLE_DESCRIPTION, candidates, ...changes },
  };
}

test('an offer survives encoding', () => {
  expect(decodeSignal(encodeSignal(createOffer()))).toMatchObject(createOffer());
});

test('the peer does not learn that a microphone was denied', () => {
  const signal = { kind: 'end', callId: '0123456789abcdef', reason: 'microphoneDenied' };
  expect(decodeSignal(encodeSignal(signal)).reason).toBe('failed');
});

test.each([
  ['a line break in the ufrag', { iceUfrag: 'abcd\r\na=sendrecv' }],
  ['a short fingerprint', { fingerprint: new Uint8Array(20) }],
  ['a payload type as text', { opusPayloadType: '111' }],
  ['a host name as an address', { candidates: [{ ...CANDIDATE, address: 'phone.example' }] }],
  ['too many candidates', { candidates: Array(25).fill(CANDIDATE) }],
])('an offer with %s is malformed', (_, changes) => {
  expect(decodeSignal(encodeSignal(createOffer(changes)))).toBeNull();
});

test('an offer with an arbitrary body is malformed', () => {
  fc.assert(
    fc.property(fc.array(fc.jsonValue({ maxDepth: 3 })), (body) => {
      expect(decodeSignal(encode([0, new Uint8Array(8), 0, ...body]))).toBeNull();
    }),
  );
});
