import { establishCall, getSnapshot } from './calls';
import { exchangeText, setUpTwoPhones } from './two-phones';
import { DAY_MS, HOUR_MS } from '../../src/constants/time';
import { blockContact, unblockContact } from '../../src/contacts/blocking';
import { getConversation } from '../../src/db/conversations';
import { createGroup, renameGroup } from '../../src/messaging/groups/actions';

const fixture = setUpTwoPhones();
let simulation;
let alice;
let bob;

async function unblockBob() {
  await unblockContact(alice.context, bob.userId);
  await simulation.advanceTime();
}

beforeEach(async () => {
  ({ simulation, alice, bob } = fixture);
  await exchangeText(simulation, bob, alice, 'before');
});

describe('after a blocked peer has written', () => {
  beforeEach(async () => {
    await blockContact(alice.context, bob.userId);
    await exchangeText(simulation, bob, alice, 'while blocked');
  });

  test('the message is dropped, and stays sent for its author', async () => {
    await simulation.advanceTime(HOUR_MS);
    expect(await alice.listTexts(bob.userId)).toEqual(['before']);
    expect(await bob.listStatuses(alice.userId)).toEqual(['delivered', 'sent']);
  });

  test('the phone emits nothing, also after a restart and on reading the chat', async () => {
    await alice.restart();
    const sendEvent = jest.spyOn(alice.context.connection, 'sendEvent');
    await bob.restart();
    alice.openConversation(bob.userId);
    await simulation.advanceTime();
    expect(sendEvent).not.toHaveBeenCalled();
  });

  test('an unblock delivers only what is written afterwards', async () => {
    await unblockBob();
    await exchangeText(simulation, bob, alice, 'after');
    expect(await alice.listTexts(bob.userId)).toEqual(['before', 'after']);
  });

  test('an unblock while offline takes effect on the next connect', async () => {
    alice.setOnline(false);
    await unblockBob();
    await exchangeText(simulation, bob, alice, 'after');
    alice.setOnline(true);
    await simulation.advanceTime();
    expect(await alice.listTexts(bob.userId)).toEqual(['before', 'after']);
  });

  test('the message is acknowledged and discarded after a second block has ended', async () => {
    bob.setOnline(false);
    await unblockBob();
    await blockContact(alice.context, bob.userId);
    await unblockBob();
    bob.setOnline(true);
    await simulation.advanceTime();
    expect(await alice.listTexts(bob.userId)).toEqual(['before']);
    expect(await bob.listStatuses(alice.userId)).toEqual(['delivered', 'delivered']);
  });

  test('a clock set back into the blocked period loses no new message', async () => {
    await simulation.advanceTime(7 * DAY_MS);
    await unblockBob();
    alice.clockOffsetMs = -3 * DAY_MS;
    await exchangeText(simulation, bob, alice, 'after');
    expect(await alice.listTexts(bob.userId)).toEqual(['before', 'after']);
  });

  test('the block also applies to the peer’s new phone', async () => {
    const newPhone = await simulation.createPhone('Bob', bob.phoneE164);
    await exchangeText(simulation, newPhone, alice, 'from the new phone');
    expect(await alice.listTexts(bob.userId)).toEqual(['before']);
  });

  test('the block also applies to a new account with the same number', async () => {
    bob.setOnline(false);
    simulation.server.users.delete(bob.userId);
    const newAccount = await simulation.createPhone('Bob', bob.phoneE164);
    await exchangeText(simulation, newAccount, alice, 'from the new account');
    expect(await alice.listTexts(newAccount.userId)).toEqual([]);
  });
});

describe('in a group whose admin is blocked', () => {
  let groupId;

  beforeEach(async () => {
    const group = { title: 'Hikers', memberIds: [alice.userId] };
    groupId = await simulation.advanceUntilSettled(createGroup(bob.context, group));
    await simulation.advanceTime();
    await blockContact(alice.context, bob.userId);
  });

  test('an unblock applies their state change', async () => {
    await simulation.advanceUntilSettled(renameGroup(bob.context, groupId, 'Climbers'));
    await simulation.advanceTime();
    await unblockBob();
    expect((await getConversation(alice.context.database, groupId)).title).toBe('Climbers');
  });

  test('an unblock discards their message', async () => {
    await bob.sendText(groupId, 'while blocked');
    await simulation.advanceTime();
    await unblockBob();
    expect(await alice.listTexts(groupId)).toEqual([]);
  });

  test('the user’s own message still reaches them', async () => {
    await alice.sendText(groupId, 'to everyone');
    await simulation.advanceTime();
    expect(await bob.listTexts(groupId)).toEqual(['to everyone']);
  });
});

test('a message written before the block arrives after the unblock', async () => {
  bob.setOnline(false);
  await exchangeText(simulation, bob, alice, 'queued');
  await blockContact(alice.context, bob.userId);
  bob.setOnline(true);
  await simulation.advanceTime();
  await unblockBob();
  expect(await alice.listTexts(bob.userId)).toEqual(['before', 'queued']);
});

test('a block ends a call with that peer on both phones', async () => {
  await establishCall(simulation, bob, alice);
  await blockContact(alice.context, bob.userId);
  await simulation.advanceTime();
  expect([alice, bob].map((phone) => getSnapshot(phone).endReason)).toEqual(['blocked', 'failed']);
});

test('a read position queued before the block is not sent', async () => {
  alice.setOnline(false);
  alice.openConversation(bob.userId);
  await simulation.advanceTime();
  await blockContact(alice.context, bob.userId);
  alice.setOnline(true);
  await simulation.advanceTime();
  expect(await bob.listStatuses(alice.userId)).toEqual(['delivered']);
});

test.each(['call:offer', 'call:answer', 'call:ice', 'call:end'])(
  '%s reaches its handler only before the block',
  async (event) => {
    const handler = jest.fn();
    const receiveEvent = () => {
      alice.context.connection.emit(event, bob.userId, new Uint8Array(32));
      return simulation.advanceTime();
    };
    alice.context.inbox.subscribeToPeerEvent(event, handler);
    await receiveEvent();
    await blockContact(alice.context, bob.userId);
    await receiveEvent();
    expect(handler).toHaveBeenCalledTimes(1);
  },
);
