import { encode } from '@msgpack/msgpack';
import fc from 'fast-check';

import { getPropertyOptions } from './property-runs';
import { enqueueRawItems } from './raw-items';
import { exchangeText, setUpTwoPhones } from './two-phones';
import { decodeSignal } from '../../src/calls/signal-codec';
import { EnvelopeType } from '../../src/crypto/envelope';
import { listLatestMessages } from '../../src/db/messages';
import { ItemKind, WIRE_ID_LENGTH } from '../../src/messaging/constants';
import { createGroup } from '../../src/messaging/groups/actions';
import { encodeScope } from '../../src/messaging/groups/state-codec';
import { decodeItems, decodeReceipt } from '../../src/messaging/item-codec';

const PROPERTY_OPTIONS = getPropertyOptions(100);
const ENVELOPE_EVENTS = [
  'msg:send',
  'msg:read',
  'msg:deliver',
  'call:offer',
  'call:answer',
  'call:ice',
  'call:end',
];

const generateBytes = (length) => fc.uint8Array({ minLength: length, maxLength: length });
const generateBatch = (arbitrary) => fc.array(arbitrary, { minLength: 10, maxLength: 10 });

// Small integers and the byte lengths of ids and keys get past a parser's first checks.
const scalar = fc.oneof(
  fc.nat(10),
  fc.constantFrom(WIRE_ID_LENGTH, 16, 32).chain(generateBytes),
  fc.constantFrom(null, true, '', '\0', '__proto__', Number.MAX_SAFE_INTEGER, new Date(0)),
  fc.double(),
  fc.string({ unit: 'binary' }),
  fc.uint8Array(),
);
const { value } = fc.letrec((tie) => ({
  value: fc.oneof(
    { maxDepth: 2 },
    scalar,
    scalar,
    fc.array(tie('value'), { maxLength: 6 }),
    fc.record({ length: scalar, toString: scalar }),
  ),
}));
const fields = fc.oneof(
  fc.array(value, { maxLength: 6 }),
  fc.tuple(
    generateBytes(WIRE_ID_LENGTH),
    fc.option(fc.string()),
    fc.option(fc.nat(7)),
    value,
    value,
  ),
);
const envelope = fc.oneof(
  fc.uint8Array({ minLength: 1, maxLength: 200, size: 'max' }),
  fc
    .tuple(fc.constantFrom(...Object.values(EnvelopeType)), fc.nat(100).chain(generateBytes))
    .map(([type, body]) => Uint8Array.of(type, ...body)),
);

const fixture = setUpTwoPhones();

async function expectTextToArrive(text) {
  const { simulation, alice, bob } = fixture;
  const { wireId } = await exchangeText(simulation, alice, bob, text);
  const [message] = await listLatestMessages(bob.context.database, alice.userId, 1);
  expect(message).toMatchObject({ wireId, body: text });
}

describe.each([
  ['decodeItems', decodeItems],
  ['decodeReceipt', decodeReceipt],
  ['decodeSignal', decodeSignal],
])('%s', (_, decodePlaintext) => {
  test('does not throw on arbitrary plaintext', () => {
    const plaintext = fc.oneof(
      fc.uint8Array({ size: 'medium' }),
      fields.map((array) => encode(array)),
    );
    const property = fc.property(plaintext, (bytes) => {
      expect(() => decodePlaintext(bytes, 0)).not.toThrow();
    });
    fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 10 * PROPERTY_OPTIONS.numRuns });
  });

  test('does not allocate the 500 million elements that nested array headers declare', () => {
    const header = [0xdc, 0x98, 0x58];
    const plaintext = Uint8Array.from(Array(13_000).fill(header).flat());
    const initialBytes = process.memoryUsage().heapUsed;
    decodePlaintext(plaintext, 0);
    expect(process.memoryUsage().heapUsed - initialBytes).toBeLessThan(100_000_000);
  });
});

test('arbitrary envelopes cause no error and do not stop the stream', async () => {
  const { simulation, alice, bob } = fixture;
  await expectTextToArrive('Before');
  await exchangeText(simulation, bob, alice, 'A session in the other direction');
  const events = generateBatch(fc.tuple(fc.constantFrom(...ENVELOPE_EVENTS), envelope));
  const property = fc.asyncProperty(events, async (batch) => {
    for (const [event, bytes] of batch) {
      simulation.server.relay.emitToUser(bob.userId, event, alice.userId, bytes);
    }
    await expectTextToArrive('After');
  });
  await fc.assert(property, { ...PROPERTY_OPTIONS, endOnFailure: true });
});

test("a peer's arbitrary items cause no error and do not stop the stream", async () => {
  const { simulation, alice, bob } = fixture;
  const groupId = await simulation.advanceUntilSettled(
    createGroup(alice.context, { title: 'Group', memberIds: [bob.userId] }),
  );
  const groupScope = fc.constantFrom(1, 2).map((version) => encodeScope({ groupId, version }));
  const item = fc.record({
    kind: fc.constantFrom(...Object.values(ItemKind), ItemKind.MESSAGE, 99),
    scope: fc.oneof(fc.constant(null), groupScope, value),
    fields,
  });
  const property = fc.asyncProperty(generateBatch(item), async (batch) => {
    await enqueueRawItems(alice, bob, batch);
    await expectTextToArrive('After');
  });
  await fc.assert(property, { ...PROPERTY_OPTIONS, endOnFailure: true });
});
