import type { Choice } from '@workshop/core/api/offer-records';
import { toDecimal } from '@workshop/core/quote/money';
import { fromJson } from '../../platform/database/columns';
import type { JobRow } from '../../platform/tables/jobs';
import type { OfferedFindingRow } from '../../platform/tables/offers';
import type { Work } from '../../platform/work';
import { addApprovedWork, removeApprovedWork } from '../parts/approved-work';
import { appendToFeed } from '../feed/append';

/** Says where on the car the work is, unless its name already does. */
const describeWork = (name: string, finding: string) =>
  name.toLowerCase().includes(finding.toLowerCase()) ? name : `${name} (${finding})`;

/** Puts a finding's work on the job or takes it off: its time, checklist items, parts requests and the planner's copy. */
async function moveWork(work: Work, job: JobRow, row: OfferedFindingRow, sign: 1 | -1) {
  const { approvedMinutes } = await work.db
    .updateTable('jobs')
    .set((jobs) => ({ approvedMinutes: jobs('approvedMinutes', '+', sign * row.minutes) }))
    .where('id', '=', job.id)
    .returning('approvedMinutes')
    .executeTakeFirstOrThrow();
  for (const { id, name, needsParts } of fromJson(row.lines)) {
    const line = { id, jobId: job.id, description: describeWork(name, row.label) };
    await (sign > 0 ? addApprovedWork(work, line, needsParts) : removeApprovedWork(work, line));
  }
  await appendToFeed(work, job.id, 'approved_work', {
    change: sign > 0 ? 'approved' : 'cancelled',
    reportId: row.reportId,
    vhcItemId: row.itemId,
    label: row.label,
    lines: fromJson(row.lines),
    priceTotal: toDecimal(row.price),
    vat: toDecimal(row.vat),
    labourMinutes: row.minutes,
    jobApprovedMinutes: approvedMinutes,
  });
}

type Decided = { decision: Choice } & Partial<Pick<OfferedFindingRow, 'amendment' | 'deferredUntil'>>;

/** The one way that a finding's decision changes, so that everything that follows from it stays in step. */
export async function applyDecision(work: Work, job: JobRow, row: OfferedFindingRow, decided: Decided) {
  const { db } = work;
  const { decision } = decided;
  await db
    .updateTable('offeredFindings')
    .set({ ...decided, decidedAt: work.now })
    .where('reportId', '=', row.reportId)
    .where('itemId', '=', row.itemId)
    .execute();
  const lineIds = fromJson(row.lines).map(({ id }) => id);
  await db.updateTable('quoteLines').set({ decision }).where('id', 'in', lineIds).execute();

  // An item with work approved on one report is still approved when more is declined on the next.
  const approvedLine = await db
    .selectFrom('quoteLines')
    .select('id')
    .where('jobId', '=', job.id)
    .where('vhcItemId', '=', row.itemId)
    .where('decision', '=', 'approved')
    .executeTakeFirst();
  await db
    .updateTable('vhcItems')
    .set({ customerDecision: approvedLine ? 'approved' : 'declined' })
    .where('id', '=', row.itemId)
    .execute();

  if ((decision === 'approved') !== (row.decision === 'approved')) {
    await moveWork(work, job, row, decision === 'approved' ? 1 : -1);
  }
}
