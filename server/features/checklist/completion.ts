import { toIso } from '@workshop/core/time/calendar';
import { othersClockedOn, stillClockedOn } from '@workshop/core/clock/own-clock';
import { completionBlock } from '@workshop/core/jobs/checklist';
import { needsWriteUp, writeUpFirst } from '@workshop/core/jobs/write-up';
import { lacksRequiredVhc } from '@workshop/core/vhc/required';
import { sql } from 'kysely';
import { toJson } from '../../platform/database/columns';
import type { UserWork } from '../../platform/http/implement';
import { conflict } from '../../platform/refusals';
import type { JobRow } from '../../platform/tables/jobs';
import { appendToFeed } from '../feed/append';
import { presentJob } from '../jobs/read';
import { worksOn } from '../jobs/technicians';
import { loadChecklist } from './items';

const setStatus = (
  { db }: UserWork,
  job: JobRow,
  fields: Pick<JobRow, 'status' | 'completedAt' | 'noVhcReason'>,
) =>
  db
    .updateTable('jobs')
    .set({ ...fields, pauseReason: null, pauses: toJson([]), clockedOff: 1 })
    .where('id', '=', job.id)
    .returningAll()
    .executeTakeFirstOrThrow();

/** The reason to keep, if the job's type needs a health check and it has none. */
async function excuseVhc({ db, dealership }: UserWork, job: JobRow, reason?: string) {
  const items = await db.selectFrom('vhcItems').select('status').where('jobId', '=', job.id).execute();
  if (!lacksRequiredVhc(dealership, job, items)) return null;
  if (reason) return reason;
  throw conflict(
    'vhc_required',
    'This type of job needs a health check. Finish it, or complete the job again and say why not.',
  );
}

/** Who worked how long on which line, as a warranty claim must say. */
async function labourOn({ db }: UserWork, job: JobRow) {
  const rows = await db
    .selectFrom('clockIntervals')
    .select(['lineId', 'techId', sql<number>`sum("endedAt" - "startedAt")`.as('workedMs')])
    .where('jobId', '=', job.id)
    .groupBy(['lineId', 'techId'])
    .orderBy(({ fn }) => fn.min('startedAt'))
    .execute();
  return rows.map(({ workedMs, ...row }) => ({ ...row, workedSeconds: workedMs / 1000 }));
}

/** Takes the row from `lockJob`. */
export async function completeJob(work: UserWork, job: JobRow, whyNoVhc?: string): Promise<JobRow> {
  if (job.status === 'complete') return job;
  const { user, tappedAt } = work;
  if (user.role === 'technician' && !worksOn(job, user.id)) {
    throw conflict('job_moved', 'This job has been moved to someone else, who will complete it.');
  }
  const block = completionBlock(job, await loadChecklist(work, job.id));
  const presented = await presentJob(work, job);
  if (block?.code === 'still_clocked_on') {
    const others = othersClockedOn(presented, user.id);
    if (others.length > 0) throw conflict(block.code, stillClockedOn(others));
  }
  if (block) throw conflict(block.code, block.message);
  const unwritten = presented.lines.find(needsWriteUp);
  if (unwritten) throw conflict('write_up_needed', writeUpFirst(unwritten));
  const noVhcReason = await excuseVhc(work, job, whyNoVhc);
  await appendToFeed(work, job.id, 'completion', {
    status: 'complete',
    by: user.id,
    at: toIso(tappedAt),
    workedSeconds: job.workedMs / 1000,
    allottedMinutes: job.plannedMinutes + job.approvedMinutes,
    mileage: job.mileage,
    noVhcReason,
    lines: presented.lines.map(({ id, code, workedSeconds, writeUp }) => ({
      id,
      code,
      workedSeconds,
      writeUp,
    })),
    approvedLines: presented.approvedLines,
    labour: await labourOn(work, job),
  });
  return setStatus(work, job, { status: 'complete', completedAt: tappedAt, noVhcReason });
}

/** Takes the row from `lockJob`. The job comes back as clocked off, so it is on its technician's list whatever its day. */
export async function reopenJob(work: UserWork, job: JobRow): Promise<JobRow> {
  if (job.status !== 'complete')
    throw conflict('not_complete', 'This job is not complete, so it cannot be reopened.');
  if (job.completedAt === null)
    throw conflict('past_job', 'This job is imported history, so it cannot be reopened.');
  await appendToFeed(work, job.id, 'completion', {
    status: 'reopened',
    by: work.user.id,
    at: toIso(work.now),
  });
  return setStatus(work, job, { status: 'paused', completedAt: null, noVhcReason: null });
}
