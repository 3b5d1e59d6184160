import type { FollowUp, FollowUpChanges } from '@workshop/core/api/follow-ups';
import type { UserWork } from '../../platform/http/implement';
import { notFound } from '../../platform/refusals';
import { lockJob } from '../jobs/access';

export async function changeFollowUp(
  work: UserWork,
  which: Pick<FollowUp, 'reportId' | 'itemId'>,
  given: FollowUpChanges,
) {
  const { db, user, now } = work;
  const finding = await db
    .selectFrom('offeredFindings')
    .select(['jobId', 'bookingRequestedAt'])
    .where((row) => row.and(which))
    .executeTakeFirst();
  if (!finding) throw notFound('That follow-up');
  const { jobId, bookingRequestedAt } = finding;
  await lockJob(work, jobId);
  const reopened = await db
    .selectFrom('followUps')
    .select('changedAt')
    .where((row) => row.and(which))
    .where('changedAt', '<', bookingRequestedAt ?? 0)
    .executeTakeFirst();
  // A customer's request to book outdates an earlier outcome and due date.
  const changes = {
    ...(reopened && { outcome: null, dueDate: null }),
    ...given,
    changedBy: user.id,
    changedAt: now,
  };
  await db
    .insertInto('followUps')
    .values({ ...which, jobId, ...changes })
    .onConflict((existing) => existing.columns(['reportId', 'itemId']).doUpdateSet(changes))
    .execute();
}
