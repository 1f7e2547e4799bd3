import { allocatePort } from './ports';
import { ServiceProcess } from '../testing/service-process';

/** One process of the production entry point. */
export class ProductionServer {
  static async create({ command, cwd, env }) {
    const server = new ProductionServer();
    server.port = await allocatePort();
    server.metricsPort = await allocatePort();
    server.apiUrl = `http://127.0.0.1:${server.port}`;
    server.process = new ServiceProcess(command, {
      cwd,
      env: { ...env, PORT: server.port, METRICS_PORT: server.metricsPort },
    });
    return server;
  }

  start() {
    return this.process.start(() =>
      fetch(`${this.apiUrl}/health`).then(
        (response) => response.ok,
        () => false,
      ),
    );
  }

  kill() {
    return this.process.stop('SIGKILL');
  }

  async readMetrics() {
    return (await fetch(`http://127.0.0.1:${this.metricsPort}/metrics`)).text();
  }

  /** Returns the value of the first sample that starts with `prefix`, or 0. */
  async readMetric(prefix) {
    const sample = (await this.readMetrics()).split('\n').find((line) => line.startsWith(prefix));
    return Number(sample?.split(' ').at(-1) ?? 0);
  }

  countSockets() {
    return this.readMetric('pipit_relay_sockets');
  }
}
