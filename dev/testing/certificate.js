import { execFileSync } from 'node:child_process';

const UNPADDED_CERTIFICATE_BYTES = 420;

/**
 * Returns one PEM text with a new ECDSA key and its self-signed certificate for `address`.
 * A comment pads the certificate to about `sizeBytes`.
 */
export function createCertificate(address, sizeBytes = UNPADDED_CERTIFICATE_BYTES) {
  const padding = 'x'.repeat(sizeBytes - UNPADDED_CERTIFICATE_BYTES);
  const paddingArgs = padding ? ['-addext', `nsComment=${padding}`] : [];
  const args = `req -x509 -newkey ec -pkeyopt ec_paramgen_curve:P-256 -nodes -keyout - -subj /CN=pipit -addext subjectAltName=IP:${address}`;
  return execFileSync('openssl', [...args.split(' '), ...paddingArgs], { stdio: 'pipe' });
}
