import { Simulation } from '../../../dev/simulation/simulation';

/** Returns `{ simulation, alice, bob }`, filled with new instances before each test. */
export function setUpTwoPhones() {
  const fixture = {};
  beforeEach(async () => {
    fixture.simulation = new Simulation();
    fixture.alice = await fixture.simulation.createPhone('Alice');
    fixture.bob = await fixture.simulation.createPhone('Bob');
  });
  afterEach(() => fixture.simulation.stop());
  return fixture;
}

/** Sends `text` and lets a minute pass. */
export async function exchangeText(simulation, sender, recipient, text) {
  const message = await sender.sendText(recipient.userId, text);
  await simulation.advanceTime();
  return message;
}

/** Advances the clock in small steps until `predicate` holds. */
export async function advanceUntil(simulation, predicate) {
  for (let step = 0; step < 10_000; step += 1) {
    if (await predicate()) return;
    await simulation.advanceTime(10);
  }
  throw new Error(`Timed out waiting for ${predicate}`);
}
