import type { Dealership } from '@workshop/core/api/accounts';
import type { Decisions, Offer } from '@workshop/core/api/offer-records';
import type { ReportFinding, VhcReport } from '@workshop/core/api/vhc-records';
import type { LinkedJob } from '../../reports/read-link';

export type Letterhead = Pick<Dealership, 'name' | 'phone' | 'currency' | 'timeZone' | 'logoId'>;

/** All that the templates need, so that rendering reads nothing. */
export interface PageView {
  /** The link's path, under which its forms and media live. */
  base: string;
  dealership: Letterhead;
  job: LinkedJob;
  offer: Offer;
  choices: Decisions;
  /** What the job's other reports have approved. */
  agreedEarlier: ReportFinding[];
  report: Pick<
    VhcReport,
    | 'videoId'
    | 'expiresAt'
    | 'callRequestedAt'
    | 'confirmedName'
    | 'confirmedAt'
    | 'confirmedMethod'
    | 'findings'
  >;
}

/** A refused form, shown again with the reason and what was typed. */
export interface Retry {
  problem: string;
  name: string;
}
