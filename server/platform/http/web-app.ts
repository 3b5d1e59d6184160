import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

/** The app's web build. Any address under `/app/` that is not a file is one of the app's screens. */
export async function webApp(app: FastifyInstance, { webRoot }: { webRoot: string }) {
  await app.register(fastifyStatic, { root: webRoot, serve: false, preCompressed: true });
  const hidden = { schema: { hide: true } };
  app.get('/', hidden, (_, reply) => reply.redirect('/app/'));
  app.get('/app', hidden, (_, reply) => reply.redirect('/app/'));
  app.get<{ Params: { '*': string } }>('/app/*', hidden, ({ params: { '*': file } }, reply) => {
    if (!/\.\w+$/.test(file)) return reply.sendFile('index.html');
    const hashed = /[0-9a-f]{32}/.test(file);
    return reply.sendFile(file, hashed ? { maxAge: '1y', immutable: true } : {});
  });
}
