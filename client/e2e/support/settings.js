import { expect } from '@playwright/test';

import { sendAttachment } from '../../src/media/send-attachment';

/** Opens Settings from the Chats screen, and then its row `rowLabel` if given. */
export async function openSettings(phone, rowLabel) {
  await phone.getButton('Open menu').click();
  await phone.getButton('Settings').click();
  if (rowLabel) await phone.getRow(rowLabel).click();
}

export function getSwitch(phone, name) {
  return phone.page.getByRole('switch', { name });
}

export function selectOption(phone, groupName, optionName) {
  const group = phone.page.getByRole('radiogroup', { name: groupName });
  return group.getByRole('radio', { name: optionName, exact: true }).click();
}

/** Returns a `phone`, its `userId`, and a headless `sender` who has written to it as a stranger. */
export async function receiveFirstMessage({ createPhone, server }, overrides) {
  const sender = await server.createClient('Amara Sample');
  const phone = await createPhone('Riley Sample', { overrides });
  const userId = await sender.context.directory.findUserId(phone.phoneE164);
  await sender.sendText(userId, 'Hello, is this Riley?');
  await expect(phone.getRow('Hello, is this Riley?')).toBeVisible();
  return { phone, sender, userId };
}

/** Accepts the sender of receiveFirstMessage, and returns to the Chats screen. */
export async function acceptSender(phone) {
  await phone.openChat('Amara Sample');
  await phone.getButton('Accept').click();
  await phone.goBack();
}

/** Blocks the stranger whose conversation is open. */
export async function blockSender(phone) {
  await phone.getButton('Block').click();
  await phone.page.getByRole('dialog').getByRole('button', { name: 'Block' }).click();
  await expect(phone.getText('You blocked')).toBeVisible();
}

/** Sends a document of `sizeBytes` and waits until its message is delivered. */
export async function deliverDocument({ sender, userId }, sizeBytes) {
  await sendAttachment(sender.context, userId, {
    kind: 'document',
    details: { fileName: 'Rota.pdf' },
    mime: 'application/pdf',
    bytes: new Uint8Array(sizeBytes),
  });
  await expect
    .poll(async () => (await sender.listStatuses(userId)).at(-1))
    .toMatch(/delivered|read/);
}

/** Returns a Set that collects the paths of the phone's GET requests that match `pattern`. */
export function recordDownloads(phone, pattern) {
  const paths = new Set();
  phone.page.on('request', (request) => {
    const { pathname } = new URL(request.url());
    if (request.method() === 'GET' && pattern.test(pathname)) paths.add(pathname);
  });
  return paths;
}

/** Makes the phone's camera show `pngImage`. The preview then decodes it as it would a real one. */
export async function setCameraImage({ page }, pngImage) {
  await page.context().grantPermissions(['camera']);
  // expo-camera's web decoder would fetch this file from a CDN.
  await page.route('**/zxing_reader.wasm', (route) =>
    route.fulfill({ path: require.resolve('zxing-wasm/reader/zxing_reader.wasm') }),
  );
  await page.evaluate(
    async (source) => {
      const image = Object.assign(new Image(), { src: source });
      await image.decode();
      const canvas = Object.assign(document.createElement('canvas'), { width: 640, height: 640 });
      setInterval(() => canvas.getContext('2d').drawImage(image, 0, 0, 640, 640), 200);
      navigator.mediaDevices.getUserMedia = async () => canvas.captureStream();
    },
    `data:image/png;base64,${pngImage.toString('base64')}`,
  );
}
