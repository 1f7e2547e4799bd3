import { expect, test } from './support/fixtures';
import {
  getCandidate,
  getMemberRow,
  getRecipientRow,
  inviteToGroup,
  openNewGroup,
  registerAccounts,
  runMemberAction,
} from './support/groups';
import { formatPhoneNumber } from '../src/utils/phone-number';

const READ_ONLY_TEXT = 'you’re no longer in this group';

test('three users create, change and leave a group', async ({ createPhone }) => {
  test.slow();
  const [ben, chloe] = await Promise.all([createPhone('Ben Example'), createPhone('Chloe Demo')]);
  const addressBook = [ben, chloe].map(({ name, phoneE164 }) => ({ displayName: name, phoneE164 }));
  const riley = await createPhone('Riley Sample', { overrides: { addressBook } });

  await test.step('create', async () => {
    await openNewGroup(riley);
    await getCandidate(riley, 'Ben Example').click();
    await riley.getField('Group name').fill('Hikers');
    await riley.getButton('Create group').click();
    await expect(riley.getText('You created “Hikers”')).toBeVisible();
    await ben.openChat('Riley created “Hikers”');
  });

  await test.step('add', async () => {
    await riley.getButton('Group info').click();
    await riley.getButton('Add members').click();
    await getCandidate(riley, 'Chloe Demo').click();
    await riley.getButton('Add to group').click();
    await expect(ben.getText('Riley added Chloe Demo')).toBeVisible();
    await chloe.openChat('Riley added you');
    await chloe.sendText('Hello all');
    await expect(ben.getMessages('Hello all')).toContainText('Chloe Demo');
  });

  await test.step('rename', async () => {
    await riley.getButton('Rename').click();
    await riley.getField('Group name').fill('Climbers');
    await riley.getButton('Save').click();
    await expect(chloe.page.getByRole('heading', { name: 'Climbers' })).toBeVisible();
  });

  await test.step('promote', async () => {
    await ben.getButton('Group info').click();
    await expect(getMemberRow(ben, 'Riley Sample')).toContainText('Admin');
    await expect(ben.getButton('Rename')).toBeHidden();
    await runMemberAction(riley, 'Ben Example', 'Make admin');
    await expect(ben.getButton('Rename')).toBeVisible();
  });

  await test.step('remove', async () => {
    await runMemberAction(ben, 'Chloe Demo', 'Remove');
    await expect(chloe.getText('Ben removed you')).toBeVisible();
    await expect(chloe.getText(READ_ONLY_TEXT)).toBeVisible();
    await expect(chloe.getField('Message')).toBeHidden();
  });

  await test.step('leave', async () => {
    await riley.getButton('Leave group').click();
    await riley.getButton('Leave').click();
    await expect(riley.getText('You left')).toBeVisible();
    await expect(riley.getText(READ_ONLY_TEXT)).toBeVisible();
    await expect(ben.getText('1 of 256')).toBeVisible();
  });
});

test('without contacts a typed number joins, and a failed attempt keeps the form', async ({
  createPhone,
  server,
}) => {
  const ben = await server.createClient('Ben Example');
  const phone = await createPhone('Riley', { overrides: { deniedPermissions: ['contacts'] } });
  const title = `${'a'.repeat(49)}👨‍👩‍👧‍👦`;
  await openNewGroup(phone);
  await phone.getField('Search name or number').fill(ben.phoneE164.slice(2));
  await phone.getButton(`Add ${formatPhoneNumber(ben.phoneE164)}`).click();
  await phone.getButton('Create group').click();
  await expect(phone.getText('Enter a name for the group.')).toBeVisible();

  await phone.getField('Group name').fill(title);
  await phone.setOnline(false);
  await phone.getButton('Create group').click();
  await expect(phone.getText('Can’t reach Pipit')).toBeVisible();
  await phone.setOnline(true);
  await phone.getButton('Create group').click();
  await expect.poll(() => ben.listConversations()).toMatchObject([{ title }]);
});

test('going back from a filled New group asks first', async ({ createPhone }) => {
  const phone = await createPhone('Riley');
  await openNewGroup(phone);
  await phone.getField('Group name').fill('Hikers');
  await phone.goBack();
  await expect(phone.getText('Discard this group?')).toBeVisible();
});

test('Message details show who is waiting, and retry one member’s copy', async ({
  createPhone,
  server,
}) => {
  const [ben, chloe] = await Promise.all([
    server.createClient('Ben'),
    server.createClient('Chloe'),
  ]);
  const phone = await createPhone('Riley');
  const getCopyStatus = (name, status) =>
    getRecipientRow(phone, name).getByRole('img', { name: status });
  chloe.setOnline(false);
  const groupId = await inviteToGroup(ben, phone, { title: 'Hikers', otherIds: [chloe.userId] });
  await phone.openChat('Hikers');
  await phone.sendText('Saturday?');
  await phone.getButton('See who').click();
  await expect(getCopyStatus('Ben', 'Delivered')).toBeVisible();
  await expect(getCopyStatus('Chloe', 'Sent')).toBeVisible();

  const newPhone = await server.createClient('Chloe', { phoneE164: chloe.phoneE164 });
  await expect(phone.getText('Not delivered')).toBeVisible();
  await phone.getButton('Retry').click();
  await expect(getCopyStatus('Chloe', 'Delivered')).toBeVisible();
  await expect.poll(() => newPhone.listTexts(groupId)).toEqual(['Saturday?']);
});

test('a large group shows a send’s cost and suggests a second admin', async ({
  createPhone,
  server,
}) => {
  const [phone, ben, otherIds] = await Promise.all([
    createPhone('Riley'),
    server.createClient('Ben'),
    registerAccounts(server, 50),
  ]);
  await inviteToGroup(ben, phone, { title: 'Village', otherIds });
  await phone.openChat('Village');
  await phone.getField('Message').fill('Market at nine');
  await expect(phone.getText(/≈\d\d KB to send to everyone/)).toBeVisible();
  await phone.getButton('Group info').click();
  await expect(phone.getText('choose a second admin')).toBeVisible();
});
