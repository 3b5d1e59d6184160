import type { Job } from '../api/jobs';
import type { ReportFinding, VhcReport } from '../api/vhc-records';
import { settle, shareOf } from '../quote/pricing';
import { approvedIn, isPriced } from './offer';

/**
 * What a job has approved and still waits on, across its reports and amendments. The amounts are those of the
 * approved work. `findings` are those of all its reports, oldest first.
 */
export function ledgerOf<Finding extends ReportFinding>(findings: readonly Finding[]) {
  const standing = findings.filter(({ superseded }) => !superseded);
  return {
    /** Every finding but those that a later report offers again. */
    standing,
    approved: approvedIn(standing),
    waiting: standing.filter((finding) => isPriced(finding) && finding.decision === 'pending'),
    ...settle(standing),
  };
}

export type Ledger<Finding extends ReportFinding = ReportFinding> = ReturnType<typeof ledgerOf<Finding>>;

export const jobLedger = (reports: readonly Pick<VhcReport, 'findings'>[]): Ledger =>
  ledgerOf(reports.flatMap(({ findings }) => findings));

/** Work that a job was completed with is a fact, and its hours are sold. What waits for another visit is not. */
export const isDone = (job: Pick<Job, 'status'>, ledger: Ledger, finding: ReportFinding): boolean =>
  job.status === 'complete' &&
  shareOf(ledger, finding).lines.some(({ line }) => line.availability === 'today');
