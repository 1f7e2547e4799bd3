import { EnvelopeType, openEnvelope, sealEnvelope } from './envelope';
import { AuthenticationError } from './errors';
import { advanceChain, createChain, MAX_COUNTER_GAP } from './key-chain';

const PLAINTEXT = Uint8Array.of(1, 2, 3);
const chain = createChain(new Uint8Array(32).fill(7), 'stream');

function sealAfterCounter(counter) {
  return sealEnvelope(advanceChain(chain, counter).chain, EnvelopeType.ITEMS, PLAINTEXT).envelope;
}

test('an envelope opens after the largest allowed gap', () => {
  expect(openEnvelope(chain, sealAfterCounter(MAX_COUNTER_GAP - 1)).plaintext).toEqual(PLAINTEXT);
});

test('a larger gap is refused', () => {
  expect(() => openEnvelope(chain, sealAfterCounter(MAX_COUNTER_GAP))).toThrow(AuthenticationError);
});

test('a replay is refused', () => {
  const envelope = sealAfterCounter(1);
  expect(() => openEnvelope(openEnvelope(chain, envelope).chain, envelope)).toThrow(
    AuthenticationError,
  );
});

test('every byte is authenticated, including the header', () => {
  const envelope = sealAfterCounter(1);
  envelope.forEach((byte, index) => {
    expect(() => openEnvelope(chain, envelope.with(index, byte ^ 1))).toThrow(AuthenticationError);
  });
});

test.each([0, 1, 2, 3, 18])('an envelope cut to %i bytes is refused', (length) => {
  expect(() => openEnvelope(chain, sealAfterCounter(1).slice(0, length))).toThrow(
    AuthenticationError,
  );
});
