import { exchangeText, setUpTwoPhones } from './two-phones';
import { blockContact } from '../../src/contacts/blocking';
import { isTrustedSender } from '../../src/contacts/strangers';
import { acceptContact } from '../../src/db/contacts';
import { createGroup } from '../../src/messaging/groups/actions';

const fixture = setUpTwoPhones();

function isBobTrusted(conversationId = fixture.bob.userId) {
  const { alice, bob } = fixture;
  return isTrustedSender(alice.context.database, {
    senderId: bob.userId,
    conversationId,
  });
}

describe('a stranger who has written', () => {
  beforeEach(() => exchangeText(fixture.simulation, fixture.bob, fixture.alice, 'Hello'));

  test('is not trusted', async () => {
    expect(await isBobTrusted()).toBe(false);
  });

  test('is trusted after Accept', async () => {
    await acceptContact(fixture.alice.context.database, fixture.bob.userId);
    expect(await isBobTrusted()).toBe(true);
  });

  test('is trusted after a reply', async () => {
    await fixture.alice.sendText(fixture.bob.userId, 'Hi');
    expect(await isBobTrusted()).toBe(true);
  });

  test('is not trusted after a reply and a block', async () => {
    const { alice, bob } = fixture;
    await alice.sendText(bob.userId, 'Hi');
    await blockContact(alice.context, bob.userId);
    expect(await isBobTrusted()).toBe(false);
  });
});

test('a sender in the address book is trusted without a visit to New chat', async () => {
  const { simulation, alice, bob } = fixture;
  alice.adapters.addressBook = {
    hasPermission: async () => true,
    listEntries: async () => [{ id: '1', name: 'Bobby', phoneNumbers: [bob.phoneE164] }],
  };
  await exchangeText(simulation, bob, alice, 'Hello');
  expect(await isBobTrusted()).toBe(true);
});

test('in a group, a stranger is trusted once the user has written there', async () => {
  const { simulation, alice, bob } = fixture;
  const group = { title: 'Offers', memberIds: [alice.userId] };
  const groupId = await simulation.advanceUntilSettled(createGroup(bob.context, group));
  await simulation.advanceTime();
  expect(await isBobTrusted(groupId)).toBe(false);
  await alice.sendText(groupId, 'Hi');
  expect(await isBobTrusted(groupId)).toBe(true);
});
