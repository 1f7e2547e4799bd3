import { AxiosError } from 'axios';

import { setUpGroup } from './group-phones';
import { ApiError } from '../../src/api/http-client';
import { HOUR_MS, MINUTE_MS } from '../../src/constants/time';
import { ItemKind } from '../../src/messaging/constants';
import {
  addMembers,
  createGroup,
  leaveAllGroups,
  leaveGroup,
  promoteMember,
  removeMember,
  renameGroup,
} from '../../src/messaging/groups/actions';
import { generateGroupId } from '../../src/messaging/groups/group-state';

const fixture = setUpGroup();

/** Lets Alice make a change that never reaches `absentPhones`, because her phone is then lost. */
async function changeAndLosePhone(absentPhones, action, ...args) {
  for (const phone of absentPhones) phone.setOnline(false);
  await fixture.runAction(fixture.alice, action, ...args);
  fixture.alice.setOnline(false);
  await fixture.connectPhones(...absentPhones);
}

function deleteAccount(phone) {
  phone.setOnline(false);
  fixture.simulation.server.users.delete(phone.userId);
}

test('the group returns on the only admin’s new phone when a member posts', async () => {
  const { simulation, alice, ben, chloe } = fixture;
  const newPhone = await simulation.createPhone('Alice', alice.phoneE164);
  await fixture.postText(ben, 'Saturday?');
  expect(await newPhone.listConversations()).toMatchObject([{ title: 'Hikers' }]);
  await fixture.expectRoster([newPhone], 'Alice* Ben Chloe');
  await fixture.runAction(newPhone, renameGroup, 'Climbers');
  expect(await fixture.getState(chloe)).toMatchObject({ title: 'Climbers' });
});

test('a revision whose response was lost still reaches the members', async () => {
  const { simulation, alice, ben } = fixture;
  alice.context.http.interceptors.response.use((response) => {
    if (response.config.method === 'put') throw new ApiError({ code: 'network' });
    return response;
  });
  await expect(fixture.runAction(alice, renameGroup, 'Climbers')).rejects.toThrow(ApiError);
  await alice.restart();
  await simulation.advanceTime();
  expect(await fixture.getState(ben)).toMatchObject({ title: 'Climbers', version: 2 });
});

test('creating a group succeeds when its request reaches the server twice', async () => {
  const { simulation, alice, ben } = fixture;
  const { http } = alice.context;
  http.interceptors.response.use((response) =>
    response.config.method === 'put' ? http.request(response.config) : response,
  );
  fixture.groupId = await simulation.advanceUntilSettled(
    createGroup(alice.context, { title: 'Climbers', memberIds: [ben.userId] }),
  );
  await simulation.advanceTime();
  await fixture.expectRoster([alice, ben], 'Alice* Ben');
});

test('creating a group succeeds when a failed request overtakes its retry', async () => {
  const { simulation, alice, ben } = fixture;
  const { http } = alice.context;
  let failedRequest = null;
  const interceptorId = http.interceptors.request.use(async (request) => {
    if (request.method !== 'put') return request;
    if (!failedRequest) {
      failedRequest = request;
      throw new AxiosError('Network Error');
    }
    http.interceptors.request.eject(interceptorId);
    await http.request(failedRequest);
    return request;
  });
  fixture.groupId = generateGroupId();
  const group = { groupId: fixture.groupId, title: 'Climbers', memberIds: [ben.userId] };
  const submitGroup = () => simulation.advanceUntilSettled(createGroup(alice.context, group));
  await expect(submitGroup()).rejects.toMatchObject({ code: 'network' });
  await submitGroup();
  await simulation.advanceTime();
  await fixture.expectRoster([alice, ben], 'Alice* Ben');
});

describe('when only Ben has the removal of Diego', () => {
  beforeEach(async () => {
    const { alice, chloe, diego } = fixture;
    await fixture.runAction(alice, addMembers, [diego.userId]);
    await changeAndLosePhone([chloe, diego], removeMember, diego.userId);
  });

  test('a post with the old roster does not bring Diego back', async () => {
    const { ben, chloe, diego, groupId } = fixture;
    await fixture.postText(chloe, 'old roster');
    await fixture.postText(diego, 'still here');
    await fixture.expectRoster([ben], 'Alice* Ben Chloe');
    expect(await ben.listTexts(groupId)).toEqual(['old roster']);
  });

  test('his next post makes every remaining member apply it', async () => {
    await fixture.postText(fixture.ben, 'Saturday?');
    await fixture.expectRoster([fixture.ben, fixture.chloe], 'Alice* Ben Chloe');
  });
});

test('a phone that is behind requests the state from one peer only', async () => {
  const { alice, ben, chloe, diego } = fixture;
  await fixture.runAction(alice, addMembers, [diego.userId]);
  await changeAndLosePhone([chloe], renameGroup, 'Climbers');
  const enqueueItem = jest.spyOn(chloe.context.outbox, 'enqueueItem');
  await ben.sendText(fixture.groupId, 'one');
  await fixture.postText(diego, 'two');
  expect(await fixture.getState(chloe)).toMatchObject({ title: 'Climbers' });
  expect(enqueueItem.mock.calls.map(([, , item]) => item.kind)).toEqual([
    ItemKind.GROUP_STATE_REQUEST,
  ]);
});

describe('an admin who lacks the latest state', () => {
  beforeEach(() => fixture.runAction(fixture.alice, promoteMember, fixture.ben.userId));

  test('gets it from a member, and then applies the change', async () => {
    const { simulation, ben, chloe, diego } = fixture;
    await changeAndLosePhone([ben], renameGroup, 'Climbers');
    await fixture.runAction(ben, addMembers, [diego.userId]);
    await simulation.advanceTime(5 * MINUTE_MS);
    await fixture.expectRoster([ben, chloe, diego], 'Alice* Ben* Chloe Diego');
    expect(await fixture.getState(diego)).toMatchObject({ title: 'Climbers' });
  });

  test('supersedes it after 24 hours if nobody has it', async () => {
    const { simulation, ben, chloe, diego } = fixture;
    await changeAndLosePhone([ben, chloe], renameGroup, 'Climbers');
    await fixture.runAction(ben, addMembers, [diego.userId]);
    await simulation.advanceTime(23 * HOUR_MS);
    await fixture.expectRoster([chloe], 'Alice* Ben* Chloe');
    await simulation.advanceTime(2 * HOUR_MS);
    await fixture.expectRoster([ben, chloe, diego], 'Alice* Ben* Chloe Diego');
  });

  test('does not supersede it after spending the 24 hours offline', async () => {
    const { simulation, alice, ben, chloe, diego } = fixture;
    await changeAndLosePhone([ben, chloe], renameGroup, 'Climbers');
    await fixture.runAction(ben, addMembers, [diego.userId]);
    await simulation.advanceTime(5 * MINUTE_MS);
    ben.setOnline(false);
    await simulation.advanceTime(25 * HOUR_MS);
    await fixture.connectPhones(alice, ben);
    expect(await fixture.getState(diego)).toMatchObject({ title: 'Climbers' });
  });
});

describe('when the last admin deletes the account, the longest-standing member becomes admin', () => {
  test('at once if the members are connected', async () => {
    const { alice, ben, chloe } = fixture;
    await fixture.runAction(alice, leaveAllGroups);
    deleteAccount(alice);
    await fixture.expectRoster([ben, chloe], 'Ben* Chloe');
  });

  test('a day after posting, if the final state reached nobody', async () => {
    const { simulation, alice, ben, chloe } = fixture;
    await changeAndLosePhone([ben, chloe], leaveAllGroups);
    deleteAccount(alice);
    await fixture.postText(ben, 'Saturday?');
    await simulation.advanceTime(25 * HOUR_MS);
    await fixture.expectRoster([ben, chloe], 'Ben* Chloe');
  });

  test('on posting, if the admin never left the group', async () => {
    const { alice, ben, chloe } = fixture;
    deleteAccount(alice);
    await fixture.postText(chloe, 'Anyone?');
    await fixture.expectRoster([chloe], 'Ben Chloe');
    await fixture.postText(ben, 'Here');
    await fixture.expectRoster([ben, chloe], 'Ben* Chloe');
  });
});

test('a role that passed to a deleted account goes to the next member on posting', async () => {
  const { alice, ben, chloe } = fixture;
  alice.setOnline(false);
  await fixture.runAction(ben, leaveAllGroups);
  deleteAccount(ben);
  await fixture.connectPhones(alice);
  await fixture.runAction(alice, leaveGroup);
  await fixture.postText(chloe, 'Anyone?');
  await fixture.expectRoster([chloe], 'Chloe*');
});
