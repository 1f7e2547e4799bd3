import { setUpServer } from './real-server';
import { waitUntil } from '../../../dev/testing/wait-until';
import { createGroup } from '../../src/messaging/groups/actions';

const fixture = setUpServer();

test('every receipt counts when the relay joins those of a group into one frame', async () => {
  const [alice, ...members] = await Promise.all(
    Array.from({ length: 9 }, (_, index) => fixture.server.createClient(`Member ${index}`)),
  );
  const memberIds = members.map((member) => member.userId);
  const groupId = await createGroup(alice.context, { title: 'Hikers', memberIds });
  await alice.sendText(groupId, 'Saturday?');

  await waitUntil(async () => (await alice.listStatuses(groupId))[0] === 'delivered');
  for (const member of members) {
    expect(await waitUntil(async () => (await member.listTexts(groupId))[0])).toBe('Saturday?');
  }
});
