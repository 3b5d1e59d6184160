import type { Decision, OfferedLine } from '@workshop/core/api/offer-records';
import type { ReportFinding } from '@workshop/core/api/vhc-records';
import { toDecimal } from '@workshop/core/quote/money';
import {
  isCovered,
  linesTaken,
  quotedFrom,
  settle,
  shareOf,
  type TakenLine,
} from '@workshop/core/quote/pricing';
import { isPriced, lineName } from '@workshop/core/report/offer';
import { toFlag, toJson } from '../../platform/database/columns';
import type { JobRow } from '../../platform/tables/jobs';
import type { OfferedFindingRow } from '../../platform/tables/offers';
import type { Work } from '../../platform/work';
import { addChecklistItem, removeChecklistItem } from '../checklist/items';
import { appendToFeed } from '../feed/append';
import { cancelPartsRequest, requestParts } from '../parts/approved-work';
import { findOffer, jobFindings } from './queries';

type Finding = ReportFinding & { reportId: string };
type Charged = TakenLine<Finding>;

const charged = (lines: Charged[]) => lines.filter(({ free }) => !free);

/** Says where on the car the work is, unless its name already does. */
function describeWork(line: OfferedLine, labels: string[]) {
  const name = lineName(line);
  const places = labels.filter((label) => !name.toLowerCase().includes(label.toLowerCase()));
  return places.length ? `${name} (${[...new Set(places)].join(', ')})` : name;
}

/** What to ask the parts team for, by the id of its first line. The same tyre for several wheels is one request. */
function partsWanted(lines: Charged[]): Map<string, string> {
  const requests = new Map<string, { line: OfferedLine; labels: string[] }>();
  for (const { line, finding } of lines.filter((taken) => taken.line.needsParts)) {
    const key = line.tyre ? JSON.stringify([line.tyre, line.name]) : line.id;
    const same = requests.get(key);
    requests.set(key, {
      line: same ? { ...same.line, qty: same.line.qty + line.qty } : line,
      labels: [...(same?.labels ?? []), finding.label],
    });
  }
  return new Map([...requests.values()].map(({ line, labels }) => [line.id, describeWork(line, labels)]));
}

async function moveTasks(work: Work, jobId: string, before: Charged[], after: Charged[]) {
  const missingFrom = (lines: Charged[]) => (one: Charged) =>
    !lines.some(({ line }) => line.id === one.line.id);
  for (const { line } of before.filter(missingFrom(after))) {
    await removeChecklistItem(work, { jobId, key: line.id, origin: 'approved' });
  }
  for (const { line, finding } of after.filter(missingFrom(before))) {
    const label = describeWork(line, [finding.label]);
    await addChecklistItem(work, { jobId, key: line.id, label, mandatory: true, origin: 'approved' });
  }
  const [asked, wanted] = [partsWanted(before), partsWanted(after)];
  for (const [id, description] of asked) {
    if (wanted.get(id) !== description) await cancelPartsRequest(work, { id, jobId });
  }
  for (const [id, description] of wanted) {
    if (asked.get(id) !== description) await requestParts(work, { id, jobId, description });
  }
}

/** Puts a finding's charged lines on the job's time and in the planner's feed, or takes them off. */
async function post(work: Work, jobId: string, finding: Finding, lines: Charged[], sign: 1 | -1) {
  if (lines.length === 0) return;
  const { total, vat, minutes } = shareOf({ lines }, finding);
  const { approvedMinutes } = await work.db
    .updateTable('jobs')
    .set((jobs) => ({
      approvedMinutes: jobs('approvedMinutes', '+', sign * minutes),
      // The customer was given that time for less work.
      ...(sign * minutes > 0 && { confirmedReadyAt: null }),
    }))
    .where('id', '=', jobId)
    .returning('approvedMinutes')
    .executeTakeFirstOrThrow();
  await appendToFeed(work, jobId, 'approved_work', {
    change: sign > 0 ? 'approved' : 'cancelled',
    reportId: finding.reportId,
    orderNumber: (await findOffer(work.db, finding.reportId))?.orderNumber ?? null,
    vhcItemId: finding.itemId,
    label: finding.label,
    lines: lines.map(({ line }) => line),
    priceTotal: toDecimal(total),
    vat: toDecimal(vat),
    labourMinutes: minutes,
    jobApprovedMinutes: approvedMinutes,
  });
}

const changeFinding = ({ db }: Work, { reportId, itemId }: Finding, changes: Partial<OfferedFindingRow>) =>
  db
    .updateTable('offeredFindings')
    .set(changes)
    .where('reportId', '=', reportId)
    .where('itemId', '=', itemId)
    .execute();

/** Marks the health check's own lines and items. A line that any report approves is approved. */
async function markLines({ db }: Work, findings: Finding[]) {
  const approved = findings.filter(({ decision }) => decision === 'approved');
  const taken = new Set(approved.flatMap((each) => linesTaken(each, each.takenLineIds)).map(({ id }) => id));
  for (const { itemId, lines } of findings.filter(({ decision }) => decision !== 'pending')) {
    for (const { id } of lines) {
      const decision = taken.has(id) ? 'approved' : 'declined';
      await db.updateTable('quoteLines').set({ decision }).where('id', '=', id).execute();
    }
    const customerDecision = approved.length ? 'approved' : 'declined';
    await db.updateTable('vhcItems').set({ customerDecision }).where('id', '=', itemId).execute();
  }
}

export type Decided = Pick<Decision, 'decision' | 'lineIds'> &
  Partial<Pick<OfferedFindingRow, 'amendment' | 'deferredUntil'>>;

/**
 * The one way that decisions change. The whole job is priced before and after, and its time, checklist, parts
 * requests and feed move by the difference, since one decision can change what another finding is charged.
 */
export async function applyDecisions(
  work: Work,
  job: JobRow,
  reportId: string,
  decisions: Record<string, Decided>,
) {
  const before = (await jobFindings(work.db, job.id)).filter(isPriced);
  const decided = before.filter((finding) => finding.reportId === reportId && decisions[finding.itemId]);
  for (const finding of decided) {
    const { lineIds = [], ...changes } = decisions[finding.itemId] ?? {};
    await changeFinding(work, finding, {
      ...changes,
      takenLineIds: toJson(lineIds),
      ...(decisions[finding.itemId]?.decision !== finding.decision && { decidedAt: work.now }),
    });
  }
  const after = (await jobFindings(work.db, job.id)).filter(isPriced);
  for (const { itemId } of decided) {
    await markLines(
      work,
      after.filter((finding) => finding.itemId === itemId),
    );
  }

  const [was, is] = [settle(before), settle(after)];
  for (const [index, finding] of after.entries()) {
    const earlier = before[index] ?? finding;
    const [old, share] = [shareOf(was, earlier), shareOf(is, finding)];
    const ids = (lines: Charged[]) => String(charged(lines).map(({ line }) => line.id));
    if (ids(old.lines) !== ids(share.lines)) {
      await post(work, job.id, earlier, charged(old.lines), -1);
      await post(work, job.id, finding, charged(share.lines), 1);
    }
    const approved = finding.decision === 'approved';
    const { total, vat, minutes } = approved ? share : quotedFrom([finding]);
    const waits = (lines: Charged[]) => lines.some(({ free }) => free === 'another_visit');
    await changeFinding(work, finding, {
      price: total,
      vat,
      minutes,
      discount: share.discount,
      later: share.later,
      covered: toFlag(!approved && isCovered(finding, after)),
      ...(waits(share.lines) !== waits(old.lines) && {
        bookingRequestedAt: waits(share.lines) ? work.now : null,
      }),
      ...(approved && !waits(share.lines) && { bookingRequestedAt: null }),
    });
  }
  await moveTasks(work, job.id, charged(was.lines), charged(is.lines));
  return { before: was, after: is };
}
