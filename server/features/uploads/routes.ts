import type { FastifyInstance } from 'fastify';
import { implement } from '../../platform/http/implement';
import { findMedia, lockOwner } from '../media/access';
import { removeMedia } from './changes';
import { receiveFiles } from './upload';

export async function uploadRoutes(app: FastifyInstance) {
  await app.register(receiveFiles);

  implement(app, 'removeMedia', async (work, { params }) => {
    await lockOwner(work, (await findMedia(work, params.id)).jobId);
    await removeMedia(work, await findMedia(work, params.id));
    return { ok: true };
  });
}
