import { captureScreen } from './capture';
import { setCameraArtwork } from './sample-media';
import {
  connectCall,
  createCallers,
  endCall,
  expectMediaToArrive,
  getSwitch,
  placeCallWithoutRoute,
  waitForActiveCall,
} from '../../client/e2e/support/calls';
import { test } from '../../client/e2e/support/fixtures';
import { openCamera } from '../../client/e2e/support/media';
import { STATE_TIMEOUT_MS } from '../../client/src/calls/call-states';

/** Makes the page's bandwidth estimate as low as that of a 2G link. */
function lowerBandwidthEstimate({ page }) {
  return page.evaluate(() => {
    const { peerConnection } = globalThis;
    const getStats = peerConnection.getStats.bind(peerConnection);
    const lowerEstimate = ([id, stats]) => [id, { ...stats, availableOutgoingBitrate: 50_000 }];
    peerConnection.getStats = async () => new Map([...(await getStats())].map(lowerEstimate));
  });
}

function reportDisconnection({ page }) {
  return page.evaluate(() => {
    const { peerConnection } = globalThis;
    Object.defineProperty(peerConnection, 'connectionState', { value: 'disconnected' });
    peerConnection.dispatchEvent(new Event('connectionstatechange'));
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
  await openCamera(amara);
  await captureScreen(amara, 'call-camera-in-use');
  await amara.getButton('Close').click();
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

test('a call without video that loses its link', async ({ createPhone }) => {
  const overrides = { deniedPermissions: ['camera'] };
  const [amara, ben] = await createCallers(createPhone, {}, { overrides });
  await setCameraArtwork(amara, 'portrait');
  await amara.getButton('Video call').click();
  await ben.getButton('Voice only').click();
  await waitForActiveCall(amara, ben);
  await captureScreen(amara, 'call-video-declined');
  await getSwitch(ben, 'Video').click();
  await ben.getText('can’t use the camera').waitFor();
  await captureScreen(ben, 'call-camera-denied');
  await amara.page.clock.install();
  await reportDisconnection(amara);
  await amara.getText('Reconnecting…').waitFor();
  await captureScreen(amara, 'call-reconnecting');
  await amara.page.clock.fastForward(STATE_TIMEOUT_MS);
  await amara.getText('didn’t come back in time').waitFor();
  await captureScreen(amara, 'call-connection-lost');
});

test('a call without a route', async ({ createPhone }) => {
  const [amara, ben] = await createCallers(createPhone);
  await placeCallWithoutRoute(amara, ben);
  await amara.getText('doesn’t relay calls').waitFor();
  await captureScreen(amara, 'call-no-route');
});
