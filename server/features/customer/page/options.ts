import { html, type SafeHtml } from '@remix-run/html-template';
import type { Choice, OfferedFinding, OfferedLine } from '@workshop/core/api/offer-records';
import { formatMoney, type Minor, toMinor } from '@workshop/core/quote/money';
import { linesOffered } from '@workshop/core/quote/pricing';
import { lineName, workInView } from '@workshop/core/report/offer';
import { lineDetail } from '@workshop/core/report/words';
import {
  allDecided,
  CHOICE,
  decisionField,
  EXTRA,
  isPicked,
  type Pick,
  picksValue,
} from '../choosing/fields';
import { hidden } from './frame';
import { icons } from './icons';
import type { PageView } from './view';

type Shown = {
  offer: PageView['offer'];
  agreedEarlier: PageView['agreedEarlier'];
  dealership: { currency: string };
};

/** A priced row: work that comes with a finding, or that the customer can pick. */
export interface Option {
  name: string;
  detail: string;
  price: Minor;
  priceBefore: Minor;
  picks: Pick[];
}

export interface Options {
  choices: Option[];
  extras: Option[];
}

export const optionFor = (itemId: string, line: OfferedLine, view: Shown): Option => ({
  name: lineName(line),
  detail: lineDetail(line, workInView(view.offer.findings, view.agreedEarlier), view.dealership.currency),
  price: toMinor(line.priceTotal),
  priceBefore: toMinor(line.priceBefore ?? line.priceTotal),
  picks: [[itemId, line.id]],
});

export const optionsOf = (finding: OfferedFinding, view: Shown): Options => ({
  choices: linesOffered(finding, 'choice').map((line) => optionFor(finding.itemId, line, view)),
  extras: linesOffered(finding, 'extra').map((line) => optionFor(finding.itemId, line, view)),
});

export const optionRow = ({ name, detail, price, priceBefore }: Omit<Option, 'picks'>, currency: string) =>
  html`<span class="row">
    <span>${name}${detail ? html`<small>${detail}</small>` : null}</span>
    <span class="amount"
      >${priceBefore > price ? html`<small>was <s>${formatMoney(priceBefore, currency)}</s></small>` : null}${formatMoney(price, currency)}</span
    >
  </span>`;

const BUTTONS = {
  approved: { tone: 'ok', icon: icons.tick, before: 'Approve', after: 'Approved' },
  declined: { tone: 'neutral', icon: icons.cross, before: 'Decline', after: 'Declined' },
};

/** Each card is a form of its own, so that with no script its answer is saved at once and the total is never stale. */
export function decisionForm(
  label: string,
  itemIds: string[],
  { choices, extras }: Options,
  view: PageView,
): SafeHtml {
  const group = (legend: string, name: string, options: Option[]) =>
    options.length === 0
      ? null
      : html`<fieldset>
          <legend>${legend}</legend>
          ${options.map(
            (option) =>
              html`<label class="option">
                <input
                  type="${name === CHOICE ? 'radio' : 'checkbox'}"
                  name="${name}"
                  value="${picksValue(option.picks)}"
                  ${name === CHOICE ? 'required' : null}
                  ${isPicked(view.choices, name, option.picks) ? 'checked' : null}
                />${optionRow(option, view.dealership.currency)}
              </label>`,
          )}
        </fieldset>`;
  const button = (choice: Choice) => {
    const { tone, icon, before, after } = BUTTONS[choice];
    return html`<button
      class="button ${tone}"
      name="${decisionField(itemIds)}"
      value="${choice}"
      aria-label="${before} ${label}"
      aria-pressed="${allDecided(view.choices, itemIds, choice)}"
      ${choice === 'declined' ? 'formnovalidate' : null}
    >
      <span>${before}</span><span>${icon}${after}</span>
    </button>`;
  };
  const hasOptions = choices.length + extras.length > 0;
  return html`<form
    class="decide"
    id="decide-${itemIds.join()}"
    method="post"
    action="${view.base}/decisions"
    autocomplete="off"
  >
    ${hidden(['revision', view.revision])}${group('Choose one', CHOICE, choices)}${group('Add if you wish', EXTRA, extras)}
    ${hasOptions ? html`<p class="problem" role="alert"></p>` : null}
    <div class="choices">${button('approved')}${button('declined')}</div>
  </form>`;
}
