import { expect, test } from './support/fixtures';
import { getCandidate, inviteToGroup, registerAccounts } from './support/groups';
import { addMembers } from '../src/messaging/groups/actions';

test('a 257th member is refused with "Group is full"', async ({ createPhone, server }) => {
  test.slow();
  const [ben, esi] = await Promise.all([server.createClient('Ben'), server.createClient('Esi')]);
  const addressBook = [{ displayName: 'Esi Mock', phoneE164: esi.phoneE164 }];
  const [phone, otherIds] = await Promise.all([
    createPhone('Riley', { overrides: { addressBook } }),
    registerAccounts(server, 254),
  ]);
  const groupId = await inviteToGroup(ben, phone, { title: 'Village', otherIds, isAdmin: true });

  await phone.openChat('Village');
  await expect(phone.getText('256 members')).toBeVisible();
  await phone.getButton('Group info').click();
  await phone.getButton('Add members').click();
  await getCandidate(phone, 'Esi Mock').click();

  await expect(phone.getText('Group is full')).toBeVisible();
  await expect(phone.getButton('Add to group')).toBeDisabled();
  await expect(addMembers(ben.context, groupId, [esi.userId])).rejects.toMatchObject({
    code: 'group_full',
  });
});
