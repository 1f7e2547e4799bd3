import { setForeground } from './background-phones';
import { enqueueRawItems } from './raw-items';
import { advanceUntil, exchangeText, setUpTwoPhones } from './two-phones';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/constants/time';
import { EnvelopeType, getEnvelopeType } from '../../src/crypto/envelope';
import { ItemKind } from '../../src/messaging/constants';
import { retryMessage } from '../../src/messaging/outgoing-messages';

const fixture = setUpTwoPhones();

function listUploadedEnvelopes(phone, type) {
  return fixture.simulation.server.relay.receivedEvents
    .filter(({ userId, event }) => userId === phone.userId && event === 'msg:send')
    .flatMap(({ args: [entries] }) => entries.map(([, envelope]) => envelope))
    .filter((envelope) => getEnvelopeType(envelope) === type);
}

describe('status', () => {
  test('is queued without a network, however long that lasts', async () => {
    const { simulation, alice, bob } = fixture;
    alice.setOnline(false);
    await alice.sendText(bob.userId, 'one');
    await simulation.advanceTime(DAY_MS);
    expect(await alice.listStatuses(bob.userId)).toEqual(['queued']);
  });

  test('is sent for every message that waits for an offline recipient', async () => {
    const { simulation, alice, bob } = fixture;
    bob.setOnline(false);
    await exchangeText(simulation, alice, bob, 'one');
    await exchangeText(simulation, alice, bob, 'two');
    expect(await alice.listStatuses(bob.userId)).toEqual(['sent', 'sent']);
  });

  test('is read only for messages that the recipient has opened', async () => {
    const { simulation, alice, bob } = fixture;
    await exchangeText(simulation, alice, bob, 'one');
    bob.openConversation(alice.userId);
    bob.openConversation(null);
    await exchangeText(simulation, alice, bob, 'two');
    expect(await alice.listStatuses(bob.userId)).toEqual(['read', 'delivered']);
  });

  test('is not read while the open conversation is in the background', async () => {
    const { simulation, alice, bob } = fixture;
    bob.openConversation(alice.userId);
    setForeground(bob, false);
    await exchangeText(simulation, alice, bob, 'one');
    expect(await alice.listStatuses(bob.userId)).toEqual(['delivered']);
  });
});

describe('a link that connects but carries nothing', () => {
  let message;

  beforeEach(async () => {
    const { simulation, alice, bob } = fixture;
    alice.link.dropsEvents = true;
    message = await alice.sendText(bob.userId, 'one');
    await simulation.advanceTime(HOUR_MS);
  });

  test('fails the message', async () => {
    const { alice, bob } = fixture;
    expect(await alice.listMessages(bob.userId)).toMatchObject([
      { status: 'failed', failureReason: 'noConnection' },
    ]);
  });

  test('delivers on Retry once it has recovered', async () => {
    const { simulation, alice, bob } = fixture;
    alice.link.dropsEvents = false;
    await retryMessage(alice.context, message.id);
    await simulation.advanceTime();
    expect(await bob.listTexts(alice.userId)).toEqual(['one']);
  });
});

test('a lost receipt and a restart give one bubble, one event and one unread', async () => {
  const { simulation, alice, bob } = fixture;
  const onMessage = jest.fn();
  bob.context.events.on('messageReceived', onMessage);
  await alice.sendText(bob.userId, 'one');
  await advanceUntil(simulation, () => onMessage.mock.calls.length > 0);
  bob.socket.reset();
  await bob.restart();
  bob.context.events.on('messageReceived', onMessage);
  await simulation.advanceTime(5 * MINUTE_MS);
  expect(listUploadedEnvelopes(alice, EnvelopeType.ITEMS)).toHaveLength(2);
  expect(await bob.listTexts(alice.userId)).toEqual(['one']);
  expect(await bob.listConversations()).toMatchObject([{ unreadCount: 1 }]);
  expect(onMessage).toHaveBeenCalledTimes(1);
});

test('a recipient that lost signal without closing its socket gets the message', async () => {
  const { simulation, alice, bob } = fixture;
  bob.loseSignal();
  await alice.sendText(bob.userId, 'one');
  await simulation.advanceTime(10 * MINUTE_MS);
  expect(await bob.listTexts(alice.userId)).toEqual(['one']);
});

test('texts for an offline contact survive a restart and two hours', async () => {
  const { simulation, alice, bob } = fixture;
  bob.setOnline(false);
  await exchangeText(simulation, alice, bob, 'one');
  await exchangeText(simulation, alice, bob, 'two');
  await alice.restart();
  await simulation.advanceTime(2 * HOUR_MS);
  bob.setOnline(true);
  await simulation.advanceTime();
  expect(await bob.listTexts(alice.userId)).toEqual(['one', 'two']);
  expect(await alice.listStatuses(bob.userId)).toEqual(['delivered', 'delivered']);
});

test('4,096 Chinese characters at 2.4 kbps are uploaded once', async () => {
  const { simulation, alice, bob } = fixture;
  const text = '上海'.repeat(2048);
  for (const phone of [alice, bob]) {
    Object.assign(phone.link, { bitsPerSecond: 2400, roundTripMs: 2000 });
  }
  await alice.sendText(bob.userId, text);
  await simulation.advanceTime(10 * MINUTE_MS);
  expect(await bob.listTexts(alice.userId)).toEqual([text]);
  expect(listUploadedEnvelopes(alice, EnvelopeType.ITEMS)).toHaveLength(1);
});

test('a slow download completes although it delays the acks of the recipient', async () => {
  const { simulation, alice, bob } = fixture;
  const text = '上海'.repeat(2048);
  await exchangeText(simulation, alice, bob, 'one');
  Object.assign(bob.link, { bitsPerSecond: 2000, roundTripMs: 2000 });
  await alice.sendText(bob.userId, text);
  await bob.sendText(alice.userId, 'two');
  await simulation.advanceTime(10 * MINUTE_MS);
  expect(await bob.listTexts(alice.userId)).toContain(text);
});

test('a text over the limit is refused', async () => {
  const { alice, bob } = fixture;
  await expect(alice.sendText(bob.userId, 'a'.repeat(4097))).rejects.toThrow('1 to 4096');
});

test('a session older than 30 days is replaced', async () => {
  const { simulation, alice, bob } = fixture;
  await exchangeText(simulation, alice, bob, 'one');
  await exchangeText(simulation, alice, bob, 'two');
  alice.clockOffsetMs = 31 * DAY_MS;
  await exchangeText(simulation, alice, bob, 'three');
  expect(listUploadedEnvelopes(alice, EnvelopeType.INITIATION)).toHaveLength(2);
});

test('a message behind an unanswered read position still sends a push', async () => {
  const { simulation, alice, bob } = fixture;
  await exchangeText(simulation, bob, alice, 'one');
  bob.setOnline(false);
  alice.openConversation(bob.userId);
  await simulation.advanceTime(1000);
  await exchangeText(simulation, alice, bob, 'two');
  expect(simulation.server.relay.pushedUserIds).toEqual([bob.userId]);
});

test('a phone in the background sends no push', async () => {
  const { simulation, alice, bob } = fixture;
  bob.setOnline(false);
  setForeground(alice, false);
  await exchangeText(simulation, alice, bob, 'one');
  expect(simulation.server.relay.pushedUserIds).toEqual([]);
});

test('a message to an id without an account fails with that reason', async () => {
  const { simulation, alice } = fixture;
  await exchangeText(simulation, alice, { userId: 'unknown0' }, 'one');
  expect(await alice.listMessages('unknown0')).toMatchObject([{ failureReason: 'accountDeleted' }]);
});

test.each([
  ['an unknown', { kind: 99, fields: [] }],
  ['a malformed', { kind: ItemKind.MESSAGE, fields: ['not a wireId', 7] }],
])('%s item leaves a placeholder and does not block the stream', async (_, item) => {
  const { simulation, alice, bob } = fixture;
  await enqueueRawItems(alice, bob, [item]);
  await exchangeText(simulation, alice, bob, 'one');
  expect(await bob.listMessages(alice.userId)).toMatchObject([
    { kind: 'unsupported' },
    { body: 'one' },
  ]);
});
