import { execFileSync, spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { waitUntil } from '../wait-until';

const DEPLOY_DIRECTORY = path.join(__dirname, '../../../deploy');
const PORTS = { janus: 8188, kamailio: 5070, rtpengine: 2223, sipp: 5080 };

/** Janus, Kamailio and rtpengine as deploy/ configures them, with sipp as the trunk. */
export class SipGateway {
  /** Everything that the programs have printed. */
  output = '';
  #directory = mkdtempSync(path.join(tmpdir(), 'pipit-sip-'));
  #apiSecret = randomBytes(32).toString('hex');
  #processes = [];
  #host;
  #janus;

  /** Starts on `host` of a TestNetwork, and returns the settings for a server on that host. */
  async start(host) {
    this.#host = host;
    this.#writeConfiguration();
    await this.#startProgram('rtpengine --foreground --log-stderr --config-file rtpengine.conf');
    await this.#startProgram('kamailio -DD -E -Y . -f kamailio.cfg');
    this.#janus = await this.#startProgram('janus --configs-folder . --config janus.jcfg');
    return {
      JANUS_URL: `ws://127.0.0.1:${PORTS.janus}`,
      JANUS_API_SECRET: this.#apiSecret,
      SIP_PROXY: `${host.address}:${PORTS.kamailio}`,
      SIP_TRUNK_HOST: `${host.address}:${PORTS.sipp}`,
      SIP_USERNAME: 'pipit',
      SIP_PASSWORD: 'trunk-password',
    };
  }

  /** Returns the process of a trunk that takes one call by `scenario`, and echoes its audio. */
  startTrunk(scenario) {
    writeFileSync(path.join(this.#directory, 'trunk.xml'), scenario);
    const { address } = this.#host;
    return this.#startProgram(
      `sipp -sf trunk.xml -m 1 -nostdin -trace_logs -log_file trunk.log -rtp_echo -i ${address} -mi ${address} -p ${PORTS.sipp}`,
    );
  }

  /** Returns the text that the latest trunk's scenario has matched so far. */
  readTrunkLog() {
    return readFileSync(path.join(this.#directory, 'trunk.log'), 'utf8');
  }

  killJanus() {
    this.#janus.kill('SIGKILL');
  }

  async stop() {
    await Promise.all(this.#processes.map((child) => child.kill() && once(child, 'exit')));
    rmSync(this.#directory, { recursive: true });
  }

  #writeConfiguration() {
    for (const program of ['janus', 'kamailio', 'rtpengine']) {
      for (const fileName of readdirSync(path.join(DEPLOY_DIRECTORY, program))) {
        const text = readFileSync(path.join(DEPLOY_DIRECTORY, program, fileName), 'utf8')
          .replace(/PUBLIC_IP|TRUNK_HOST/g, this.#host.address)
          .replace('JANUS_API_SECRET', this.#apiSecret);
        writeFileSync(path.join(this.#directory, fileName), text);
      }
    }
  }

  async #startProgram(commandLine) {
    const [executable, ...prefixArgs] = this.#host.commandPrefix;
    const [program, ...args] = commandLine.split(' ');
    const child = spawn(executable, [...prefixArgs, program, ...args], { cwd: this.#directory });
    this.#processes.push(child);
    for (const stream of [child.stdout, child.stderr]) {
      stream.on('data', (chunk) => (this.output += chunk));
    }
    await waitUntil(() => {
      if (child.exitCode !== null) throw new Error(`${program} exited:\n${this.output}`);
      const listSockets = ['ss', '-Hlntu', `sport = :${PORTS[program]}`];
      return execFileSync(executable, [...prefixArgs, ...listSockets]).length > 0;
    });
    return child;
  }
}
