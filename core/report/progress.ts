import type { Job } from '../api/jobs';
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

/** Whether sending now would tell the customer anything that they have not been sent. */
export function hasUnsentChanges({
  report,
  reports,
  items,
}: Pick<Vhc, 'report' | 'reports' | 'items'>): boolean {
  const offer = buildOffer(items, reports);
  if (reports.some(({ state }) => state === 'confirmed') && offer.findings.length === 0) return false;
  return !isOut(report) || report.revision !== revisionOf(offer);
}

/** The state that the review rules go by: an edit makes a draft again of a report that has been sent. */
export function stateForReview(
  report: Pick<VhcReport, 'state' | 'revision'>,
  revision: number,
): VhcReport['state'] {
  return !isUnsent(report.state) && report.revision !== revision ? 'draft' : report.state;
}

/** The video that belongs with the next report: the newest, unless a confirmed report has already shown it. */
export function videoToSend<Video extends { id: string; processing: string }>(
  oldestFirst: readonly Video[],
  reports: readonly Pick<VhcReport, 'state' | 'videoId'>[],
): Video | undefined {
  const newest = oldestFirst.filter((video) => video.processing !== 'failed').at(-1);
  const shown = reports.some(({ state, videoId }) => state === 'confirmed' && videoId === newest?.id);
  return shown ? undefined : newest;
}

export type Stage =
  'wants_call' | 'confirmed' | 'expired' | 'withdrawn' | 'opened' | 'unopened' | 'not_passed_on';

type Progress = Pick<
  VhcReport,
  'state' | 'linkToken' | 'email' | 'handedOver' | 'openedAt' | 'callRequestedAt'
>;

/** How far a report that was sent has got. A link that has not left the building is never called sent. */
export function stageOf(report: Progress): Stage {
  if (report.callRequestedAt) return 'wants_call';
  if (report.state === 'confirmed' || report.state === 'expired') return report.state;
  if (!report.linkToken) return 'withdrawn';
  if (report.openedAt) return 'opened';
  return report.email === 'sent' || report.handedOver ? 'unopened' : 'not_passed_on';
}

/** `12 min`, `2 h 5 min`, `3 days` */
export function waitInWords(wait: number): string {
  if (wait < MINUTE) return 'under 1 min';
  if (wait >= 2 * DAY) return `${Math.floor(wait / DAY)} days`;
  const minutes = `${Math.floor((wait % HOUR) / MINUTE)} min`;
  return wait < HOUR ? minutes : `${Math.floor(wait / HOUR)} h ${minutes}`;
}
