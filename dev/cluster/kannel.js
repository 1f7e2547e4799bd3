import { randomBytes } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { installDeployFile } from './deploy-files';
import { allocatePort, isListening } from './ports';
import { ServiceProcess } from '../testing/service-process';
import { waitUntil } from '../testing/wait-until';

const FAKE_SMSC_PATH = '/usr/lib/kannel/test/fakesmsc';

/** The fake SMSC prints UCS-2 as form-encoded, big-endian bytes. */
function decodeUcs2(data) {
  const bytes = Buffer.from(unescape(data.replaceAll('+', ' ')), 'latin1');
  return new TextDecoder('utf-16be').decode(bytes);
}

/** Kannel with the configuration in deploy/, and its fake SMSC in place of a provider. */
export class Kannel {
  password = randomBytes(32).toString('hex');
  #ports = {};
  #bearerbox;
  #smsbox;
  #smsc;

  static async create(directory) {
    const kannel = new Kannel();
    for (const name of ['admin', 'smsbox', 'sendsms', 'smsc']) {
      kannel.#ports[name] = await allocatePort();
    }
    kannel.#configureProcesses(directory);
    return kannel;
  }

  get url() {
    return `http://127.0.0.1:${this.#ports.sendsms}/cgi-bin/sendsms`;
  }

  async start() {
    await this.#bearerbox.start((output) => output.includes('Start-up done'));
    await waitUntil(() => isListening(this.#ports.smsbox));
    await this.#smsbox.start((output) => output.includes('Connected to bearerbox'));
    await this.#smsc.start(() => this.#bearerbox.output.includes('Fakesmsc client connected'));
  }

  async kill() {
    for (const service of [this.#smsc, this.#smsbox, this.#bearerbox])
      await service.stop('SIGKILL');
  }

  /** Resolves to the first text that the SMSC has received for `phoneE164`. */
  async readText(phoneE164) {
    const pattern = new RegExp(`\\${phoneE164} (text|ucs-2) (.*)>`);
    const [, coding, data] = await waitUntil(() => pattern.exec(this.#smsc.output));
    return coding === 'text' ? data : decodeUcs2(data);
  }

  async readCode(phoneE164) {
    return /\d{6}/.exec(await this.readText(phoneE164))[0];
  }

  #configureProcesses(directory) {
    const { admin, smsbox, sendsms, smsc } = this.#ports;
    const smscPath = path.join(directory, 'smsc.conf');
    writeFileSync(
      smscPath,
      `\ngroup = smsc\nsmsc = fake\nport = ${smsc}\nconnect-allow-ip = 127.0.0.1\n`,
    );
    const configPath = installDeployFile('kannel/kannel.conf', directory, {
      '= 13000': `= ${admin}`,
      '= 13001': `= ${smsbox}`,
      '= 13013': `= ${sendsms}`,
      '/etc/kannel/smsc.conf': smscPath,
      REPLACE_WITH_KANNEL_PASSWORD: this.password,
    });
    this.#bearerbox = new ServiceProcess(['bearerbox', configPath]);
    this.#smsbox = new ServiceProcess(['smsbox', configPath]);
    const smscArgs = ['-H', '127.0.0.1', '-r', smsc, '-m', '0', '1 2 text unused'];
    this.#smsc = new ServiceProcess([FAKE_SMSC_PATH, ...smscArgs]);
  }
}
