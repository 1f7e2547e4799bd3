import { getSwitch, readStats, waitForActiveCall } from './support/calls';
import { EXPENSIVE_LANDLINE, LANDLINE, prepareCall } from './support/dial-out';
import { expect, test } from './support/fixtures';
import { CallTestbed } from '../../dev/testing/calls/call-testbed';
import { SipGateway } from '../../dev/testing/sip/sip-gateway';
import * as scenarios from '../../dev/testing/sip/trunk-scenarios';

// A few seconds of speech reach this, and minutes of comfort noise do not.
const MIN_SPEECH_ENERGY = 0.05;
// G.711 on the phone's leg would give 0.8.
const MIN_MINUTES_PER_MB = 4;
const LONG_WAIT = { timeout: 90_000 };

test.describe('dial-out through Janus, Kamailio and rtpengine @system', () => {
  let gateway;
  let testbed;

  test.beforeAll(async () => {
    gateway = new SipGateway();
    testbed = new CallTestbed();
    await testbed.start({ startServices: (host) => gateway.start(host) });
  });

  test.afterEach(async () => {
    if (test.info().status !== 'passed') console.error(gateway.output);
    await testbed.closePhones();
  });

  test.afterAll(async () => {
    await gateway.stop();
    await testbed.stop();
  });

  async function dialTrunk(scenario, dialString = LANDLINE) {
    const [phone] = await testbed.installPair();
    await phone.signUp();
    await prepareCall(phone, '$2.00', dialString);
    const trunk = await gateway.startTrunk(scenario);
    await phone.getButton('Call').click();
    return { phone, trunk };
  }

  /** The trunk only echoes, so speech that arrives has crossed the gateway in both directions. */
  async function expectEcho(phone) {
    await waitForActiveCall(phone);
    await expect
      .poll(async () => (await readStats(phone, 'inbound-rtp', 'audio')).totalAudioEnergy ?? 0)
      .toBeGreaterThan(MIN_SPEECH_ENERGY);
  }

  function expectScenarioToComplete(trunk) {
    return expect.poll(() => trunk.exitCode, LONG_WAIT).toBe(0);
  }

  test('a call authenticates, carries audio and a tone, and is hung up', async () => {
    const { phone, trunk } = await dialTrunk(scenarios.AUTHENTICATE_AND_RECEIVE_TONE_7);
    await expectEcho(phone);
    await getSwitch(phone, 'Keypad').click();
    await phone.getButton('7').click();
    await expect.poll(() => gateway.readTrunkLog()).toContain('Signal=7');
    await phone.getButton('End').click();
    await expectScenarioToComplete(trunk);
    await expect(phone.getText('$1.98')).toBeVisible();
  });

  test('a busy call is free', async () => {
    const { phone, trunk } = await dialTrunk(scenarios.BUSY);
    await expect(phone.getText('The line is busy')).toBeVisible();
    await expect(phone.getText('You weren’t charged')).toBeVisible();
    await expectScenarioToComplete(trunk);
  });

  test('hanging up a ringing call cancels it', async () => {
    const { phone, trunk } = await dialTrunk(scenarios.RING_UNTIL_CANCELLED);
    await expect(phone.getText('Ringing')).toBeVisible();
    await phone.getButton('End').click();
    await expectScenarioToComplete(trunk);
  });

  test('a remote hang-up ends the call and charges one minute', async () => {
    const { phone, trunk } = await dialTrunk(scenarios.PLAY_EARLY_MEDIA_AND_HANG_UP);
    await expectScenarioToComplete(trunk);
    await expect(phone.getText('$1.98')).toBeVisible();
  });

  test('audio continues after the trunk refreshes the session', async () => {
    const { phone, trunk } = await dialTrunk(scenarios.ANSWER_AND_REFRESH_SESSION);
    await expectEcho(phone);
    await phone.getButton('End').click();
    await expectScenarioToComplete(trunk);
  });

  test('a muted call outlasts the timeout for missing media', async () => {
    const { phone, trunk } = await dialTrunk(scenarios.ANSWER);
    await getSwitch(phone, 'Mute').click();
    await expect(phone.page.getByRole('timer')).toHaveText(/0:(3[5-9]|[45])/, LONG_WAIT);
    await phone.getButton('End').click();
    await expectScenarioToComplete(trunk);
  });

  test('the server ends a call whose phone has vanished, and charges one minute', async () => {
    const { phone, trunk } = await dialTrunk(scenarios.ANSWER);
    await expectEcho(phone);
    await testbed.network.configureLink(phone.host.address, { isDown: true });
    await expectScenarioToComplete(trunk);
    await testbed.throttleLink(phone);
    await expect(phone.getText('This call cost $0.02')).toBeVisible(LONG_WAIT);
    await expect(phone.getText('Connection lost')).toBeVisible();
  });

  test('the end of credit gives a warning, ends the call and charges it all', async () => {
    const { phone, trunk } = await dialTrunk(scenarios.ANSWER, EXPENSIVE_LANDLINE);
    await waitForActiveCall(phone);
    const initialByteCount = await testbed.network.countBytes(phone.host.address);
    await expect(phone.getText('Your paid time is almost up')).toBeVisible(LONG_WAIT);
    await expect(phone.getText('Out of credit')).toBeVisible();
    const byteCount = (await testbed.network.countBytes(phone.host.address)) - initialByteCount;
    await expect(phone.getText('This call cost $2.00')).toBeVisible();
    await expectScenarioToComplete(trunk);

    const minutesPerMb = 1e6 / byteCount;
    console.info(`Dial-out: ${minutesPerMb.toFixed(2)} minutes per MB`);
    expect(minutesPerMb).toBeGreaterThan(MIN_MINUTES_PER_MB);
  });

  // Last, because Janus stays down.
  test('if Janus is killed, the call is settled and Kamailio ends it at its limit', async () => {
    const { phone, trunk } = await dialTrunk(scenarios.ANSWER, EXPENSIVE_LANDLINE);
    await expectEcho(phone);
    gateway.killJanus();
    await expect(phone.getText('This call cost $2.00')).toBeVisible();
    await expectScenarioToComplete(trunk);
  });
});
