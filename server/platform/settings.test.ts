import { expect, test } from 'vitest';
import { readSettings, transportProblem } from './settings';

const tls = { TLS_CERT: 'cert.pem', TLS_KEY: 'key.pem' };
const PUBLIC_URL = 'https://workshop.example';

test.each([
  [{}, undefined],
  [{ HOST: '::1', PUBLIC_URL: 'http://localhost:4000' }, undefined],
  [{ HOST: '0.0.0.0', ...tls, PUBLIC_URL }, undefined],
  [{ HOST: '0.0.0.0', TRUSTED_PROXY: '192.0.2.1, 198.51.100.0/24', PUBLIC_URL }, undefined],
  [{ HOST: '0.0.0.0' }, 'needs HTTPS'],
  [{ HOST: '::', PUBLIC_URL }, 'needs HTTPS'],
  [{ HOST: '127.0.0.1.workshop.example' }, 'needs HTTPS'],
  [{ HOST: '0.0.0.0', ...tls }, 'Set PUBLIC_URL'],
  [{ TRUSTED_PROXY: '127.0.0.1' }, 'Set PUBLIC_URL'],
  [{ PUBLIC_URL: 'http://workshop.example' }, 'Set PUBLIC_URL'],
])('the transport of %j', (env, problem) => {
  expect(transportProblem(readSettings(env))).toEqual(problem && expect.stringContaining(problem));
});

test.each([
  [{ TLS_CERT: 'cert.pem' }, 'TLS_CERT is set, so set TLS_KEY too.'],
  [{ S3_BUCKET: 'media' }, 'S3_BUCKET is set, so set S3_ENDPOINT'],
  [{ TRUSTED_PROXY: 'true' }, "Give the proxy's IP address or range"],
  [{ PORT: 'http' }, 'PORT'],
])('%j is refused by name', (env, message) => {
  expect(() => readSettings(env)).toThrow(message);
});
