import type { Choice, Decision, DecisionList, Decisions, Offer } from '@workshop/core/api/offer-records';
import type { amendmentForm, spokenDecision } from '@workshop/core/api/reports';
import type { AmendmentKind, ConfirmationMethod } from '@workshop/core/api/vhc-records';
import { dayAt, MINUTE } from '@workshop/core/time/calendar';
import { formatMoney } from '@workshop/core/quote/money';
import { addUp, decisionError, linesTaken, type Quoted } from '@workshop/core/quote/pricing';
import { isDone, jobLedger } from '@workshop/core/report/ledger';
import { isPriced, isStillQuoted } from '@workshop/core/report/offer';
import { isClosed } from '@workshop/core/report/progress';
import { briefDay, methodWords, momentInWords } from '@workshop/core/report/words';
import { stillToDo } from '@workshop/core/vhc/review';
import { offeredLines } from '@workshop/core/vhc/findings';
import type { z } from 'zod';
import { toJson } from '../../platform/database/columns';
import type { UserWork } from '../../platform/http/implement';
import { conflict, invalidField, notFound } from '../../platform/refusals';
import type { JobRow } from '../../platform/tables/jobs';
import type { Work } from '../../platform/work';
import { noteDeclines, startAfresh } from '../follow-ups/answers';
import { loadItems } from '../vhc/queries';
import { reconcileReports } from './after-edit';
import { applyDecisions } from './approved-work';
import { recordEvent } from './events';
import { freeze } from './freeze';
import { changeOffer, findingRows, findOffer, type JobReport, toFinding, withCheck } from './queries';
import { declinedInWords, offerInWords, takenInWords, versionInWords } from './record-words';
import { alreadyConfirmed, currentOffer, NO_HOLD } from './send';

export const visitEnded = () =>
  conflict('visit_ended', 'This visit has ended, so no more work can be added to it.');

/** A decision that can stand, naming only its choice and extras, in the order offered. */
function checked(finding: Quoted & { label: string }, given: Decision, field: string): Decision {
  const error = decisionError(finding, given);
  if (error) throw invalidField(field, `${finding.label}: ${error}`);
  const options = linesTaken(finding, given.lineIds).filter(({ offeredAs }) => offeredAs !== 'needed');
  const { decision, reason, remindIn } = given;
  if (decision === 'declined') return { decision, reason, remindIn };
  return options.length ? { decision, lineIds: options.map(({ id }) => id) } : { decision };
}

/** Nobody can decide on what they were not shown. */
export function toDecisions({ findings }: Offer, decisions: DecisionList): Decisions {
  return Object.fromEntries(
    decisions.map((given) => {
      const finding = findings.find((each) => each.itemId === given.itemId && isPriced(each));
      if (!finding) throw invalidField('decisions', 'That item has no priced work on this report.');
      return [given.itemId, checked(finding, given, 'decisions')];
    }),
  );
}

type Settled = Awaited<ReturnType<typeof applyDecisions>>;

/** The record's lines for other findings whose charge has moved, and the job's total if it is not just this report's. */
function knockOns(
  { before, after }: Settled,
  isOwn: (finding: { reportId: string; itemId: string }) => boolean,
  currency: string,
) {
  const moved = after.lines.filter(
    ({ finding, line, free }) =>
      !isOwn(finding) && before.lines.some((old) => old.line.id === line.id && old.free !== free),
  );
  if (moved.length === 0) return [];
  return [
    ...moved.map((taken) => `Now ${takenInWords(taken, currency)}`),
    `Extra work on this visit: ${formatMoney(after.total, currency)}`,
  ];
}

interface Signature {
  name: string;
  method: ConfirmationMethod;
  at: number;
  orderNumber?: string;
  /** By item id, the warning that was on show if its work was not approved. */
  warnings?: Record<string, string | null>;
}

/** Locks the report for good and puts the approved work on the job. Priced items left undecided are declined. */
export async function confirmReport(
  work: Work,
  job: JobRow,
  reportId: string,
  choices: Decisions,
  signed: Signature,
) {
  const { db, dealership } = work;
  const { currency, timeZone } = dealership;
  const findings = (await findingRows(db, reportId)).map(toFinding).filter(isPriced);
  const all = findings.map(({ itemId }) => {
    const { decision = 'declined', lineIds } = choices[itemId] ?? {};
    return [itemId, { decision, lineIds }] as const;
  });
  // First, since the feed's entries carry the order number.
  await changeOffer(db, reportId, {
    choices: toJson(choices),
    confirmedName: signed.name,
    confirmedAt: signed.at,
    confirmedMethod: signed.method,
    orderNumber: signed.orderNumber || null,
  });
  const settled = await applyDecisions(work, job, reportId, Object.fromEntries(all));
  const taken = settled.after.lines.filter(({ finding }) => finding.reportId === reportId);
  const detail = [
    `Given ${methodWords[signed.method]} on ${momentInWords(signed.at, timeZone)}.`,
    ...(signed.orderNumber ? [`Order number: ${signed.orderNumber}`] : []),
    ...versionInWords(await findOffer(db, reportId)),
    ...findings.flatMap((finding) => {
      const choice = choices[finding.itemId];
      if (choice?.decision !== 'approved')
        return declinedInWords(finding, currency, { ...choice, warning: signed.warnings?.[finding.itemId] });
      const own = taken.filter((each) => each.finding.itemId === finding.itemId);
      return own.map((each) => `${takenInWords(each, currency)}: approved`);
    }),
    `Total approved: ${formatMoney(addUp(taken).total, currency)}`,
    ...knockOns(settled, (finding) => finding.reportId === reportId, currency),
  ];

  await noteDeclines(work, { jobId: job.id, reportId }, choices);
  await db
    .updateTable('vhcReports')
    .set({ ...NO_HOLD, state: 'confirmed', sendBackNote: null })
    .where('id', '=', reportId)
    .execute();
  await recordEvent(work, reportId, 'confirmed', { person: signed.name, detail: detail.join('\n') });
  await reconcileReports(work, job);
}

export async function recordSpokenDecision(
  work: UserWork,
  subject: JobReport,
  spoken: z.infer<typeof spokenDecision>,
) {
  const { job, report } = subject;
  if (report.state === 'confirmed') throw alreadyConfirmed();
  if (isClosed(job)) throw visitEnded();
  const at = spoken.at ? Date.parse(spoken.at) : work.now;
  if (at > work.now) throw invalidField('at', 'That time has not come yet.');
  // A typed time has no seconds.
  if (at <= job.createdAt - MINUTE) {
    const booked = momentInWords(job.createdAt, work.dealership.timeZone);
    throw invalidField('at', `That is before the job was added, on ${booked}.`);
  }
  const vhc = await withCheck(work.db, subject);
  const unfinished = stillToDo(vhc.items);
  if (unfinished) throw conflict('not_ready', unfinished);

  const offer = currentOffer(vhc, spoken.revision);
  const choices = toDecisions(offer, spoken.decisions);
  await freeze(work, job, report.id, { offer, videoId: report.videoId });
  await changeOffer(work.db, report.id, { callRequestedAt: null });
  await confirmReport(work, job, report.id, choices, { name: spoken.name, method: spoken.method, at });
}

const AMENDMENTS: Record<AmendmentKind, { decision: Choice; word: string }> = {
  approve: { decision: 'approved', word: 'approved' },
  cancel: { decision: 'declined', word: 'cancelled' },
  defer: { decision: 'declined', word: 'deferred' },
};

export async function amendDecision(
  work: UserWork,
  { job, report, reports }: JobReport,
  itemId: string,
  { kind, reason, name, until, lineIds }: z.infer<typeof amendmentForm>,
) {
  const { currency, timeZone } = work.dealership;
  if (report.state !== 'confirmed')
    throw conflict('not_confirmed', 'Only a confirmed report can be amended.');
  const row = (await findingRows(work.db, report.id)).find((each) => each.itemId === itemId && each.priced);
  if (!row) throw notFound('That priced item');
  if (row.supersededBy)
    throw conflict('offered_again', 'A later report offers this item again. Change it there.');

  const { decision, word } = AMENDMENTS[kind];
  const deferredUntil = kind === 'defer' ? (until ?? null) : null;
  if (deferredUntil && deferredUntil <= dayAt(work.now, timeZone))
    throw invalidField('until', 'Choose a later day');
  const finding = toFinding(row);
  const decided = checked(finding, { decision, lineIds: lineIds ?? finding.takenLineIds }, 'lineIds');
  const sameWork =
    row.decision === 'approved' && String(decided.lineIds ?? []) === String(finding.takenLineIds);
  const repeat = kind === 'approve' ? sameWork : row.amendment === kind;
  if (repeat && row.deferredUntil === deferredUntil)
    throw conflict('no_change', `This item is already ${word}.`);
  const standing = report.findings.find((each) => each.itemId === itemId);
  if (kind !== 'approve' && standing && isDone(job, jobLedger(reports), standing)) {
    throw conflict('work_done', 'The job was completed with this work. Reopen the job to take it off.');
  }
  if (kind === 'approve') {
    if (isClosed(job)) throw visitEnded();
    const item = (await loadItems(work.db, job.id)).find(({ id }) => id === itemId);
    if (!isStillQuoted(linesTaken(finding, decided.lineIds), item ? offeredLines(item) : [])) {
      throw conflict(
        'no_longer_quoted',
        'This work is no longer on the health check as it was offered. Quote it again and send that.',
      );
    }
  }

  const settled = await applyDecisions(work, job, report.id, {
    [itemId]: { ...decided, amendment: kind, deferredUntil },
  });
  if (kind !== 'cancel') await startAfresh(work, { reportId: report.id, itemId });
  const isOwn = (each: { reportId: string; itemId: string }) =>
    each.reportId === report.id && each.itemId === itemId;
  const lines = settled[kind === 'approve' ? 'after' : 'before'].lines.filter((taken) =>
    isOwn(taken.finding),
  );
  const what =
    lines.map((taken) => takenInWords(taken, currency)).join(' + ') || offerInWords(finding, currency, ',');
  const change = `${word}${deferredUntil ? ` until ${briefDay(deferredUntil)}` : ''}`;
  const detail = [`${what}: ${change}`, `Reason: ${reason}`, ...knockOns(settled, isOwn, currency)].join(
    '\n',
  );
  await changeOffer(work.db, report.id, { amendedAt: work.now });
  await recordEvent(work, report.id, 'amended', { person: name || null, detail });
  await reconcileReports(work, job);
}
