import { getCall, getSnapshot, SETTLE_MS } from './calls';
import { setUpTwoPhones } from './two-phones';
import { SECOND_MS } from '../../src/constants/time';

const RATE = { perMinuteMinor: 2, currency: 'USD' };

const fixture = setUpTwoPhones();

/** Dials a number, and reports it as answered `durationSeconds` ago. */
async function establishDialOut(durationSeconds) {
  const { simulation, alice } = fixture;
  const { connection, dialOut } = alice.context;
  simulation.server.routes.push([
    /^post \/pstn\/dial$/,
    ({ body }) => ({ ...RATE, id: body.callId, state: 'connecting' }),
  ]);
  await simulation.advanceUntilSettled(dialOut.startCall('+12025550199', RATE));
  connection.emit('pstn:state', {
    ...RATE,
    id: getCall(alice).id,
    state: 'active',
    durationSeconds,
  });
  await simulation.advanceTime(0);
}

test('the timer counts from the answer', async () => {
  await establishDialOut(1);
  await fixture.simulation.advanceTime(SETTLE_MS);
  expect(getSnapshot(fixture.alice).durationSec).toBe(SETTLE_MS / SECOND_MS);
});

test('a late status starts the timer at the duration that the server bills', async () => {
  await establishDialOut(31);
  expect(getSnapshot(fixture.alice).durationSec).toBe(30);
});
