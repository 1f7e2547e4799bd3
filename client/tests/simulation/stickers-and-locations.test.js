import { setUpTwoPhones } from './two-phones';
import { LOCATION_MESSAGE_KIND } from '../../src/media/location';
import { STICKER_MESSAGE_KIND, STICKER_NAMES } from '../../src/media/stickers';
import { encodeItemContent, MalformedItemError } from '../../src/messaging/item-codec';
import { encodeMessageFields } from '../../src/messaging/message-codec';
import { sendMessage } from '../../src/messaging/outgoing-messages';

describe('delivery', () => {
  const fixture = setUpTwoPhones();

  async function exchangeDetails(kind, detailsList) {
    const { simulation, alice, bob } = fixture;
    for (const details of detailsList)
      await sendMessage(alice.context, bob.userId, { kind, details });
    await simulation.advanceTime();
    return (await bob.listMessages(alice.userId)).map((message) => message.details);
  }

  test('every sticker arrives as itself', async () => {
    const stickers = STICKER_NAMES.map((name) => ({ name }));
    expect(await exchangeDetails('sticker', stickers)).toEqual(stickers);
  });

  test('a location arrives to five decimals, with or without an accuracy', async () => {
    const positions = [
      { latitude: 38.88951, longitude: -77.03529, accuracyM: 12 },
      { latitude: -90, longitude: 180, accuracyM: null },
    ];
    expect(await exchangeDetails('location', positions)).toEqual(positions);
  });
});

test('a sticker costs no more than a text of three letters', () => {
  const countBytes = (message) =>
    encodeItemContent(null, encodeMessageFields({ wireId: new Uint8Array(6), ...message })).length;
  expect(countBytes({ kind: 'sticker', details: { name: 'surprised' } })).toBeLessThanOrEqual(
    countBytes({ kind: 'text', body: 'Yes' }),
  );
});

test.each([-1, 1.5, STICKER_NAMES.length, 'length', null])(
  'sticker index %p is refused',
  (index) => {
    expect(() => STICKER_MESSAGE_KIND.decodeDetails([index])).toThrow(MalformedItemError);
  },
);

test.each([
  [9_000_001, 0, 5],
  [0, -18_000_001, 5],
  [NaN, 0, 5],
  [0, '0&q=text', 5],
  [0, 0, -1],
])('location fields %p, %p, %p are refused', (...fields) => {
  expect(() => LOCATION_MESSAGE_KIND.decodeDetails(fields)).toThrow(MalformedItemError);
});
