import { execFileSync } from 'node:child_process';

/** Returns one PEM text with a new ECDSA key and its self-signed certificate for `address`. */
export function createCertificate(address) {
  const args = `req -x509 -newkey ec -pkeyopt ec_paramgen_curve:P-256 -nodes -keyout - -subj /CN=pipit -addext subjectAltName=IP:${address}`;
  return execFileSync('openssl', args.split(' '), { stdio: 'pipe' });
}
