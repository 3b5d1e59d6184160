import { html, type SafeHtml } from '@remix-run/html-template';
import type { ReportFinding } from '@workshop/core/api/vhc-records';
import { type Charge, formatMoney, type Minor } from '@workshop/core/quote/money';
import { shareOf, type TakenLine } from '@workshop/core/quote/pricing';
import { workName } from '@workshop/core/report/offer';
import { briefDay, methodWords, momentInWords, outcomeOf } from '@workshop/core/report/words';
import { freeLinesInWords } from '../choosing/summary';
import { totalRow } from './deciding';
import { badge } from './findings';
import { icons } from './icons';
import type { Letterhead, Signature } from './view';

export function outcomeLine(finding: ReportFinding): SafeHtml | null {
  if (finding.decision === 'pending') return null;
  const { label } = outcomeOf(finding);
  const until = finding.deferredUntil ? ` until ${briefDay(finding.deferredUntil)}` : '';
  return html`<p>
    ${finding.decision === 'approved' ? badge('ok', icons.tick, label) : badge('neutral', icons.cross, label + until)}
    ${finding.amendment ? html`<small>Changed by the workshop after the confirmation.</small>` : null}
    ${finding.remindOn && finding.decision === 'declined' ? html`<small>Reminder set for ${briefDay(finding.remindOn)}.</small>` : null}
  </p>`;
}

export function signedBy(report: Signature, { timeZone }: Letterhead): string {
  const { confirmedName, confirmedAt, confirmedMethod, orderNumber } = report;
  if (!confirmedAt || !confirmedMethod) return '';
  const order = orderNumber ? ` Order number ${orderNumber}.` : '';
  return `Confirmed by ${confirmedName ?? 'the customer'}, ${methodWords[confirmedMethod]}, on ${momentInWords(confirmedAt, timeZone)}.${order}`;
}

interface Summing {
  /** The same findings, priced. */
  charged: Charge & { lines: TakenLine[] };
  remark?: string;
  /** For a page that has more to decide. */
  soFar?: boolean;
}

/** The decisions as they now stand, and what they come to. */
export function outcomeSummary(
  findings: ReportFinding[],
  { currency }: Letterhead,
  { charged, remark, soFar }: Summing,
): SafeHtml | null {
  const priced = findings.filter(({ decision }) => decision !== 'pending');
  if (!priced.length) return null;
  const money = (amount: Minor) => formatMoney(amount, currency);
  const amount = (finding: ReportFinding) =>
    finding.decision === 'approved' ? money(shareOf(charged, finding).total) : outcomeOf(finding).label;
  const news = priced.some(({ amendment }) => amendment)
    ? `After a change by the workshop, the agreed work comes to ${money(charged.total)}.`
    : null;
  return html`<section class="card" id="agreed">
    <h2 data-news="${news}">${soFar ? 'Agreed so far' : 'Decisions'}</h2>
    <ul class="list">
      ${priced.map(
        (finding) =>
          html`<li class="row">
            <span
              >${workName(finding)}<small>${finding.label}${finding.amendment ? ' · amended' : ''}</small
              ><small>${freeLinesInWords(shareOf(charged, finding))}</small></span
            >
            <span>${amount(finding)}</span>
          </li>`,
      )}
    </ul>
    ${totalRow('Extra work approved', money(charged.total), money(charged.vat), soFar ? 'agreed-' : '')}
    <p class="quiet">${remark}</p>
  </section>`;
}
