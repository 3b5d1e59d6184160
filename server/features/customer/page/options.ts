import { html, type SafeHtml } from '@remix-run/html-template';
import type { Choice, OfferedFinding, OfferedLine } from '@workshop/core/api/offer-records';
import { formatMoney, type Minor, toMinor } from '@workshop/core/quote/money';
import { linesOffered } from '@workshop/core/quote/pricing';
import { lineName, workInView } from '@workshop/core/report/offer';
import { lineDetail } from '@workshop/core/report/words';
import { CHOICE, EXTRA, fieldName, isPicked, type Pick, picksValue } from '../choosing/fields';
import { answerButton } from './buttons';
import { afterDeclining } from './declining';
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

/** A card's options and buttons. With no script each button saves its answer at once, so the total is never stale. */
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
                  form="confirm"
                  autocomplete="off"
                  name="${fieldName(name, itemIds)}"
                  value="${picksValue(option.picks)}"
                  ${isPicked(view.choices, name, option.picks) ? 'checked' : null}
                />${optionRow(option, view.dealership.currency)}
              </label>`,
          )}
        </fieldset>`;
  const landing = `decide-${itemIds.join()}`;
  const button = (choice: Choice) => {
    const { tone, icon, before, after } = BUTTONS[choice];
    const caption = html`<span>${before}</span><span>${icon}${after}</span>`;
    const look = { tone, caption, landing, label: `${before} ${label}` };
    return answerButton([fieldName('decision', itemIds), choice], view, look);
  };
  const problem = view.refused?.itemIds.join() === itemIds.join() ? view.refused.problem : null;
  return html`<div class="decide" id="${landing}">
    ${group('Choose one', CHOICE, choices)}${group('Add if you wish', EXTRA, extras)}
    <p class="problem" role="alert">${problem}</p>
    <div class="choices">${button('approved')}${button('declined')}</div>
    ${afterDeclining(label, itemIds, landing, view)}
  </div>`;
}
