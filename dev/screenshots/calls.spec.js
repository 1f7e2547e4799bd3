import { captureScreen } from './capture';
import { setCameraArtwork } from './sample-media';
import {
  connectCall,
  createCallers,
  endCall,
  expectMediaToArrive,
  getSwitch,
  waitForActiveCall,
} from '../../client/e2e/support/calls';
import { test } from '../../client/e2e/support/fixtures';

/** Makes the page's bandwidth estimate as low as that of a 2G link. */
function lowerBandwidthEstimate({ page }) {
  return page.evaluate(() => {
    const { peerConnection } = globalThis;
    const getStats = peerConnection.getStats.bind(peerConnection);
    const lowerEstimate = ([id, stats]) => [id, { ...stats, availableOutgoingBitrate: 50_000 }];
    peerConnection.getStats = async () => new Map([...(await getStats())].map(lowerEstimate));
  });
}

test('voice calls and the Calls log', async ({ createPhone }) => {
  const [amara, ben] = await createCallers(createPhone);
  await ben.getButton('Open menu').click();
  await ben.getButton('Calls').click();
  await captureScreen(ben, 'calls-empty');
  await ben.goBack();

  await amara.getButton('Voice call').click();
  await ben.getButton('Accept').waitFor();
  await Promise.all([captureScreen(amara, 'call-ringing'), captureScreen(ben, 'call-incoming')]);
  await ben.getButton('Accept').click();
  await waitForActiveCall(amara, ben);
  // The meter shows 30 seconds.
  await amara.getText(/^0:3\d$/).waitFor({ timeout: 60_000 });
  await captureScreen(amara, 'call-voice');
  await amara.getButton('Minimise call').click();
  await captureScreen(amara, 'call-minimised');
  await endCall(ben);
  await amara.getButton(/^Return to/).waitFor({ state: 'hidden' });

  await amara.getButton('Video call').click();
  await ben.getButton('Decline').click();
  await captureScreen(amara, 'call-declined');
  await amara.getButton('Call again').click();
  await ben.getButton('Accept').waitFor();
  await captureScreen(ben, 'call-incoming-video');
  await endCall(amara);
  await ben.getButton('Open menu').click();
  await ben.getRow('1 missed').waitFor();
  await captureScreen(ben, 'calls-drawer');
  await ben.getRow('1 missed').click();
  await captureScreen(ben, 'calls-log');

  await amara.setOnline(false);
  await amara.getButton('Voice call').click();
  await captureScreen(amara, 'call-offline');
});

test('video calls', async ({ createPhone }) => {
  const [amara, ben] = await createCallers(createPhone);
  await setCameraArtwork(amara, 'portrait');
  await setCameraArtwork(ben, 'lighthouse');
  await connectCall(amara, ben);
  await getSwitch(amara, 'Video').click();
  await ben.getButton('Accept video').waitFor();
  await captureScreen(ben, 'call-video-prompt');
  await captureScreen(amara, 'call-video-waiting');
  await getSwitch(ben, 'Video').click();
  await expectMediaToArrive(ben, 'video');
  await captureScreen(ben, 'call-video');
  await Promise.all([amara, ben].map(lowerBandwidthEstimate));
  await ben.getText('Audio only').waitFor();
  await captureScreen(ben, 'call-video-paused');
});

test('a denied microphone', async ({ createPhone }) => {
  const overrides = { deniedPermissions: ['microphone'] };
  const [amara] = await createCallers(createPhone, { overrides });
  await amara.getButton('Voice call').click();
  await captureScreen(amara, 'call-microphone-denied');
});
