import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { waitUntil } from './wait-until';

// The server imports its packages and migrates a database, which is slow on a loaded machine.
const START_TIMEOUT_MS = 120_000;

/** A child process that can be stopped and started again. `options` go to `spawn`. */
export class ServiceProcess {
  /** Everything that the process has printed since its last start. */
  output = '';
  #command;
  #options;
  #child = null;

  constructor(command, options) {
    this.#command = command;
    this.#options = options;
  }

  get processId() {
    return this.#child.pid;
  }

  /** Starts the process, and returns the first truthy result of `isReady(output)`. */
  start(isReady) {
    const [executable, ...args] = this.#command;
    this.output = '';
    this.#child = spawn(executable, args, this.#options);
    this.#child.on('error', (error) => (this.output += error));
    for (const stream of [this.#child.stdout, this.#child.stderr]) {
      stream.on('data', (chunk) => (this.output += chunk));
    }
    return waitUntil(
      () => {
        if (this.#child.exitCode !== null) throw new Error(`${executable} exited:\n${this.output}`);
        return isReady(this.output);
      },
      { timeoutMs: START_TIMEOUT_MS },
    );
  }

  async stop(signal = 'SIGTERM') {
    if (this.#child?.kill(signal)) await once(this.#child, 'exit');
  }
}
