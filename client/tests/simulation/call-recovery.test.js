import {
  establishCall,
  getCall,
  getPeerConnection,
  getSnapshot,
  SETTLE_MS,
  startRinging,
} from './calls';
import { exchangeText, setUpTwoPhones } from './two-phones';
import { DAY_MS, MINUTE_MS } from '../../src/constants/time';

const fixture = setUpTwoPhones();

const readRemoteUfrag = (phone) =>
  /a=ice-ufrag:(\S+)/.exec(getPeerConnection(phone).remoteDescription.sdp)[1];

test.each(['alice', 'bob'])('a call survives the loss of the relay socket of %s', async (name) => {
  const { simulation, alice, bob } = fixture;
  await establishCall(simulation, alice, bob);
  fixture[name].socket.reset();
  await simulation.advanceTime(2 * MINUTE_MS);
  for (const phone of [alice, bob]) expect(getSnapshot(phone).state).toBe('active');
});

test.each(['alice', 'bob'])('a change of network by %s restarts ICE', async (name) => {
  const { simulation, alice, bob } = fixture;
  await establishCall(simulation, alice, bob);
  const initialUfrags = [alice, bob].map(readRemoteUfrag);
  fixture[name].adapters.network.setValue({ isConnected: true, type: 'cellular' });
  expect(getSnapshot(fixture[name]).state).toBe('reconnecting');
  await simulation.advanceTime(SETTLE_MS);
  for (const phone of [alice, bob]) expect(initialUfrags).not.toContain(readRemoteUfrag(phone));
  getPeerConnection(fixture[name]).stats = [{ id: 'T', type: 'transport', bytesReceived: 100 }];
  await simulation.advanceTime(SETTLE_MS);
  expect(getSnapshot(fixture[name]).state).toBe('active');
});

test('a call whose route does not return ends as lost', async () => {
  const { simulation, alice, bob } = fixture;
  await establishCall(simulation, alice, bob);
  bob.setOnline(false);
  getPeerConnection(alice).setConnectionState('disconnected');
  await simulation.advanceTime(MINUTE_MS / 2);
  expect(getSnapshot(alice).state).toBe('reconnecting');
  await simulation.advanceTime(MINUTE_MS / 2);
  expect(getSnapshot(alice).endReason).toBe('connectionLost');
});

test('a call placed on a half-open socket replaces it and rings', async () => {
  const { simulation, alice, bob } = fixture;
  alice.loseSignal();
  await startRinging(simulation, alice, bob);
  await simulation.advanceTime(SETTLE_MS);
  expect(getSnapshot(bob).state).toBe('ringing');
});

test('a call that never reaches the relay ends as offline', async () => {
  const { simulation, alice, bob } = fixture;
  alice.link.dropsEvents = true;
  await startRinging(simulation, alice, bob);
  await simulation.advanceTime();
  expect(getSnapshot(alice).endReason).toBe('offline');
});

test('an answer that the caller missed is repeated when it reconnects', async () => {
  const { simulation, alice, bob } = fixture;
  await startRinging(simulation, alice, bob);
  alice.setOnline(false);
  getCall(bob).accept({ withVideo: false });
  await simulation.advanceTime(SETTLE_MS);
  alice.setOnline(true);
  await simulation.advanceTime(SETTLE_MS);
  expect(getSnapshot(alice).state).toBe('active');
});

test.each(['alice', 'bob'])('a hang-up while %s is offline arrives on reconnect', async (name) => {
  const { simulation, alice, bob } = fixture;
  await establishCall(simulation, alice, bob);
  fixture[name].setOnline(false);
  getCall(alice).end('hungUp');
  await simulation.advanceTime(SETTLE_MS);
  fixture[name].setOnline(true);
  await simulation.advanceTime(SETTLE_MS);
  expect(getSnapshot(bob).endReason).toBe('hungUp');
});

test('a session that expires during a call is replaced only after it', async () => {
  const { simulation, alice, bob } = fixture;
  await establishCall(simulation, alice, bob);
  const onSessionEstablished = jest.fn();
  alice.context.events.on('sessionEstablished', onSessionEstablished);
  alice.clockOffsetMs = 31 * DAY_MS;
  await exchangeText(simulation, alice, bob, 'during');
  expect(onSessionEstablished).not.toHaveBeenCalled();
  getCall(alice).end('hungUp');
  await exchangeText(simulation, alice, bob, 'after');
  expect(onSessionEstablished).toHaveBeenCalledTimes(1);
  expect(await bob.listTexts(alice.userId)).toEqual(['during', 'after']);
});

test('an established call sends nothing through the relay', async () => {
  const { simulation, alice, bob } = fixture;
  await establishCall(simulation, alice, bob, 'video');
  const { emittedEvents } = simulation.server.relay;
  emittedEvents.length = 0;
  await simulation.advanceTime(2 * MINUTE_MS);
  expect(emittedEvents).toEqual([]);
});
