import { AuthenticationError } from './errors';
import { readInitiation, readResponse, writeInitiation, writeResponse } from './handshake';
import { generateKeyPair } from './keys';

const initiator = generateKeyPair();
const responder = generateKeyPair();
const prologue = Uint8Array.of(1);
const payload = new Uint8Array();

function createInitiation(overrides) {
  const keys = { localStatic: initiator, remoteStaticKey: responder.publicKey };
  return writeInitiation({
    ...keys,
    prologue,
    payload,
    ephemeral: generateKeyPair(),
    ...overrides,
  });
}

function createResponse(message) {
  const keys = { localStatic: responder, remoteStaticKey: initiator.publicKey };
  const { handshake } = readInitiation({ ...keys, prologue, message });
  return writeResponse({ handshake, payload, ephemeral: generateKeyPair() });
}

test('both sides derive the same keys', () => {
  const { message, handshake } = createInitiation();
  const response = createResponse(message);
  expect(readResponse({ handshake, message: response.message }).keys).toEqual(response.keys);
});

test.each([
  ['identity key', { localStatic: generateKeyPair() }],
  ['prologue', { prologue: Uint8Array.of(2) }],
])('an initiation with another %s is refused', (_, overrides) => {
  expect(() => createResponse(createInitiation(overrides).message)).toThrow(AuthenticationError);
});

test('a response to an earlier initiation is refused', () => {
  const { message } = createResponse(createInitiation().message);
  expect(() => readResponse({ handshake: createInitiation().handshake, message })).toThrow(
    AuthenticationError,
  );
});

test('an all-zero ephemeral key is refused', () => {
  expect(() => createResponse(new Uint8Array(48))).toThrow('low-order');
});
