import { execFileSync } from 'node:child_process';
import { chownSync, mkdirSync } from 'node:fs';
import path from 'node:path';

import { ServiceProcess } from '../testing/service-process';

function readCommandOutput(executable, ...args) {
  return execFileSync(executable, args, { encoding: 'utf8' }).trim();
}

// PostgreSQL refuses to run as root.
function getOwner() {
  const userArgs = process.getuid() === 0 ? ['postgres'] : [];
  const [uid, gid] = ['-u', '-g'].map((flag) => Number(readCommandOutput('id', flag, ...userArgs)));
  return { uid, gid };
}

/** A new PostgreSQL instance under `parentDirectory`, reachable only through its Unix socket. */
export class Postgres {
  #process;

  constructor(parentDirectory) {
    const directory = path.join(parentDirectory, 'postgres');
    const binaryDirectory = readCommandOutput('pg_config', '--bindir');
    const options = { ...getOwner(), cwd: directory };
    mkdirSync(directory);
    chownSync(directory, options.uid, options.gid);
    const initArgs = ['-D', directory, '-U', 'pipit', '-A', 'trust', '-E', 'UTF8', '--no-locale'];
    execFileSync(`${binaryDirectory}/initdb`, [...initArgs, '--no-sync'], options);
    const command = [`${binaryDirectory}/postgres`, '-D', directory, '-k', directory, '-h', ''];
    this.#process = new ServiceProcess(command, options);
    this.url = `postgresql://pipit@/postgres?host=${directory}`;
  }

  start() {
    return this.#process.start((output) => output.includes('ready to accept connections'));
  }

  /** SIGQUIT aborts every backend without a checkpoint, so the next start is a crash recovery. */
  kill() {
    return this.#process.stop('SIGQUIT');
  }
}
