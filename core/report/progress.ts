import type { Job } from '../api/jobs';
import type { Offer } from '../api/offer-records';
import type { Vhc, VhcReport } from '../api/vhc-records';
import { DAY, HOUR, MINUTE } from '../time/calendar';
import { isOpen } from '../clock/overlay';
import { buildOffer, revisionOf } from './offer';
import { isUnsent } from '../vhc/review';

export const LINK_LIFETIME = 7 * DAY;

/** Once the visit has ended, no work can be approved for it. */
export const isClosed = (job: Pick<Job, 'status'>): boolean => !isOpen(job);

/** The customer has a link on which they can still decide. */
export const isOut = (report: Pick<VhcReport, 'state' | 'linkToken'>): boolean =>
  report.linkToken !== null && report.state !== 'confirmed' && report.state !== 'expired';

/** All of a health check that can reach the customer. */
export type Sendable = Pick<Vhc, 'report' | 'reports' | 'items' | 'video'>;

/** The job's video, unless a confirmed report has already shown it. */
export const newVideo = ({ reports, video }: Sendable): Vhc['video'] =>
  reports.some(({ state, videoId }) => state === 'confirmed' && videoId === video?.id) ? null : video;

/** The video that would go with the report now. Until a newer one is ready, the one that is out stays. */
export function videoToSend(vhc: Sendable): string | null {
  const video = newVideo(vhc);
  if (video?.ready) return video.id;
  return video && vhc.report.state !== 'confirmed' ? vhc.report.videoId : null;
}

/** A further report needs a finding or a video, unless it is out and has some to take back. */
export const hasNothingNew = (vhc: Sendable, offer: Offer): boolean =>
  vhc.reports.some(({ state }) => state === 'confirmed') &&
  offer.findings.length === 0 &&
  !newVideo(vhc) &&
  !isOut(vhc.report);

/** Whether the report was frozen with just this offer and this video. */
export const isFrozenAs = (report: VhcReport, offer: Offer, videoId: string | null): boolean =>
  report.videoId === videoId && report.revision === revisionOf(offer);

/** Whether sending now would tell the customer anything that they have not been sent. */
export function hasUnsentChanges(vhc: Sendable): boolean {
  const offer = buildOffer(vhc.items, vhc.reports);
  if (hasNothingNew(vhc, offer)) return false;
  return !isOut(vhc.report) || !isFrozenAs(vhc.report, offer, videoToSend(vhc));
}

/**
 * The state that the review rules go by. A change to what was sent, its video included, makes a draft of it again.
 * So does one after a confirmation, whose further draft a phone with no signal has not been given yet.
 */
export function stateForReview(vhc: Sendable, videoId = videoToSend(vhc)): VhcReport['state'] {
  const { report, reports, items } = vhc;
  if (isUnsent(report.state)) return report.state;
  const stands = report.state !== 'confirmed' && isFrozenAs(report, buildOffer(items, reports), videoId);
  return stands ? report.state : 'draft';
}

export type Stage =
  'wants_call' | 'confirmed' | 'expired' | 'withdrawn' | 'updating' | 'opened' | 'unopened' | 'not_passed_on';

type Progress = Pick<
  VhcReport,
  'state' | 'linkToken' | 'email' | 'emailedAt' | 'handedOver' | 'openedAt' | 'callRequestedAt' | 'updating'
>;

/** A link that was only copied or shown is not known to have reached anyone until it is opened. */
export const isAMessage = (way: VhcReport['handedOver']): boolean =>
  way === 'text' || way === 'mail' || way === 'share';

/** How far a report that was sent has got. A link that has not left the building is never called sent. */
export function stageOf(report: Progress): Stage {
  if (report.callRequestedAt) return 'wants_call';
  if (report.state === 'confirmed' || report.state === 'expired') return report.state;
  if (!report.linkToken) return 'withdrawn';
  if (report.updating.length > 0) return 'updating';
  if (report.openedAt) return 'opened';
  return report.email === 'sent' || report.emailedAt || isAMessage(report.handedOver)
    ? 'unopened'
    : 'not_passed_on';
}

export const isWithCustomer = (stage: Stage): boolean => stage === 'opened' || stage === 'unopened';

/** `12 min`, `2 h 5 min`, `3 days` */
export function waitInWords(wait: number): string {
  if (wait < MINUTE) return 'under 1 min';
  if (wait >= 2 * DAY) return `${Math.floor(wait / DAY)} days`;
  const minutes = `${Math.floor((wait % HOUR) / MINUTE)} min`;
  return wait < HOUR ? minutes : `${Math.floor(wait / HOUR)} h ${minutes}`;
}
