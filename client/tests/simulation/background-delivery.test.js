import {
  changeSettings,
  enableBackground,
  listNotificationTexts,
  setForeground,
} from './background-phones';
import { establishCall, getCall, getSnapshot, startRinging } from './calls';
import { exchangeText, setUpTwoPhones } from './two-phones';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../src/constants/time';

const PUSH_DELAY_MS = SECOND_MS;
const PUSH_TOKEN_REQUEST = 'put /users/me/push-token';

const fixture = setUpTwoPhones();
let simulation, alice, bob, relay;

beforeEach(() => {
  ({ simulation, alice, bob } = fixture);
  ({ relay } = simulation.server);
  enableBackground(alice);
  enableBackground(bob);
});

const isConnected = (phone) => phone.context.connection.isConnected;
const listServiceReasons = (phone) => [...phone.adapters.foregroundService.reasons];
const runExchange = (phone) => phone.context.backgroundConnection.runExchange();

describe('Stay connected', () => {
  test('shares the service with a call that rings in the background', async () => {
    setForeground(bob, false);
    await startRinging(simulation, alice, bob);
    expect(bob.adapters.callAudio.state.mode).toBe('ringtone');
    expect(listServiceReasons(bob)).toEqual(['stayConnected', 'incomingCall']);
    await simulation.advanceTime(2 * MINUTE_MS);
    expect(listServiceReasons(bob)).toEqual(['stayConnected']);
  });

  test('waits for the foreground when the process starts in the background', async () => {
    setForeground(bob, false);
    await bob.restart();
    enableBackground(bob);
    expect(listServiceReasons(bob)).toEqual([]);
    setForeground(bob, true);
    expect(listServiceReasons(bob)).toEqual(['stayConnected']);
  });
});

describe('without push or Stay connected', () => {
  beforeEach(() => changeSettings(bob, { stayConnected: false }));

  test('a return replaces a dead socket and gets the waiting message within 8 s', async () => {
    setForeground(bob, false);
    bob.loseSignal();
    await exchangeText(simulation, alice, bob, 'one');
    setForeground(bob, true);
    await simulation.advanceTime(8 * SECOND_MS);
    expect(await bob.listTexts(alice.userId)).toEqual(['one']);
  });

  test.each([100, 20_000])('a return keeps a live socket at a %i ms round trip', async (rttMs) => {
    bob.link.roundTripMs = rttMs;
    bob.context.connection.reconnect();
    const { socket } = bob;
    setForeground(bob, false);
    await simulation.advanceTime(HOUR_MS);
    setForeground(bob, true);
    await simulation.advanceTime(HOUR_MS);
    expect(bob.socket).toBe(socket);
    expect(isConnected(bob)).toBe(true);
  });

  test('a brief switch to another app sends nothing', async () => {
    setForeground(bob, false);
    await simulation.advanceTime(5 * SECOND_MS);
    setForeground(bob, true);
    await simulation.advanceTime();
    expect(relay.receivedEvents).toEqual([]);
  });

  test.each([100, 20_000])('an exchange notifies at a %i ms round trip', async (rttMs) => {
    await exchangeText(simulation, alice, bob, 'one');
    setForeground(bob, false);
    bob.loseSignal();
    bob.link.roundTripMs = rttMs;
    await exchangeText(simulation, alice, bob, 'two');
    await simulation.advanceUntilSettled(runExchange(bob));
    expect(await listNotificationTexts(bob)).toEqual([['Alice (2)', 'two']]);
  });

  test('an exchange after a cold start waits for the first network state', async () => {
    bob.adapters.network.setValue({ isConnected: false, type: 'unknown' });
    await exchangeText(simulation, alice, bob, 'one');
    simulation.clock.setTimeout(() => bob.setOnline(true), SECOND_MS);
    await simulation.advanceUntilSettled(runExchange(bob));
    expect(await listNotificationTexts(bob)).toEqual([['Alice', 'one']]);
  });

  test('an exchange that cannot connect ends after 3 minutes', async () => {
    bob.link.roundTripMs = HOUR_MS;
    const onEnd = jest.fn();
    runExchange(bob).then(onEnd);
    await simulation.advanceTime(3 * MINUTE_MS + SECOND_MS);
    expect(onEnd).toHaveBeenCalled();
  });
});

describe('with push', () => {
  beforeEach(async () => {
    simulation.server.routes.push([new RegExp(PUSH_TOKEN_REQUEST), () => null]);
    relay.onPush = (userId) => {
      const phone = userId === alice.userId ? alice : bob;
      simulation.clock.setTimeout(() => runExchange(phone), PUSH_DELAY_MS);
    };
    for (const phone of [alice, bob]) {
      phone.adapters.push = { registerPush: async () => 'first-token' };
      changeSettings(phone, { stayConnected: false });
    }
  });

  async function suspendPhone(phone) {
    setForeground(phone, false);
    await simulation.advanceTime();
    expect(isConnected(phone)).toBe(false);
  }

  test('an idle socket closes before the system suspends the app', async () => {
    setForeground(bob, false);
    await simulation.advanceTime(4 * SECOND_MS);
    expect(isConnected(bob)).toBe(false);
  });

  test('Stay connected keeps the socket open', async () => {
    changeSettings(bob, { stayConnected: true });
    setForeground(bob, false);
    await simulation.advanceTime(HOUR_MS);
    expect(isConnected(bob)).toBe(true);
  });

  test('a message wakes the phone, which notifies', async () => {
    await suspendPhone(bob);
    await exchangeText(simulation, alice, bob, 'one');
    expect(await listNotificationTexts(bob)).toEqual([['Alice', 'one']]);
  });

  test('a woken phone disconnects after the exchange', async () => {
    await suspendPhone(bob);
    await exchangeText(simulation, alice, bob, 'one');
    expect(await bob.listTexts(alice.userId)).toEqual(['one']);
    expect(isConnected(bob)).toBe(false);
  });

  test('a message sent just before leaving the app needs no push to its sender', async () => {
    await suspendPhone(bob);
    bob.link.roundTripMs = 5 * SECOND_MS;
    await alice.sendText(bob.userId, 'one');
    await simulation.advanceTime(SECOND_MS);
    await suspendPhone(alice);
    expect(await alice.listStatuses(bob.userId)).toEqual(['delivered']);
    expect(relay.pushedUserIds).toEqual([bob.userId]);
  });

  test('a recipient that regains its network wakes a suspended sender once', async () => {
    await suspendPhone(bob);
    bob.setOnline(false);
    await exchangeText(simulation, alice, bob, 'one');
    await suspendPhone(alice);
    await simulation.advanceTime(HOUR_MS);
    bob.setOnline(true);
    await simulation.advanceTime(HOUR_MS);
    expect(await bob.listTexts(alice.userId)).toEqual(['one']);
    expect(relay.pushedUserIds).toEqual([bob.userId, alice.userId]);
    expect([alice, bob].map(isConnected)).toEqual([false, false]);
  });

  test('a call rings a suspended phone', async () => {
    await suspendPhone(bob);
    await startRinging(simulation, alice, bob);
    expect(getSnapshot(bob)).toMatchObject({ direction: 'in', state: 'ringing' });
  });

  test('a call in the background keeps the socket open until it ends', async () => {
    await establishCall(simulation, alice, bob);
    setForeground(bob, false);
    await simulation.advanceTime(5 * MINUTE_MS);
    expect(isConnected(bob)).toBe(true);
    getCall(alice).end('hungUp');
    await simulation.advanceTime();
    expect(isConnected(bob)).toBe(false);
  });

  test('an exchange in the foreground uses the open socket and leaves it open', async () => {
    const { socket } = bob;
    await simulation.advanceUntilSettled(runExchange(bob));
    expect(bob.socket).toBe(socket);
    expect(isConnected(bob)).toBe(true);
  });

  test('the push token is uploaded only when it changes', async () => {
    const uploadCounts = [];
    for (const pushToken of ['first-token', 'first-token', 'second-token']) {
      bob.adapters.push.registerPush = async () => pushToken;
      await bob.restart();
      await simulation.advanceTime();
      const { requests } = simulation.server;
      uploadCounts.push(requests.filter((request) => request === PUSH_TOKEN_REQUEST).length);
    }
    expect(uploadCounts).toEqual([1, 1, 2]);
  });
});

test('an account that stops during a call in the background leaves no timer', async () => {
  await establishCall(simulation, alice, bob);
  setForeground(bob, false);
  await Promise.all([alice.close(), bob.close()]);
  // The relay's own timers expire.
  await simulation.advanceTime();
  expect(simulation.countPendingTimers()).toBe(0);
});
