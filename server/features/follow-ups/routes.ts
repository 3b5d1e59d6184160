import type { FastifyInstance } from 'fastify';
import { implement } from '../../platform/http/implement';
import { notFound } from '../../platform/refusals';
import { findJob, lockJob } from '../jobs/access';
import { earlierWork, followUps } from './declined';

export function followUpRoutes(app: FastifyInstance) {
  implement(app, 'listEarlierWork', async (work, { params }) =>
    earlierWork(work, await findJob(work, params.id)),
  );

  implement(app, 'listFollowUps', (work, { query }) => followUps(work, query.only === 'bookings'));

  implement(app, 'changeFollowUp', async (work, { params, body }) => {
    const { db, user, now } = work;
    const finding = await db
      .selectFrom('offeredFindings')
      .select('jobId')
      .where((row) => row.and(params))
      .executeTakeFirst();
    if (!finding) throw notFound('That follow-up');
    await lockJob(work, finding.jobId);
    // Any other change to a closed follow-up means that the customer has reopened it.
    const changes = { outcome: null, ...body, changedBy: user.id, changedAt: now };
    await db
      .insertInto('followUps')
      .values({ ...params, ...finding, ...changes })
      .onConflict((existing) => existing.columns(['reportId', 'itemId']).doUpdateSet(changes))
      .execute();
    return { ok: true };
  });
}
