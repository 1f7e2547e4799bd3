import { captureScreen } from './capture';
import { expect, test } from '../../client/e2e/support/fixtures';
import { openSettings } from '../../client/e2e/support/settings';

const FIRST_TEXTS = {
  'Esi Mock': 'Thanks, it arrived this morning',
  'Chloe Demo': 'How about Friday instead?',
  'Ben Example': 'Clear skies on Saturday. Shall we do the lighthouse trail?',
  'Amara Sample': 'Morning! We just left.',
};

test('chats', async ({ createPhone, server }) => {
  const names = Object.keys(FIRST_TEXTS);
  const contacts = await Promise.all(names.map((name) => server.createClient(name)));
  const addressBook = [
    ...contacts.map(({ phoneE164 }, index) => ({ displayName: names[index], phoneE164 })),
    { displayName: 'Farid Sample', phoneE164: '+12025550172' },
  ];
  const phone = await createPhone('Riley Sample', { overrides: { addressBook } });
  const amara = contacts.at(-1);
  const userId = await amara.context.directory.findUserId(phone.phoneE164);
  for (const [index, contact] of contacts.entries()) {
    await contact.sendText(userId, FIRST_TEXTS[names[index]]);
  }
  await amara.sendText(
    userId,
    'Can you meet me at the station? The signal comes and goes out here in the hills.',
  );

  await phone.openChat('Can you meet me');
  await phone.sendText('Of course. What time?');
  await expect(phone.getStatus('What time?', 'Delivered')).toBeVisible();
  amara.openConversation(userId);
  amara.openConversation(null);
  await amara.sendText(userId, 'Around noon. I’m bringing cake');
  await expect(phone.getMessages('cake')).toBeVisible();
  await phone.sendText('Best news all week');
  await expect(phone.getStatus('Best news', 'Delivered')).toBeVisible();
  amara.setOnline(false);
  await phone.sendText('Text me when you’re close');
  await phone.getField('Message').fill('See you soon');
  await captureScreen(phone, 'chats-conversation');
  await phone.goBack();
  await captureScreen(phone, 'chats-list');
  await phone.getButton('New chat').click();
  await expect(phone.getText('Invite to Pipit')).toBeVisible();
  await captureScreen(phone, 'chats-new-chat');
  await phone.openChat('Amara Sample');
  await server.createClient('Amara Sample', { phoneE164: amara.phoneE164 });
  await expect(phone.getButton('Retry')).toBeVisible();
  await phone.setOnline(false);
  await phone.sendText('I’ll wait by the ticket office');
  await captureScreen(phone, 'chats-conversation-failed');
  await phone.goBack();
  await captureScreen(phone, 'chats-offline');
  await phone.getButton('Open menu').click();
  await captureScreen(phone, 'chats-drawer');
});

test('new chat without contacts', async ({ createPhone }) => {
  const phone = await createPhone('Riley Sample', {
    overrides: { deniedPermissions: ['contacts'] },
  });
  await phone.getButton('Start chat').click();
  await captureScreen(phone, 'chats-contacts-denied');
  await phone.getButton('Type a number').click();
  await phone.getField('Phone number').fill('202 555 0188');
  await phone.getButton('Start chat').click();
  await expect(phone.getText('isn’t on Pipit yet')).toBeVisible();
  await captureScreen(phone, 'chats-type-number');
});

test('an address book without anyone on Pipit', async ({ createPhone }) => {
  const addressBook = [{ displayName: 'Farid Sample', phoneE164: '+12025550172' }];
  const phone = await createPhone('Riley Sample', { overrides: { addressBook } });
  await openSettings(phone, 'Safety numbers');
  await captureScreen(phone, 'privacy-safety-numbers-empty');
  await phone.getButton('Start chat').click();
  await phone.getText('None of your contacts').waitFor();
  await captureScreen(phone, 'chats-no-contacts');
});
