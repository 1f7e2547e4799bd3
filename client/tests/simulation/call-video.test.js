import {
  establishCall,
  getCall,
  getPeerConnection,
  getSnapshot,
  isSendingVideo,
  SETTLE_MS,
} from './calls';
import { setUpTwoPhones } from './two-phones';

const fixture = setUpTwoPhones();

const getVideoEncoding = (phone) =>
  getPeerConnection(phone).getTransceivers()[1].sender.getParameters().encodings[0];

test.each([
  [false, false, { maxBitrate: 1_500_000, scaleResolutionDownBy: 1 }],
  [true, false, { maxBitrate: 500_000, scaleResolutionDownBy: 1.5 }],
  [false, true, { maxBitrate: 500_000, scaleResolutionDownBy: 1.5 }],
])('Data saver %s and %s gives both phones %j', async (aliceSaver, bobSaver, expectedEncoding) => {
  const { simulation, alice, bob } = fixture;
  alice.settings.dataSaver = aliceSaver;
  bob.settings.dataSaver = bobSaver;
  await establishCall(simulation, alice, bob, 'video');
  for (const phone of [alice, bob]) expect(getVideoEncoding(phone)).toMatchObject(expectedEncoding);
});

test.each([
  [720, true],
  [540, false],
])('received video of %ip is labelled HD: %s', async (frameWidth, isHd) => {
  const { simulation, alice, bob } = fixture;
  await establishCall(simulation, alice, bob, 'video');
  const stats = { id: 'V', type: 'inbound-rtp', kind: 'video', frameWidth, frameHeight: 1280 };
  getPeerConnection(bob).stats = [stats];
  await simulation.advanceTime(SETTLE_MS);
  expect(getSnapshot(bob).video.isHd).toBe(isHd);
});

test('declined video stays off, and is offered again when the camera next turns on', async () => {
  const { simulation, alice, bob } = fixture;
  const setCameraOn = (isCameraOn) => {
    getCall(alice).setCameraOn(isCameraOn);
    return simulation.advanceTime(SETTLE_MS);
  };
  await establishCall(simulation, alice, bob);
  await setCameraOn(true);
  getCall(bob).answerVideoPrompt(false);
  await simulation.advanceTime(SETTLE_MS);
  expect(getSnapshot(alice).video.isDeclinedByPeer).toBe(true);
  expect(getSnapshot(bob).video.promptReason).toBeNull();
  await setCameraOn(false);
  await setCameraOn(true);
  expect(getSnapshot(bob).video.promptReason).toBe('peerCamera');
  expect(isSendingVideo(alice)).toBe(false);
});

test('pauseVideoAndAsk stops video in both directions until the user accepts again', async () => {
  const { simulation, alice, bob } = fixture;
  await establishCall(simulation, alice, bob, 'video');
  getCall(bob).pauseVideoAndAsk('budget');
  await simulation.advanceTime(SETTLE_MS);
  expect(getSnapshot(bob)).toMatchObject({ state: 'active', video: { promptReason: 'budget' } });
  expect([alice, bob].map(isSendingVideo)).toEqual([false, false]);
  getCall(bob).answerVideoPrompt(true);
  await simulation.advanceTime(SETTLE_MS);
  expect([alice, bob].map(isSendingVideo)).toEqual([true, true]);
});

test('a video call with a denied camera continues as a voice call', async () => {
  const { simulation, alice, bob } = fixture;
  alice.adapters.webRtc.deniedKinds.push('video');
  await establishCall(simulation, alice, bob, 'video');
  expect(getSnapshot(alice)).toMatchObject({
    state: 'active',
    video: { isCameraOn: false, isCameraUnavailable: true },
  });
});
