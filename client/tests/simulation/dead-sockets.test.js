import { setUpAttachmentPhones, SMALL_FILE } from './attachment-phones';
import { exchangeText } from './two-phones';
import { SECOND_MS } from '../../src/constants/time';
import { ACK_TIMEOUT_MS } from '../../src/messaging/constants';

const RECOVERY_MS = ACK_TIMEOUT_MS + 2 * SECOND_MS;

const fixture = setUpAttachmentPhones();

describe('an idle socket that has died is replaced within one ack timeout', () => {
  test('after a text', async () => {
    const { simulation, alice, bob } = fixture;
    alice.loseSignal();
    await alice.sendText(bob.userId, 'one');
    await simulation.advanceTime(RECOVERY_MS);
    expect(await bob.listReceivedTexts(alice.userId)).toEqual(['one']);
  });

  test('after a text that waits behind an unanswered envelope', async () => {
    const { simulation, alice, bob } = fixture;
    bob.setOnline(false);
    await exchangeText(simulation, alice, bob, 'one');
    alice.loseSignal();
    bob.setOnline(true);
    await alice.sendText(bob.userId, 'two');
    await simulation.advanceTime(RECOVERY_MS);
    expect(await bob.listReceivedTexts(alice.userId)).toEqual(['one', 'two']);
  });

  test('after a return to the foreground, which fetches a text that the socket lost', async () => {
    const { simulation, alice, bob } = fixture;
    bob.adapters.appState.setValue(false);
    await simulation.advanceTime();
    bob.loseSignal();
    await alice.sendText(bob.userId, 'one');
    bob.adapters.appState.setValue(true);
    await simulation.advanceTime(RECOVERY_MS);
    expect(await bob.listReceivedTexts(alice.userId)).toEqual(['one']);
  });

  test('after a file whose request gets no response', async () => {
    const { simulation, alice } = fixture;
    const waitForAbort = (url, body, { signal }) =>
      new Promise((resolve, reject) => signal.addEventListener('abort', reject));
    jest.spyOn(alice.context.http, 'put').mockImplementationOnce(waitForAbort);
    alice.loseSignal();
    await fixture.queueFile(SMALL_FILE);
    await simulation.advanceTime(RECOVERY_MS);
    expect(await fixture.hasReceivedFile(SMALL_FILE)).toBe(true);
  });
});

describe('an idle socket that works is kept', () => {
  test('after a file', async () => {
    const { socket } = fixture.alice;
    await fixture.deliverFile(SMALL_FILE);
    expect(fixture.alice.socket).toBe(socket);
  });

  test('after a text at a round trip of 20 s', async () => {
    const { simulation, alice, bob } = fixture;
    alice.link.roundTripMs = 20 * SECOND_MS;
    await alice.restart();
    await simulation.advanceTime();
    const { socket } = alice;
    await exchangeText(simulation, alice, bob, 'one');
    expect(alice.socket).toBe(socket);
  });
});
