// Drives and inspects the calls of a Phone.
import { expect } from '@playwright/test';

import { STATE_TIMEOUT_MS } from '../../src/calls/call-states';

export const CALL_PERMISSIONS = ['microphone', 'camera'];

/** A starved machine encodes less audio than real time, and so under-counts bytes. */
export const MAX_AUDIO_CLOCK_ERROR = 0.02;

const OPUS_TICKS_PER_MS = 48;
const BYTES_PER_UNIT = { KB: 1e3, MB: 1e6 };
const PROGRESS_COUNTERS = { audio: 'totalAudioEnergy', video: 'framesDecoded' };

/** Keeps the page's latest RTCPeerConnection in `globalThis.peerConnection`. */
export function exposePeerConnection({ page }) {
  return page.evaluate(() => {
    globalThis.RTCPeerConnection = class extends RTCPeerConnection {
      constructor(configuration) {
        super(configuration);
        globalThis.peerConnection = this;
      }
    };
  });
}

/** Returns Amara, in her chat with Ben, and Ben. The options are those of createPhone. */
export async function createCallers(createPhone, amaraOptions, benOptions) {
  const phones = await Promise.all([
    createPhone('Amara Sample', { permissions: CALL_PERMISSIONS, ...amaraOptions }),
    createPhone('Ben Example', { permissions: CALL_PERMISSIONS, ...benOptions }),
  ]);
  await Promise.all(phones.map(exposePeerConnection));
  await phones[0].startChat(phones[1]);
  return phones;
}

export function getSwitch({ page }, name) {
  return page.getByRole('switch', { name });
}

export function waitForActiveCall(...phones) {
  return Promise.all(phones.map(({ page }) => page.getByRole('timer').waitFor()));
}

/** Calls from the caller's open chat with its header button `buttonName`, and accepts. */
export async function connectCall(caller, callee, buttonName = 'Voice call') {
  await caller.getButton(buttonName).click();
  await callee.getButton('Accept').click();
  await waitForActiveCall(caller, callee);
}

function blockDirectRoutes({ page }) {
  return page.evaluate(() => {
    globalThis.RTCPeerConnection = class extends RTCPeerConnection {
      constructor(configuration) {
        super({ ...configuration, iceTransportPolicy: 'relay' });
      }
    };
  });
}

/** Places a call that only a TURN server could connect, and skips to the caller's timeout. */
export async function placeCallWithoutRoute(caller, callee) {
  await Promise.all([caller, callee].map(blockDirectRoutes));
  await caller.page.clock.install();
  await caller.getButton('Voice call').click();
  await callee.getButton('Accept').click();
  await caller.getText('Connecting…').waitFor();
  await caller.page.clock.fastForward(STATE_TIMEOUT_MS);
}

export async function endCall(phone) {
  await phone.getButton('End').click();
  await phone.getButton('End').waitFor({ state: 'hidden' });
}

export function switchToCellular({ page }) {
  return page.evaluate(() => {
    globalThis.previewOverrides.network = { type: 'cellular' };
    window.dispatchEvent(new Event('online'));
  });
}

/** Opens a drawer entry from a conversation. */
export async function openDrawerEntry(phone, name) {
  await phone.goBack();
  await phone.getButton('Open menu').click();
  await phone.getButton(name).click();
}

/** Returns the data used by the only call in the open Calls log. */
export async function readLoggedBytes(phone) {
  const rowText = await phone.getRow(/(Voice|Video) · /).innerText();
  const [, value, unit] = /^([\d.]+) (KB|MB)$/m.exec(rowText);
  return value * BYTES_PER_UNIT[unit];
}

function listStats({ page }) {
  return page.evaluate(async () => [...(await globalThis.peerConnection.getStats()).values()]);
}

/** Returns the phone's statistics of `type` and `kind`, or `{}` while there are none. */
export async function readStats(phone, type, kind) {
  return (await listStats(phone)).find((stats) => stats.type === type && stats.kind === kind) ?? {};
}

/** Returns the types of the local and the remote candidate that carry the call. */
export async function readCandidateTypes(phone) {
  const report = await listStats(phone);
  const getStats = (id) => report.find((stats) => stats.id === id);
  const pair = getStats(report.find(({ type }) => type === 'transport').selectedCandidatePairId);
  return [pair.localCandidateId, pair.remoteCandidateId].map((id) => getStats(id).candidateType);
}

/** Waits until `phone` has decoded more sound, or more frames, of `kind`. */
export async function expectMediaToArrive(phone, kind) {
  const readCounter = async () =>
    (await readStats(phone, 'inbound-rtp', kind))[PROGRESS_COUNTERS[kind]] ?? 0;
  await expect.poll(readCounter).toBeGreaterThan(await readCounter());
}

async function readLatestAudioPacket({ page }) {
  const source = await page.waitForFunction(
    () => globalThis.peerConnection.getReceivers()[0].getSynchronizationSources()[0],
  );
  return source.jsonValue();
}

/**
 * Lets the call of `phones` run for `durationMs`, and returns the largest relative difference
 * between the received RTP timestamps and wall time.
 */
export async function measureAudioClockError(phones, durationMs) {
  const errors = phones.map(async (phone) => {
    const first = await readLatestAudioPacket(phone);
    await phone.page.waitForTimeout(durationMs);
    const last = await readLatestAudioPacket(phone);
    // RTP timestamps wrap at 32 bits.
    const audioMs = ((last.rtpTimestamp - first.rtpTimestamp) >>> 0) / OPUS_TICKS_PER_MS;
    return Math.abs(audioMs / (last.timestamp - first.timestamp) - 1);
  });
  return Math.max(...(await Promise.all(errors)));
}
