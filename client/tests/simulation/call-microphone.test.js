import { establishCall, getCall, getPeerConnection, SETTLE_MS } from './calls';
import { setUpTwoPhones } from './two-phones';

const SPEECH_LEVEL = 0.3;
const STREET_LEVEL = 0.02;

const fixture = setUpTwoPhones();

beforeEach(() => establishCall(fixture.simulation, fixture.alice, fixture.bob));

function isMicrophoneEnabled() {
  return getPeerConnection(fixture.alice).getTransceivers()[0].sender.track.enabled;
}

/** By default Bob speaks, Alice listens in a street, and the call is far over its budget. */
function reportStats({ localLevel = STREET_LEVEL, bytesSent = 1e6 } = {}) {
  getPeerConnection(fixture.alice).stats = [
    { id: 'T', type: 'transport', bytesSent },
    { id: 'S', type: 'media-source', kind: 'audio', audioLevel: localLevel },
    { id: 'I', type: 'inbound-rtp', kind: 'audio', audioLevel: SPEECH_LEVEL },
  ];
  return fixture.simulation.advanceTime(SETTLE_MS);
}

test('a call over its budget stops sending background noise', async () => {
  await reportStats();
  expect(isMicrophoneEnabled()).toBe(false);
});

test('a call within its budget has no noise gate', async () => {
  await reportStats({ bytesSent: 1000 });
  expect(isMicrophoneEnabled()).toBe(true);
});

test('a call that returns within its budget sends everything again', async () => {
  await reportStats({ bytesSent: 100_000 });
  await fixture.simulation.advanceTime();
  expect(isMicrophoneEnabled()).toBe(true);
});

test('speech enables a gated microphone', async () => {
  await reportStats();
  await reportStats({ localLevel: SPEECH_LEVEL });
  expect(isMicrophoneEnabled()).toBe(true);
});

test('speech does not enable a muted microphone', async () => {
  await reportStats();
  getCall(fixture.alice).setMuted(true);
  await reportStats({ localLevel: SPEECH_LEVEL });
  expect(isMicrophoneEnabled()).toBe(false);
});

test('the end of the noise gate does not enable a muted microphone', async () => {
  await reportStats({ bytesSent: 100_000 });
  getCall(fixture.alice).setMuted(true);
  await fixture.simulation.advanceTime();
  expect(isMicrophoneEnabled()).toBe(false);
});
