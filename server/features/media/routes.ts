import { id } from '@workshop/core/api/fields';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { implement } from '../../platform/http/implement';
import { checkMaySeeJob, findMedia } from './access';
import { sweepFiles } from './files';
import { findByPass, mediaPresenter } from './links';
import { sendMedia } from './send';
import { documentViewer } from './viewer';

export async function mediaRoutes(app: FastifyInstance) {
  app.runTasks(sweepFiles);
  await app.register(documentViewer);

  implement(app, 'getMedia', async (work, { params, http }) => {
    const present = await mediaPresenter(work, http.caller);
    return present(await findMedia(work, params.id));
  });

  implement(app, 'listJobMedia', async (work, { params, http }) => {
    await checkMaySeeJob(work, params.id);
    const rows = await work.db
      .selectFrom('media')
      .selectAll()
      .where('jobId', '=', params.id)
      .where('removedAt', 'is', null)
      .orderBy('at')
      .orderBy('id')
      .execute();
    return rows.map(await mediaPresenter(work, http.caller));
  });

  implement(app, 'getBranding', async (work, { http }) => {
    const present = await mediaPresenter(work, http.caller);
    const load = async (mediaId: string | null) => (mediaId ? present(await findMedia(work, mediaId)) : null);
    const { logoId, introClipId, outroClipId } = work.dealership;
    return { logo: await load(logoId), intro: await load(introClipId), outro: await load(outroClipId) };
  });

  for (const part of ['file', 'preview'] as const) {
    const schema = {
      summary: `The ${part === 'file' ? 'file, whole or by Range' : 'thumbnail or poster'}, at the address in its record`,
      params: z.object({ id }),
      querystring: z.object({ pass: z.string().default('') }),
    };
    app.get<{ Params: { id: string }; Querystring: { pass: string } }>(
      `/media/:id/${part}`,
      { schema },
      async ({ params, query }, reply) =>
        sendMedia(reply, await findByPass(app.services, params.id, query.pass), part),
    );
  }
}
