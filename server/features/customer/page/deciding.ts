import { html, type SafeHtml } from '@remix-run/html-template';
import type { Choice, OfferedFinding } from '@workshop/core/api/offer-records';
import { type Charge, formatMoney, toDecimal } from '@workshop/core/quote/money';
import { priceDecisions, quotedFrom } from '@workshop/core/quote/pricing';
import { isPriced, workName } from '@workshop/core/report/offer';
import { icons } from './icons';
import type { PageView, Retry } from './view';

/** A form names each item's decision by this and the item's id. */
export const DECISION_FIELD = 'item:';

const BUTTONS = {
  approved: { tone: 'ok', icon: icons.tick, before: 'Approve', after: 'Approved' },
  declined: { tone: 'neutral', icon: icons.cross, before: 'Decline', after: 'Declined' },
};

/** Each choice is a form of its own, so that with no script it is saved at once and the total is never stale. */
export function choiceButtons({ itemId, label }: OfferedFinding, { base, choices }: PageView): SafeHtml {
  const button = (choice: Choice) => {
    const { tone, icon, before, after } = BUTTONS[choice];
    return html`<button
      class="button ${tone}"
      name="${DECISION_FIELD}${itemId}"
      value="${choice}"
      aria-label="${before} ${label}"
      aria-pressed="${choices[itemId]?.decision === choice}"
    >
      <span>${before}</span><span>${icon}${after}</span>
    </button>`;
  };
  return html`<form class="choices" method="post" action="${base}/decisions">
    ${button('approved')}${button('declined')}
  </form>`;
}

export const totalRow = (title: string, { total, vat }: Charge, currency: string): SafeHtml =>
  html`<p class="row total">
    <span>
      <b>${title}</b><small>includes <span data-show="vat">${formatMoney(vat, currency)}</span> VAT</small>
    </span>
    <span class="amount large" data-show="total">${formatMoney(total, currency)}</span>
  </p>`;

export function confirmForm(
  { base, offer, choices, agreedEarlier, dealership }: PageView,
  retry?: Retry,
): SafeHtml {
  const { currency } = dealership;
  const priced = offer.findings.filter(isPriced);
  const charge = priceDecisions(priced, choices, agreedEarlier);
  const freeLabel = priced.length ? 'Confirm at no extra cost' : 'Confirm that I have read this';

  const summaryRow = (finding: OfferedFinding) => {
    const choice = choices[finding.itemId]?.decision;
    const { total, vat } = quotedFrom([finding]);
    const otherwise = choice ? 'Declined' : 'Not approved';
    return html`<li class="row">
      <span>${workName(finding)}<small>${finding.label}</small></span>
      <span data-show="item-${finding.itemId}"
        >${choice === 'approved' ? formatMoney(total, currency) : otherwise}</span
      >
      <input
        type="hidden"
        autocomplete="off"
        name="${DECISION_FIELD}${finding.itemId}"
        value="${choice}"
        data-item="${finding.itemId}"
        data-total="${total}"
        data-vat="${vat}"
      />
    </li>`;
  };

  return html`<form
    class="card action"
    id="confirm"
    method="post"
    action="${base}/confirm#confirm"
    data-symbol="${formatMoney(0, currency).replace('0.00', '')}"
    data-free="${freeLabel}"
  >
    <h2>${priced.length ? 'Check and confirm' : 'Confirm'}</h2>
    ${
      priced.length
        ? html`<ul class="list">
              ${priced.map(summaryRow)}
            </ul>
            ${totalRow('Extra work to pay', charge, currency)}`
        : html`<p>There is no extra work to pay for.</p>`
    }
    <input type="hidden" autocomplete="off" name="total" value="${toDecimal(charge.total)}" />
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
    <p class="problem" id="problem" role="alert" data-show="problem">${retry?.problem}</p>
    <button class="button filled" data-show="confirm">
      ${charge.total ? `Confirm and agree to pay ${formatMoney(charge.total, currency)}` : freeLabel}
    </button>
    ${
      priced.length
        ? html`<small class="centred"
            >We only do the work that you approve. No payment is taken on this page.</small
          >`
        : null
    }
  </form>`;
}

export function runningTotal({ offer, choices, agreedEarlier, dealership }: PageView): SafeHtml | null {
  const priced = offer.findings.filter(isPriced);
  if (!priced.length) return null;
  const undecided = priced.filter((finding) => !choices[finding.itemId]);
  const [next] = undecided;
  const { total } = priceDecisions(priced, choices, agreedEarlier);
  return html`<aside class="bar" aria-label="Running total">
    <div role="status">
      <span class="amount large" data-show="total">${formatMoney(total, dealership.currency)}</span>
      <small data-show="progress"
        >with VAT · ${priced.length - undecided.length} of ${priced.length} decided</small
      >
    </div>
    <a class="button" href="${next ? `#item-${next.itemId}` : '#confirm'}">
      <span data-show="next">${next ? 'Next item' : 'Finish'}</span>${icons.down}
    </a>
  </aside>`;
}
