import { errorBody } from '@workshop/core/api/fields';
import { importKind, importQuery, importResult } from '@workshop/core/api/imports';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform, type ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { transact } from '../../platform/work';
import { acceptFileBodies, fileIn } from '../imports/file-body';
import { importFile, importTable } from '../imports/import';
import { documentRoute } from './documents';
import { feedPage, feedQuery, readFeed } from './feed';
import { jsonRows, tableFromJson } from './json-rows';
import { requireKey } from './keys';

const shared = { tags: ['planner'], security: [{ bearer: [] }] };

/** What a DMS calls, with a key in place of a user's token. */
export async function dmsRoutes(scope: FastifyInstance) {
  const app = scope.withTypeProvider<ZodTypeProvider>();
  const { services } = app;
  app.decorateRequest('plannerOf');
  app.decorateRequest('plannerKeyId');
  app.addHook('onRequest', requireKey);
  await app.register(documentRoute);
  acceptFileBodies(app);

  app.post(
    '/planner/:kind',
    {
      schema: {
        ...shared,
        operationId: 'syncFromPlanner',
        summary: 'Send jobs, menu, stock, tyres, vehicles or history, as JSON rows or as a CSV or xlsx file',
        params: z.object({ kind: importKind }),
        querystring: importQuery.omit({ runId: true, headings: true }),
        body: { content: { 'application/json': { schema: jsonRows } } },
        response: { 200: importResult, '4xx': errorBody },
      },
      // The reference's generator cannot read a body schema that is given by content type.
      config: {
        swaggerTransform: (route) =>
          jsonSchemaTransform({ ...route, schema: { ...route.schema, body: jsonRows } }),
      },
    },
    (http) => {
      const request = {
        services,
        dealership: http.plannerOf,
        source: 'api',
        ...http.params,
        ...http.query,
      } as const;
      return Array.isArray(http.body)
        ? importTable(request, tableFromJson(request, http.body))
        : importFile(request, fileIn(http));
    },
  );

  app.get(
    '/planner/feed',
    {
      schema: {
        ...shared,
        operationId: 'readPlannerFeed',
        summary: 'Clockings, approved work, issued parts and completions after a cursor',
        querystring: feedQuery,
        response: { 200: feedPage, '4xx': errorBody },
      },
    },
    (http) =>
      transact(services, { dealership: http.plannerOf }, (work) =>
        readFeed(work, http.plannerKeyId, http.query),
      ),
  );
}
