import { ServiceProcess } from '../testing/service-process';

/** A Redis without persistence, reachable only through a Unix socket in `directory`. */
export class Redis {
  #process;

  constructor(directory) {
    const command = ['redis-server', '--port', '0', '--unixsocket', 'redis.sock', '--save', ''];
    this.#process = new ServiceProcess(command, { cwd: directory });
    this.url = `unix://${directory}/redis.sock`;
  }

  start() {
    return this.#process.start((output) => /ready to accept connections/i.test(output));
  }

  kill() {
    return this.#process.stop('SIGKILL');
  }
}
