import { createOfflineUsers, setUpGroup } from './group-phones';
import { enqueueRawItems } from './raw-items';
import { listPendingChanges } from '../../src/db/pending-group-changes';
import { ItemKind } from '../../src/messaging/constants';
import {
  addMembers,
  leaveGroup,
  promoteMember,
  removeMember,
  renameGroup,
} from '../../src/messaging/groups/actions';
import { encodeScope, encodeState } from '../../src/messaging/groups/state-codec';

const fixture = setUpGroup();

async function sendRawItem(sender, recipient, { kind, version, fields = [] }) {
  const { groupId, simulation } = fixture;
  const item = { kind, fields, conversationId: groupId, scope: encodeScope({ groupId, version }) };
  await enqueueRawItems(sender, recipient, [item]);
  await simulation.advanceTime();
}

test('each change reaches a member who was offline, with its notice', async () => {
  const { alice, ben, chloe, diego } = fixture;
  ben.setOnline(false);
  await fixture.runAction(alice, addMembers, [diego.userId]);
  await fixture.runAction(alice, renameGroup, 'Climbers');
  await fixture.runAction(alice, promoteMember, diego.userId);
  await fixture.runAction(alice, removeMember, chloe.userId);
  await fixture.connectPhones(ben);
  await fixture.expectRoster([alice, ben, chloe, diego], 'Alice* Ben Diego*');
  expect(await fixture.listNotices(ben)).toMatchObject([
    { type: 'created', actorName: 'Alice', title: 'Hikers' },
    { type: 'added', actorName: 'Alice', names: ['Diego'] },
    { type: 'renamed', actorName: 'Alice', title: 'Climbers' },
    { type: 'promoted', actorName: 'Alice', names: ['Diego'] },
    { type: 'removed', actorName: 'Alice', names: ['Chloe'] },
  ]);
});

test('a name of 49 letters and a family emoji is accepted whole', async () => {
  const title = `${'a'.repeat(49)}👨‍👩‍👧‍👦`;
  await fixture.runAction(fixture.alice, renameGroup, ` ${title}\n`);
  expect(await fixture.ben.listConversations()).toMatchObject([{ title }]);
});

test.each([' ', 'a'.repeat(51)])('the name "%s" is refused', async (title) => {
  await expect(fixture.runAction(fixture.alice, renameGroup, title)).rejects.toThrow('1 to 50');
});

test('the changes of two concurrent admins both take effect', async () => {
  const { simulation, alice, ben, chloe, diego, groupId } = fixture;
  await fixture.runAction(alice, promoteMember, ben.userId);
  await simulation.advanceUntilSettled(
    Promise.all([
      renameGroup(alice.context, groupId, 'Climbers'),
      addMembers(ben.context, groupId, [diego.userId]),
    ]),
  );
  await simulation.advanceTime();
  await fixture.expectRoster([alice, ben, chloe, diego], 'Alice* Ben* Chloe Diego');
  expect(await fixture.getState(diego)).toMatchObject({ title: 'Climbers', version: 4 });
});

test('at 255 members, one of two concurrent additions is refused as full', async () => {
  const { simulation, alice, ben, chloe, groupId } = fixture;
  await fixture.runAction(alice, promoteMember, ben.userId);
  await fixture.runAction(alice, addMembers, createOfflineUsers(simulation, 252));
  const [firstId, secondId] = createOfflineUsers(simulation, 2);
  await simulation.advanceUntilSettled(
    Promise.all([
      addMembers(alice.context, groupId, [firstId]),
      addMembers(ben.context, groupId, [secondId]),
    ]),
  );
  await simulation.advanceTime();
  const state = await fixture.getState(alice);
  expect(state.members.slice(255)).toMatchObject([{ userId: firstId }]);
  expect([await fixture.getState(ben), await fixture.getState(chloe)]).toEqual([state, state]);
  expect(await listPendingChanges(ben.context.database, groupId)).toMatchObject([
    { errorCode: 'group_full' },
  ]);
  expect((await fixture.listNotices(ben)).at(-1)).toMatchObject({ type: 'full' });
});

describe('leaving', () => {
  test('excludes a member without a revision', async () => {
    const { alice, ben, chloe } = fixture;
    await fixture.runAction(ben, leaveGroup);
    await fixture.expectRoster([alice, ben, chloe], 'Alice* Chloe');
    expect(await fixture.getState(alice)).toMatchObject({ version: 1 });
  });

  test('is recorded by the next revision without a second notice', async () => {
    const { alice, ben, chloe } = fixture;
    await fixture.runAction(ben, leaveGroup);
    await fixture.runAction(alice, renameGroup, 'Climbers');
    expect((await fixture.getState(chloe)).members).toHaveLength(2);
    expect(await fixture.listNotices(chloe)).toMatchObject([
      { type: 'created' },
      { type: 'left', names: ['Ben'] },
      { type: 'renamed' },
    ]);
  });

  test('passes the role on again if the successor has also left', async () => {
    const { alice, ben, chloe } = fixture;
    ben.setOnline(false);
    await fixture.runAction(ben, leaveGroup);
    await fixture.runAction(alice, leaveGroup);
    await fixture.connectPhones(ben);
    await fixture.expectRoster([chloe], 'Chloe*');
  });

  test('does not prevent being added again', async () => {
    const { alice, ben, chloe, groupId } = fixture;
    await fixture.runAction(ben, leaveGroup);
    await fixture.runAction(alice, addMembers, [ben.userId]);
    await fixture.postText(ben, 'Back again');
    await fixture.expectRoster([alice, ben, chloe], 'Alice* Chloe Ben');
    expect(await chloe.listTexts(groupId)).toEqual(['Back again']);
  });
});

describe('has no effect:', () => {
  test('a change by a non-admin', async () => {
    await expect(fixture.runAction(fixture.ben, renameGroup, 'Mine')).rejects.toMatchObject({
      code: 'not_group_admin',
    });
  });

  test('a change by an admin who has not yet learned of their removal', async () => {
    const { alice, ben, chloe } = fixture;
    await fixture.runAction(alice, promoteMember, ben.userId);
    ben.setOnline(false);
    await fixture.runAction(alice, removeMember, ben.userId);
    alice.setOnline(false);
    await fixture.connectPhones(ben);
    await expect(fixture.runAction(ben, renameGroup, 'Mine')).rejects.toMatchObject({
      code: 'not_group_admin',
    });
    expect(await fixture.getState(chloe)).toMatchObject({ title: 'Hikers' });
  });

  test.each([2, 3])('a state of version %d that no admin committed', async (version) => {
    const { alice, ben, chloe } = fixture;
    chloe.setOnline(false);
    await fixture.runAction(alice, renameGroup, 'Climbers');
    alice.setOnline(false);
    await fixture.connectPhones(chloe);
    const fields = encodeState({ ...(await fixture.getState(ben)), title: 'Mine' });
    await sendRawItem(ben, chloe, { kind: ItemKind.GROUP_STATE, version, fields });
    expect(await fixture.getState(chloe)).toMatchObject({ title: 'Hikers', version: 1 });
  });

  test.each([ItemKind.GROUP_STATE, ItemKind.GROUP_DELTA])(
    'a malformed item of kind %d',
    async (kind) => {
      const { alice, ben, chloe } = fixture;
      await sendRawItem(ben, chloe, { kind, version: 2, fields: [1, 'Mine', [], {}] });
      await fixture.runAction(alice, renameGroup, 'Climbers');
      expect(await fixture.getState(chloe)).toMatchObject({ title: 'Climbers' });
    },
  );

  test.each([1, 2])('a message of version %d from a non-member', async (version) => {
    const { alice, ben, diego, groupId } = fixture;
    const fields = [new Uint8Array(6), 'Hello'];
    await sendRawItem(diego, ben, { kind: ItemKind.MESSAGE, version, fields });
    await fixture.runAction(alice, renameGroup, 'Climbers');
    await fixture.runAction(alice, addMembers, [diego.userId]);
    expect(await ben.listTexts(groupId)).toEqual([]);
  });

  test('a request for the state from a non-member', async () => {
    const { ben, diego } = fixture;
    const handleState = jest.fn();
    diego.context.inbox.registerItemHandler(ItemKind.GROUP_STATE, handleState);
    await sendRawItem(diego, ben, { kind: ItemKind.GROUP_STATE_REQUEST, version: 0 });
    expect(handleState).not.toHaveBeenCalled();
  });
});
