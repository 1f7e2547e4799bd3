import { existsSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { chromium } from '@playwright/test';

import { writeConversationAudio } from './conversation-audio';
import { startCoturn } from './coturn';
import { CALL_PERMISSIONS, exposePeerConnection } from '../../../client/e2e/support/calls';
import { Phone } from '../../../client/e2e/support/phone';
import { createCertificate } from '../certificate';
import { CHROMIUM_LAUNCH_OPTIONS } from '../chromium';
import { allocatePhoneNumber } from '../phone-numbers';
import { TestNetwork } from '../test-network';
import { TestServer } from '../test-server';

const ROLES = ['caller', 'callee'];
const ROUND_TRIP_MS = 100;
// A throttled link queues as much as `tc qdisc add … tbf burst 1600 latency 300ms`.
const QUEUE_SECONDS = 0.3;
const BURST_BITS = 1600 * 8;

const CONTEXT_OPTIONS = {
  ignoreHTTPSErrors: true,
  locale: 'en-US',
  permissions: CALL_PERMISSIONS,
  viewport: { width: 390, height: 844 },
};

/**
 * The real server behind TLS, coturn, and pairs of Chromium phones, each in its own network
 * namespace. The preview must be served already. Needs Linux and root.
 */
export class CallTestbed {
  #directory = mkdtempSync(path.join(tmpdir(), 'pipit-calls-'));
  #browsers = [];
  #coturn;
  #server;

  /** `startServices(host)` may start more on the server's host, and returns settings for it. */
  async start({ pairCount = 1, startServices } = {}) {
    const phoneHosts = Array.from({ length: pairCount }, (_, index) =>
      ROLES.map((role) => role + index),
    );
    this.network = await TestNetwork.start(['server', ...phoneHosts.flat()]);
    const host = this.network.hosts.server;
    const certificatePath = path.join(this.#directory, 'server.pem');
    writeFileSync(certificatePath, createCertificate(host.address));
    this.#coturn = startCoturn(host, this.#directory);
    this.#server = await TestServer.start({
      commandPrefix: host.commandPrefix,
      args: ['--certificate', certificatePath],
      env: { HOST: host.address, ...this.#coturn.serverEnv, ...(await startServices?.(host)) },
    });
  }

  /** Returns a caller and a callee at Welcome. Their microphones play the conversation. */
  installPair({ pairIndex = 0, isStreet = false } = {}) {
    return Promise.all(
      ROLES.map((role) => this.#installPhone(this.network.hosts[role + pairIndex], role, isStreet)),
    );
  }

  /** As installPair, with both phones signed up, the caller in their chat and the turns in step. */
  async createPair(options) {
    const [caller, callee] = await this.installPair(options);
    await Promise.all([caller.signUp(), callee.signUp()]);
    await caller.startChat(callee);
    await Promise.all([caller, callee].map(({ page }) => page.evaluate(startConversation)));
    return [caller, callee];
  }

  /** Limits each direction of the link of `phone`. Without `bitsPerSecond`, lifts the limit. */
  throttleLink({ host }, bitsPerSecond) {
    const maxQueueSeconds = bitsPerSecond && QUEUE_SECONDS + BURST_BITS / bitsPerSecond;
    const settings = { roundTripMs: ROUND_TRIP_MS, bitsPerSecond, maxQueueSeconds };
    return this.network.configureLink(host.address, settings);
  }

  async closePhones() {
    await Promise.all(this.#browsers.splice(0).map((browser) => browser.close()));
  }

  async stop() {
    await this.closePhones();
    await this.#server?.stop();
    this.#coturn?.stop();
    this.network?.stop();
    rmSync(this.#directory, { recursive: true });
  }

  async #installPhone(host, role, isStreet) {
    const browser = await this.#launchBrowser(host, role, isStreet);
    const context = await browser.newContext(CONTEXT_OPTIONS);
    const { apiUrl } = this.#server;
    await context.addInitScript((values) => (globalThis.previewOverrides = values), { apiUrl });
    // The app's own files do not cross the measured link.
    await context.route(`${process.env.PREVIEW_URL}/**`, async (route) =>
      route.fulfill({ response: await route.fetch() }),
    );
    const page = await context.newPage();
    await page.goto(process.env.PREVIEW_URL);
    await exposePeerConnection({ page });
    await this.throttleLink({ host });
    // Only the pages can reach the server.
    const readLatestCode = (phoneE164) => page.evaluate(fetchLatestCode, { apiUrl, phoneE164 });
    const fields = { page, server: { readLatestCode }, name: role };
    return Object.assign(new Phone({ ...fields, phoneE164: allocatePhoneNumber() }), { host });
  }

  async #launchBrowser(host, role, isStreet) {
    const audioPath = path.join(this.#directory, `${role}-${isStreet ? 'street' : 'room'}.wav`);
    if (!existsSync(audioPath)) writeConversationAudio(audioPath, { role, isStreet });
    const executablePath = path.join(this.#directory, `chromium-${host.namespace}`);
    const command = [...host.commandPrefix, '"$CHROMIUM_PATH"', '"$@"'].join(' ');
    writeFileSync(executablePath, `#!/bin/sh\nexec ${command}\n`, { mode: 0o755 });
    const browser = await chromium.launch({
      executablePath,
      args: [...CHROMIUM_LAUNCH_OPTIONS.args, `--use-file-for-fake-audio-capture=${audioPath}`],
      env: { ...process.env, CHROMIUM_PATH: CHROMIUM_LAUNCH_OPTIONS.executablePath },
      ignoreDefaultArgs: ['--allow-loopback-in-peer-connection'],
    });
    this.#browsers.push(browser);
    return browser;
  }
}

/**
 * A recording plays from the moment that its microphone opens. If the app opened them first, the
 * callee's turns would lag by the ringing time. The app's streams share this one's source.
 */
async function startConversation() {
  const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
  globalThis.conversation = { stream, startTime: performance.now() };
}

async function fetchLatestCode({ apiUrl, phoneE164 }) {
  const response = await fetch(`${apiUrl}/dev/latest-code`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ phoneE164 }),
  });
  return (await response.json()).code;
}
