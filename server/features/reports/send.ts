import { Refusal } from '@workshop/core/api/answer';
import type { Offer } from '@workshop/core/api/offer-records';
import type { VhcItem } from '@workshop/core/api/vhc-records';
import { buildOffer, revisionOf } from '@workshop/core/report/offer';
import { isOut, stateForReview, videoToSend } from '@workshop/core/report/progress';
import { sendBlocker } from '@workshop/core/vhc/review';
import { toUser } from '../../platform/accounts';
import type { UserWork } from '../../platform/http/implement';
import { conflict } from '../../platform/refusals';
import type { Work } from '../../platform/work';
import { lockJob } from '../jobs/access';
import { loadItems } from '../vhc/queries';
import { emailLink } from './email';
import { publish } from './freeze';
import { type JobReport, reportOf } from './queries';

export const alreadyConfirmed = () =>
  conflict('already_confirmed', 'The customer has already confirmed this report.');

/** The offer as the health check stands, provided that it is the one that the sender was looking at. */
export function currentOffer(items: VhcItem[], { reports }: JobReport, previewed?: number): Offer {
  const offer = buildOffer(items, reports);
  if (previewed !== undefined && previewed !== revisionOf(offer)) {
    throw conflict(
      'stale_revision',
      'The health check has changed since you looked. Check it and try again.',
    );
  }
  if (reports.length > 1 && offer.findings.length === 0) {
    throw conflict('nothing_new', 'Nothing new has been found since the customer confirmed.');
  }
  return offer;
}

async function videoFor({ db }: Work, { job, reports }: JobReport, { waitForVideo }: SendOptions) {
  const videos = await db
    .selectFrom('media')
    .select(['id', 'processing'])
    .where('jobId', '=', job.id)
    .where('kind', '=', 'video')
    .where('removedAt', 'is', null)
    .orderBy('at')
    .execute();
  // A send that waits for a replacement must not fall back, unasked, on the video that it was to replace.
  if (waitForVideo && videos.some(({ processing }) => processing === 'failed')) return undefined;
  return videoToSend(videos, reports);
}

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
  const { job, report } = subject;
  if (report.state === 'confirmed') throw alreadyConfirmed();
  const items = await loadItems(work.db, job.id);
  const offer = currentOffer(items, subject, options.revision);
  const revision = revisionOf(offer);

  // An offer that has been out before has already passed these rules.
  const unchanged = revision === report.revision;
  const { requireReview } = work.dealership;
  const blocker =
    !unchanged &&
    sendBlocker({ items, state: stateForReview(report, revision), role: work.user.role, requireReview });
  if (blocker) throw conflict('not_ready', blocker);

  const video = await videoFor(work, subject, options);
  const videoId = video?.processing === 'ready' ? video.id : null;
  if (options.waitForVideo && !videoId) {
    if (!video)
      throw conflict('video_failed', 'The video could not be prepared. Retry it, or send without it.');
    await setHold(work, report.id, { heldRevision: revision, heldBy: work.user.id, setback: null });
  } else if (isOut(report) && unchanged && videoId === report.videoId && !options.resend) {
    await setHold(work, report.id, NO_HOLD);
  } else {
    await emailLink(work, job, report.id, await publish(work, job, report.id, { offer, videoId }));
  }
}

/** To be called when a job's video becomes ready, fails or is removed: finishes a send that was waiting for it. */
export async function releaseHeldSend(work: Work, jobId: string) {
  const job = await lockJob(work, jobId);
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
