import { exchangeText, setUpTwoPhones } from './two-phones';
import { DAY_MS, MINUTE_MS } from '../../src/constants/time';

const fixture = setUpTwoPhones();

test('a sender whose clock is a year ahead causes no future time', async () => {
  const { simulation, alice, bob } = fixture;
  alice.clockOffsetMs = 365 * DAY_MS;
  const sendTime = simulation.clock.now();
  await exchangeText(simulation, alice, bob, 'one');
  const [message] = await bob.listMessages(alice.userId);
  expect(Math.abs(message.sentAt - sendTime)).toBeLessThan(MINUTE_MS);
});

test('new messages stay last after the clock is set back three days', async () => {
  const { simulation, alice, bob } = fixture;
  await exchangeText(simulation, alice, bob, 'one');
  bob.clockOffsetMs = -3 * DAY_MS;
  await exchangeText(simulation, bob, alice, 'two');
  await exchangeText(simulation, alice, bob, 'three');
  expect(await bob.listTexts(alice.userId)).toEqual(['one', 'two', 'three']);
});

test('a chat moves to the top after the clock is set back three days', async () => {
  const { simulation, alice, bob } = fixture;
  const carol = await simulation.createPhone('Carol');
  await exchangeText(simulation, alice, bob, 'one');
  await exchangeText(simulation, carol, bob, 'two');
  bob.clockOffsetMs = -3 * DAY_MS;
  await exchangeText(simulation, alice, bob, 'three');
  expect(await bob.listConversations()).toMatchObject([{ id: alice.userId }, { id: carol.userId }]);
});

test('a late message never sorts above one that the user has sent', async () => {
  const { simulation, alice, bob } = fixture;
  alice.setOnline(false);
  await exchangeText(simulation, alice, bob, 'written first');
  await exchangeText(simulation, bob, alice, 'written second');
  alice.setOnline(true);
  await simulation.advanceTime();
  expect(await bob.listTexts(alice.userId)).toEqual(['written second', 'written first']);
});

test('a phone that returns after 90 days renews its token without a code', async () => {
  const { simulation, alice } = fixture;
  simulation.server.requests.length = 0;
  alice.clockOffsetMs = 90 * DAY_MS;
  await alice.restart();
  await simulation.advanceTime();
  expect(simulation.server.requests.filter((request) => request.includes('/auth/'))).toEqual([
    'post /auth/renew',
  ]);
});
