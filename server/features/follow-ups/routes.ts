import type { FastifyInstance } from 'fastify';
import { implement } from '../../platform/http/implement';
import { notFound } from '../../platform/refusals';
import { findJob, lockJob } from '../jobs/access';
import { earlierWork } from './declined';
import { followUps } from './list';
import { workReminder } from './reminder';

export function followUpRoutes(app: FastifyInstance) {
  app.runTasks(workReminder);

  implement(app, 'listEarlierWork', async (work, { params }) =>
    earlierWork(work, await findJob(work, params.id)),
  );

  implement(app, 'listFollowUps', (work, { query }) => followUps(work, query));

  implement(app, 'changeFollowUp', async (work, { params, body }) => {
    const { db, user, now } = work;
    const finding = await db
      .selectFrom('offeredFindings')
      .select(['jobId', 'bookingRequestedAt'])
      .where((row) => row.and(params))
      .executeTakeFirst();
    if (!finding) throw notFound('That follow-up');
    const { jobId, bookingRequestedAt } = finding;
    await lockJob(work, jobId);
    const reopened = await db
      .selectFrom('followUps')
      .select('changedAt')
      .where((row) => row.and(params))
      .where('changedAt', '<', bookingRequestedAt ?? 0)
      .executeTakeFirst();
    // A customer's request to book outdates an earlier outcome and due date.
    const changes = {
      ...(reopened && { outcome: null, dueDate: null }),
      ...body,
      changedBy: user.id,
      changedAt: now,
    };
    await db
      .insertInto('followUps')
      .values({ ...params, jobId, ...changes })
      .onConflict((existing) => existing.columns(['reportId', 'itemId']).doUpdateSet(changes))
      .execute();
    return { ok: true };
  });
}
