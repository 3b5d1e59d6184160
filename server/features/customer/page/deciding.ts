import { html, type SafeHtml } from '@remix-run/html-template';
import { LONGEST_ORDER_NUMBER } from '@workshop/core/api/customer-link';
import type { OfferedFinding } from '@workshop/core/api/offer-records';
import { riskOf } from '@workshop/core/report/declining';
import { formatMoney } from '@workshop/core/quote/money';
import { isPriced } from '@workshop/core/report/offer';
import { type Choosing, summarise } from '../choosing/summary';
import { fieldsOf } from '../forms';
import { hidden } from './frame';
import { icons } from './icons';
import type { PageView, Retry } from './view';

/** The script keeps a row true to the choices, unless its names have a `prefix`. */
export const totalRow = (title: string, total: string, vat: string, prefix = ''): SafeHtml =>
  html`<p class="row total">
    <span>
      <b>${title}</b><small>includes <span data-show="${prefix}vat">${vat}</span> VAT</small>
    </span>
    <span class="amount large" data-show="${prefix}total">${total}</span>
  </p>`;

/** The form that confirms, and the running total that leads to it. */
export function deciding(view: PageView, retry?: Retry) {
  const { base, offer, revision, choices, agreedEarlier, dealership } = view;
  const { currency } = dealership;
  const priced = offer.findings.filter(isPriced);
  const choosing: Choosing = {
    findings: priced.map(({ itemId, status, lines }) => ({ itemId, status, lines })),
    decisions: choices,
    agreedEarlier: agreedEarlier.map(({ itemId, lines, decision, takenLineIds }) => ({
      itemId,
      lines,
      decision,
      takenLineIds,
    })),
  };
  const { texts, next, total } = summarise(choosing, (amount) => formatMoney(amount, currency));
  const live = (name: string) => html`<span data-show="${name}">${texts[name]}</span>`;

  // A decline has its warning on its card. Work that is passed over gets it here.
  const row = (finding: OfferedFinding) => {
    const { itemId, label } = finding;
    const risk = riskOf(finding);
    return html`<li class="row">
      <span>${live(`work-${itemId}`)}<small>${label}</small><small>${live(`free-${itemId}`)}</small></span>
      ${live(`item-${itemId}`)}
      ${risk && html`<p class="risk" data-undecided="${itemId}" ${choices[itemId] ? 'hidden' : null}>${risk}</p>`}
    </li>`;
  };

  const summary = html`<ul class="list">
      ${priced.map(row)}
    </ul>
    ${totalRow(agreedEarlier.length ? 'Further work' : 'Extra work to pay', texts.total ?? '', texts.vat ?? '')}
    <p class="quiet" data-show="visit">${texts.visit}</p>
    <p class="quiet" data-show="time">${texts.time}</p>`;

  const form = html`<form
    class="card action"
    id="confirm"
    method="post"
    action="${base}/confirm#confirm"
    data-symbol="${formatMoney(0, currency).replace('0.00', '')}"
    data-choosing="${JSON.stringify(choosing)}"
  >
    <h2>${priced.length ? 'Check and confirm' : 'Confirm'}</h2>
    ${priced.length ? summary : html`<p>There is no extra work to pay for.</p>`}
    <div hidden>
      ${fieldsOf(choices).map(hidden)}${hidden(['total', total])}${hidden(['revision', revision])}${hidden(['risksShown', 1])}
    </div>
    <label for="name">Your full name</label>
    <input
      id="name"
      name="name"
      value="${retry?.name}"
      autocomplete="name"
      maxlength="100"
      required
      aria-describedby="problem"
    />
    <details class="each" ${retry?.orderNumber ? 'open' : null}>
      <summary>Add an order number${icons.chevron}</summary>
      <div class="part">
        <label for="order">Order number (optional)</label>
        <input
          id="order"
          name="orderNumber"
          value="${retry?.orderNumber}"
          maxlength="${LONGEST_ORDER_NUMBER}"
        />
      </div>
    </details>
    <p class="problem" id="problem" role="alert" data-show="problem">
      ${retry?.fromConfirm ? retry.problem : null}
    </p>
    <button class="button filled" data-show="confirm">${texts.confirm}</button>
    ${priced.length ? html`<small class="centred">We only do the work that you approve. No payment is taken on this page.</small>` : null}
  </form>`;

  const bar = html`<aside class="bar" id="bar" aria-label="Running total">
    <div role="status">
      <span class="amount large" data-show="total">${texts.total}</span>
      <small data-show="progress">${texts.progress}</small>
    </div>
    <a class="button" href="${next}">${live('next')}${icons.down}</a>
  </aside>`;
  return { form, bar: priced.length ? bar : null };
}
