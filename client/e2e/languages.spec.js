import { expectNotifications } from './support/background';
import { connectCall, createCallers, endCall, expectMediaToArrive } from './support/calls';
import { expect, test } from './support/fixtures';
import {
  expectLayoutDirection,
  expectLeftOf,
  readDrawnNumber,
  selectLanguage,
} from './support/languages';
import { dragRight } from './support/message-actions';
import { acceptSender, receiveFirstMessage, selectOption } from './support/settings';
import { sendVoiceNote } from '../../dev/testing/voice-notes';

test('the app starts in the language of the phone, or else in English', async ({
  installPhone,
}) => {
  const frenchPhone = await installPhone('Riley Sample', { locale: 'fr-MA' });
  await expect(frenchPhone.getText('Bienvenue sur Pipit')).toBeVisible();
  await expect(frenchPhone.getText(/^Maroc$/)).toBeVisible();

  const hebrewPhone = await installPhone('Ben Example', { locale: 'he-IL' });
  await expect(hebrewPhone.getText('Welcome to Pipit')).toBeVisible();
  await expectLayoutDirection(hebrewPhone, 'ltr');
});

test('the sign-in SMS is in the language of the app', async ({ installPhone, server }) => {
  const phone = await installPhone('Riley Sample', { locale: 'fr-MA' });
  await phone.getField('Numéro de téléphone').fill(phone.phoneE164);
  await phone.getButton('Envoyer le code').click();
  await expect.poll(() => server.output).toContain(`${phone.phoneE164}: Votre code Pipit est`);
});

test('an Arabic phone shows its number from left to right', async ({ installPhone }) => {
  const phone = await installPhone('Riley Sample', { locale: 'ar-EG' });
  await expectLayoutDirection(phone, 'rtl');
  await expectLeftOf(phone.getText('+20'), phone.getField('رقم الهاتف'));
  await phone.getField('رقم الهاتف').fill(phone.phoneE164);
  expect(await readDrawnNumber(phone.getText('سنرسل رمزًا'))).toBe(phone.phoneE164);
  await phone.getButton('إرسال الرمز').click();
  const sentNumber = phone.getText('أُرسل إلى').getByText('+');
  expect(await readDrawnNumber(sentNumber)).toBe(phone.phoneE164);
});

test('the setting applies to notifications and outlasts a restart', async ({
  createPhone,
  server,
}) => {
  const { phone, sender, userId } = await receiveFirstMessage({ createPhone, server });
  await selectLanguage(phone, 'Español');
  await phone.getRow('Notificaciones').click();
  await phone.page.getByRole('switch', { name: 'Mostrar vista previa' }).click();
  await sender.sendText(userId, 'Are you there?');
  await expectNotifications(phone, [{ title: 'Pipit', body: '2 mensajes nuevos' }]);

  await phone.page.goto('/');
  await expect(phone.page.getByLabel('2 mensajes no leídos')).toBeVisible();
});

test('Arabic mirrors the layout but not the keypad', async ({ createPhone, server }) => {
  const { phone } = await receiveFirstMessage({ createPhone, server });
  await selectLanguage(phone, 'العربية');
  await expectLayoutDirection(phone, 'rtl');
  await expectLeftOf(
    phone.page.getByRole('heading', { name: 'الدردشات' }),
    phone.getButton('فتح القائمة'),
  );

  await phone.openChat('Amara Sample');
  await expect(phone.getField('رسالة')).toHaveCSS('text-align', 'right');
  await phone.getField('رسالة').fill('نعم');
  await phone.getButton('إرسال').click();
  await expectLeftOf(phone.getMessages().getByText('نعم'), phone.getMessages().getByText('Hello'));
  await phone.getButton('رجوع').click();

  await phone.getButton('فتح القائمة').click();
  await phone.getButton(/^اتصال خارجي/).click();
  await expectLeftOf(phone.getButton('1'), phone.getButton('3'));
  await phone.getButton('رجوع').click();

  await phone.getButton('فتح القائمة').click();
  await phone.getButton('الإعدادات').click();
  await phone.getRow('اللغة').click();
  await selectOption(phone, 'اللغة', 'لغة الهاتف');
  await expectLayoutDirection(phone, 'ltr');
  await expect(phone.getButton('Open menu')).toBeVisible();
});

test('Arabic mirrors the gestures', async ({ createPhone, server }) => {
  const { phone, sender, userId } = await receiveFirstMessage({ createPhone, server });
  await phone.page.context().grantPermissions(['microphone']);
  await acceptSender(phone);
  await sendVoiceNote(sender, userId);
  await selectLanguage(phone, 'العربية');
  await expectLayoutDirection(phone, 'rtl');
  await phone.openChat('Amara Sample');

  await test.step('the waveform ends on the left', async () => {
    const slider = phone.page.getByRole('slider');
    await expect(phone.getButton('تشغيل الرسالة الصوتية')).toBeEnabled();
    await dragRight(phone, slider, -150);
    await expect(slider).toHaveAttribute('aria-valuenow', '100');
  });

  await test.step('a slide to the right cancels a recording', async () => {
    const recordButton = phone.getButton('تسجيل رسالة صوتية');
    const { x, y } = await recordButton.boundingBox();
    await recordButton.hover();
    await phone.page.mouse.down();
    await expect(phone.getText('اسحب للإلغاء')).toBeVisible();
    await phone.page.mouse.move(x + 150, y, { steps: 4 });
    await expect(phone.getText('اسحب للإلغاء')).toBeHidden();
    await phone.page.mouse.up();
  });

  await test.step('a swipe to the left starts a reply', async () => {
    await dragRight(phone, phone.getMessages('Hello'), -120);
    await expect(phone.getButton('إلغاء الرد')).toBeVisible();
  });
});

test('the reload for Arabic waits for the end of a call', async ({ createPhone }) => {
  const [amara, ben] = await createCallers(createPhone);
  await connectCall(amara, ben);
  await ben.getButton('Minimise call').click();
  await selectLanguage(ben, 'العربية');
  await expect(ben.getRow('اللغة')).toBeVisible();
  await expectMediaToArrive(ben, 'audio');
  await expectLayoutDirection(ben, 'ltr');

  await endCall(amara);
  await expectLayoutDirection(ben, 'rtl');
});
