import { execFileSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import path from 'node:path';

import { PYTHON_PATH, SERVER_DIRECTORY } from '../testing/test-server';

/** Installs the server as docs/deployment.md does, in a new virtual environment at `directory`. */
export function installServerWheel(directory) {
  const options = {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, VIRTUAL_ENV: directory },
    stdio: 'pipe',
  };
  const wheelDirectory = path.join(directory, 'dist');
  execFileSync(PYTHON_PATH, ['-m', 'venv', directory], options);
  execFileSync('poetry', ['install', '--only', 'main', '--no-root'], options);
  execFileSync('poetry', ['build', '--format', 'wheel', '--output', wheelDirectory], options);
  const wheelPath = path.join(wheelDirectory, readdirSync(wheelDirectory)[0]);
  execFileSync(`${directory}/bin/pip`, ['install', '--no-deps', wheelPath], options);
}
