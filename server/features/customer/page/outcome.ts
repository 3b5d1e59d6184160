import { html, type SafeHtml } from '@remix-run/html-template';
import type { ReportFinding } from '@workshop/core/api/vhc-records';
import { formatMoney, type Minor } from '@workshop/core/quote/money';
import { decisionsOf, priceDecisions, shareOf } from '@workshop/core/quote/pricing';
import { isPriced, workName } from '@workshop/core/report/offer';
import { briefDay, methodWords, momentInWords, outcomeOf } from '@workshop/core/report/words';
import { freeLinesInWords, visitInWords } from '../choosing/summary';
import { totalRow } from './deciding';
import { badge } from './findings';
import { icons } from './icons';
import type { Letterhead, PageView } from './view';

export function outcomeLine(finding: ReportFinding): SafeHtml {
  const { label } = outcomeOf(finding);
  const until = finding.deferredUntil ? ` until ${briefDay(finding.deferredUntil)}` : '';
  return html`<p>
    ${finding.decision === 'approved' ? badge('ok', icons.tick, label) : badge('neutral', icons.cross, label + until)}
    ${finding.amendment ? html`<small>Changed by the workshop after the confirmation.</small>` : null}
  </p>`;
}

export function signedBy(report: PageView['report'], { timeZone }: Letterhead): string {
  const { confirmedName, confirmedAt, confirmedMethod } = report;
  if (!confirmedAt || !confirmedMethod) return '';
  return `Confirmed by ${confirmedName ?? 'the customer'}, ${methodWords[confirmedMethod]}, on ${momentInWords(confirmedAt, timeZone)}.`;
}

/** The decisions as they now stand, and what they come to. */
export function outcomeSummary(
  findings: ReportFinding[],
  { currency }: Letterhead,
  agreedEarlier: ReportFinding[],
): SafeHtml | null {
  const priced = findings.filter(isPriced);
  if (!priced.length) return null;
  const charged = priceDecisions(priced, decisionsOf(priced), agreedEarlier);
  const money = (amount: Minor) => formatMoney(amount, currency);
  const amount = (finding: ReportFinding) =>
    finding.decision === 'approved' ? money(shareOf(charged, finding).total) : outcomeOf(finding).label;
  return html`<section class="card">
    <h2>Decisions</h2>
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
    ${totalRow('Extra work approved', money(charged.total), money(charged.vat))}
    <p class="quiet">${visitInWords(charged, money)}</p>
  </section>`;
}
