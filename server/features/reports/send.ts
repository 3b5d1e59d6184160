import { Refusal } from '@workshop/core/api/answer';
import type { Offer } from '@workshop/core/api/offer-records';
import { buildOffer, revisionOf } from '@workshop/core/report/offer';
import {
  hasNothingNew,
  isFrozenAs,
  isOut,
  newVideo,
  type Sendable,
  stateForReview,
  videoToSend,
} from '@workshop/core/report/progress';
import { sendBlocker } from '@workshop/core/vhc/review';
import { toUser } from '../../platform/accounts';
import type { UserWork } from '../../platform/http/implement';
import { conflict } from '../../platform/refusals';
import type { Work } from '../../platform/work';
import { lockJob } from '../jobs/access';
import { reconcileReports } from './after-edit';
import { emailLink } from './email';
import { refuseHeldLink } from './held-link';
import { publish, retireLinks, sendRecordLink } from './publish';
import { type JobReport, reportOf, withCheck } from './queries';

export const alreadyConfirmed = () =>
  conflict('already_confirmed', 'The customer has already confirmed this report.');

/** The offer as the health check stands, provided that it is the one that the sender was looking at. */
export function currentOffer(vhc: Sendable, previewed?: number): Offer {
  const offer = buildOffer(vhc.items, vhc.reports);
  if (previewed !== undefined && previewed !== revisionOf(offer)) {
    throw conflict(
      'stale_revision',
      'The health check has changed since you looked. Check it and try again.',
    );
  }
  if (hasNothingNew(vhc, offer)) {
    throw conflict('nothing_new', 'Nothing new has been found since the customer confirmed.');
  }
  return offer;
}

/** A send that waits for a replacement must not fall back, unasked, on the video that it was to replace. */
const failedVideo = ({ db }: Work, jobId: string) =>
  db
    .selectFrom('media')
    .select('id')
    .where('jobId', '=', jobId)
    .where('kind', '=', 'video')
    .where('removedAt', 'is', null)
    .where('processing', '=', 'failed')
    .executeTakeFirst();

export const setHold = (
  { db }: Work,
  reportId: string,
  hold: { heldRevision: number | null; heldBy: string | null; setback: string | null },
) => db.updateTable('vhcReports').set(hold).where('id', '=', reportId).execute();

export const NO_HOLD = { heldRevision: null, heldBy: null, setback: null };

interface SendOptions {
  revision?: number;
  resend?: boolean;
  waitForVideo?: boolean;
}

export async function sendReport(work: UserWork, subject: JobReport, options: SendOptions) {
  const { job, report, reports } = subject;
  await refuseHeldLink(work, job.id);
  if (report.state === 'confirmed') {
    if (!options.resend || reports.some(isOut)) throw alreadyConfirmed();
    return sendRecordLink(work, job, report.id);
  }
  const vhc = await withCheck(work.db, subject);
  const video = newVideo(vhc);
  const awaited = options.waitForVideo && video?.ready === false ? video : undefined;
  const videoId = awaited?.id ?? videoToSend(vhc);
  const offer = currentOffer(
    videoId || options.waitForVideo ? vhc : { ...vhc, video: null },
    options.revision,
  );

  // A version that has been out before has already passed these rules.
  const unchanged = isFrozenAs(report, offer, videoId);
  const { requireReview } = work.dealership;
  const state = stateForReview(vhc, videoId);
  const blocker = !unchanged && sendBlocker({ items: vhc.items, state, role: work.user.role, requireReview });
  if (blocker) throw conflict('not_ready', blocker);
  if (options.waitForVideo && (!video || (await failedVideo(work, job.id))))
    throw conflict('video_failed', 'The video could not be prepared. Retry it, or send without it.');

  if (awaited) {
    await setHold(work, report.id, { heldRevision: revisionOf(offer), heldBy: work.user.id, setback: null });
  } else if (isOut(report) && unchanged && !options.resend) {
    await setHold(work, report.id, NO_HOLD);
  } else {
    if (options.resend) await retireLinks(work, job);
    await emailLink(work, job, report.id, await publish(work, job, report.id, { offer, videoId }));
  }
}

/** To be called when a job's video becomes ready, fails or is removed: finishes a send that was waiting for it. */
export async function releaseHeldSend(work: Work, jobId: string) {
  const job = await lockJob(work, jobId);
  await reconcileReports(work, job);
  const held = await work.db
    .selectFrom('vhcReports')
    .innerJoin('users', 'users.id', 'vhcReports.heldBy')
    .selectAll('users')
    .select(['vhcReports.id as reportId', 'heldRevision'])
    .where('jobId', '=', jobId)
    .executeTakeFirst();
  if (!held || held.heldRevision === null) return;
  const sender = { ...work, user: toUser(held), tappedAt: work.now };
  try {
    const subject = await reportOf(work, job, held.reportId);
    await sendReport(sender, subject, { revision: held.heldRevision, waitForVideo: true });
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    await setHold(work, held.reportId, { ...NO_HOLD, setback: `It was not sent. ${error.message}` });
  }
}
