import { execFileSync, spawn } from 'node:child_process';
import { createInterface } from 'node:readline';

import { PYTHON_PATH, SERVER_DIRECTORY } from './test-server';

// A documentation range (RFC 5737) that exists only inside these namespaces.
const SUBNET = '198.51.100';
const ADDRESSES_PER_HOST = 32;

/** The name of the host that is the calling process's own network namespace. */
export const LOCAL_HOST = 'local';

function runCommand([executable, ...args]) {
  execFileSync(executable, args);
}

class Host {
  #index;
  #addressCount = 0;

  constructor(name, index) {
    this.#index = index;
    this.deviceName = `pipit${process.pid}-${index}`;
    this.namespace = name === LOCAL_HOST ? null : this.deviceName;
    /** Put this before a command to run it on this host. */
    this.commandPrefix = this.namespace ? ['ip', 'netns', 'exec', this.namespace] : [];
  }

  configure() {
    if (this.namespace) {
      runCommand(['ip', 'netns', 'add', this.namespace]);
      runCommand(['ip', 'link', 'set', this.deviceName, 'netns', this.namespace]);
    }
    this.#runIpCommand('link', 'set', 'lo', 'up');
    this.#runIpCommand('link', 'set', this.deviceName, 'up', 'txqueuelen', '10000');
    this.address = this.addAddress();
  }

  /** Returns a further address of this host, with a link and a byte count of its own. */
  addAddress() {
    this.#addressCount += 1;
    if (this.#addressCount >= ADDRESSES_PER_HOST)
      throw new RangeError('The host has no free address');
    const address = `${SUBNET}.${this.#index * ADDRESSES_PER_HOST + this.#addressCount}`;
    this.#runIpCommand('address', 'add', `${address}/24`, 'dev', this.deviceName);
    return address;
  }

  /** Moves this host to a new address, as a change of network does. */
  replaceAddress() {
    this.#runIpCommand('address', 'delete', `${this.address}/24`, 'dev', this.deviceName);
    this.address = this.addAddress();
  }

  /** Makes this host's new TCP connections use `algorithm`, whatever the machine's default. */
  setCongestionControl(algorithm) {
    const route = [`${SUBNET}.0/24`, 'dev', this.deviceName];
    this.#runIpCommand('route', 'replace', ...route, 'congctl', algorithm);
  }

  /** Removes this host's route to `address`. */
  blockAddress(address) {
    this.#runIpCommand('route', 'add', 'unreachable', address);
  }

  #runIpCommand(...args) {
    runCommand([...this.commandPrefix, 'ip', ...args]);
  }
}

/** Network namespaces joined by server/dev/ip_link.py. Needs Linux and root. */
export class TestNetwork {
  hosts = {};
  #router;
  #responses;

  static async start(hostNames) {
    const network = new TestNetwork();
    hostNames.forEach((name, index) => (network.hosts[name] = new Host(name, index)));
    await network.#startRouter();
    for (const host of Object.values(network.hosts)) host.configure();
    return network;
  }

  /**
   * Replaces the link's `{ roundTripMs, bitsPerSecond, maxQueueSeconds, isDown }`. With
   * `expiresConnections`, it drops all later packets of the connections so far, as a NAT does.
   */
  async configureLink(address, settings) {
    await this.#queryRouter({ [address]: settings });
  }

  /** Returns the IP bytes that `address` has sent and received, including all headers. */
  async countBytes(address) {
    return (await this.#queryRouter({}))[address] ?? 0;
  }

  /** As countBytes, for TCP packets alone. */
  countTcpBytes(address) {
    return this.countBytes(`${address}/tcp`);
  }

  stop() {
    this.#router.kill();
    for (const { namespace } of Object.values(this.hosts)) {
      if (namespace) runCommand(['ip', 'netns', 'delete', namespace]);
    }
  }

  async #startRouter() {
    const deviceNames = Object.values(this.hosts).map((host) => host.deviceName);
    this.#router = spawn(PYTHON_PATH, ['-m', 'dev.ip_link', ...deviceNames], {
      cwd: SERVER_DIRECTORY,
      stdio: ['pipe', 'pipe', 'inherit'],
    });
    this.#responses = createInterface({ input: this.#router.stdout })[Symbol.asyncIterator]();
    await this.#queryRouter({});
  }

  async #queryRouter(linkSettings) {
    this.#router.stdin.write(`${JSON.stringify(linkSettings)}\n`);
    return JSON.parse((await this.#responses.next()).value);
  }
}
