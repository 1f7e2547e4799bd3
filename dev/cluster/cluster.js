import { execFileSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { chmodSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { parseEnv } from 'node:util';

import { readDeployFile } from './deploy-files';
import { Kannel } from './kannel';
import { Nginx } from './nginx';
import { allocatePort } from './ports';
import { Postgres } from './postgres';
import { ProductionServer } from './production-server';
import { Redis } from './redis';
import { PYTHON_PATH } from '../testing/test-server';

/**
 * The deployment of docs/deployment.md on loopback: `nginx`, two `servers`, `kannel`, `redis` and
 * `postgres`. Each is a private instance with start() and kill().
 */
export class Cluster {
  directory = mkdtempSync(path.join(tmpdir(), 'pipit-cluster-'));
  #binaryDirectory;
  #services = [];

  /** `binaryDirectory` is that of the virtual environment that has the server. */
  constructor(binaryDirectory = path.dirname(PYTHON_PATH)) {
    this.#binaryDirectory = binaryDirectory;
  }

  /** `env` overrides settings of the environment file in deploy/. */
  async start(env = {}) {
    const { directory } = this;
    // PostgreSQL may run as another user.
    chmodSync(directory, 0o711);
    this.postgres = await this.#startService(new Postgres(directory));
    this.redis = await this.#startService(new Redis(directory));
    this.kannel = await this.#startService(await Kannel.create(directory));
    this.env = {
      ...parseEnv(readDeployFile('pipit.env.example')),
      SECRET_KEY: randomBytes(32).toString('hex'),
      DATABASE_URL: this.postgres.url,
      REDIS_URL: this.redis.url,
      BLOB_DIRECTORY: path.join(directory, 'blobs'),
      KANNEL_URL: this.kannel.url,
      KANNEL_PASSWORD: this.kannel.password,
      ...env,
    };
    const [executable, ...args] = this.#buildCommand('pipit-migrate');
    execFileSync(executable, args, { cwd: directory, env: this.env });
    this.servers = await Promise.all([this.startServer(), this.startServer()]);
    const serverPorts = this.servers.map(({ port }) => port);
    this.nginx = await this.#startService(new Nginx(directory, await allocatePort(), serverPorts));
    this.apiUrl = `https://127.0.0.1:${this.nginx.port}`;
  }

  /** Starts a server process with further settings in `env`. nginx knows only the first two. */
  async startServer(env = {}) {
    const server = await ProductionServer.create({
      command: this.#buildCommand('pipit-server'),
      cwd: this.directory,
      env: { ...this.env, ...env },
    });
    return this.#startService(server);
  }

  async stop() {
    for (const service of this.#services.reverse()) await service.kill();
    rmSync(this.directory, { recursive: true });
  }

  // Poetry may give the checkout's scripts a relative interpreter path.
  #buildCommand(scriptName) {
    return ['python', scriptName].map((name) => path.join(this.#binaryDirectory, name));
  }

  async #startService(service) {
    this.#services.push(service);
    await service.start();
    return service;
  }
}
