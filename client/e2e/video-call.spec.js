import {
  connectCall,
  createCallers,
  expectMediaToArrive,
  getSwitch,
  openDrawerEntry,
  readStats,
  waitForActiveCall,
} from './support/calls';
import { expect, test } from './support/fixtures';

async function countSentVideoPackets(phone) {
  return (await readStats(phone, 'outbound-rtp', 'video')).packetsSent ?? 0;
}

function readVideoEncoding({ page }) {
  return page.evaluate(
    () => globalThis.peerConnection.getSenders()[1].getParameters().encodings[0],
  );
}

test('Data saver on one side limits video in both directions', async ({ createPhone }) => {
  const [amara, ben] = await createCallers(createPhone);
  await openDrawerEntry(amara, 'Settings');
  await getSwitch(amara, 'Data saver').click();
  await amara.goBack();
  await amara.startChat(ben);
  await connectCall(amara, ben, 'Video call');
  for (const phone of [amara, ben]) {
    await expectMediaToArrive(phone, 'audio');
    await expectMediaToArrive(phone, 'video');
    expect((await readStats(phone, 'inbound-rtp', 'video')).frameHeight).toBeLessThanOrEqual(480);
    expect(await readVideoEncoding(phone)).toMatchObject({ maxBitrate: 500_000 });
  }
});

test('video turned on in a voice call flows once the other side accepts its cost', async ({
  createPhone,
}) => {
  const [amara, ben] = await createCallers(createPhone);
  await connectCall(amara, ben);
  await getSwitch(ben, 'Video').click();
  await expect(amara.getText('Ben turned on video')).toBeVisible();
  await expect(amara.getText('≈7.6 MB a minute')).toBeVisible();
  await expectMediaToArrive(amara, 'audio');
  expect(await countSentVideoPackets(ben)).toBe(0);

  await amara.getButton('Accept video').click();
  await expectMediaToArrive(amara, 'video');
  await ben.getButton('Flip').click();
  await expectMediaToArrive(amara, 'video');
  await expect(getSwitch(amara, 'Video')).not.toBeChecked();
  expect(await countSentVideoPackets(amara)).toBe(0);
});

test('a video call answered with voice only carries no video', async ({ createPhone }) => {
  const [amara, ben] = await createCallers(createPhone);
  await amara.getButton('Video call').click();
  await ben.getButton('Voice only').click();
  await waitForActiveCall(amara, ben);
  await expect(amara.getText('Ben chose voice only.')).toBeVisible();
  await expectMediaToArrive(ben, 'audio');
  expect(await countSentVideoPackets(amara)).toBe(0);
});
