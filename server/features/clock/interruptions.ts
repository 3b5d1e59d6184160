import type { Interruption } from '@workshop/core/api/clock';
import { isImposed } from '@workshop/core/clock/intervals';
import type { UserWork } from '../../platform/http/implement';
import type { Work } from '../../platform/work';
import { lockJob } from '../jobs/access';
import type { EventRow } from './rows';
import { namedIntervals, presentInterval } from './timeline';

export const noteInterruption = ({ db }: Work, { id: eventId, techId, jobId }: EventRow) =>
  db
    .insertInto('clockInterruptions')
    .values({ techId, jobId, eventId })
    .onConflict((existing) => existing.columns(['techId', 'jobId']).doUpdateSet({ eventId }))
    .execute();

/** Each is told as its interval stands now, since late taps and corrections can answer or undo it. */
export async function interruptionsOf(work: UserWork): Promise<Interruption[]> {
  const stops = await work.db
    .selectFrom('clockInterruptions')
    .innerJoin('clockEvents', 'clockEvents.id', 'eventId')
    .innerJoin('jobs', 'jobs.id', 'clockEvents.jobId')
    .leftJoin('users', 'users.id', 'authorId')
    .select(['eventId as id', 'jobs.id as jobId', 'plannerRef', 'at', 'reason', 'clockEvents.note'])
    .select(['clockEvents.sequence', 'displayName as authorName'])
    .where('clockInterruptions.techId', '=', work.user.id)
    .orderBy('at')
    .execute();
  const interruptions: Interruption[] = [];
  for (const { at, sequence, reason: cause, ...stop } of stops) {
    const row = await namedIntervals(work)
      .where((interval) => interval.and({ techId: work.user.id, jobId: stop.jobId }))
      .where(({ eb, or, and }) =>
        or([eb('startedAt', '<', at), and([eb('startedAt', '=', at), eb('sequence', '<', sequence)])]),
      )
      .orderBy('startedAt', 'desc')
      .orderBy('sequence', 'desc')
      .limit(1)
      .executeTakeFirst();
    if (!row || !isImposed(cause)) continue;
    const { startedAt, endedAt, nextStartedAt, flags, corrected } = presentInterval(row);
    const workedOn = !isImposed(row.stop);
    if (corrected || endedAt === null || (workedOn && !flags.some(isImposed))) continue;
    interruptions.push({ ...stop, cause, startedAt, endedAt, workedOn, nextStartedAt });
  }
  return interruptions;
}

export async function acknowledgeInterruption(work: UserWork, eventId: string) {
  const seen = await work.db
    .deleteFrom('clockInterruptions')
    .where((row) => row.and({ techId: work.user.id, eventId }))
    .returning('jobId')
    .executeTakeFirst();
  // The technician's other devices hear of it, and stop asking.
  if (seen) await lockJob(work, seen.jobId);
}
