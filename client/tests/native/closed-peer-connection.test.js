// On Android, createOffer and setRemoteDescription crash the app once the connection is closed.
import { getCall, getPeerConnection, SETTLE_MS, startRinging } from '../simulation/calls';
import { setUpTwoPhones } from '../simulation/two-phones';

const fixture = setUpTwoPhones();

/** Keeps the camera's permission prompt open until the returned function is called. */
function deferCameraPermission({ adapters: { webRtc } }) {
  const openStream = webRtc.openStream.bind(webRtc);
  let grantPermission;
  const permission = new Promise((resolve) => (grantPermission = resolve));
  jest.spyOn(webRtc, 'openStream').mockImplementation(async (constraints) => {
    if (constraints.video) await permission;
    return openStream(constraints);
  });
  return grantPermission;
}

test('a call that ends during the camera prompt creates no offer', async () => {
  const { simulation, alice, bob } = fixture;
  const grantPermission = deferCameraPermission(alice);
  await startRinging(simulation, alice, bob, 'video');
  const createOffer = jest.spyOn(getPeerConnection(alice), 'createOffer');
  getCall(alice).end('hungUp');
  await simulation.advanceTime(SETTLE_MS);
  grantPermission();
  await simulation.advanceTime(SETTLE_MS);
  expect(createOffer).not.toHaveBeenCalled();
});

test('a call that ends during the camera prompt applies no remote description', async () => {
  const { simulation, alice, bob } = fixture;
  const grantPermission = deferCameraPermission(bob);
  await startRinging(simulation, alice, bob, 'video');
  getCall(bob).accept({ withVideo: true });
  await simulation.advanceTime(SETTLE_MS);
  getCall(alice).end('hungUp');
  await simulation.advanceTime(SETTLE_MS);
  grantPermission();
  await simulation.advanceTime(SETTLE_MS);
  expect(getPeerConnection(bob).remoteDescription).toBeNull();
});
