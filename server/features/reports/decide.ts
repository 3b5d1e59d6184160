import type { Choice, Choices, DecisionList, Offer } from '@workshop/core/api/offer-records';
import type { amendmentForm, spokenDecision } from '@workshop/core/api/reports';
import type { AmendmentKind, ConfirmationMethod } from '@workshop/core/api/vhc-records';
import { dayAt } from '@workshop/core/time/calendar';
import { formatMoney } from '@workshop/core/quote/money';
import { chargeForChoices, isPriced, workName } from '@workshop/core/report/offer';
import { isClosed } from '@workshop/core/report/progress';
import { briefDay, methodWords, momentInWords } from '@workshop/core/report/words';
import { allSet, SET_ALL_ITEMS } from '@workshop/core/vhc/review';
import { offeredLines } from '@workshop/core/vhc/findings';
import type { z } from 'zod';
import { toJson } from '../../platform/database/columns';
import type { UserWork } from '../../platform/http/implement';
import { conflict, invalidField, notFound } from '../../platform/refusals';
import type { JobRow } from '../../platform/tables/jobs';
import type { Work } from '../../platform/work';
import { loadItems } from '../vhc/queries';
import { reconcileReports } from './after-edit';
import { applyDecision } from './approved-work';
import { recordEvent } from './events';
import { freeze } from './freeze';
import { changeOffer, findingRows, type JobReport, toFinding } from './queries';
import { alreadyConfirmed, currentOffer, NO_HOLD } from './send';
import { stopLink } from './withdraw';

export const visitEnded = () =>
  conflict('visit_ended', 'This visit has ended, so no more work can be added to it.');

/** Nobody can decide on what they were not shown. */
export function toChoices({ findings }: Offer, decisions: DecisionList): Choices {
  const priced = new Set(findings.filter(isPriced).map(({ itemId }) => itemId));
  if (decisions.some(({ itemId }) => !priced.has(itemId))) {
    throw invalidField('decisions', 'That item has no priced work on this report.');
  }
  return Object.fromEntries(decisions.map(({ itemId, decision }) => [itemId, decision]));
}

interface Signature {
  name: string;
  method: ConfirmationMethod;
  at: number;
}

/** Locks the report for good and puts the approved work on the job. Priced items left undecided are declined. */
export async function confirmReport(
  work: Work,
  job: JobRow,
  reportId: string,
  choices: Choices,
  signed: Signature,
) {
  const { db, dealership } = work;
  const money = (amount: number) => formatMoney(amount, dealership.currency);
  const rows = (await findingRows(db, reportId)).filter((row) => row.priced);
  const detail = [`Given ${methodWords[signed.method]} on ${momentInWords(signed.at, dealership.timeZone)}.`];
  for (const row of rows) {
    const decision = choices[row.itemId] ?? 'declined';
    await applyDecision(work, job, row, { decision });
    detail.push(`${workName(toFinding(row))}, ${money(row.price)}: ${choices[row.itemId] ?? 'not approved'}`);
  }
  detail.push(`Total approved: ${money(chargeForChoices(rows.map(toFinding), choices).total)}`);

  await changeOffer(db, reportId, {
    choices: toJson(choices),
    confirmedName: signed.name,
    confirmedAt: signed.at,
    confirmedMethod: signed.method,
  });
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
  const items = await loadItems(work.db, job.id);
  if (!allSet(items)) throw conflict('not_ready', SET_ALL_ITEMS);

  const offer = currentOffer(items, subject, spoken.revision);
  const choices = toChoices(offer, spoken.decisions);
  await stopLink(work, report.id, `The decision was given ${methodWords[spoken.method]}.`);
  await freeze(work, job, report.id, { offer, videoId: report.videoId }, null);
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
  { job, report }: JobReport,
  itemId: string,
  { kind, reason, name, until }: z.infer<typeof amendmentForm>,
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
  const repeat = kind === 'approve' ? row.decision === 'approved' : row.amendment === kind;
  if (repeat && row.deferredUntil === deferredUntil)
    throw conflict('no_change', `This item is already ${word}.`);
  if (kind === 'approve') {
    if (isClosed(job)) throw visitEnded();
    const item = (await loadItems(work.db, job.id)).find(({ id }) => id === itemId);
    const quoted = item ? offeredLines(item) : [];
    if (!toFinding(row).lines.every((line) => quoted.some(({ id }) => id === line.id))) {
      throw conflict(
        'no_longer_quoted',
        'This work is no longer on the health check. Quote it again and send that.',
      );
    }
  }

  await applyDecision(work, job, row, { decision, amendment: kind, deferredUntil });
  const change = `${word}${deferredUntil ? ` until ${briefDay(deferredUntil)}` : ''}`;
  const detail = `${workName(toFinding(row))}, ${formatMoney(row.price, currency)}: ${change}\nReason: ${reason}`;
  await recordEvent(work, report.id, 'amended', { person: name || null, detail });
  await reconcileReports(work, job);
}
