import {
  establishCall,
  getCall,
  getSnapshot,
  listLoggedCalls,
  SETTLE_MS,
  startRinging,
} from './calls';
import { exchangeText, setUpTwoPhones } from './two-phones';
import { placeCall } from '../../src/calls/outgoing-calls';
import { MINUTE_MS } from '../../src/constants/time';
import { blockContact, unblockContact } from '../../src/contacts/blocking';
import { deleteSessions } from '../../src/db/sessions';

const fixture = setUpTwoPhones();

test('an accepted call connects, and both phones log it', async () => {
  const { simulation, alice, bob } = fixture;
  await establishCall(simulation, alice, bob);
  await simulation.advanceTime(MINUTE_MS);
  getCall(bob).end('hungUp');
  await simulation.advanceTime();
  const entry = { media: 'voice', state: 'ended', durationSec: 67 };
  expect(await listLoggedCalls(alice)).toMatchObject([{ ...entry, direction: 'out' }]);
  expect(await listLoggedCalls(bob)).toMatchObject([{ ...entry, direction: 'in' }]);
});

test('the callee has no peer connection and no open device before accepting', async () => {
  const { simulation, alice, bob } = fixture;
  await startRinging(simulation, alice, bob, 'video');
  expect([alice, bob].map((phone) => getSnapshot(phone).state)).toEqual(['ringing', 'ringing']);
  expect(bob.adapters.webRtc).toMatchObject({ peerConnections: [], openStreams: new Set() });
});

test('a call takes the audio session and the foreground service, and releases them', async () => {
  const { simulation, alice, bob } = fixture;
  const readDevices = ({ adapters }) => [
    adapters.callAudio.state.mode,
    [...adapters.foregroundService.reasons],
    adapters.webRtc.openStreams.size,
  ];
  await startRinging(simulation, alice, bob, 'video');
  expect(readDevices(alice)).toEqual(['ringback', ['call'], 2]);
  expect(readDevices(bob)).toEqual(['ringtone', ['incomingCall'], 0]);
  getCall(bob).accept({ withVideo: true });
  await simulation.advanceTime(SETTLE_MS);
  expect(readDevices(bob)).toEqual(['call', ['call'], 2]);
  getCall(alice).end('hungUp');
  await simulation.advanceTime(SETTLE_MS);
  for (const phone of [alice, bob]) expect(readDevices(phone)).toEqual(['idle', [], 0]);
});

test('a call that ends while its microphone is opening releases it', async () => {
  const { simulation, alice, bob } = fixture;
  const { webRtc } = alice.adapters;
  const openStream = webRtc.openStream.bind(webRtc);
  webRtc.openStream = (constraints) => {
    getCall(alice).end('hungUp');
    return openStream(constraints);
  };
  await startRinging(simulation, alice, bob);
  expect(webRtc.openStreams.size).toBe(0);
  expect(await listLoggedCalls(bob)).toEqual([]);
});

test('a declined call is not a missed one', async () => {
  const { simulation, alice, bob } = fixture;
  await startRinging(simulation, alice, bob);
  getCall(bob).end('declined');
  await simulation.advanceTime();
  expect(getSnapshot(alice).endReason).toBe('declined');
  expect(await listLoggedCalls(bob)).toMatchObject([{ state: 'declined' }]);
  expect(await bob.listMessages(alice.userId)).toEqual([]);
});

test('an unanswered call rings once and is missed once', async () => {
  const { simulation, alice, bob } = fixture;
  const events = [];
  for (const event of ['callIncoming', 'callEnded']) {
    bob.context.events.on(event, () => events.push(event));
  }
  await startRinging(simulation, alice, bob);
  alice.socket.reset();
  await simulation.advanceTime(2 * MINUTE_MS);
  expect(getSnapshot(alice).endReason).toBe('unanswered');
  expect(events).toEqual(['callIncoming', 'callEnded']);
  expect(await bob.listMessages(alice.userId)).toMatchObject([
    { details: { type: 'missedVoiceCall' } },
  ]);
});

test('an unreachable phone learns of the call when it connects', async () => {
  const { simulation, alice, bob } = fixture;
  bob.setOnline(false);
  await startRinging(simulation, alice, bob, 'video');
  await simulation.advanceTime();
  expect(getSnapshot(alice).endReason).toBe('unreachable');
  bob.setOnline(true);
  await simulation.advanceTime();
  expect(getCall(bob)).toBeNull();
  expect(await listLoggedCalls(bob)).toMatchObject([{ state: 'missed', media: 'video' }]);
});

test.each([
  ['without', false],
  ['with', true],
])(
  'a phone that connects during a call %s a session is pushed and rings',
  async (_, hasSession) => {
    const { simulation, alice, bob } = fixture;
    if (hasSession) await exchangeText(simulation, alice, bob, 'one');
    bob.setOnline(false);
    await startRinging(simulation, alice, bob);
    expect(simulation.server.relay.pushedUserIds).toContain(bob.userId);
    bob.setOnline(true);
    await simulation.advanceTime(SETTLE_MS);
    expect(getSnapshot(bob).state).toBe('ringing');
  },
);

test('a callee that has lost its session rings after a new handshake', async () => {
  const { simulation, alice, bob } = fixture;
  await exchangeText(simulation, alice, bob, 'one');
  await deleteSessions(bob.context.database, alice.userId);
  await startRinging(simulation, alice, bob);
  expect(getSnapshot(bob).state).toBe('ringing');
});

test('a call to a contact with a new identity key ends without ringing', async () => {
  const { simulation, alice, bob } = fixture;
  await exchangeText(simulation, alice, bob, 'one');
  const newBob = await simulation.createPhone('Bob', bob.phoneE164);
  await startRinging(simulation, alice, newBob);
  expect(getSnapshot(alice).endReason).toBe('keyChanged');
  expect(getCall(newBob)).toBeNull();
});

test('a phone in a call is busy, and logs the other call as missed', async () => {
  const { simulation, alice, bob } = fixture;
  const carol = await simulation.createPhone('Carol');
  await establishCall(simulation, alice, bob);
  await startRinging(simulation, carol, bob);
  expect(getSnapshot(carol).endReason).toBe('busy');
  expect(getSnapshot(bob)).toMatchObject({ state: 'active', peerId: alice.userId });
  expect((await listLoggedCalls(bob))[0]).toMatchObject({ state: 'missed', peerId: carol.userId });
});

test('a blocked contact never rings, gets no reply, and leaves no missed call', async () => {
  const { simulation, alice, bob } = fixture;
  await exchangeText(simulation, alice, bob, 'one');
  await blockContact(bob.context, alice.userId);
  await simulation.advanceTime();
  const { receivedEvents } = simulation.server.relay;
  receivedEvents.length = 0;
  await startRinging(simulation, alice, bob);
  await simulation.advanceTime(2 * MINUTE_MS);
  expect(getSnapshot(alice).endReason).toBe('unreachable');
  expect(receivedEvents.filter(({ userId }) => userId === bob.userId)).toEqual([]);
  await unblockContact(bob.context, alice.userId);
  await simulation.advanceTime();
  expect(getCall(bob)).toBeNull();
  expect(await listLoggedCalls(bob)).toEqual([]);
});

test.each([
  ['offline', ({ alice }) => alice.setOnline(false)],
  ['blocked', ({ alice, bob }) => blockContact(alice.context, bob.userId)],
  ['microphoneDenied', ({ alice }) => alice.adapters.webRtc.deniedKinds.push('audio')],
])('a call that cannot start ends as %s and rings nobody', async (endReason, arrange) => {
  const { simulation, alice, bob } = fixture;
  await exchangeText(simulation, alice, bob, 'one');
  await arrange(fixture);
  await startRinging(simulation, alice, bob);
  expect(getSnapshot(alice).endReason).toBe(endReason);
  expect(await listLoggedCalls(bob)).toEqual([]);
});

test.each([
  ['alice', 'bob'],
  ['bob', 'alice'],
])('a voice call by %s and a video call by %s at once become one call', async (...names) => {
  const [voiceCaller, videoCaller] = names.map((name) => fixture[name]);
  placeCall(voiceCaller.context, videoCaller.userId, 'voice');
  placeCall(videoCaller.context, voiceCaller.userId, 'video');
  await fixture.simulation.advanceTime(2 * MINUTE_MS);
  for (const phone of [voiceCaller, videoCaller]) {
    expect(getSnapshot(phone).state).toBe('active');
    expect(await listLoggedCalls(phone)).toMatchObject([{ id: getCall(voiceCaller).id }]);
  }
  expect(getSnapshot(voiceCaller).video).toMatchObject({
    localStream: null,
    promptReason: 'peerCamera',
  });
});
