import { exchangeText, setUpTwoPhones } from './two-phones';
import { getContact } from '../../src/db/contacts';
import { retryMessage } from '../../src/messaging/outgoing-messages';

const fixture = setUpTwoPhones();

describe('when the recipient reinstalls while a message is undelivered', () => {
  let message;
  let newPhone;

  beforeEach(async () => {
    const { simulation, alice, bob } = fixture;
    await exchangeText(simulation, alice, bob, 'delivered');
    await exchangeText(simulation, bob, alice, 'from the old phone');
    await alice.context.database.run('UPDATE contacts SET verifiedKey = 1');
    bob.setOnline(false);
    message = await exchangeText(simulation, alice, bob, 'undelivered');
    newPhone = await simulation.createPhone('Bob', bob.phoneE164);
    await simulation.advanceTime();
  });

  test('the message fails with the reason, above a notice', async () => {
    const { alice, bob } = fixture;
    expect((await alice.listMessages(bob.userId)).slice(-2)).toMatchObject([
      { status: 'failed', failureReason: 'keyChanged' },
      { kind: 'system', details: { type: 'keyChanged' } },
    ]);
  });

  test('nothing reaches the new key without Retry', async () => {
    expect(await newPhone.listTexts(fixture.alice.userId)).toEqual([]);
  });

  test('Retry delivers the message', async () => {
    const { simulation, alice } = fixture;
    await retryMessage(alice.context, message.id);
    await simulation.advanceTime();
    expect(await newPhone.listTexts(alice.userId)).toEqual(['undelivered']);
  });

  test('Retry leaves the contact unverified', async () => {
    const { simulation, alice, bob } = fixture;
    await retryMessage(alice.context, message.id);
    await simulation.advanceTime();
    expect(await getContact(alice.context.database, bob.userId)).toMatchObject({ verifiedKey: 0 });
  });

  test('the new phone does not mark as read what only the old phone received', async () => {
    const { simulation, alice, bob } = fixture;
    newPhone.openConversation(alice.userId);
    await retryMessage(alice.context, message.id);
    await simulation.advanceTime();
    expect(await alice.listStatuses(bob.userId)).toEqual(['delivered', 'read']);
  });

  test('messages from the new phone arrive, although its sequence starts again', async () => {
    const { simulation, alice, bob } = fixture;
    await exchangeText(simulation, newPhone, alice, 'from the new phone');
    expect(await alice.listTexts(bob.userId)).toContain('from the new phone');
  });
});
