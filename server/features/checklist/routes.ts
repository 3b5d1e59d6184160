import type { FastifyInstance } from 'fastify';
import { implement } from '../../platform/http/implement';
import { conflict, notFound } from '../../platform/refusals';
import { findJob, lockJob } from '../jobs/access';
import { presentJob } from '../jobs/read';
import { completeJob, reopenJob } from './completion';
import { addChecklistItem, loadChecklist, removeChecklistItem, tickChecklistItem } from './items';
import { changeTemplate, chooseTemplate } from './set-up';
import { loadTemplates, saveTemplate } from './templates';

const jobComplete = () => conflict('job_complete', 'This job is complete. A controller can reopen it.');

export function checklistRoutes(app: FastifyInstance) {
  implement(app, 'getChecklist', async (work, { params }) =>
    loadChecklist(work, (await findJob(work, params.id)).id),
  );

  implement(app, 'tickChecklistItem', async (work, { params, body }) => {
    const job = await lockJob(work, params.id);
    // A late tick is still welcome, but a completed job must not be left with a mandatory item undone.
    if (job.status === 'complete' && body.done === false && !body.notApplicable) throw jobComplete();
    return tickChecklistItem(work, { jobId: job.id, key: params.key }, body);
  });

  implement(app, 'addChecklistItem', async (work, { params, body }) => {
    const job = await lockJob(work, params.id);
    if (job.status === 'complete') throw jobComplete();
    return addChecklistItem(work, { ...body, jobId: job.id, origin: 'job' });
  });

  implement(app, 'removeChecklistItem', async (work, { params }) => {
    const job = await lockJob(work, params.id);
    if (!(await removeChecklistItem(work, { jobId: job.id, key: params.key, origin: 'job' })))
      throw notFound('That added item');
    return { ok: true };
  });

  implement(app, 'chooseChecklist', async (work, { params, body: { checklistTemplateId } }) => {
    const job = await lockJob(work, params.id);
    if (job.status === 'complete') throw jobComplete();
    const templates = await loadTemplates(work);
    if (checklistTemplateId && !templates.some(({ id }) => id === checklistTemplateId))
      throw notFound('That checklist');
    return presentJob(work, await chooseTemplate(work, job, checklistTemplateId));
  });

  implement(app, 'completeJob', async (work, { params, body }) =>
    presentJob(work, await completeJob(work, await lockJob(work, params.id), body.noVhcReason)),
  );

  implement(app, 'reopenJob', async (work, { params }) =>
    presentJob(work, await reopenJob(work, await lockJob(work, params.id))),
  );

  implement(app, 'listChecklistTemplates', loadTemplates);

  implement(app, 'saveChecklistTemplate', (work, { params: { id }, body }) =>
    changeTemplate(work, id, () => saveTemplate(work, { id, ...body })),
  );

  implement(app, 'deleteChecklistTemplate', (work, { params: { id } }) =>
    changeTemplate(work, id, async () => {
      const template = { id, dealershipId: work.dealership.id };
      const deleted = await work.db
        .deleteFrom('checklistTemplates')
        .where((row) => row.and(template))
        .returning('id')
        .execute();
      if (deleted.length === 0) throw notFound('That checklist');
      work.changed('settings');
      return { ok: true } as const;
    }),
  );
}
