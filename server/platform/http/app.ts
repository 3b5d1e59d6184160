import swagger from '@fastify/swagger';
import websocket from '@fastify/websocket';
import { SERVER_TIME_HEADER } from '@workshop/core/api/route';
import { MINUTE, SECOND } from '@workshop/core/time/calendar';
import Fastify, { LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { jsonSchemaTransform, serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import { startHousekeeping } from '../housekeeping';
import { notFound } from '../refusals';
import type { Services } from '../services';
import { startTaskRunner, type Task } from '../tasks';
import { checkReads } from './check-reads';
import { compressJson } from './compress';
import { answerError } from './errors';
import { implementBare, type ServedRead } from './implement';
import { liveSocket } from './live-socket';
import { routeMangledLinks } from './mangled-links';
import { refuseNulCharacters } from './nul-characters';
import { limitRate } from './rate-limit';
import { readCertificate, secureTransport } from './transport';
import { answerNotModified, keepVersions } from './versions';
import { webApp } from './web-app';

declare module 'fastify' {
  interface FastifyInstance {
    services: Services;
    reads: Map<string, ServedRead>;
    /** Runs tasks of this kind for as long as the server is up. */
    runTasks<Payload>(task: Task<Payload>): void;
    /** The address that customers' links start with. */
    publicUrl(): string;
  }
}

/** Each is a Fastify plugin with a scope of its own, so its hooks and body parsers touch no other. */
export type Feature = (app: FastifyInstance) => void | Promise<void>;

const JSON_LIMIT_BYTES = 2 ** 20;

export async function buildApp(
  services: Services,
  features: Feature[],
  webRoot?: string,
): Promise<FastifyInstance> {
  const app = Fastify({
    loggerInstance: services.log as FastifyBaseLogger,
    logController: new LogController({ disableRequestLogging: true }),
    https: await readCertificate(services.settings),
    trustProxy: services.settings.trustedProxy,
    bodyLimit: JSON_LIMIT_BYTES,
    // Time without a byte either way, so a slow upload that keeps moving is never cut.
    connectionTimeout: 5 * MINUTE,
    // A proxy must be the one to close its few connections. Phones would hold thousands open between taps.
    keepAliveTimeout: services.settings.trustedProxy ? 75 * SECOND : 15 * SECOND,
    rewriteUrl: routeMangledLinks,
    // No hook runs for an address that cannot be parsed.
    frameworkErrors: (error, request, reply) =>
      void answerError(error, request, reply.header(SERVER_TIME_HEADER, services.now())),
  });
  app.decorate('services', services);
  app.decorate('reads', new Map());
  app.decorate('publicUrl', () => services.settings.publicUrl ?? app.listeningOrigin);
  app.decorate('runTasks', (task: Task<unknown>) => {
    // Not sooner: an e-mail needs the server's address, and a restart must not cost it a try.
    app.addHook('onListen', async () => void stops.push(startTaskRunner(services, task)));
  });
  const stops: (() => Promise<void>)[] = [];
  app.addHook('onReady', async () => void stops.push(startHousekeeping(services)));
  app.addHook('onClose', () => Promise.all(stops.map((stop) => stop())));
  app.decorateRequest('caller');

  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(answerError);
  app.setNotFoundHandler(() => {
    throw notFound('That address');
  });
  // Many clients label a request as JSON even when it has no body.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, parsed) =>
    body ? parseJson(request, body, parsed) : parsed(null, undefined),
  );
  app.addHook('onSend', (_, reply, payload, send) => {
    reply.header(SERVER_TIME_HEADER, services.now());
    if (!reply.hasHeader('cache-control')) reply.header('cache-control', 'no-store');
    send(null, payload);
  });
  // The route's pattern stands in for the address, which may hold a link's token or a registration.
  app.addHook('onResponse', ({ log, method, routeOptions, caller }, { statusCode, elapsedTime }, done) => {
    const { url: route } = routeOptions;
    const entry = { method, route, status: statusCode, ms: Math.round(elapsedTime), userId: caller?.user.id };
    log[route === '/health' ? 'debug' : 'info'](entry, 'Answered');
    done();
  });
  const versions = keepVersions();
  answerNotModified(app, versions);
  compressJson(app);
  secureTransport(app);
  limitRate(app);
  refuseNulCharacters(app);

  await app.register(websocket, { options: { maxPayload: 1024 } });
  await app.register(swagger, {
    transform: jsonSchemaTransform,
    openapi: {
      info: { title: 'Workshop Technician', version: '1' },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
  });
  app.get('/openapi.json', { schema: { hide: true } }, () => app.swagger());
  implementBare(app, 'checkHealth', async () => {
    await services.db.selectFrom('migrations').select('name').limit(1).execute();
    return { ok: true };
  });
  checkReads(app, versions);
  liveSocket(app);
  for (const feature of features) await app.register(async (scope) => feature(scope));
  if (webRoot) await app.register(webApp, { webRoot });
  return app;
}
