import { api, type Api, type Output, type RouteName } from '@workshop/core/api';
import type { User } from '@workshop/core/api/accounts';
import { actionFields, errorBody, id, type ActionFields } from '@workshop/core/api/fields';
import { paramNames, type ParamsOf, type Role, type Route } from '@workshop/core/api/route';
import { tapTime } from '@workshop/core/time/taps';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { transact, type Scope, type Work } from '../work';
import { requireRole } from './caller';
import { applyOnce } from './once';

/** A transaction on behalf of a signed-in user. */
export interface UserWork extends Work {
  user: User;
  /** When the user acted, which for a queued write may be long before `now`. */
  tappedAt: number;
}

type Parsed<R, Key extends string> =
  R extends Record<Key, infer Schema extends z.ZodType> ? z.output<Schema> : object;

export interface Request<Name extends RouteName> {
  params: ParamsOf<Api[Name]>;
  query: Parsed<Api[Name], 'query'>;
  body: Parsed<Api[Name], 'body'> & (Api[Name] extends { lane: string } ? ActionFields : unknown);
  http: FastifyRequest;
}

/** A GET route as `POST /reads` needs it. */
export interface ServedRead {
  route: Route;
  paramsSchema?: z.ZodType;
  handler(request: Record<'params' | 'query' | 'body', unknown> & { http: FastifyRequest }): Promise<unknown>;
}

type StaffRoute = {
  [Name in RouteName]: Api[Name]['access'] extends readonly Role[] ? Name : never;
}[RouteName];

function schemaOf(name: string, { path, summary, access, query, body, response, lane }: Route) {
  const params = paramNames(path);
  const fullBody = lane ? actionFields.extend(body?.shape ?? {}) : body;
  return {
    operationId: name,
    summary,
    security: access === 'public' ? [] : [{ bearer: [] }],
    ...(params.length > 0 && { params: z.object(Object.fromEntries(params.map((param) => [param, id]))) }),
    ...(query && { querystring: query }),
    ...(fullBody && { body: fullBody }),
    response: { 200: response, '4xx': errorBody },
  };
}

/** Serves a route with no transaction around it: for public routes, and for slow work such as hashing a password. */
export function implementBare<Name extends RouteName>(
  app: FastifyInstance,
  name: Name,
  handler: (request: Request<Name>) => Promise<Output<Name>>,
) {
  const route: Route = api[name];
  const schema = schemaOf(name, route);
  if (route.method === 'GET') app.reads.set(name, { route, paramsSchema: schema.params, handler });
  app.route({
    method: route.method,
    url: route.path,
    schema,
    onRequest: route.access === 'public' ? [] : [requireRole(route.access)],
    preValidation: async (http) => void (http.body ??= {}),
    handler: (http) =>
      handler({ params: http.params, query: http.query, body: http.body, http } as Request<Name>),
  });
}

/** Runs in one transaction for the caller's dealership. For routes that take a file, once the file is in. */
export const transactAs = <Result>(
  http: FastifyRequest,
  run: (work: UserWork) => Promise<Result>,
  timing: ActionFields = {},
  scope: Pick<Scope, 'reading' | 'lengthy' | 'sharesCommit' | 'aspect'> = {},
) =>
  transact(http.server.services, { reading: http.method === 'GET', ...http.caller, ...scope }, (work) =>
    run({ user: http.caller.user, tappedAt: tapTime(timing, work.now), ...work }),
  );

/** Serves a route for signed-in staff: role checked, input validated, one transaction, and queued writes applied once. */
export function implement<Name extends StaffRoute>(
  app: FastifyInstance,
  name: Name,
  handler: (work: UserWork, request: Request<Name>) => Promise<Output<Name>>,
) {
  const { method, lane, handlesRepeats, aspect, lengthy }: Route = api[name];
  implementBare(app, name, (request) => {
    const action: ActionFields = lane ? (request.http.body as ActionFields) : {};
    const run = (work: UserWork) => {
      const apply = () => handler(work, request);
      if (handlesRepeats || !action.actionId) return apply();
      return applyOnce(work, { userId: work.user.id, id: action.actionId, route: name }, apply) as ReturnType<
        typeof apply
      >;
    };
    return transactAs(request.http, run, action, {
      aspect,
      lengthy,
      reading: method === 'GET',
      sharesCommit: lane === 'clock',
    });
  });
}
