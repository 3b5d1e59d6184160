import type { FastifyInstance } from 'fastify';
import { implement, implementBare } from '../../platform/http/implement';
import { addTask } from '../../platform/tasks';
import { findMedia, lockOwner } from '../media/access';
import { mediaPresenter } from '../media/links';
import { processClip } from './process';
import { unavailableMessage, videoTools } from '../ffmpeg/support';

export function videoRoutes(app: FastifyInstance) {
  app.runTasks(processClip);

  implementBare(app, 'getVideoSupport', async () => {
    const tools = await videoTools();
    return { unavailable: tools.available ? null : unavailableMessage(tools.reason) };
  });

  implement(app, 'retryMedia', async (work, { params: { id }, http }) => {
    await lockOwner(work, (await findMedia(work, id)).jobId);
    const { numUpdatedRows } = await work.db
      .updateTable('media')
      .set({ processing: 'processing', failure: null })
      .where('id', '=', id)
      .where('processing', '=', 'failed')
      .executeTakeFirstOrThrow();
    if (numUpdatedRows) await addTask(work, processClip, id);
    return (await mediaPresenter(work, http.caller))(await findMedia(work, id));
  });
}
