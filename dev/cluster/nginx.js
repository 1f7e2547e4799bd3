import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { installDeployFile } from './deploy-files';
import { isListening } from './ports';
import { createCertificate } from '../testing/certificate';
import { ServiceProcess } from '../testing/service-process';

/** nginx with the configuration in deploy/, on a loopback `port` and before two `serverPorts`. */
export class Nginx {
  certificate = createCertificate('127.0.0.1').toString();

  constructor(directory, port, serverPorts) {
    const certificatePath = path.join(directory, 'server.pem');
    writeFileSync(certificatePath, this.certificate);
    const configPath = installDeployFile('nginx/nginx.conf', directory, {
      '/run/nginx.pid': path.join(directory, 'nginx.pid'),
      '/var/log/nginx/error.log': 'stderr',
      '/etc/letsencrypt/live/pipit.example/fullchain.pem': certificatePath,
      '/etc/letsencrypt/live/pipit.example/privkey.pem': certificatePath,
      'listen 443': `listen 127.0.0.1:${port}`,
      'listen [::]:443': '# listen [::]:443',
      ':8001': `:${serverPorts[0]}`,
      ':8002': `:${serverPorts[1]}`,
    });
    this.port = port;
    this.process = new ServiceProcess(['nginx', '-c', configPath, '-g', 'daemon off;']);
  }

  start() {
    return this.process.start(() => isListening(this.port));
  }

  /** SIGKILL would leave the workers running. */
  kill() {
    return this.process.stop('SIGTERM');
  }
}
