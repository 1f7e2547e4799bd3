import { createOfflineUsers, setUpGroup } from './group-phones';
import { DAY_MS } from '../../src/constants/time';
import { listMessageRecipients } from '../../src/db/deliveries';
import { getAudience, resolveConversationId } from '../../src/messaging/addressing';
import { ItemKind } from '../../src/messaging/constants';
import {
  addMembers,
  leaveGroup,
  removeMember,
  renameGroup,
} from '../../src/messaging/groups/actions';
import { retryMessage } from '../../src/messaging/outgoing-messages';

const fixture = setUpGroup();

async function getCopyStatuses(phone, message) {
  const recipients = await listMessageRecipients(phone.context.database, message.id);
  return Object.fromEntries(
    recipients.map(({ displayName, status, failureReason }) => [
      displayName,
      failureReason ?? status,
    ]),
  );
}

test('the tick is delivered only when every member has the message', async () => {
  const { alice, chloe, groupId } = fixture;
  chloe.setOnline(false);
  await fixture.postText(alice, 'Saturday?');
  expect(await alice.listStatuses(groupId)).toEqual(['sent']);
  await fixture.connectPhones(chloe);
  expect(await chloe.listTexts(groupId)).toEqual(['Saturday?']);
  expect(await alice.listStatuses(groupId)).toEqual(['delivered']);
});

test('the tick is read only when every member has read the message', async () => {
  const { simulation, alice, ben, chloe, groupId } = fixture;
  ben.openConversation(groupId);
  chloe.openConversation(alice.userId);
  await fixture.postText(alice, 'Saturday?');
  expect(await alice.listStatuses(groupId)).toEqual(['delivered']);
  chloe.openConversation(groupId);
  await simulation.advanceTime();
  expect(await alice.listStatuses(groupId)).toEqual(['read']);
});

test.each([
  [16, 'read'],
  [17, 'delivered'],
])('in a group of %d, a copy that was read shows as %s', async (memberCount, expectedStatus) => {
  const { simulation, alice, ben, groupId } = fixture;
  await fixture.runAction(alice, addMembers, createOfflineUsers(simulation, memberCount - 3));
  ben.openConversation(groupId);
  const message = await fixture.postText(alice, 'Saturday?');
  expect(await getCopyStatuses(alice, message)).toMatchObject({ Ben: expectedStatus });
});

test('unread messages show in the order written, whichever arrives first', async () => {
  const { alice, ben, chloe, groupId } = fixture;
  chloe.setOnline(false);
  await fixture.postText(alice, 'first');
  await fixture.postText(ben, 'second');
  await fixture.postText(alice, 'third');
  ben.setOnline(false);
  await fixture.connectPhones(chloe);
  await fixture.connectPhones(ben);
  expect(await chloe.listTexts(groupId)).toEqual(['first', 'second', 'third']);
});

test('a member fetches the profiles of 100 new members in three requests', async () => {
  const { simulation, alice, ben } = fixture;
  ben.setOnline(false);
  await fixture.runAction(alice, addMembers, createOfflineUsers(simulation, 100));
  simulation.server.requests.length = 0;
  await fixture.connectPhones(ben);
  expect(simulation.server.requests.filter((request) => request === 'get /users')).toHaveLength(3);
});

test('a removal drops the copies that are still queued for the removed member', async () => {
  const { alice, ben, chloe, groupId } = fixture;
  chloe.setOnline(false);
  await fixture.postText(ben, 'members only');
  await fixture.runAction(alice, removeMember, chloe.userId);
  await fixture.connectPhones(chloe);
  expect(await chloe.listTexts(groupId)).toEqual([]);
  expect(await ben.listStatuses(groupId)).toEqual(['delivered']);
});

test('a text written just before leaving offline still arrives', async () => {
  const { alice, ben, groupId } = fixture;
  alice.setOnline(false);
  await fixture.postText(alice, 'bye');
  await fixture.runAction(alice, leaveGroup);
  await fixture.connectPhones(alice);
  expect(await ben.listTexts(groupId)).toEqual(['bye']);
});

test('a text with nobody to receive it fails with that reason', async () => {
  const { ben, groupId } = fixture;
  await fixture.runAction(ben, leaveGroup);
  await fixture.postText(ben, 'anyone?');
  expect((await ben.listMessages(groupId)).at(-1)).toMatchObject({ failureReason: 'noRecipients' });
});

test('a key change fails only the copy of that member', async () => {
  const { simulation, alice, chloe, groupId } = fixture;
  await simulation.createPhone('Chloe', chloe.phoneE164);
  const message = await fixture.postText(alice, 'Saturday?');
  expect(await getCopyStatuses(alice, message)).toEqual({ Ben: 'delivered', Chloe: 'keyChanged' });
  expect(await alice.listStatuses(groupId)).toEqual(['delivered']);
});

describe('when a member has uninstalled without leaving', () => {
  let message;

  beforeEach(async () => {
    fixture.chloe.setOnline(false);
    message = await fixture.postText(fixture.alice, 'Saturday?');
  });

  test('the others receive the text', async () => {
    expect(await fixture.ben.listTexts(fixture.groupId)).toEqual(['Saturday?']);
  });

  test('the chat has no pending message', async () => {
    expect(await fixture.alice.listConversations()).toMatchObject([{ pendingCount: 0 }]);
  });

  test('their copy still waits after 29 days', async () => {
    const { simulation, alice } = fixture;
    await simulation.advanceTime(29 * DAY_MS);
    expect(await getCopyStatuses(alice, message)).toEqual({ Ben: 'delivered', Chloe: 'sent' });
  });

  test('their copy fails after 30 days, and the bubble does not', async () => {
    const { simulation, alice, groupId } = fixture;
    await simulation.advanceTime(31 * DAY_MS);
    expect(await getCopyStatuses(alice, message)).toMatchObject({ Chloe: 'memberOffline' });
    expect(await alice.listStatuses(groupId)).toEqual(['delivered']);
  });

  test('Retry gives their copy another 30 days', async () => {
    const { simulation, alice, chloe, groupId } = fixture;
    await simulation.advanceTime(31 * DAY_MS);
    await retryMessage(alice.context, message.id, chloe.userId);
    await simulation.advanceTime(29 * DAY_MS);
    await fixture.connectPhones(chloe);
    expect(await chloe.listTexts(groupId)).toEqual(['Saturday?']);
  });

  test('a state queued for them never expires', async () => {
    const { simulation, alice, chloe } = fixture;
    await fixture.runAction(alice, renameGroup, 'Climbers');
    await simulation.advanceTime(60 * DAY_MS);
    await fixture.connectPhones(chloe);
    expect(await fixture.getState(chloe)).toMatchObject({ title: 'Climbers' });
  });
});

describe('when Chloe has not yet learned that Diego was added', () => {
  beforeEach(async () => {
    const { alice, chloe, diego } = fixture;
    chloe.setOnline(false);
    await fixture.runAction(alice, addMembers, [diego.userId]);
    alice.setOnline(false);
    await fixture.connectPhones(chloe);
  });

  test('his text stays hidden until the state arrives, also across a restart', async () => {
    const { alice, chloe, diego, groupId } = fixture;
    await fixture.postText(diego, 'Hello');
    expect(await chloe.listTexts(groupId)).toEqual([]);
    await chloe.restart();
    await fixture.connectPhones(alice);
    expect(await chloe.listTexts(groupId)).toEqual(['Hello']);
  });

  test('his text is dropped after 30 days', async () => {
    const { simulation, alice, chloe, diego, groupId } = fixture;
    await fixture.postText(diego, 'Hello');
    await simulation.advanceTime(32 * DAY_MS);
    await fixture.connectPhones(alice);
    await fixture.expectRoster([chloe], 'Alice* Ben Chloe Diego');
    expect(await chloe.listTexts(groupId)).toEqual([]);
  });

  test('an item of any other kind is held in the same way', async () => {
    const { simulation, alice, chloe, diego, groupId } = fixture;
    const kind = 100;
    const appliedFields = [];
    chloe.context.inbox.registerItemHandler(kind, async (context, tx, item) => {
      if (await resolveConversationId(context, tx, item)) appliedFields.push(item.fields);
    });
    await diego.context.database.runInTransaction(async (tx) => {
      const { scope } = await getAudience(diego.context, tx, groupId);
      const item = { kind, conversationId: groupId, scope, fields: ['👍'] };
      await diego.context.outbox.enqueueItem(tx, chloe.userId, item);
    });
    await simulation.advanceTime();
    expect(appliedFields).toEqual([]);
    await fixture.connectPhones(alice);
    expect(appliedFields).toEqual([['👍']]);
  });
});

test('a control item for a group that stays unknown is dropped after 30 days', async () => {
  const { simulation, chloe, diego } = fixture;
  const listHeldItems = () => chloe.context.database.getAll('SELECT id FROM heldGroupItems');
  const scope = [new Uint8Array(6), 1];
  const item = { kind: ItemKind.GROUP_LEAVE, conversationId: chloe.userId, scope, fields: [1] };
  const { database, outbox } = diego.context;
  await database.runInTransaction((tx) => outbox.enqueueItem(tx, chloe.userId, item));
  await simulation.advanceTime();
  expect(await listHeldItems()).toHaveLength(1);
  await simulation.advanceTime(32 * DAY_MS);
  expect(await listHeldItems()).toEqual([]);
});
