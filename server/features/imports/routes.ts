import { errorBody } from '@workshop/core/api/fields';
import {
  importKind,
  importKinds,
  importPreview,
  importQuery,
  importResult,
} from '@workshop/core/api/imports';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { requireRole } from '../../platform/http/caller';
import { implement } from '../../platform/http/implement';
import { notFound } from '../../platform/refusals';
import { saveHeadings } from './chosen-headings';
import { acceptFileBodies, fileIn } from './file-body';
import { importFile, previewFile } from './import';
import { listPlannerNames, matchPlannerName } from './jobs/planner-names';
import { formatOf } from './kinds';
import { presentRun, runsOf } from './runs';

export async function importRoutes(app: FastifyInstance) {
  implement(app, 'listImportFormats', async () => importKinds.map(formatOf));

  implement(app, 'chooseImportHeading', async (work, { body: { kind, ...choice } }) => {
    await saveHeadings(work, kind, [choice]);
    return { ok: true };
  });

  implement(app, 'listPlannerNames', listPlannerNames);

  implement(app, 'matchPlannerName', async (work, { params, body }) => {
    await matchPlannerName(work, params.id, body.techId);
    return { ok: true };
  });

  implement(app, 'getImportRun', async (work, { params }) => {
    const run = await runsOf(work).selectAll().where('id', '=', params.id).executeTakeFirst();
    if (!run) throw notFound('That import');
    return presentRun(run);
  });

  await app.register(async (scope) => uploadRoutes(scope));
}

function uploadRoutes(scope: FastifyInstance) {
  const app = scope.withTypeProvider<ZodTypeProvider>();
  acceptFileBodies(app);
  app.addHook('onRequest', requireRole(['controller']));

  const schema = <Answer extends z.ZodType>(operationId: string, summary: string, answer: Answer) => ({
    operationId,
    summary,
    description: 'The body is a CSV file or an xlsx workbook.',
    security: [{ bearer: [] }],
    params: z.object({ kind: importKind }),
    querystring: importQuery,
    response: { 200: answer, '4xx': errorBody },
  });
  const upload = ({ caller }: FastifyRequest) =>
    ({ services: app.services, dealership: caller.dealership, source: 'upload' }) as const;

  app.post('/imports/:kind', { schema: schema('importFile', 'Import a file', importResult) }, (http) =>
    importFile({ ...upload(http), ...http.params, ...http.query }, fileIn(http)),
  );
  app.post(
    '/imports/:kind/preview',
    { schema: schema('previewImport', 'Say how a file would be read, and change nothing', importPreview) },
    (http) => previewFile({ ...upload(http), ...http.params, ...http.query }, fileIn(http)),
  );
}
