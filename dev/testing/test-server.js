import path from 'node:path';

import { allocatePhoneNumber } from './phone-numbers';
import { ServiceProcess } from './service-process';
import { HeadlessClient } from '../headless/headless-client';
import { createNodeAdapters } from '../headless/node-adapters';

export const SERVER_DIRECTORY = path.join(__dirname, '../../server');
export const PYTHON_PATH = path.join(SERVER_DIRECTORY, '.venv/bin/python');

/** Returns the URL in uvicorn's `output`, once it is listening. */
export function findServerUrl(output) {
  return /running on (\S+)/.exec(output)?.[1];
}

/** The real server with the dev gateways, on a free port and a temporary PostgreSQL database. */
export class TestServer {
  #process;
  #clients = [];

  /** `commandPrefix` wraps the server's command, such as `ip netns exec NAME`. */
  static async start({ env = {}, args = [], commandPrefix = [] } = {}) {
    const server = new TestServer();
    const command = [...commandPrefix, PYTHON_PATH, '-m', 'dev.main', '--temporary', ...args];
    await server.#spawnProcess(command, { HOST: '127.0.0.1', PORT: '0', ...env });
    return server;
  }

  /** Everything that the server has printed. */
  get output() {
    return this.#process.output;
  }

  get processId() {
    return this.#process.processId;
  }

  get blobDirectory() {
    return /Storing blobs in (.+)/.exec(this.output)[1];
  }

  get databaseName() {
    return /pipit_test_\w+/.exec(this.output)[0];
  }

  /** Returns a signed-in, connected HeadlessClient. Other options go to createNodeAdapters. */
  async createClient(displayName, { phoneE164 = allocatePhoneNumber(), ...options } = {}) {
    const client = new HeadlessClient(createNodeAdapters({ apiUrl: this.apiUrl, ...options }));
    this.#clients.push(client);
    await client.open();
    await client.signIn({ phoneE164, displayName });
    await client.waitForConnection();
    return client;
  }

  async readLatestCode(phoneE164) {
    const response = await fetch(`${this.apiUrl}/dev/latest-code`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ phoneE164 }),
    });
    return (await response.json()).code;
  }

  async closeClients() {
    await Promise.all(this.#clients.splice(0).map((client) => client.close()));
  }

  async stop() {
    await this.closeClients();
    await this.#process.stop();
  }

  async #spawnProcess(command, env) {
    this.#process = new ServiceProcess(command, {
      cwd: SERVER_DIRECTORY,
      env: { ...process.env, ...env },
    });
    this.apiUrl = await this.#process.start(findServerUrl);
  }
}
