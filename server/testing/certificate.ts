import { execFileSync } from 'node:child_process';
import path from 'node:path';

/** Writes a self-signed certificate for loopback, and returns the settings that name it. */
export function makeCertificate(folder: string, name = 'workshop') {
  const files = { TLS_CERT: path.join(folder, 'cert.pem'), TLS_KEY: path.join(folder, 'key.pem') };
  const request = 'req -x509 -newkey ec -pkeyopt ec_paramgen_curve:prime256v1 -nodes -days 2'.split(' ');
  const subject = ['-subj', `/CN=${name}`, '-addext', 'subjectAltName=IP:127.0.0.1'];
  execFileSync('openssl', [...request, ...subject, '-out', files.TLS_CERT, '-keyout', files.TLS_KEY], {
    stdio: 'pipe',
  });
  return files;
}
