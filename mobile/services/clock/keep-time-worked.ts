import { Refusal } from '@workshop/core/api/answer';
import type { Job } from '@workshop/core/api/jobs';
import { MINUTE } from '@workshop/core/time/calendar';
import { ranOvernight, runningSinceFor } from '@workshop/core/clock/countdown';
import { isHold } from '@workshop/core/clock/intervals';
import type { Session } from '../account/session';
import { clockIntent } from './intents';
import { runningIn, shownJobs } from './shown-jobs';

/** A phone that is in touch hears of a move sooner than this, and the server's own pause is then right. */
const LATE_NEWS = MINUTE;

/**
 * The server pauses a job when it is taken away, but a phone that was out of touch showed it running until now.
 * A pause from the phone keeps that time, flagged for the controller. Call before `fetched` replaces today's jobs.
 */
export async function keepTimeWorked(session: Session, fetched: Job[]) {
  const { client, connection, device, outbox, profile } = session;
  const job = runningIn(shownJobs(session));
  const stillRuns = (each: Job) => each.id === job?.id && runningSinceFor(each, profile.user.id) !== null;
  if (!job?.runningSince || fetched.some(stillRuns)) return;

  const timeline = await client.call('getTimeline', { params: { id: job.id } }).catch((error: unknown) => {
    if (!(error instanceof Refusal && error.status === 404)) throw error;
  });
  const last = timeline?.intervals.filter(({ techId }) => techId === profile.user.id).at(-1);
  if (!last?.endedAt || !isHold(last.stop) || last.corrected) return;
  // A clock-on that is still on its way began after that pause, and has nothing to do with it.
  const since = Date.parse(job.runningSince);
  if (Date.parse(last.startedAt) < since && Date.parse(last.endedAt) <= since) return;

  const now = connection.serverNow();
  const forgotten = ranOvernight(Date.parse(last.startedAt), now, profile.dealership.timeZone);
  if (forgotten || now - Date.parse(last.endedAt) < LATE_NEWS) return;
  await outbox.add(clockIntent(job, { type: 'pause' }, { id: device.newId(), source: 'tap' }));
}
