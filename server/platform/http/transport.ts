import { readFile } from 'node:fs/promises';
import { createSecureContext } from 'node:tls';
import { Refusal } from '@workshop/core/api/answer';
import type { FastifyInstance } from 'fastify';
import helmet from 'helmet';
import type { Settings } from '../settings';

export async function readCertificate({ tls }: Settings) {
  if (!tls) return null;
  try {
    const certificate = { cert: await readFile(tls.certFile), key: await readFile(tls.keyFile) };
    createSecureContext(certificate);
    return certificate;
  } catch (cause) {
    const reason = cause instanceof Error ? cause.message : cause;
    throw new Error(`TLS_CERT and TLS_KEY must name a PEM certificate and its key: ${reason}`, { cause });
  }
}

const SELF = "'self'";

/** No script runs but our own files, and nothing is loaded from or sent to another origin. */
const contentPolicy = {
  defaultSrc: ["'none'"],
  // WebAssembly is the web app's SQLite and barcode decoder.
  scriptSrc: [SELF, "'wasm-unsafe-eval'"],
  workerSrc: [SELF],
  manifestSrc: [SELF],
  // React Native for Web writes its styles into the page.
  styleSrc: [SELF, "'unsafe-inline'"],
  fontSrc: [SELF, 'data:'],
  // Photos and videos are shown from memory before they are uploaded.
  imgSrc: [SELF, 'blob:', 'data:'],
  mediaSrc: [SELF, 'blob:'],
  connectSrc: [SELF, 'blob:', 'data:'],
  frameSrc: [SELF],
  frameAncestors: [SELF],
  formAction: [SELF],
  baseUri: ["'none'"],
};

export function secureTransport(app: FastifyInstance) {
  const { tls, trustedProxy, publicUrl } = app.services.settings;
  // Made once: Fastify's own plugin for it works the policy out afresh for each request.
  const setHeaders = helmet({
    contentSecurityPolicy: { useDefaults: false, directives: contentPolicy },
    // The dealership's other sites may share the domain, so subdomains are not ours to bind.
    strictTransportSecurity: Boolean(tls ?? publicUrl?.startsWith('https:')) && { includeSubDomains: false },
    // Mail programs and the phone's web view show our pictures from another origin.
    crossOriginResourcePolicy: false,
  });
  app.addHook('onRequest', (request, reply, done) => setHeaders(request.raw, reply.raw, () => done()));
  if (!trustedProxy) return;
  // Otherwise the open port, or a proxy that also listens on port 80, would be a way round the encryption.
  app.addHook('onRequest', async ({ protocol, routeOptions }) => {
    if (protocol === 'https' || routeOptions.url === '/health') return;
    throw new Refusal(403, 'https_only', `Use ${publicUrl}. The proxy must send X-Forwarded-Proto: https.`);
  });
}
