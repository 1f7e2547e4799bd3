import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import path from 'node:path';

const CONFIG_PATH = path.join(__dirname, '../../../deploy/coturn/turnserver.conf');

/**
 * Starts coturn with the production configuration on `host` of a TestNetwork. Returns the
 * `serverEnv` that points the server at it, and `stop`.
 */
export function startCoturn({ address, commandPrefix }, dataDirectory) {
  const secret = randomBytes(16).toString('hex');
  const [executable, ...args] = [
    ...commandPrefix,
    ...['turnserver', '-c', CONFIG_PATH, '--realm=pipit.test', `--static-auth-secret=${secret}`],
    ...[`--listening-ip=${address}`, `--relay-ip=${address}`, '--log-file=stdout'],
    ...[`--pidfile=${dataDirectory}/coturn.pid`, `--db=${dataDirectory}/coturn.db`],
  ];
  const coturn = spawn(executable, args, { stdio: 'ignore' });
  return {
    serverEnv: { TURN_URLS: `turn:${address}:3478`, TURN_SECRET: secret },
    stop: () => coturn.kill(),
  };
}
