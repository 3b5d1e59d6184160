import type { Dealership } from '@workshop/core/api/accounts';
import type { Offer } from '@workshop/core/api/offer-records';
import { revisionOf } from '@workshop/core/report/offer';
import { isClosed } from '@workshop/core/report/progress';
import { without } from '@workshop/core/report/versions';
import { loadDealership } from '../../platform/accounts';
import { fromJson } from '../../platform/database/columns';
import { compiledOnce } from '../../platform/database/compiled-once';
import type { Database } from '../../platform/database/open';
import type { JobRow } from '../../platform/tables/jobs';
import type { OfferRow } from '../../platform/tables/offers';

/** What a link's holder is told of the job. */
interface LinkedJob {
  registration: string;
  make: string;
  model: string;
  firstName: string;
  closed: boolean;
}

const PLAN = [
  'plannedDate',
  'postponed',
  'plannedMinutes',
  'approvedMinutes',
  'workedMs',
  'running',
  'confirmedReadyAt',
] as const;

/** A visit, as any of its links reaches it. */
export interface Link {
  token: string;
  /** The report that this link was made for, which holds its expiry and how it was delivered. */
  own: OfferRow;
  /** The visit's reports that are confirmed or out, oldest first. */
  rows: OfferRow[];
  /** The last of them, and the only one that can be undecided. */
  row: OfferRow;
  /** What `row` has on show. */
  offer: Offer;
  dealership: Dealership;
  job: LinkedJob & { contact: string };
  plan: Pick<JobRow, (typeof PLAN)[number]>;
  /** Saves most pages a query. */
  hasMessages: boolean;
}

/** A frozen version, less the findings and photos that have been taken back since. */
export function onShow(row: OfferRow): Offer {
  const offer = without(fromJson(row.content), fromJson(row.updating));
  const removed = fromJson(row.removedFiles);
  for (const finding of offer.findings)
    finding.photoIds = finding.photoIds.filter((id) => !removed.includes(id));
  return offer;
}

/** Differs while findings are being updated, so that one which comes back is never declined unseen. */
export function revisionOnShow({ revision, content, updating }: OfferRow): number {
  const suspended = fromJson(updating);
  return suspended.length > 0 ? revisionOf(without(fromJson(content), suspended)) : revision;
}

/** Whether a page at this revision has shown all that the report now offers. */
export const isShownBy = (row: OfferRow, revision: number): boolean =>
  revision === row.revision || revision === revisionOnShow(row);

const visitBehind = compiledOnce((db, { token, now }: { token: string; now: number }) =>
  db
    .selectFrom('offers as linked')
    .innerJoin('jobs', 'jobs.id', 'linked.jobId')
    .innerJoin('vehicles', 'vehicles.id', 'jobs.vehicleId')
    .innerJoin('offers', 'offers.jobId', 'linked.jobId')
    .innerJoin('vhcReports', 'vhcReports.id', 'offers.reportId')
    .selectAll('offers')
    .select(['customerFirstName as firstName', 'customerContact as contact', 'status'])
    .select(['registration', 'make', 'model'])
    .select(PLAN)
    .select(({ exists, selectFrom }) =>
      exists(
        selectFrom('customerMessages as said').select('said.jobId').whereRef('said.jobId', '=', 'jobs.id'),
      ).as('hasMessages'),
    )
    .where('linked.token', '=', token)
    .where('linked.expiresAt', '>', now)
    .orderBy('sequence'),
);

/** The visit behind a working link. */
export async function readLink(db: Database, token: string, now: number): Promise<Link | undefined> {
  const rows = (await visitBehind(db, { token, now })).filter(
    (each) => each.confirmedAt || (each.token && each.expiresAt > now),
  );
  const [own, row] = [rows.find((each) => each.token === token), rows.at(-1)];
  if (!own || !row) return undefined;
  const { registration, make, model, firstName, contact } = row;
  return {
    token,
    own,
    rows,
    row,
    offer: onShow(row),
    dealership: await loadDealership(db, row.dealershipId),
    job: { registration, make, model, firstName, contact, closed: isClosed(row) },
    plan: row,
    hasMessages: Boolean(row.hasMessages),
  };
}

/** Whether the link now shows something other than it first did. */
export const hasMovedOn = ({ own, row }: Link): boolean => own !== row || row.version > row.linkVersion;

/** Whether the health check has found more than `offer` shows. */
export const isPartial = ({ row, rows }: Link): boolean =>
  rows.length > 1 || fromJson(row.updating).length > 0;

/** A report with no findings is confirmed as read only if it is the whole health check. */
export const awaitsAnswer = (link: Link): boolean =>
  !link.row.confirmedAt && !link.job.closed && (link.offer.findings.length > 0 || !isPartial(link));

/** The visit's newest video, unless it has been removed. */
export function videoOnShow({ rows }: Link): string | null {
  const row = rows.findLast(({ videoId }) => videoId);
  return row?.videoId && !fromJson(row.removedFiles).includes(row.videoId) ? row.videoId : null;
}
