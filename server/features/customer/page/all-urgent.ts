import { html, type SafeHtml } from '@remix-run/html-template';
import { formatMoney } from '@workshop/core/quote/money';
import { decisionError, priceDecisions } from '@workshop/core/quote/pricing';
import { isPriced } from '@workshop/core/report/offer';
import { fieldName } from '../choosing/fields';
import { laterInWords } from '../choosing/summary';
import { answerButton } from './buttons';
import { icons } from './icons';
import type { PageView } from './view';

const YES = { decision: 'approved' } as const;

/** One yes to the urgent work. It adds no extra, and leaves a finding with options for the customer to pick from. */
export function approveAllUrgent(view: PageView): SafeHtml | null {
  const { deciding, offer, choices, agreedEarlier, dealership } = view;
  const priced = offer.findings.filter(isPriced);
  const urgent = priced.filter(({ status }) => status === 'urgent');
  const plain = urgent.filter((finding) => !decisionError(finding, YES));
  if (!deciding || urgent.length < 2 || plain.length === 0) return null;

  const toPick = urgent.filter((finding) => !plain.includes(finding));
  const itemIds = plain.map(({ itemId }) => itemId);
  const cost = priceDecisions(plain, Object.fromEntries(itemIds.map((id) => [id, YES])), agreedEarlier);
  const money = (amount: number) => formatMoney(amount, dealership.currency);
  const labels = (findings: typeof urgent) => findings.map(({ label }) => label).join(', ');
  const next = [...toPick, ...priced].find(({ itemId }) => !itemIds.includes(itemId) && !choices[itemId]);
  const button = answerButton([fieldName('each', itemIds), YES.decision], view, {
    tone: 'ok',
    caption: html`<span>Approve all urgent work</span><span>${icons.tick}Approved</span>`,
    label: 'Approve all urgent work',
    landing: next ? `item-${next.itemId}` : 'confirm',
  });
  return html`<section class="card decide screen" id="all-urgent" aria-label="Urgent work">
    <p class="row">
      <span><b>Urgent work</b><small>${labels(plain)}</small></span>
      <span class="amount">${money(cost.total)}</span>
    </p>
    <p class="quiet">${laterInWords(cost.later, money)}</p>
    <div class="choices">${button}</div>
    ${toPick.length ? html`<small>Priced and chosen separately below: ${labels(toPick)}.</small>` : null}
  </section>`;
}
