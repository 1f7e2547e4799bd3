import { expect, test } from './support/call-testbed-fixture';
import { connectCall, expectMediaToArrive, readStats } from './support/calls';
import { MINUTE_MS } from '../src/constants/time';

const getPeerVideo = ({ page }) => page.getByRole('img', { name: /’s video$/ });

async function countVideoPacketsInOneSecond(phone) {
  const readCount = async () => (await readStats(phone, 'inbound-rtp', 'video')).packetsReceived;
  const initialCount = await readCount();
  await phone.page.waitForTimeout(1000);
  return (await readCount()) - initialCount;
}

test('video pauses at 80 kbps, audio continues, and video returns @system', async ({ testbed }) => {
  test.setTimeout(5 * MINUTE_MS);
  const phones = await testbed.createPair();
  const [caller, callee] = phones;
  await connectCall(caller, callee, 'Video call');
  for (const phone of phones) await expectMediaToArrive(phone, 'video');

  await testbed.throttleLink(caller, 80_000);
  for (const phone of phones) {
    await expect(phone.page.getByRole('alert')).toContainText('Poor connection');
    await expect(getPeerVideo(phone)).toBeHidden();
    await expect.poll(() => countVideoPacketsInOneSecond(phone)).toBe(0);
  }
  await Promise.all(phones.map((phone) => expectMediaToArrive(phone, 'audio')));

  await testbed.throttleLink(caller);
  for (const phone of phones) {
    await expect(getPeerVideo(phone)).toBeVisible({ timeout: 2 * MINUTE_MS });
    await expectMediaToArrive(phone, 'video');
  }
  await expect(caller.getText('Poor connection')).toBeHidden();
});
