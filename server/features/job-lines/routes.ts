import { needsWriteUp, UNWRITTEN, withLineEdit, writeUpParts } from '@workshop/core/jobs/write-up';
import { laterTapWins } from '@workshop/core/time/taps';
import type { FastifyInstance } from 'fastify';
import { fromJson, toFlag, toJson } from '../../platform/database/columns';
import { implement, type Request, type UserWork } from '../../platform/http/implement';
import { conflict, notFound } from '../../platform/refusals';
import { appendToFeed } from '../feed/append';
import { lockJob } from '../jobs/access';
import { presentJob } from '../jobs/read';

export async function updateLine(
  work: UserWork,
  { params: { id, lineId }, body }: Pick<Request<'updateJobLine'>, 'params' | 'body'>,
) {
  const { db, user, tappedAt } = work;
  const job = await presentJob(work, await lockJob(work, id));
  const before = job.lines.find((line) => line.id === lineId);
  if (!before) throw notFound('That line');

  const stored = await db
    .selectFrom('lineProgress')
    .select('taps')
    .where('lineId', '=', lineId)
    .executeTakeFirst();
  const { done, complaint, cause, correction } = body;
  const edit = { done, complaint, cause, correction };
  const { changes, taps } = laterTapWins(edit, stored ? fromJson(stored.taps) : {}, tappedAt);
  const line = withLineEdit(before, changes);
  if (job.status === 'complete' && needsWriteUp(line) && !needsWriteUp(before))
    throw conflict(
      'job_complete',
      'This job is complete, so its warranty write-up must keep all three parts.',
    );

  const writeUp = line.writeUp ?? UNWRITTEN;
  const progress = { ...writeUp, done: toFlag(line.done), taps: toJson(taps) };
  await db
    .insertInto('lineProgress')
    .values({ lineId, jobId: job.id, ...progress })
    .onConflict((existing) => existing.column('lineId').doUpdateSet(progress))
    .execute();
  if (writeUpParts.some((part) => writeUp[part] !== (before.writeUp ?? UNWRITTEN)[part]))
    await appendToFeed(work, job.id, 'write_up', { lineId, by: user.id, ...writeUp });
  return { ...job, lines: job.lines.map((each) => (each === before ? line : each)) };
}

export function jobLineRoutes(app: FastifyInstance) {
  implement(app, 'updateJobLine', updateLine);
}
