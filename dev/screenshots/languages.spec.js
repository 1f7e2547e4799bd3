import { captureScreen } from './capture';
import { CALL_PERMISSIONS, waitForActiveCall } from '../../client/e2e/support/calls';
import { LANDLINE } from '../../client/e2e/support/dial-out';
import { test } from '../../client/e2e/support/fixtures';
import { expectLayoutDirection } from '../../client/e2e/support/languages';
import ar from '../../client/src/lang/ar.json';
import fr from '../../client/src/lang/fr.json';
import { sendVoiceNote } from '../testing/voice-notes';

const LANGUAGES = [
  {
    name: 'arabic',
    texts: ar,
    direction: 'rtl',
    options: { locale: 'ar-EG' },
    names: ['ليلى حسن', 'عمر خالد'],
    messages: ['صباح الخير! هل نلتقي في المحطة؟', 'بالتأكيد. في أي ساعة؟'],
  },
  {
    name: 'french',
    texts: fr,
    direction: 'ltr',
    options: { locale: 'fr-FR', viewport: { width: 360, height: 780 } },
    names: ['Awa Exemple', 'Luc Modèle'],
    messages: ['Bonjour ! On se retrouve à la gare ?', 'Bien sûr. À quelle heure ?'],
  },
];

for (const { name, texts, direction, options, names, messages } of LANGUAGES) {
  test(name, async ({ installPhone, createPhone, server }) => {
    test.slow();
    const [phone, caller, friend] = await Promise.all([
      installPhone(names[0], { ...options, permissions: CALL_PERMISSIONS }),
      createPhone('Ben Example', { permissions: CALL_PERMISSIONS }),
      server.createClient(names[1]),
    ]);
    const captureAs = (screenName) => captureScreen(phone, `${name}-${screenName}`);
    const goBack = () => phone.getButton(texts.common.back).click();

    async function openDrawerEntry(label) {
      await phone.getButton(texts.chats.openMenu).click();
      await phone
        .getButton(new RegExp(`^${label}`))
        .first()
        .click();
    }

    await expectLayoutDirection(phone, direction);
    await phone.getField(texts.phoneNumber.label).waitFor();
    await captureAs('welcome');
    await phone.getField(texts.phoneNumber.label).fill(phone.phoneE164);
    await phone.getButton(texts.welcome.sendCode).click();
    await phone.getField(texts.verifyCode.label).fill('123');
    await captureAs('code');
    await phone.getField(texts.verifyCode.label).fill(await server.readLatestCode(phone.phoneE164));
    await phone.getField(texts.profile.name).fill(phone.name);
    await phone.getButton(texts.common.continue).click();
    await phone.getText(texts.chats.emptyTitle).waitFor();

    await caller.startChat(phone);
    await caller.sendText('Can I call you?');
    await caller.getButton('Voice call').click();
    await phone.getButton(texts.call.accept).click();
    await waitForActiveCall(phone);
    await captureAs('call');
    await phone.getButton(texts.call.controls.end).click();

    const userId = await friend.context.directory.findUserId(phone.phoneE164);
    await friend.sendText(userId, messages[0]);
    await phone.openChat(names[1]);
    await captureAs('stranger');
    await phone.getField(texts.conversation.message).fill(messages[1]);
    await phone.getButton(texts.conversation.send).click();
    await friend.sendText(userId, 'Platform 4, at noon?');
    await sendVoiceNote(friend, userId);
    await phone.getButton(texts.voice.play).waitFor();
    await captureAs('conversation');
    await phone.getRow(names[1]).click();
    await captureAs('contact-info');
    await phone.getRow(texts.safetyNumber.title).click();
    await captureAs('safety-number');
    await phone.page.goto('/');
    await phone.getRow(names[1]).waitFor();
    await captureAs('chats');

    await phone.getButton(texts.chats.openMenu).click();
    await captureAs('drawer');
    await phone.getButton(texts.settings.title).click();
    await captureAs('settings');
    await phone.getRow(texts.settings.autoDownload.title).click();
    await captureAs('auto-download');
    await goBack();
    await phone.getRow(texts.settings.language.title).click();
    await captureAs('language');
    await phone.page.getByRole('radio', { checked: true }).click();
    await goBack();
    await openDrawerEntry(texts.usage.title);
    await captureAs('data-usage');
    await goBack();
    await openDrawerEntry(texts.calls.title);
    await captureAs('calls');
    await goBack();
    await openDrawerEntry(texts.dialOut.title);
    for (const key of LANDLINE) await phone.getButton(key).click();
    await captureAs('dial-out');
  });
}
