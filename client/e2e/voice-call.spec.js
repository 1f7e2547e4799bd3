import {
  connectCall,
  createCallers,
  endCall,
  expectMediaToArrive,
  getSwitch,
  openDrawerEntry,
  readLoggedBytes,
  switchToCellular,
  waitForActiveCall,
} from './support/calls';
import { expect, test } from './support/fixtures';

function readRemoteUfrag({ page }) {
  return page.evaluate(
    () => /a=ice-ufrag:(\S+)/.exec(globalThis.peerConnection.remoteDescription.sdp)[1],
  );
}

/** Keeps the socket of the page's latest frame in `globalThis.relaySocket`. */
function exposeRelaySocket({ page }) {
  return page.evaluate(() => {
    const { send } = WebSocket.prototype;
    WebSocket.prototype.send = function (frame) {
      globalThis.relaySocket = this;
      send.call(this, frame);
    };
  });
}

/** Queues the page's outgoing frames until it calls `globalThis.releaseRelayFrames`. */
function holdRelayFrames({ page }) {
  return page.evaluate(() => {
    const { send } = WebSocket.prototype;
    const release = new Promise((resolve) => (globalThis.releaseRelayFrames = resolve));
    WebSocket.prototype.send = function (frame) {
      release.then(() => send.call(this, frame));
    };
  });
}

test('a voice call carries sound both ways, is logged, and its entry calls back', async ({
  createPhone,
}) => {
  const [amara, ben] = await createCallers(createPhone);
  await amara.getButton('Voice call').click();
  await expect(amara.getText('Ringing…')).toBeVisible();
  await expect(ben.getText('Incoming voice call')).toBeVisible();
  await expect(ben.getText('≈143 KB a minute')).toBeVisible();
  await ben.getButton('Accept').click();
  await waitForActiveCall(amara, ben);
  for (const phone of [amara, ben]) await expectMediaToArrive(phone, 'audio');

  await endCall(ben);
  await openDrawerEntry(amara, 'Calls');
  expect(await readLoggedBytes(amara)).toBeGreaterThan(0);
  await amara.getRow(/Voice · 0:\d\d/).click();
  await ben.getButton('Decline').click();
  await expect(amara.getText('Ben can’t talk right now.')).toBeVisible();
  await amara.getButton('Close').click();
  await expect(amara.getRow('Declined voice call')).toBeVisible();
});

test('chat stays usable while a muted call is minimised', async ({ createPhone }) => {
  const [amara, ben] = await createCallers(createPhone);
  await connectCall(amara, ben);
  await getSwitch(amara, 'Mute').click();
  await amara.getButton('Minimise call').click();
  await amara.sendText('One moment');
  await expect(amara.getStatus('One moment', 'Delivered')).toBeVisible();
  await amara.getButton('Return to the call with Ben Example').click();
  await expect(getSwitch(amara, 'Mute')).toBeChecked();
  await expectMediaToArrive(amara, 'audio');
});

test('a change from Wi-Fi to cellular on either side restarts ICE in the same call', async ({
  createPhone,
}) => {
  const phones = await createCallers(createPhone);
  await connectCall(...phones);
  for (const phone of phones) {
    const initialUfrag = await readRemoteUfrag(phone);
    await switchToCellular(phone);
    await expect.poll(() => readRemoteUfrag(phone)).not.toBe(initialUfrag);
    await waitForActiveCall(...phones);
    await expectMediaToArrive(phone, 'audio');
  }
});

test('two users who call each other at the same moment get one call', async ({ createPhone }) => {
  const phones = await createCallers(createPhone);
  await phones[1].startChat(phones[0]);
  await Promise.all(phones.map(holdRelayFrames));
  for (const phone of phones) await phone.getButton('Voice call').click();
  for (const { page } of phones) await page.evaluate(() => globalThis.releaseRelayFrames());
  await waitForActiveCall(...phones);
  for (const phone of phones) await expectMediaToArrive(phone, 'audio');
  await endCall(phones[0]);
  for (const phone of phones) {
    await openDrawerEntry(phone, 'Calls');
    await expect(phone.getRow(/voice/i)).toHaveCount(1);
  }
});

test('a call continues when the relay socket drops', async ({ createPhone }) => {
  const [amara, ben] = await createCallers(createPhone);
  await exposeRelaySocket(amara);
  await connectCall(amara, ben);
  await Promise.all([
    amara.page.waitForEvent('websocket'),
    amara.page.evaluate(() => globalThis.relaySocket.close()),
  ]);
  for (const phone of [amara, ben]) await expectMediaToArrive(phone, 'audio');
  await endCall(ben);
  await expect(amara.getButton('End')).toBeHidden();
});

test('a call explains a denied microphone', async ({ createPhone, server }) => {
  const overrides = { deniedPermissions: ['microphone'] };
  const amara = await createPhone('Amara Sample', { overrides });
  await amara.startChat(await server.createClient('Ben Example'));
  await amara.getButton('Voice call').click();
  await expect(amara.getText('The microphone is off for Pipit')).toBeVisible();
  await expect(amara.getButton('Open settings')).toBeVisible();
});

test('a call explains a missing connection', async ({ createPhone, server }) => {
  const amara = await createPhone('Amara Sample');
  await amara.startChat(await server.createClient('Ben Example'));
  await amara.setOnline(false);
  await amara.getButton('Voice call').click();
  await expect(amara.getText('No connection')).toBeVisible();
});
