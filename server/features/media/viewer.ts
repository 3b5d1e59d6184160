import { createRequire } from 'node:module';
import { dirname } from 'node:path';
import fastifyStatic from '@fastify/static';
import { cssVariables, palettes } from '@workshop/core/look/palette';
import type { FastifyInstance } from 'fastify';
import { readAsset } from '../../assets';

const POLICY = [
  "default-src 'self'",
  "script-src 'self' 'wasm-unsafe-eval'",
  "img-src 'self' data: blob:",
  "font-src 'self' data:",
  "base-uri 'none'",
  "form-action 'none'",
  "frame-ancestors 'self'",
].join('; ');

/** pdf.js's sandbox, which would run a PDF's own scripts, is left out. */
const PDFJS_FILES =
  /^\/(legacy\/build\/pdf(\.worker)?\.min\.mjs|(legacy\/web(\/images)?|cmaps|iccs|standard_fonts|wasm)\/[\w.-]+)$/;

/** The page in which the app shows a document, with the pdf.js that it needs. It holds no data, so it is public. */
export async function documentViewer(app: FastifyInstance) {
  app.addHook('onSend', async (_, reply) => {
    reply.headers({ 'content-security-policy': POLICY, 'x-frame-options': 'SAMEORIGIN' });
  });

  const theme = `:root{${cssVariables(palettes.light)}}:root.dark{color-scheme:dark;${cssVariables(palettes.dark)}}`;
  const files = [
    ['', 'text/html', readAsset('viewer/index.html')],
    ['viewer.css', 'text/css', theme + readAsset('viewer/viewer.css')],
    ['viewer.js', 'text/javascript', readAsset('viewer/viewer.js')],
  ];
  for (const [name, type, content] of files) {
    app.get(`/viewer/${name}`, { schema: { hide: true } }, (_, reply) =>
      reply.type(`${type}; charset=utf-8`).send(content),
    );
  }

  await app.register(fastifyStatic, {
    root: dirname(createRequire(import.meta.url).resolve('pdfjs-dist/package.json')),
    prefix: '/viewer/pdfjs/',
    allowedPath: (path) => PDFJS_FILES.test(path),
    decorateReply: false,
  });
}
