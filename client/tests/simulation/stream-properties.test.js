import fc from 'fast-check';

import { getPropertyOptions } from './property-runs';
import { Simulation } from '../../../dev/simulation/simulation';
import { HOUR_MS } from '../../src/constants/time';

const RUN_COUNT = 100;
const ENVELOPE_EVENTS = ['msg:send', 'msg:read', 'msg:deliver'];

const ACTIONS = {
  async sendText({ phone, peer, sentTexts, value }) {
    const text = `${sentTexts.length} ${'x'.repeat(value % 7 === 0 ? 2500 : 1)}`;
    sentTexts.push(text);
    await phone.sendText(peer.userId, text);
  },
  openConversation: ({ phone, peer }) => phone.openConversation(peer.userId),
  closeConversation: ({ phone }) => phone.openConversation(null),
  goOffline: ({ phone }) => phone.setOnline(false),
  goOnline: ({ phone }) => phone.setOnline(true),
  resetSocket: ({ phone }) => phone.socket.reset(),
  loseSignal: ({ phone }) => phone.loseSignal(),
  async killApp({ phone }) {
    phone.loseSignal();
    await phone.restart();
  },
  replayEnvelope({ relay, value }) {
    const envelopes = relay.emittedEvents.filter(({ event }) => ENVELOPE_EVENTS.includes(event));
    if (envelopes.length === 0) return;
    const { userId, event, args } = envelopes[value % envelopes.length];
    relay.emitToUser(userId, event, ...args);
  },
};

const roundTrip = fc.constantFrom(50, 800, 5000, 20_000);
const step = fc.record({
  action: fc.oneof(
    fc.constantFrom('sendText', 'sendText', 'goOnline'),
    fc.constantFrom(...Object.keys(ACTIONS)),
  ),
  phoneIndex: fc.nat(1),
  value: fc.nat(1000),
  delayMs: fc.oneof(fc.nat(100), fc.nat(3000), fc.nat(90_000)),
});

async function runScenario(simulation, roundTrips, steps) {
  const phones = [await simulation.createPhone('Alice'), await simulation.createPhone('Bob')];
  const sides = phones.map((phone, index) => {
    phone.link.roundTripMs = roundTrips[index];
    return { phone, peer: phones[1 - index], sentTexts: [], relay: simulation.server.relay };
  });
  for (const { action, phoneIndex, value, delayMs } of steps) {
    await ACTIONS[action]({ ...sides[phoneIndex], value });
    await simulation.advanceTime(delayMs);
  }
  for (const phone of phones) phone.setOnline(true);
  await simulation.advanceTime(2 * HOUR_MS);
  return sides;
}

test('every text arrives once and in order, and then traffic stops', async () => {
  const steps = fc.array(step, { minLength: 5, maxLength: 50, size: 'max' });
  const property = fc.asyncProperty(fc.tuple(roundTrip, roundTrip), steps, async (...scenario) => {
    const simulation = new Simulation();
    try {
      for (const { phone, peer, sentTexts } of await runScenario(simulation, ...scenario)) {
        expect(await peer.listReceivedTexts(phone.userId)).toEqual(sentTexts);
        expect(await phone.listStatuses(peer.userId)).toEqual(
          sentTexts.map(() => expect.stringMatching(/delivered|read/)),
        );
      }
      simulation.server.relay.receivedEvents.length = 0;
      await simulation.advanceTime(2 * HOUR_MS);
      expect(simulation.server.relay.receivedEvents).toEqual([]);
    } finally {
      await simulation.stop();
    }
  });
  await fc.assert(property, getPropertyOptions(RUN_COUNT));
});
